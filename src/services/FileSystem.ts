export interface FileInfo {
  name: string;
  isDirectory: boolean;
  byteCount: number;
  /** Milliseconds since the epoch. */
  modifiedAt: number;
}

/** Paths are absolute and not percent-encoded. The three directories share a volume. */
export interface FileSystem {
  /** Visible in the device's file browser. */
  readonly mapsDirectory: string;
  /** Persistent and hidden from the file browser. */
  readonly privateDirectory: string;
  /** The system may empty it. The share sheet can read only files below it. */
  readonly cacheDirectory: string;

  exists(path: string): Promise<boolean>;
  getFileInfo(path: string): Promise<FileInfo>;
  listDirectory(path: string): Promise<FileInfo[]>;
  /** Creates missing parents, accepts an existing directory, and excludes it from cloud backup. */
  makeDirectory(path: string): Promise<void>;
  readFile(path: string, encoding: 'utf8' | 'base64'): Promise<string>;
  /** Not atomic. The parent directory must exist. */
  writeFile(
    path: string,
    content: string,
    encoding: 'utf8' | 'base64',
  ): Promise<void>;
  /** Appends UTF-8 text, creating the file if needed. Not atomic. */
  appendFile(path: string, text: string): Promise<void>;
  /** Rejects an existing destinationPath on iOS. Not atomic. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Atomic. Rejects an existing destinationPath on iOS. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. Rejects a missing path. */
  deletePath(path: string): Promise<void>;
  /** Returns the SHA-256 of the file's content, in hexadecimal. */
  hashFile(path: string): Promise<string>;
}
