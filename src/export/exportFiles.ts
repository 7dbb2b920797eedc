import { createId } from '../domain/createId';
import type { FileSystem } from '../services/FileSystem';
import type { EncodedFile } from './encodeFile';

function getExportsDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/exports`;
}

/** Returns the file's path. Each export has its own directory, so it never overwrites one that is still being read. */
export async function saveExport(
  fileSystem: FileSystem,
  fileName: string,
  { content, encoding }: EncodedFile,
): Promise<string> {
  const directory = `${getExportsDirectory(fileSystem)}/${createId()}`;
  const path = `${directory}/${fileName}`;
  await fileSystem.makeDirectory(directory);
  await fileSystem.writeFile(path, content, encoding);
  return path;
}

/** Call at launch: on Android the receiver may still be reading a file when the share call returns. */
export async function deleteOldExports(fileSystem: FileSystem): Promise<void> {
  const directory = getExportsDirectory(fileSystem);
  if (await fileSystem.exists(directory)) {
    await fileSystem.deletePath(directory);
  }
}
