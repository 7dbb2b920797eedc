import {
  FONT_WEIGHTS,
  fontNames,
  type FontWeight,
} from '../../src/constants/theme';
import type { FontLoader } from '../../src/services/FontLoader';

/** Paths are relative to the project root. */
export function getInterPath(weight: FontWeight): string {
  return `src/assets/fonts/${fontNames[weight]}.ttf`;
}

/** WOFF decodes several times faster than WOFF2. */
function getNotoSansPath(family: string, subset: string = family): string {
  const name = `noto-sans-${family}`;
  return `node_modules/@fontsource/${name}/files/${name}-${subset}-500-normal.woff`;
}

/** Noto Color Emoji in COLRv1, which CanvasKit draws, split over numbered files. */
const EMOJI_PATHS = Array.from(
  { length: 11 },
  (_, index) =>
    `node_modules/@infolektuell/noto-color-emoji/files/${index}.woff2`,
);

/** CanvasKit has no system fonts, so these stand in for a device's. */
const FALLBACK_PATHS = [
  ...EMOJI_PATHS,
  getNotoSansPath('arabic'),
  getNotoSansPath('hebrew'),
  getNotoSansPath('devanagari'),
  getNotoSansPath('thai'),
  // Also holds kana and the common traditional characters.
  getNotoSansPath('sc', 'chinese-simplified'),
  getNotoSansPath('kr', 'korean'),
];

export const FONT_PATHS = [
  ...FONT_WEIGHTS.map(getInterPath),
  ...FALLBACK_PATHS,
];

export function createFontLoader(
  readBytes: (path: string) => Promise<Uint8Array>,
): FontLoader {
  return {
    async loadFonts() {
      const [regular, medium, semiBold, ...fallbacks] = await Promise.all(
        FONT_PATHS.map(readBytes),
      );
      return { inter: { 400: regular, 500: medium, 600: semiBold }, fallbacks };
    },
  };
}
