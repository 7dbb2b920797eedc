import {
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  hash,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { FileInfo, FileSystem } from '../FileSystem';
import { NativeLocalFiles } from './specs/NativeLocalFiles';

function getDirectories(): Pick<
  FileSystem,
  'mapsDirectory' | 'privateDirectory'
> {
  if (Platform.OS === 'ios') {
    // Files shows Documents. Unlike a subdirectory, the user cannot rename or
    // replace it.
    return {
      mapsDirectory: DocumentDirectoryPath,
      privateDirectory: `${LibraryDirectoryPath}/Application Support/Kithmap`,
    };
  }
  return {
    // MapsProvider.kt shows this directory in the file browser.
    mapsDirectory: `${DocumentDirectoryPath}/maps`,
    privateDirectory: `${DocumentDirectoryPath}/private`,
  };
}

async function getFileInfo(path: string): Promise<FileInfo> {
  const [status, modificationTime] = await Promise.all([
    stat(path),
    NativeLocalFiles.getModificationTime(path),
  ]);
  return {
    name: path.slice(path.lastIndexOf('/') + 1),
    isDirectory: status.isDirectory(),
    byteCount: status.size,
    // readDir converts through Date, so both report the same number.
    modifiedAt: new Date(modificationTime * 1000).getTime(),
  };
}

async function listDirectory(path: string): Promise<FileInfo[]> {
  const entries = await readDir(path);
  return entries.map(entry => ({
    name: entry.name,
    isDirectory: entry.isDirectory(),
    byteCount: entry.size,
    modifiedAt: entry.mtime?.getTime() ?? 0,
  }));
}

export function createFileSystem(): FileSystem {
  return {
    ...getDirectories(),
    cacheDirectory: CachesDirectoryPath,
    exists,
    getFileInfo,
    listDirectory,
    // On Android, the manifest excludes everything.
    makeDirectory: path => mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
    readFile: (path, encoding) =>
      encoding === 'utf8'
        ? NativeLocalFiles.readText(path)
        : readFile(path, encoding),
    writeFile: (path, content, encoding) =>
      encoding === 'utf8'
        ? NativeLocalFiles.writeText(path, content)
        : writeFile(path, content, encoding),
    appendFile: (path, text) => NativeLocalFiles.appendText(path, text),
    copyFile,
    async moveFile(sourcePath, destinationPath) {
      // Apple advises against relying on the exclusion of Documents itself.
      // Each map enters it by a move, which keeps the file's own attribute.
      // A read-only file refuses the attribute, which must not block a save.
      await NativeLocalFiles.excludeFromBackup(sourcePath).catch(() => {});
      // After a power loss, a rename can be on disk without the file's content.
      await NativeLocalFiles.syncFile(sourcePath);
      await moveFile(sourcePath, destinationPath);
    },
    deletePath: unlink,
    hashFile: path => hash(path, 'sha256'),
  };
}
