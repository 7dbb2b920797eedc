import {
  Canvas,
  Fill,
  Group,
  Picture,
  Shader,
  Skia,
} from '@shopify/react-native-skia';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { colors } from '../../../../constants/theme';
import type { SurfaceValues } from '../surfaceValues';
import { convertToScreen } from '../viewport';

const GRID_SPACING = 24;
/** In screen points. The grid skips rows and columns to stay at least this sparse. */
const MIN_GRID_SPACING = 16;

const GRID_SHADER = `
uniform float2 origin;
uniform float spacing;
uniform float4 dotColor;
uniform float4 backgroundColor;

half4 main(float2 position) {
  float2 offset = mod(position - origin + spacing / 2, spacing) - spacing / 2;
  return half4(mix(dotColor, backgroundColor, smoothstep(0.7, 1.4, length(offset))));
}`;

function createGridStyle() {
  return {
    effect: Skia.RuntimeEffect.Make(GRID_SHADER)!,
    dotColor: Array.from(Skia.Color(colors.GRID_DOT)),
    backgroundColor: Array.from(Skia.Color(colors.SURFACE)),
  };
}

/** The grid and the scene. It is redrawn only when they or the viewport change. */
export const StillCanvas = memo(function StillCanvasView({
  values: { viewport, settings, layers },
}: {
  values: SurfaceValues;
}): ReactElement {
  const [{ effect, dotColor, backgroundColor }] = useState(createGridStyle);
  const origin = useDerivedValue(() =>
    convertToScreen({ x: 0, y: 0 }, viewport.get(), settings.get().size),
  );
  const uniforms = useDerivedValue(() => {
    let spacing = GRID_SPACING * viewport.get().zoom;
    while (spacing < MIN_GRID_SPACING) {
      spacing *= 2;
    }
    const { x, y } = origin.get();
    // The remainder keeps the shader's floats precise far from the centre.
    return {
      origin: [x % spacing, y % spacing],
      spacing,
      dotColor,
      backgroundColor,
    };
  });
  const transform = useDerivedValue(() => [
    { translateX: origin.get().x },
    { translateY: origin.get().y },
    { scale: viewport.get().zoom },
  ]);
  const picture = useDerivedValue(() => layers.get().stillPicture);

  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Fill>
        <Shader source={effect} uniforms={uniforms} />
      </Fill>
      <Group transform={transform}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
});
