import type { Ecomap } from '../domain/ecomap';
import { MapFileError } from '../domain/MapFileError';
import { assertArchiveSize, readArchive } from './archive';
import { summarizeMap, type MapRecord } from './catalog/MapRecord';
import type { FileVersion, StoredFile } from './files/MapFiles';
import type { StorageContext } from './StorageContext';

const READ_FAILED_MESSAGE =
  'It could not be read just now. Check that this device has free space.';

/** Refuses a file before it is copied. */
export function assertReadable(file: StoredFile): void {
  if (!file.isDownloaded) {
    throw new MapFileError('It is still downloading. Try again in a moment.');
  }
  assertArchiveSize(file.byteCount);
}

export async function readMap(
  context: StorageContext,
  file: StoredFile,
): Promise<{ map: Ecomap; version: FileVersion }> {
  assertReadable(file);
  return context.files.withFilePath(file, async path => ({
    version: { file, hash: await context.fileSystem.hashFile(path) },
    map: await readArchive(path, context),
  }));
}

export function needsIndexing({ file, indexedRevision }: MapRecord): boolean {
  return file.isDownloaded && indexedRevision !== file.revision;
}

/** Updates the summary or the errorMessage of record. Only changed content is unzipped. */
export async function indexRecord(
  context: StorageContext,
  { key, file, summary, viewport }: MapRecord,
): Promise<void> {
  const { catalog, files, thumbnails } = context;
  const indexedRevision = file.revision;
  try {
    if (summary && summary.hash === (await files.hashFile(file))) {
      catalog.updateRecord(key, { indexedRevision });
      return;
    }
    await thumbnails.deleteThumbnail(key);
    const { map, version } = await readMap(context, file);
    catalog.updateRecord(key, {
      indexedRevision,
      summary: summarizeMap(map, version.hash),
      errorMessage: undefined,
      // Replaced content brings its own viewport.
      viewport: summary ? undefined : viewport,
    });
  } catch (error) {
    catalog.updateRecord(
      key,
      error instanceof MapFileError
        ? { indexedRevision, summary: undefined, errorMessage: error.message }
        : { errorMessage: READ_FAILED_MESSAGE },
    );
  }
}

/** Renders and caches the thumbnail of key. Returns undefined if its file cannot be read. */
export async function createThumbnail(
  context: StorageContext,
  key: string,
): Promise<string | undefined> {
  const { catalog, thumbnails } = context;
  try {
    const { map } = await readMap(context, catalog.getRecord(key).file);
    const thumbnail = thumbnails.renderThumbnail(map);
    await thumbnails.storeThumbnail(key, thumbnail);
    return thumbnail;
  } catch {
    return undefined;
  }
}
