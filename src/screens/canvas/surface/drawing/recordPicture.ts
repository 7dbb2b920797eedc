import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
  type SkPicture,
} from '@shopify/react-native-skia';
import { LIMITS } from '../../../../domain/limits';

/** Skia's default cull rectangle starts at (0, 0), and would drop whatever lies left of or above the centre. */
const CULL_EXTENT = 10 * LIMITS.coordinate;

export function recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(
    recorder.beginRecording({
      x: -CULL_EXTENT,
      y: -CULL_EXTENT,
      width: 2 * CULL_EXTENT,
      height: 2 * CULL_EXTENT,
    }),
  );
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

export function joinPictures(pictures: SkPicture[]): SkPicture {
  return recordPicture(canvas =>
    pictures.forEach(picture => canvas.drawPicture(picture)),
  );
}

/** Calls draw with a temporary paint, which fills if strokeWidth is null. */
export function drawWithPaint(
  color: string,
  strokeWidth: number | null,
  draw: (paint: SkPaint) => void,
): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  if (strokeWidth !== null) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
  }
  draw(paint);
  paint.dispose();
}
