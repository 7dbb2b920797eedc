import { getFileNameKey } from '../../../domain/fileName';
import { MapFileError } from '../../../domain/MapFileError';
import type { IncomingFile } from '../../../services/IncomingFiles';
import { ARCHIVE_TOO_LARGE_MESSAGE } from '../../../storage/archive';
import type { MapLibrary } from '../../../storage/MapLibrary';

export interface FileFailure {
  fileName?: string;
  /** The cause, in the user's words. */
  message: string;
}

export interface OpenFilesResult {
  /** The keys of the files that were imported or already in the library. */
  mapKeys: string[];
  importedCount: number;
  failures: FileFailure[];
}

export const UNREADABLE_FILE_MESSAGE =
  "Kithmap couldn't read it. Save it to this device, then try again.";
const STORAGE_FAILED_MESSAGE =
  "It couldn't be added to your ecomaps. Free up space and try again.";

async function findLibraryKey(
  fileName: string,
  library: MapLibrary,
): Promise<string> {
  // The file may have been added or renamed since the last listing.
  await library.refresh();
  const entry = library.state
    .getValue()
    .entries.find(
      candidate =>
        getFileNameKey(candidate.fileName) === getFileNameKey(fileName),
    );
  if (!entry) {
    throw new MapFileError(
      'It is not among your ecomaps. Check in Settings where they are stored.',
    );
  }
  if (entry.status === 'downloading') {
    throw new MapFileError(
      'It is still downloading from your cloud drive. Try again in a moment.',
    );
  }
  if (entry.status === 'unreadable') {
    throw new MapFileError(entry.errorMessage);
  }
  return entry.key;
}

async function resolveMapKey(
  file: IncomingFile,
  library: MapLibrary,
): Promise<string> {
  switch (file.kind) {
    case 'copy':
      return library.importMap(file);
    case 'library':
      return findLibraryKey(file.name, library);
    case 'tooLarge':
      throw new MapFileError(ARCHIVE_TOO_LARGE_MESSAGE);
    case 'unreadable':
      throw new MapFileError(UNREADABLE_FILE_MESSAGE);
  }
}

/** Imports the copies among files, which deletes them, and looks up the rest. Never rejects. */
export async function openFiles(
  files: IncomingFile[],
  library: MapLibrary,
): Promise<OpenFilesResult> {
  const result: OpenFilesResult = {
    mapKeys: [],
    importedCount: 0,
    failures: [],
  };
  for (const file of files) {
    try {
      result.mapKeys.push(await resolveMapKey(file, library));
      result.importedCount += file.kind === 'copy' ? 1 : 0;
    } catch (error) {
      result.failures.push({
        fileName: file.name,
        message:
          error instanceof MapFileError
            ? error.message
            : STORAGE_FAILED_MESSAGE,
      });
    }
  }
  return result;
}
