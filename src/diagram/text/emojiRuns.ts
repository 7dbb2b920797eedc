import { splitGraphemes } from 'unicode-segmenter/grapheme';

const EMOJI_VARIATION_SELECTOR = '\uFE0F';

export interface TextRun {
  text: string;
  /** Whether the run asks for the colour form of characters that also have a plain one. */
  isEmoji: boolean;
}

export function splitEmojiRuns(text: string): TextRun[] {
  if (!text.includes(EMOJI_VARIATION_SELECTOR)) {
    return [{ text, isEmoji: false }];
  }
  const runs: TextRun[] = [];
  for (const grapheme of splitGraphemes(text)) {
    const isEmoji = grapheme.includes(EMOJI_VARIATION_SELECTOR);
    const lastRun: TextRun | undefined = runs[runs.length - 1];
    if (lastRun?.isEmoji === isEmoji) {
      lastRun.text += grapheme;
    } else {
      runs.push({ text: grapheme, isEmoji });
    }
  }
  return runs;
}
