import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, concatBytes } from '@noble/hashes/utils';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileInfo, FileSystem } from '../src/services/FileSystem';

export interface FakeEntry {
  path: string;
  /** null for a directory. */
  bytes: Uint8Array | null;
  modifiedAt: number;
}

const MAX_NAME_BYTES = 255;
const encoder = new TextEncoder();
// react-native-fs keeps a byte-order mark.
const decoder = new TextDecoder('utf-8', { ignoreBOM: true });

function getPathKey(path: string): string {
  return path.normalize('NFC').toLowerCase();
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function getName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function createFileInfo({ path, bytes, modifiedAt }: FakeEntry): FileInfo {
  return {
    name: getName(path),
    isDirectory: bytes === null,
    byteCount: bytes?.length ?? 0,
    modifiedAt,
  };
}

/** Returns what an interrupted write of bytes leaves. */
export function truncateBytes(bytes: Uint8Array): Uint8Array {
  return bytes.slice(0, Math.floor(bytes.length / 2));
}

/** An in-memory file system with the stricter platform's rule for each call. */
export class FakeFileSystem implements FileSystem {
  readonly mapsDirectory = '/documents';
  readonly privateDirectory = '/private';
  readonly cacheDirectory = '/cache';
  /** While set, a write stores half of its bytes and rejects, and no directory can be created. */
  isDiskFull = false;
  /** Runs in each state that a crash could leave, including a half-written file. */
  onChange?: (changedPaths: string[]) => void;

  private readonly entries = new Map<string, FakeEntry>();
  private lastModifiedAt = 0;

  constructor(entries: FakeEntry[] = []) {
    entries.forEach(entry => this.entries.set(getPathKey(entry.path), entry));
    this.createDirectories(this.mapsDirectory);
    this.createDirectories(this.cacheDirectory);
  }

  /** Returns every file and directory. Passing them to the constructor copies the file system. */
  listEntries(): FakeEntry[] {
    return [...this.entries.values()];
  }

  findEntry(path: string): FakeEntry | undefined {
    return this.entries.get(getPathKey(path));
  }

  readBytes(path: string): Uint8Array {
    const { bytes } = this.getEntry(path);
    if (!bytes) {
      throw new Error(`EISDIR: ${path}`);
    }
    return bytes;
  }

  /** Writes as another app would: atomically, with parents, and regardless of isDiskFull. */
  writeBytes(path: string, bytes: Uint8Array): void {
    this.createDirectories(getParentPath(path));
    this.setEntry(path, bytes);
  }

  /** Writes as the app does: in two steps, and subject to isDiskFull. */
  streamBytes(path: string, bytes: Uint8Array, prefix?: Uint8Array): void {
    this.assertDirectory(getParentPath(path));
    if (this.findEntry(path)?.bytes === null) {
      throw new Error(`EISDIR: ${path}`);
    }
    const content = prefix ? concatBytes(prefix, bytes) : bytes;
    const missingByteCount = Math.ceil(bytes.length / 2);
    this.setEntry(path, content.slice(0, content.length - missingByteCount));
    if (this.isDiskFull) {
      throw new Error(`ENOSPC: ${path}`);
    }
    this.setEntry(path, content);
  }

  assertMissing(path: string): void {
    if (this.findEntry(path)) {
      throw new Error(`EEXIST: ${path}`);
    }
  }

  async exists(path: string): Promise<boolean> {
    return this.findEntry(path) !== undefined;
  }

  async getFileInfo(path: string): Promise<FileInfo> {
    return createFileInfo(this.getEntry(path));
  }

  async listDirectory(path: string): Promise<FileInfo[]> {
    this.assertDirectory(path);
    const directoryKey = getPathKey(path);
    return [...this.entries]
      .filter(([key]) => getParentPath(key) === directoryKey)
      .map(([, entry]) => createFileInfo(entry));
  }

  async makeDirectory(path: string): Promise<void> {
    if (this.isDiskFull && !this.findEntry(path)) {
      throw new Error(`ENOSPC: ${path}`);
    }
    this.createDirectories(path);
  }

  async readFile(path: string, encoding: 'utf8' | 'base64'): Promise<string> {
    const bytes = this.readBytes(path);
    return encoding === 'utf8' ? decoder.decode(bytes) : fromByteArray(bytes);
  }

  async writeFile(
    path: string,
    content: string,
    encoding: 'utf8' | 'base64',
  ): Promise<void> {
    this.streamBytes(
      path,
      encoding === 'utf8' ? encoder.encode(content) : toByteArray(content),
    );
  }

  async appendFile(path: string, text: string): Promise<void> {
    const prefix = this.findEntry(path)?.bytes ?? undefined;
    this.streamBytes(path, encoder.encode(text), prefix);
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    this.assertMissing(destinationPath);
    this.streamBytes(destinationPath, this.readBytes(sourcePath));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    const bytes = this.readBytes(sourcePath);
    const { path, modifiedAt } = this.getEntry(sourcePath);
    this.assertMissing(destinationPath);
    this.assertDirectory(getParentPath(destinationPath));
    this.assertValidName(destinationPath);
    this.entries.delete(getPathKey(path));
    this.entries.set(getPathKey(destinationPath), {
      path: destinationPath,
      bytes,
      modifiedAt,
    });
    this.onChange?.([path, destinationPath]);
  }

  /** Deletes a tree one entry at a time, in creation order, with the root last. */
  async deletePath(path: string): Promise<void> {
    const root = this.getEntry(path);
    const prefix = `${getPathKey(path)}/`;
    const descendants = [...this.entries]
      .filter(([key]) => key.startsWith(prefix))
      .map(([, entry]) => entry);
    const files = descendants.filter(entry => entry.bytes);
    const directories = descendants.filter(entry => !entry.bytes).reverse();
    for (const entry of [...files, ...directories, root]) {
      this.entries.delete(getPathKey(entry.path));
      this.onChange?.([entry.path]);
    }
  }

  async hashFile(path: string): Promise<string> {
    return bytesToHex(sha256(this.readBytes(path)));
  }

  private getEntry(path: string): FakeEntry {
    const entry = this.findEntry(path);
    if (!entry) {
      throw new Error(`ENOENT: ${path}`);
    }
    return entry;
  }

  private assertDirectory(path: string): void {
    if (path !== '' && this.getEntry(path).bytes !== null) {
      throw new Error(`ENOTDIR: ${path}`);
    }
  }

  private assertValidName(path: string): void {
    const name = getName(path);
    if (encoder.encode(name).length > MAX_NAME_BYTES) {
      throw new Error(`ENAMETOOLONG: ${path}`);
    }
    // On Android, react-native-fs reads the text before a colon as a URL scheme.
    if (!path.startsWith('/') || /^\.{0,2}$|[:\0]/.test(name)) {
      throw new Error(`EINVAL: ${path}`);
    }
  }

  private createDirectories(path: string): void {
    if (path.includes('/') && !this.findEntry(path)) {
      this.createDirectories(getParentPath(path));
      this.setEntry(path, null);
    }
    this.assertDirectory(path);
  }

  private setEntry(requestedPath: string, bytes: Uint8Array | null): void {
    this.assertValidName(requestedPath);
    const path = this.findEntry(requestedPath)?.path ?? requestedPath;
    // Two writes never share a time, even under a frozen test clock.
    this.lastModifiedAt = Math.max(Date.now(), this.lastModifiedAt + 1);
    this.entries.set(getPathKey(path), {
      path,
      bytes,
      modifiedAt: this.lastModifiedAt,
    });
    this.onChange?.([path]);
  }
}
