import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import type { SurfaceValues } from '../surfaceValues';
import { convertToScreen } from '../viewport';
import { drawLiveLayer, hasLiveContent } from './drawLiveLayer';
import { recordPicture } from './recordPicture';

/** A separate surface, so that a drag or a stroke does not redraw the scene under it. */
export const LiveCanvas = memo(function LiveCanvasView({
  values: { viewport, settings, layers, gesture, previews, layoutProgress },
}: {
  values: SurfaceValues;
}): ReactElement {
  const [emptyPicture] = useState(() => recordPicture(() => {}));
  const picture = useDerivedValue(() => {
    const content = {
      layers: layers.get(),
      gesture: gesture.get(),
      previews: previews.get(),
      layoutProgress: layoutProgress.get(),
      zoom: viewport.get().zoom,
    };
    // An unchanged value causes no redraw, so a pan leaves this surface alone.
    if (!hasLiveContent(content)) {
      return emptyPicture;
    }
    const origin = convertToScreen(
      { x: 0, y: 0 },
      viewport.get(),
      settings.get().size,
    );
    return recordPicture(canvas => {
      canvas.translate(origin.x, origin.y);
      canvas.scale(content.zoom, content.zoom);
      drawLiveLayer(canvas, content);
    });
  });

  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Picture picture={picture} />
    </Canvas>
  );
});
