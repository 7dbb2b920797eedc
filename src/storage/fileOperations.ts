import { createId } from '../domain/createId';
import type { FileSystem } from '../services/FileSystem';

export function getTemporaryRoot(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/temporary`;
}

/** Creates a uniquely named directory in parentDirectory and returns its path. */
export async function createUniqueDirectory(
  fileSystem: FileSystem,
  parentDirectory: string,
): Promise<string> {
  const directory = `${parentDirectory}/${createId()}`;
  await fileSystem.makeDirectory(directory);
  return directory;
}

export async function deleteIfExists(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  if (await fileSystem.exists(path)) {
    await fileSystem.deletePath(path);
  }
}

/** Deletes a path whose remains are harmless, so that a failure cannot mask the caller's result. */
export async function discardPath(
  fileSystem: FileSystem,
  path: string,
): Promise<void> {
  await deleteIfExists(fileSystem, path).catch(() => undefined);
}

/** Returns the paths in directory, which may be missing. */
export async function listPaths(
  fileSystem: FileSystem,
  directory: string,
): Promise<string[]> {
  if (!(await fileSystem.exists(directory))) {
    return [];
  }
  const files = await fileSystem.listDirectory(directory);
  return files.map(({ name }) => `${directory}/${name}`);
}

export async function withTemporaryDirectory<T>(
  fileSystem: FileSystem,
  task: (directory: string) => Promise<T>,
): Promise<T> {
  const directory = await createUniqueDirectory(
    fileSystem,
    getTemporaryRoot(fileSystem),
  );
  try {
    return await task(directory);
  } finally {
    await discardPath(fileSystem, directory);
  }
}

/** Returns undefined for text that an interrupted write left incomplete. */
export function parseCompleteJson<T>(text: string): T | undefined {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns undefined if the file is missing or incomplete. */
export async function readJsonFile<T>(
  fileSystem: FileSystem,
  path: string,
): Promise<T | undefined> {
  return (await fileSystem.exists(path))
    ? parseCompleteJson<T>(await fileSystem.readFile(path, 'utf8'))
    : undefined;
}
