import { hasEcomapExtension } from '../../domain/fileName';
import type { CloudDocument, CloudDrive } from '../../services/CloudDrive';
import type { FileInfo, FileSystem } from '../../services/FileSystem';
import { deleteIfExists, withTemporaryDirectory } from '../fileOperations';
import type { StorageLocation } from '../MapLibrary';

export interface StoredFile extends CloudDocument {
  location: StorageLocation;
  /** Milliseconds since the epoch. A cloud drive reports none. */
  modifiedAt?: number;
}

/** A file and the hash that its content had when it was read or written. */
export interface FileVersion {
  file: StoredFile;
  hash: string;
}

export interface ArchiveContent {
  hash: string;
  byteCount: number;
}

export function getFileKey({ location, id }: StoredFile): string {
  return `${location}/${id}`;
}

export function isSameFile(first: StoredFile, second: StoredFile): boolean {
  return first.id === second.id && first.location === second.location;
}

export function describeLocalFile(info: FileInfo): StoredFile {
  return {
    location: 'local',
    id: info.name,
    name: info.name,
    revision: `${info.modifiedAt}/${info.byteCount}`,
    byteCount: info.byteCount,
    isDownloaded: true,
    modifiedAt: info.modifiedAt,
  };
}

export function describeCloudFile(document: CloudDocument): StoredFile {
  return { ...document, location: 'cloud' };
}

/** Lists, reads and deletes the .ecomap files of either location. FileWriter writes them. */
export class MapFiles {
  constructor(
    private readonly fileSystem: FileSystem,
    private readonly cloudDrive: CloudDrive,
  ) {}

  getLocalPath(name: string): string {
    return `${this.fileSystem.mapsDirectory}/${name}`;
  }

  async listFiles(location: StorageLocation): Promise<StoredFile[]> {
    if (location === 'cloud') {
      return (await this.cloudDrive.listDocuments()).map(describeCloudFile);
    }
    const { fileSystem } = this;
    return (await fileSystem.listDirectory(fileSystem.mapsDirectory))
      .filter(
        ({ name, isDirectory }) =>
          !isDirectory && !name.startsWith('.') && hasEcomapExtension(name),
      )
      .map(describeLocalFile);
  }

  /** Returns the names that a new file must avoid, including those of directories. */
  async listNames(location: StorageLocation): Promise<string[]> {
    const { fileSystem } = this;
    const files = await (location === 'cloud'
      ? this.cloudDrive.listDocuments()
      : fileSystem.listDirectory(fileSystem.mapsDirectory));
    return files.map(({ name }) => name);
  }

  async copyToPath(file: StoredFile, destinationPath: string): Promise<void> {
    await (file.location === 'cloud'
      ? this.cloudDrive.copyDocumentToPath(file.id, destinationPath)
      : this.fileSystem.copyFile(this.getLocalPath(file.id), destinationPath));
  }

  /** Calls task with a readable path of file, which for a cloud file is a temporary copy. */
  withFilePath<T>(
    file: StoredFile,
    task: (path: string) => Promise<T>,
  ): Promise<T> {
    if (file.location === 'local') {
      return task(this.getLocalPath(file.id));
    }
    return withTemporaryDirectory(this.fileSystem, async directory => {
      const path = `${directory}/document.ecomap`;
      await this.copyToPath(file, path);
      return task(path);
    });
  }

  hashFile(file: StoredFile): Promise<string> {
    return this.withFilePath(file, path => this.fileSystem.hashFile(path));
  }

  /** Returns the version that file has now, or undefined if it is gone. */
  async findCurrentVersion(file: StoredFile): Promise<FileVersion | undefined> {
    const isPresent =
      file.location === 'cloud'
        ? (await this.listFiles('cloud')).some(({ id }) => id === file.id)
        : await this.fileSystem.exists(this.getLocalPath(file.id));
    return isPresent ? { file, hash: await this.hashFile(file) } : undefined;
  }

  /** Finds a file in locations by its content, whatever its name is now. */
  async findVersionByContent(
    { hash, byteCount }: ArchiveContent,
    locations: StorageLocation[],
    isEligible: (file: StoredFile) => boolean = () => true,
  ): Promise<FileVersion | undefined> {
    for (const location of locations) {
      for (const file of await this.listFiles(location)) {
        const isCandidate =
          file.isDownloaded &&
          [byteCount, 0].includes(file.byteCount) &&
          isEligible(file);
        if (isCandidate && (await this.hashFile(file)) === hash) {
          return { file, hash };
        }
      }
    }
    return undefined;
  }

  async deleteFile(file: StoredFile): Promise<void> {
    await (file.location === 'cloud'
      ? this.cloudDrive.deleteDocument(file.id)
      : deleteIfExists(this.fileSystem, this.getLocalPath(file.id)));
  }
}
