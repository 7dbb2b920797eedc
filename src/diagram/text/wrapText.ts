import { breakBalancedLines, breakLines } from './breakLines';
import { splitParagraphs } from './sanitizeText';
import { segmentText } from './segmentText';
import type { Font, TextMeasurer } from './TextMeasurer';

export interface WrapOptions extends Font {
  maxWidth: number;
  /** Evens out the lines of each paragraph, which suits centred text. */
  isBalanced?: boolean;
}

/** Returns sanitised lines, at least one. An empty paragraph is an empty line. */
export function wrapText(
  text: string,
  options: WrapOptions,
  measurer: TextMeasurer,
): string[] {
  const { maxWidth, isBalanced } = options;
  const breakSegments = isBalanced ? breakBalancedLines : breakLines;
  return splitParagraphs(text).flatMap(paragraph =>
    paragraph === ''
      ? ['']
      : breakSegments(
          segmentText(paragraph, options, measurer, maxWidth),
          () => maxWidth,
        ).map(line => line.text),
  );
}
