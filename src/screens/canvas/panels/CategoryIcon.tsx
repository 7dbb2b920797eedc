import type { ReactElement } from 'react';
import { ShapesView } from '../../../components/common/ShapesView';
import { categoryColors, sizes } from '../../../constants/theme';
import { createCategoryIcon } from '../../../diagram/nodes/categoryIcons';
import type { Category } from '../../../domain/ecomap';

const HALF_SIZE = sizes.ICON / 2;
const ICON_BOUNDS = {
  left: -HALF_SIZE,
  top: -HALF_SIZE,
  right: HALF_SIZE,
  bottom: HALF_SIZE,
};

interface CategoryIconProps {
  category: Category;
  color?: string;
}

export function CategoryIcon({
  category,
  color = categoryColors[category],
}: CategoryIconProps): ReactElement {
  const shapes = createCategoryIcon(
    category,
    { x: 0, y: 0 },
    sizes.ICON,
    color,
  );
  return (
    <ShapesView
      shapes={shapes}
      bounds={ICON_BOUNDS}
      width={sizes.ICON}
      height={sizes.ICON}
    />
  );
}
