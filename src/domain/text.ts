import { splitGraphemes } from 'unicode-segmenter/grapheme';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Shortens text to at most maxLength code points without splitting a grapheme. */
export function truncateText(text: string, maxLength: number): string {
  if (countCodePoints(text) <= maxLength) {
    return text;
  }
  let result = '';
  let length = 0;
  for (const grapheme of splitGraphemes(text)) {
    length += countCodePoints(grapheme);
    if (length > maxLength) {
      break;
    }
    result += grapheme;
  }
  return result;
}

/** Returns "1 system" or "3 systems". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
