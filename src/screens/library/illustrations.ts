import { categoryColors, colors, strengthColors } from '../../constants/theme';
import { tintColor } from '../../diagram/colors';
import { createLineShapes } from '../../diagram/connections/lineShapes';
import { createPolyline } from '../../diagram/connections/polyline';
import {
  FULL_TURN,
  getCircleBounds,
  getPolarPoint,
  ORIGIN,
} from '../../diagram/geometry';
import { createCategoryIcon } from '../../diagram/nodes/categoryIcons';
import type { Shape } from '../../diagram/scene';
import type { Category, Direction, Strength } from '../../domain/ecomap';

const RING_RADIUS = 136;
const NODE_RADIUS = 30;
const CENTER_RADIUS = 36;
const ICON_SIZE = 30;
const OUTLINE_WIDTH = 2.5;
const FILL_OPACITY = 0.16;
const LINE_GAP = 5;

export const ILLUSTRATION_BOUNDS = getCircleBounds({
  ...ORIGIN,
  radius: RING_RADIUS + NODE_RADIUS + OUTLINE_WIDTH,
});

const WELCOME_SYSTEMS: [Category, Strength, Direction][] = [
  ['family', 'strong', 'mutual'],
  ['work_school', 'stressful', 'away'],
  ['friends', 'strong', 'toward'],
  ['healthcare', 'tenuous', 'toward'],
  ['government_legal', 'conflicted', 'none'],
  ['recreation', 'tenuous', 'mutual'],
];

/** Returns a centre with an unlabelled node for each category, within ILLUSTRATION_BOUNDS. */
export function createRingShapes(categories: Category[]): Shape[] {
  const outline = { kind: 'circle', strokeWidth: OUTLINE_WIDTH } as const;
  const nodeShapes = categories.flatMap((category, index) => {
    const color = categoryColors[category];
    const position = getPolarPoint(
      (FULL_TURN * index) / categories.length,
      RING_RADIUS,
    );
    return [
      {
        ...outline,
        ...position,
        radius: NODE_RADIUS,
        stroke: color,
        fill: tintColor(color, FILL_OPACITY),
      },
      ...createCategoryIcon(category, position, ICON_SIZE, color),
    ];
  });
  return [
    {
      ...outline,
      ...ORIGIN,
      radius: CENTER_RADIUS,
      stroke: colors.PRIMARY,
      fill: colors.PRIMARY_TINT,
    },
    ...nodeShapes,
  ];
}

/** Returns a small ecomap that shows each line style, within ILLUSTRATION_BOUNDS. */
export function createWelcomeShapes(): Shape[] {
  const lineShapes = WELCOME_SYSTEMS.flatMap(
    ([, strength, direction], index) => {
      const angle = (FULL_TURN * index) / WELCOME_SYSTEMS.length;
      const line = createPolyline([
        getPolarPoint(angle, CENTER_RADIUS + LINE_GAP),
        getPolarPoint(angle, RING_RADIUS - NODE_RADIUS - LINE_GAP),
      ]);
      return createLineShapes(line, {
        strength,
        color: strengthColors[strength],
        hasStartArrow: direction === 'toward' || direction === 'mutual',
        hasEndArrow: direction === 'away' || direction === 'mutual',
      });
    },
  );
  const personStroke = { stroke: colors.PRIMARY, strokeWidth: 3 };
  return [
    ...lineShapes,
    ...createRingShapes(WELCOME_SYSTEMS.map(([category]) => category)),
    { kind: 'circle', x: 0, y: -7, radius: 8, ...personStroke },
    { kind: 'path', data: 'M-13 14a13 13 0 0 1 26 0', ...personStroke },
  ];
}
