import { createId } from '../domain/createId';
import type { FileSystem } from '../services/FileSystem';
import { getShareDirectory } from '../services/shareDirectory';
import type { EncodedFile } from './encodeFile';

/** Returns the file's path. Each export has its own directory, so it never overwrites one that is still being read. */
export async function saveExport(
  fileSystem: FileSystem,
  fileName: string,
  { content, encoding }: EncodedFile,
): Promise<string> {
  const directory = `${getShareDirectory(fileSystem)}/${createId()}`;
  const path = `${directory}/${fileName}`;
  await fileSystem.makeDirectory(directory);
  await fileSystem.writeFile(path, content, encoding);
  return path;
}
