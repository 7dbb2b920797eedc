import type { ReactElement } from 'react';
import { ShapesView } from '../../../components/common/ShapesView';
import {
  SAMPLE_HEIGHT,
  SAMPLE_WIDTH,
} from '../../../diagram/connections/samples';
import type { Shape } from '../../../diagram/scene';

const SAMPLE_BOUNDS = {
  left: 0,
  top: 0,
  right: SAMPLE_WIDTH,
  bottom: SAMPLE_HEIGHT,
};

export function SampleView({ shapes }: { shapes: Shape[] }): ReactElement {
  return (
    <ShapesView
      shapes={shapes}
      bounds={SAMPLE_BOUNDS}
      width={SAMPLE_WIDTH}
      height={SAMPLE_HEIGHT}
    />
  );
}
