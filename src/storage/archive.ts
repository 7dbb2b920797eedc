import { toByteArray } from 'base64-js';
import { strFromU8, unzipSync } from 'fflate';
import type { Ecomap } from '../domain/ecomap';
import { countUtf8Bytes } from '../domain/fileName';
import { LIMITS } from '../domain/limits';
import { MapFileError } from '../domain/MapFileError';
import { parseEcomap } from '../domain/parseEcomap';
import type { ArchiveEntry } from '../services/Archiver';
import type { Services } from '../services/Services';
import { parseCompleteJson, withTemporaryDirectory } from './fileOperations';

export type ArchiveServices = Pick<Services, 'fileSystem' | 'archiver'>;

interface EntryContent {
  text: string;
  byteCount: number;
}

const MAP_ENTRY_NAME = 'map.json';
const THUMBNAIL_ENTRY_NAME = 'thumb.png';
const MEGABYTE = 1024 * 1024;

export const ARCHIVE_TOO_LARGE_MESSAGE = `It is larger than ${
  LIMITS.archiveBytes / MEGABYTE
} MB.`;
const MAP_TOO_LARGE_MESSAGE = `The ecomap inside it is larger than ${
  LIMITS.mapJsonBytes / MEGABYTE
} MB.`;
const DAMAGED_MESSAGE = 'It is damaged, or it is not an ecomap file.';

export function assertArchiveSize(byteCount: number): void {
  if (byteCount > LIMITS.archiveBytes) {
    throw new MapFileError(ARCHIVE_TOO_LARGE_MESSAGE);
  }
}

function assertMapSize(byteCount: number): void {
  if (byteCount > LIMITS.mapJsonBytes) {
    throw new MapFileError(MAP_TOO_LARGE_MESSAGE);
  }
}

/** Finds map.json at the root, or else in one enclosing directory. */
function findMapEntry(entries: ArchiveEntry[]): ArchiveEntry {
  const files = entries.filter(entry => !entry.isDirectory);
  const rootEntries = files.filter(({ path }) => path === MAP_ENTRY_NAME);
  const nestedEntries = files.filter(({ path }) => {
    const [directory, name, ...rest] = path.split(/[/\\]/);
    return (
      name === MAP_ENTRY_NAME &&
      rest.length === 0 &&
      !['', '..', '__MACOSX'].includes(directory)
    );
  });
  const candidates = rootEntries.length > 0 ? rootEntries : nestedEntries;
  if (candidates.length === 0) {
    throw new MapFileError('There is no ecomap inside it.');
  }
  if (candidates.length > 1) {
    throw new MapFileError('There is more than one ecomap inside it.');
  }
  return candidates[0];
}

function parseMapJson({ text, byteCount }: EntryContent): Ecomap {
  // Decoding turns each invalid byte into U+FFFD, which takes three bytes.
  if (text.includes('\ufffd') && countUtf8Bytes(text) > byteCount) {
    throw new MapFileError('Its text is not saved as UTF-8.');
  }
  const content = parseCompleteJson(text.replace(/^\ufeff/, ''));
  if (content === undefined) {
    throw new MapFileError('The ecomap inside it is damaged.');
  }
  return parseEcomap(content);
}

/** Rejects with a MapFileError if the file is at fault, and with another error if the device is. */
function extractEntry(
  path: string,
  entry: ArchiveEntry,
  { fileSystem, archiver }: ArchiveServices,
): Promise<EntryContent> {
  return withTemporaryDirectory(fileSystem, async directory => {
    const entryPath = `${directory}/${entry.path}`;
    let byteCount: number;
    try {
      await archiver.extractEntries(path, [entry.path], directory);
      ({ byteCount } = await fileSystem.getFileInfo(entryPath));
    } catch {
      // The native errors do not tell a damaged entry from a full disk. This write rejects on the latter.
      const filler = ' '.repeat(entry.byteCount + 1);
      await fileSystem.writeFile(`${directory}/probe`, filler, 'utf8');
      throw new MapFileError(DAMAGED_MESSAGE);
    }
    // entry.byteCount is only what the header declares.
    assertMapSize(byteCount);
    return { text: await fileSystem.readFile(entryPath, 'utf8'), byteCount };
  });
}

/** Needs no free space, but is slower than extractEntry and verifies no checksum. */
async function inflateEntryInMemory(
  path: string,
  entry: ArchiveEntry,
  { fileSystem }: ArchiveServices,
): Promise<EntryContent> {
  const archiveBytes = toByteArray(await fileSystem.readFile(path, 'base64'));
  try {
    const [bytes] = Object.values(
      unzipSync(archiveBytes, { filter: ({ name }) => name === entry.path }),
    );
    return { text: strFromU8(bytes), byteCount: bytes.length };
  } catch {
    throw new MapFileError(DAMAGED_MESSAGE);
  }
}

/** Works on a full disk. Rejects with a MapFileError if the file is at fault. */
export async function readArchive(
  path: string,
  services: ArchiveServices,
): Promise<Ecomap> {
  const { fileSystem, archiver } = services;
  assertArchiveSize((await fileSystem.getFileInfo(path)).byteCount);
  const entry = findMapEntry(
    await archiver.listEntries(path).catch(() => {
      throw new MapFileError(DAMAGED_MESSAGE);
    }),
  );
  assertMapSize(entry.byteCount);
  return parseMapJson(
    await extractEntry(path, entry, services).catch(error => {
      if (error instanceof MapFileError) {
        throw error;
      }
      return inflateEntryInMemory(path, entry, services);
    }),
  );
}

/**
 * Writes a new archive at path. thumbnail is a base64 PNG. Rejects with a
 * MapFileError, and leaves path missing, if readArchive would refuse its size.
 */
export async function writeArchive(
  path: string,
  { map, thumbnail }: { map: Ecomap; thumbnail?: string },
  { fileSystem, archiver }: ArchiveServices,
): Promise<void> {
  await withTemporaryDirectory(fileSystem, async directory => {
    const contentDirectory = `${directory}/content`;
    const mapPath = `${contentDirectory}/${MAP_ENTRY_NAME}`;
    const archivePath = `${directory}/archive.zip`;
    await fileSystem.makeDirectory(contentDirectory);
    await fileSystem.writeFile(mapPath, JSON.stringify(map), 'utf8');
    assertMapSize((await fileSystem.getFileInfo(mapPath)).byteCount);
    if (thumbnail) {
      await fileSystem.writeFile(
        `${contentDirectory}/${THUMBNAIL_ENTRY_NAME}`,
        thumbnail,
        'base64',
      );
    }
    await archiver.createArchive(contentDirectory, archivePath);
    assertArchiveSize((await fileSystem.getFileInfo(archivePath)).byteCount);
    await fileSystem.moveFile(archivePath, path);
  });
}
