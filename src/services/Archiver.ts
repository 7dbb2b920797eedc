export interface ArchiveEntry {
  path: string;
  /** The uncompressed size that the entry's header declares. */
  byteCount: number;
  isDirectory: boolean;
}

export interface Archiver {
  /** Zips the contents of sourceDirectory. archivePath must not exist. */
  createArchive(sourceDirectory: string, archivePath: string): Promise<void>;
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** Writes each entry to `${outputDirectory}/${entryPath}`. A failure can leave partial output. */
  extractEntries(
    archivePath: string,
    entryPaths: string[],
    outputDirectory: string,
  ): Promise<void>;
}
