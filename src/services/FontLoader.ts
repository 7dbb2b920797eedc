import type { FontWeight } from '../constants/theme';

export interface FontFiles {
  inter: Record<FontWeight, Uint8Array>;
  /** Fonts for the scripts that Inter lacks. Empty where Skia has system fonts. */
  fallbacks: Uint8Array[];
}

export interface FontLoader {
  loadFonts(): Promise<FontFiles>;
}
