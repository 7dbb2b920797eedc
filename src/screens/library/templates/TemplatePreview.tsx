import { memo, type ReactElement } from 'react';
import { ShapesView } from '../../../components/common/ShapesView';
import type { Template } from '../../../domain/templates';
import { createRingShapes, ILLUSTRATION_BOUNDS } from '../illustrations';

interface TemplatePreviewProps {
  template: Template;
  size: number;
}

export const TemplatePreview = memo(function TemplatePreviewContent({
  template,
  size,
}: TemplatePreviewProps): ReactElement {
  const shapes = createRingShapes(template.nodes.map(node => node.category));
  return (
    <ShapesView
      shapes={shapes}
      bounds={ILLUSTRATION_BOUNDS}
      width={size}
      height={size}
    />
  );
});
