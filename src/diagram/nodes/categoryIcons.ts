import type { LucideIconData, LucideIconNode } from '@lucide/icons';
import bike from '@lucide/icons/icons/bike';
import briefcase from '@lucide/icons/icons/briefcase';
import house from '@lucide/icons/icons/house';
import scale from '@lucide/icons/icons/scale';
import shapes from '@lucide/icons/icons/shapes';
import stethoscope from '@lucide/icons/icons/stethoscope';
import sun from '@lucide/icons/icons/sun';
import trees from '@lucide/icons/icons/trees';
import users from '@lucide/icons/icons/users';
import type { Category, Point } from '../../domain/ecomap';
import { normalizeColor } from '../colors';
import { getCircleBounds } from '../geometry';
import { formatRoundedRectangle } from '../roundedRectangle';
import type { Shape } from '../scene';

const VIEW_BOX_SIZE = 24;
const STROKE_WIDTH = 2;

function formatIconElement([tag, attributes]: LucideIconNode): string {
  const getNumber = (name: string): number => Number(attributes[name] ?? 0);
  switch (tag) {
    case 'path':
      // Returning to the origin keeps a leading relative move correct after joining.
      return String(attributes.d).replace(/^m/, 'M0 0m');
    case 'circle': {
      const radius = getNumber('r');
      return formatRoundedRectangle(
        getCircleBounds({ x: getNumber('cx'), y: getNumber('cy'), radius }),
        radius,
      );
    }
    case 'rect':
      return formatRoundedRectangle(
        {
          left: getNumber('x'),
          top: getNumber('y'),
          right: getNumber('x') + getNumber('width'),
          bottom: getNumber('y') + getNumber('height'),
        },
        getNumber('rx'),
      );
    default:
      throw new Error(`Unsupported icon element <${tag}>`);
  }
}

function formatIcon(icon: LucideIconData): string {
  return icon.node.map(formatIconElement).join('');
}

const ICON_PATHS: Record<Category, string> = {
  family: formatIcon(house),
  work_school: formatIcon(briefcase),
  friends: formatIcon(users),
  healthcare: formatIcon(stethoscope),
  religion: formatIcon(sun),
  community: formatIcon(trees),
  government_legal: formatIcon(scale),
  recreation: formatIcon(bike),
  custom: formatIcon(shapes),
};

export function createCategoryIcon(
  category: Category,
  center: Point,
  size: number,
  color: string,
): Shape[] {
  return [
    {
      kind: 'path',
      data: ICON_PATHS[category],
      transform: {
        x: center.x - size / 2,
        y: center.y - size / 2,
        scale: size / VIEW_BOX_SIZE,
      },
      stroke: normalizeColor(color),
      strokeWidth: STROKE_WIDTH,
    },
  ];
}
