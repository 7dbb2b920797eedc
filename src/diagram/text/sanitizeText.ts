/* eslint-disable no-control-regex */
const LINE_TERMINATOR = /\r\n|[\n\v\f\r\x85\u2028\u2029]/;
const CONTROL_CHARACTERS = /[\x00-\x1F\x7F-\x9F\u2028\u2029\uFFFE\uFFFF]/g;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/**
 * Returns text as one line that Skia, XML and PDF all accept: a control
 * character becomes a space and an unpaired surrogate is dropped. Spaces are
 * collapsed and trimmed, as an SVG viewer does, so every output has one width.
 */
export function sanitizeLine(text: string): string {
  return text
    .replace(CONTROL_CHARACTERS, ' ')
    .replace(SURROGATES, match => (match.length === 2 ? match : ''))
    .replace(/ {2,}/g, ' ')
    .trim();
}

/** Splits text at its hard line breaks and sanitises each paragraph. */
export function splitParagraphs(text: string): string[] {
  return text.split(LINE_TERMINATOR).map(sanitizeLine);
}
