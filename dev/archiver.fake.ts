import { unzipSync, zipSync } from 'fflate';
import type { ArchiveEntry, Archiver } from '../src/services/Archiver';
import type { FakeFileSystem } from './fileSystem.fake';

/** Reads and writes real zip archives in fileSystem. */
export function createFakeArchiver(fileSystem: FakeFileSystem): Archiver {
  return {
    async createArchive(sourceDirectory, archivePath) {
      fileSystem.assertMissing(archivePath);
      const files = await fileSystem.listDirectory(sourceDirectory);
      const entries = files.map(({ name }) => [
        name,
        fileSystem.readBytes(`${sourceDirectory}/${name}`),
      ]);
      fileSystem.streamBytes(
        archivePath,
        zipSync(Object.fromEntries(entries), { level: 1 }),
      );
    },

    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(fileSystem.readBytes(archivePath), {
        filter: ({ name, originalSize }) => {
          entries.push({
            path: name,
            byteCount: originalSize,
            isDirectory: name.endsWith('/'),
          });
          return false;
        },
      });
      return entries;
    },

    async extractEntries(archivePath, entryPaths, outputDirectory) {
      const entries = unzipSync(fileSystem.readBytes(archivePath), {
        filter: ({ name }) => entryPaths.includes(name),
      });
      for (const [entryPath, bytes] of Object.entries(entries)) {
        const segments = entryPath.split('/');
        if (segments.includes('..')) {
          throw new Error(`ERR_UNSAFE_PATH: ${entryPath}`);
        }
        await fileSystem.makeDirectory(
          [outputDirectory, ...segments.slice(0, -1)].join('/'),
        );
        fileSystem.streamBytes(`${outputDirectory}/${entryPath}`, bytes);
      }
    },
  };
}
