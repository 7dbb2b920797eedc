import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const ECOMAP_EXTENSION = 'ecomap';
export const ECOMAP_MIME_TYPE = 'application/vnd.kithmap.ecomap';

const FALLBACK_BASE_NAME = 'Ecomap';
// Of the 255 bytes in a name, the rest is for a suffix, a number, the extension
// and what a cloud drive adds, such as iCloud's ".<name>.icloud".
const MAX_BASE_NAME_BYTES = 200;
// "%", "#", "?" and ":" change meaning where a native library parses a path as
// a URL. The others are illegal on Android's shared storage or on Windows.
const UNSAFE_CHARACTERS = /[/\\:*?"<>|%#]/g;
// Control characters, bidirectional overrides, noncharacters and unpaired surrogates.
const INVISIBLE_CHARACTERS =
  /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069\ufffe\uffff]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Measures the decomposed form too, in which Apple's file systems can store a name. */
function truncateToByteLimit(text: string): string {
  let result = '';
  let byteCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    byteCount += Math.max(
      countUtf8Bytes(grapheme),
      countUtf8Bytes(grapheme.normalize('NFD')),
    );
    if (byteCount > MAX_BASE_NAME_BYTES) {
      break;
    }
    result += grapheme;
  }
  return result;
}

function createBaseName(title: string): string {
  const safeTitle = title
    .replace(INVISIBLE_CHARACTERS, ' ')
    .replace(UNSAFE_CHARACTERS, '-')
    .replace(/\s+/g, ' ')
    .replace(/^[ .-]+/, '')
    .normalize('NFC');
  const baseName = truncateToByteLimit(safeTitle).replace(/[ .-]+$/, '');
  return baseName.replace(WINDOWS_DEVICE_NAME, '$1_') || FALLBACK_BASE_NAME;
}

/** Returns a key that is equal for names that a case-insensitive file system treats as one. */
export function getFileNameKey(fileName: string): string {
  return fileName.toUpperCase().toLowerCase().normalize('NFC');
}

/**
 * Returns a visible name that is safe on both platforms and not in
 * existingNames. extension has no dot. suffix follows title and is never truncated.
 */
export function createFileName(
  title: string,
  extension: string,
  existingNames: string[] = [],
  suffix: string = '',
): string {
  const baseName = createBaseName(title) + suffix;
  const existingKeys = new Set(existingNames.map(getFileNameKey));
  let fileName = `${baseName}.${extension}`;
  for (let count = 2; existingKeys.has(getFileNameKey(fileName)); count += 1) {
    fileName = `${baseName} ${count}.${extension}`;
  }
  return fileName;
}

export function hasEcomapExtension(fileName: string): boolean {
  return fileName.toLowerCase().endsWith(`.${ECOMAP_EXTENSION}`);
}

export function getBaseName(fileName: string): string {
  return fileName.replace(/\.[^.]*$/, '');
}
