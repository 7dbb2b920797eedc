import { countGraphemes } from 'unicode-segmenter/grapheme';
import type { TextMeasurer } from '../../src/diagram/text/TextMeasurer';

/** Gives every grapheme half of the font size, so that a test can count its line breaks. */
export const graphemeMeasurer: TextMeasurer = {
  measureWidth: (text, fontSize) => (countGraphemes(text) * fontSize) / 2,
};
