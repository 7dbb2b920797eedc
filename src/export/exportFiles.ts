import type { FileSystem } from '../services/FileSystem';

function getExportsDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/exports`;
}

/** Call at launch: on Android the receiver may still be reading a file when the share call returns. */
export async function deleteOldExports(fileSystem: FileSystem): Promise<void> {
  const directory = getExportsDirectory(fileSystem);
  if (await fileSystem.exists(directory)) {
    await fileSystem.deletePath(directory);
  }
}
