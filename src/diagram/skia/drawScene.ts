import type { SkCanvas, SkPaint, SkPath } from '@shopify/react-native-skia';
import { listSceneElements } from '../buildScene';
import type {
  CircleShape,
  PathShape,
  Scene,
  SceneElement,
  Shape,
  ShapeStyle,
} from '../scene';
import type { Graphics } from './graphics';

/** The values of Skia's PaintStyle, StrokeCap and StrokeJoin, which this layer cannot import. */
const SKIA_STYLE_STROKE = 1;
const SKIA_CAPS = { butt: 0, round: 1 };
const SKIA_JOIN_ROUND = 1;

function createPaint(color: string, { skia }: Graphics): SkPaint {
  const paint = skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(skia.Color(color));
  return paint;
}

function getFillPaint(color: string, graphics: Graphics): SkPaint {
  return graphics.paints.getOrCreate(color, () => createPaint(color, graphics));
}

function getStrokePaint(
  color: string,
  { strokeWidth = 1, lineCap, dash }: ShapeStyle,
  graphics: Graphics,
): SkPaint {
  const key = `${color} ${strokeWidth} ${lineCap} ${dash}`;
  return graphics.paints.getOrCreate(key, () => {
    const paint = createPaint(color, graphics);
    paint.setStyle(SKIA_STYLE_STROKE);
    paint.setStrokeWidth(strokeWidth);
    paint.setStrokeCap(SKIA_CAPS[lineCap ?? 'round']);
    paint.setStrokeJoin(SKIA_JOIN_ROUND);
    if (dash) {
      const effect = graphics.skia.PathEffect.MakeDash(dash, 0);
      paint.setPathEffect(effect);
      effect.dispose();
    }
    return paint;
  });
}

function getPath(data: string, { skia, paths }: Graphics): SkPath {
  return paths.getOrCreate(data, () => {
    const path = skia.Path.MakeFromSVGString(data);
    if (!path) {
      throw new Error(`Invalid SVG path data: "${data.slice(0, 80)}"`);
    }
    return path;
  });
}

function forEachPaint(
  style: ShapeStyle,
  graphics: Graphics,
  draw: (paint: SkPaint) => void,
): void {
  if (style.fill) {
    draw(getFillPaint(style.fill, graphics));
  }
  if (style.stroke) {
    draw(getStrokePaint(style.stroke, style, graphics));
  }
}

function drawCircle(
  canvas: SkCanvas,
  shape: CircleShape,
  graphics: Graphics,
): void {
  forEachPaint(shape, graphics, paint =>
    canvas.drawCircle(shape.x, shape.y, shape.radius, paint),
  );
}

function drawPath(
  canvas: SkCanvas,
  shape: PathShape,
  graphics: Graphics,
): void {
  const path = getPath(shape.data, graphics);
  const { transform } = shape;
  if (transform) {
    canvas.save();
    canvas.translate(transform.x, transform.y);
    canvas.scale(transform.scale, transform.scale);
  }
  forEachPaint(shape, graphics, paint => canvas.drawPath(path, paint));
  if (transform) {
    canvas.restore();
  }
}

export function drawShapes(
  canvas: SkCanvas,
  shapes: readonly Shape[],
  graphics: Graphics,
): void {
  for (const shape of shapes) {
    switch (shape.kind) {
      case 'circle':
        drawCircle(canvas, shape, graphics);
        break;
      case 'path':
        drawPath(canvas, shape, graphics);
        break;
      case 'text':
        graphics.typesetter.drawText(canvas, shape);
        break;
    }
  }
}

export function drawElements(
  canvas: SkCanvas,
  elements: readonly SceneElement[],
  graphics: Graphics,
): void {
  elements.forEach(element => drawShapes(canvas, element.shapes, graphics));
}

export function drawScene(
  canvas: SkCanvas,
  scene: Scene,
  graphics: Graphics,
): void {
  drawElements(canvas, listSceneElements(scene), graphics);
}
