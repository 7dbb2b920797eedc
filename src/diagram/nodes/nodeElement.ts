import { colors } from '../../constants/theme';
import type { SystemNode } from '../../domain/ecomap';
import { BoundedCache } from '../BoundedCache';
import { normalizeColor, tintColor } from '../colors';
import { expandBounds, getCircleBounds } from '../geometry';
import { memoizeByKey } from '../memoizeByKey';
import type { CircleShape, NodeElement } from '../scene';
import { getTextDirection } from '../text/textDirection';
import type { TextMeasurer } from '../text/TextMeasurer';
import { createTextShape, getBaseline } from '../text/textShapes';
import { createCategoryIcon } from './categoryIcons';
import { fitLabel, LABEL_FONT_WEIGHT, type LabelLayout } from './fitLabel';

const OUTLINE_WIDTH = 2;
const FILL_OPACITY = 0.11;
const LAYOUT_CACHE_CAPACITY = 256;

// Auto-layout replaces every node, but their labels need no second fitting.
const getLayoutCache = memoizeByKey(
  (_measurer: TextMeasurer) =>
    new BoundedCache<LabelLayout>(LAYOUT_CACHE_CAPACITY),
);

export const buildNodeElement = memoizeByKey(
  (node: SystemNode, radius: number, measurer: TextMeasurer): NodeElement => {
    const { id, x, y, label, category, color } = node;
    const { fontSize, lines, icon } = getLayoutCache(measurer).getOrCreate(
      `${radius} ${label}`,
      () => fitLabel(label, radius, measurer),
    );
    const outline: CircleShape = {
      kind: 'circle',
      x,
      y,
      radius,
      fill: tintColor(color, FILL_OPACITY),
      stroke: normalizeColor(color),
      strokeWidth: OUTLINE_WIDTH,
    };
    const iconShapes = icon
      ? createCategoryIcon(
          category,
          { x, y: y + icon.middleY },
          icon.size,
          color,
        )
      : [];
    const direction = getTextDirection(label);
    const textShapes = lines.map(line =>
      createTextShape(
        line.text,
        {
          x,
          y: getBaseline(y + line.middleY, fontSize),
          fontSize,
          fontWeight: LABEL_FONT_WEIGHT,
          color: colors.TEXT,
          direction,
        },
        measurer,
      ),
    );
    return {
      id,
      x,
      y,
      radius,
      shapes: [outline, ...iconShapes, ...textShapes],
      bounds: expandBounds(getCircleBounds(outline), OUTLINE_WIDTH / 2),
    };
  },
);
