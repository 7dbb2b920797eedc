import type { TextShape } from '../scene';

export type TextDirection = TextShape['direction'];

/** A letter, a left-to-right mark or a right-to-left mark. */
const STRONG_CHARACTER = /[\p{L}\u200E\u200F]/u;
const RIGHT_TO_LEFT_CHARACTER =
  /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/** Returns the direction of the first strong character (Unicode UAX #9, rule P2). */
export function getTextDirection(text: string): TextDirection {
  const character = STRONG_CHARACTER.exec(text)?.[0] ?? '';
  return RIGHT_TO_LEFT_CHARACTER.test(character) ? 'rtl' : 'ltr';
}
