import { memoizeByKey } from '../../diagram/memoizeByKey';
import type { LibraryEntry } from '../../storage/MapLibrary';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
/** Characters that Unicode does not decompose, and the iOS keyboard's apostrophes. */
const REPLACEMENTS: Record<string, string> = {
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};
const REPLACED_CHARACTERS = new RegExp(
  `[${Object.keys(REPLACEMENTS).join('')}]`,
  'g',
);

function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(REPLACED_CHARACTERS, character => REPLACEMENTS[character]);
}

const getNormalizedEntryText = memoizeByKey((entry: LibraryEntry) =>
  normalizeText(`${entry.title} ${entry.searchText}`),
);

/** Returns the entries that contain every word of query, ignoring case and accents. */
export function searchEntries(
  entries: LibraryEntry[],
  query: string,
): LibraryEntry[] {
  const words = normalizeText(query).match(/\S+/g);
  return words
    ? entries.filter(entry =>
        words.every(word => getNormalizedEntryText(entry).includes(word)),
      )
    : entries;
}
