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

/** CanvasKit has no system fonts, so these stand in for a device's. */
const FALLBACK_PATHS: string[] = [];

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
