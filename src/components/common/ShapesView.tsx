import type { ReactElement } from 'react';
import Svg, { Circle, Path, Text, type PathProps } from 'react-native-svg';
import { fontNames } from '../../constants/theme';
import type { Bounds, Shape, ShapeStyle } from '../../diagram/scene';

interface ShapesViewProps {
  shapes: Shape[];
  /** The area of the shapes' coordinate space to show. */
  bounds: Bounds;
  width: number | `${number}%`;
  height: number | `${number}%`;
}

function getPaintProps(style: ShapeStyle): PathProps {
  return {
    fill: style.fill ?? 'none',
    stroke: style.stroke,
    strokeWidth: style.strokeWidth,
    strokeDasharray: style.dash,
    strokeLinecap: style.lineCap ?? 'round',
    strokeLinejoin: 'round',
  };
}

function renderShape(shape: Shape, index: number): ReactElement {
  switch (shape.kind) {
    case 'circle':
      return (
        <Circle
          key={index}
          cx={shape.x}
          cy={shape.y}
          r={shape.radius}
          {...getPaintProps(shape)}
        />
      );
    case 'path': {
      const { x, y, scale } = shape.transform ?? { x: 0, y: 0, scale: 1 };
      return (
        <Path
          key={index}
          d={shape.data}
          transform={`translate(${x} ${y}) scale(${scale})`}
          {...getPaintProps(shape)}
        />
      );
    }
    case 'text':
      return (
        <Text
          key={index}
          x={shape.x}
          y={shape.y}
          textAnchor="middle"
          fontFamily={fontNames[shape.fontWeight]}
          fontSize={shape.fontSize}
          fill={shape.color}
        >
          {shape.text}
        </Text>
      );
  }
}

/** Draws a few scene shapes as a decorative picture, without the cost of a Skia view. */
export function ShapesView({
  shapes,
  bounds,
  width,
  height,
}: ShapesViewProps): ReactElement {
  const { left, top, right, bottom } = bounds;
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${left} ${top} ${right - left} ${bottom - top}`}
    >
      {shapes.map(renderShape)}
    </Svg>
  );
}
