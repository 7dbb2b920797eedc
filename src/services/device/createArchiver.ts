import { listContents, unzip, zip } from 'react-native-zip-archive';
import type { Archiver } from '../Archiver';

export function createArchiver(): Archiver {
  return {
    async createArchive(sourceDirectory, archivePath) {
      await zip(sourceDirectory, archivePath);
    },
    async listEntries(archivePath) {
      const entries = await listContents(archivePath);
      return entries.map(({ path, size, isDirectory }) => ({
        path,
        byteCount: size,
        isDirectory,
      }));
    },
    async extractEntries(archivePath, entryPaths, outputDirectory) {
      // unzip rejects an empty list of entries.
      if (entryPaths.length > 0) {
        await unzip(archivePath, outputDirectory, { entries: entryPaths });
      }
    },
  };
}
