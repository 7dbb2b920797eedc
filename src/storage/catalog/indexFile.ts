import type { FileSystem } from '../../services/FileSystem';
import { deleteIfExists, discardPath, readJsonFile } from '../fileOperations';
import type { MapRecord } from './MapRecord';

const INDEX_VERSION = 1;

interface IndexFile {
  version: number;
  records: MapRecord[];
}

function getIndexPath(fileSystem: FileSystem): string {
  return `${fileSystem.privateDirectory}/index.json`;
}

function getNextPath(fileSystem: FileSystem): string {
  return `${fileSystem.privateDirectory}/index.next.json`;
}

export async function deleteIndex(fileSystem: FileSystem): Promise<void> {
  await deleteIfExists(fileSystem, getIndexPath(fileSystem));
}

/** Returns no records if the index is unusable. The maps are then read again. */
export async function readIndex(fileSystem: FileSystem): Promise<MapRecord[]> {
  const indexPath = getIndexPath(fileSystem);
  try {
    if (!(await fileSystem.exists(indexPath))) {
      // Completes a writeIndex that a crash interrupted, and rejects if there was none.
      await fileSystem.moveFile(getNextPath(fileSystem), indexPath);
    }
    const index = await readJsonFile<IndexFile>(fileSystem, indexPath);
    return index?.version === INDEX_VERSION ? index.records : [];
  } catch {
    return [];
  }
}

/** Returns false, and keeps the previous index, if records cannot be written. */
export async function writeIndex(
  fileSystem: FileSystem,
  records: MapRecord[],
): Promise<boolean> {
  const nextPath = getNextPath(fileSystem);
  const index: IndexFile = { version: INDEX_VERSION, records };
  try {
    await fileSystem.writeFile(nextPath, JSON.stringify(index), 'utf8');
    await deleteIndex(fileSystem);
    await fileSystem.moveFile(nextPath, getIndexPath(fileSystem));
    return true;
  } catch {
    await discardPath(fileSystem, nextPath);
    return false;
  }
}
