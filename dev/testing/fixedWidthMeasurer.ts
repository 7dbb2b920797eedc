import type { TextMeasurer } from '../../src/diagram/text/TextMeasurer';

/** Gives every character the mean width of Inter's, for tests that need no real font. */
export const fixedWidthMeasurer: TextMeasurer = {
  measureWidth: (text, fontSize) => text.length * fontSize * 0.55,
};
