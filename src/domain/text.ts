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

/**
 * Returns nextText within maxLength code points. The excess comes off the
 * inserted part, so typing into a full field never removes the text that it has.
 */
export function limitTextChange(
  previousText: string,
  nextText: string,
  maxLength: number,
): string {
  if (countCodePoints(nextText) <= maxLength) {
    return nextText;
  }
  const previous = Array.from(previousText);
  const next = Array.from(nextText);
  let prefixCount = 0;
  while (
    prefixCount < previous.length &&
    previous[prefixCount] === next[prefixCount]
  ) {
    prefixCount += 1;
  }
  let suffix = '';
  while (
    previous.length > prefixCount &&
    previous[previous.length - 1] === next[next.length - 1]
  ) {
    previous.pop();
    suffix = next.pop() + suffix;
  }
  const prefix = next.slice(0, prefixCount).join('');
  const insertion = truncateText(
    next.slice(prefixCount).join(''),
    maxLength - countCodePoints(prefix + suffix),
  );
  return prefix + insertion + suffix;
}
