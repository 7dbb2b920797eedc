import type { Category, Strength } from '../domain/ecomap';

export const colors = {
  PRIMARY: '#3E6DEF',
  PRIMARY_PRESSED: '#2F5BD7',
  PRIMARY_TINT: '#EEF4FF',
  PRIMARY_TINT_PRESSED: '#DCE7FF',
  /** PRIMARY fails WCAG AA as text on PRIMARY_TINT. */
  PRIMARY_TEXT: '#2F5BD7',
  TEXT: '#2E2E2E',
  TEXT_SECONDARY: '#474747',
  TEXT_MUTED: '#676767',
  SURFACE: '#FFFFFF',
  BACKGROUND: '#F7F7F7',
  BORDER: '#EBEDF0',
  CONTROL_OFF: '#8E939B',
  GRID_DOT: '#D5D8DE',
  DANGER: '#C93434',
  DANGER_PRESSED: '#A82929',
  DANGER_TINT: '#FDF3F3',
  WARNING_TEXT: '#8A4B08',
  SUCCESS: '#1B7A3D',
  NOTE: '#FFF8D6',
  NOTE_BORDER: '#F0DE8C',
  SCRIM: 'rgba(0, 0, 0, 0.5)',
} as const;

export const categoryColors: Record<Category, string> = {
  family: '#E0592A',
  work_school: '#0E7FC0',
  friends: '#B97F00',
  healthcare: '#0F9483',
  religion: '#8257E5',
  community: '#3F9B3A',
  government_legal: '#5B6B82',
  recreation: '#D6409F',
  custom: '#8A6A4F',
};

export const strengthColors: Record<Strength, string> = {
  strong: '#2E2E2E',
  tenuous: '#676767',
  stressful: '#B45309',
  conflicted: '#C93434',
};

export const radii = {
  FIELD: 6,
  BUTTON: 8,
  CHIP: 10,
  CARD: 12,
  SHEET: 20,
  PILL: 999,
} as const;

export const sizes = {
  ICON: 20,
  TOUCH_TARGET: 44,
  /** The window width from which the tablet layout applies. */
  WIDE_WINDOW: 700,
} as const;

export const FLOATING_SHADOW = '0 2px 8px rgba(0, 0, 0, 0.1)';
export const ANIMATION_DURATION_MS = 250;

export const FONT_WEIGHTS = [400, 500, 600] as const;
export type FontWeight = (typeof FONT_WEIGHTS)[number];

/** PostScript names, which are also the base names of the files in assets/fonts. */
export const fontNames: Record<FontWeight, string> = {
  400: 'Inter-Regular',
  500: 'Inter-Medium',
  600: 'Inter-SemiBold',
};
