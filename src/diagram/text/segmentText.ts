import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { Font, TextMeasurer } from './TextMeasurer';

/** A run of text that stays on one line. */
export interface Segment {
  text: string;
  width: number;
  /** The width of the space that follows the segment, or 0 if none does. */
  spaceWidth: number;
}

/** Han, kana, full-width forms and emoji, which need no space to break. */
const IDEOGRAPH =
  /^[\u2600-\u27BF\u2E80-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF\u{1F000}-\u{3FFFF}]/u;
/** Dashes, the slash, the zero-width space, and the Thai and Lao vowel that ends a syllable. */
const BREAK_AFTER = /^[-/\u2010\u2013\u2014\u200B\u0E30\u0EB0]/;
/** The Thai and Lao vowels that start a syllable. These scripts put no space between words. */
const BREAK_BEFORE = /^[\u0E40-\u0E44\u0EC0-\u0EC4]/;
const NO_BREAK_AFTER = /^[([{‘“（［｛「『【〈《〔\u00A0\u202F]/;
const NO_BREAK_BEFORE =
  /^[-/)\]},.:;!?’”…、。，．：；！？）］｝」』】〉》〕・ー々ぁぃぅぇぉっゃゅょァィゥェォッャュョ\u00A0\u202F]/;
const DIGIT = /^\d/;

function canBreakBetween(previous: string, next: string): boolean {
  if (NO_BREAK_AFTER.test(previous) || NO_BREAK_BEFORE.test(next)) {
    return false;
  }
  if (BREAK_AFTER.test(previous)) {
    // Keeps "24/7" and "COVID-19" whole.
    return !DIGIT.test(next);
  }
  return (
    BREAK_BEFORE.test(next) || IDEOGRAPH.test(previous) || IDEOGRAPH.test(next)
  );
}

function splitWord(word: string): string[] {
  const parts: string[] = [];
  let previous = '';
  for (const grapheme of splitGraphemes(word)) {
    if (previous === '' || canBreakBetween(previous, grapheme)) {
      parts.push(grapheme);
    } else {
      parts[parts.length - 1] += grapheme;
    }
    previous = grapheme;
  }
  return parts;
}

/**
 * Splits a sanitised line at its break opportunities. A part wider than
 * maxSegmentWidth is split further, into graphemes.
 */
export function segmentText(
  line: string,
  { fontSize, fontWeight }: Font,
  measurer: TextMeasurer,
  maxSegmentWidth: number = Infinity,
): Segment[] {
  const getWidth = (text: string): number =>
    measurer.measureWidth(text, fontSize, fontWeight);
  // A line's outer spaces are not measured, so this one has neighbours.
  const spaceWidth = getWidth('H H') - getWidth('HH');

  return line.split(' ').flatMap(word =>
    splitWord(word)
      .flatMap(part =>
        getWidth(part) > maxSegmentWidth
          ? Array.from(splitGraphemes(part))
          : [part],
      )
      .map((text, index, parts) => ({
        text,
        width: getWidth(text),
        spaceWidth: index === parts.length - 1 ? spaceWidth : 0,
      })),
  );
}
