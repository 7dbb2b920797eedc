import EventEmitter from 'eventemitter3';
import { hasEcomapExtension } from '../src/domain/fileName';
import type {
  CloudDocument,
  CloudDrive,
  CloudStatus,
} from '../src/services/CloudDrive';
import type { FileInfo } from '../src/services/FileSystem';
import { truncateBytes, type FakeFileSystem } from './fileSystem.fake';

export const CLOUD_DIRECTORY = '/cloud';

/** A drive in CLOUD_DIRECTORY of fileSystem. A document's id is its name, as on iOS. */
export class FakeCloudDrive implements CloudDrive {
  /** While set, a write stores half of its bytes and rejects. */
  isFull = false;

  private status: CloudStatus = 'available';
  private readonly undownloadedNames = new Set<string>();
  private readonly emitter = new EventEmitter<'change'>();

  constructor(private readonly fileSystem: FakeFileSystem) {}

  setStatus(status: CloudStatus): void {
    this.status = status;
    this.emitter.emit('change');
  }

  setDownloaded(name: string, isDownloaded: boolean): void {
    if (isDownloaded) {
      this.undownloadedNames.delete(name);
    } else {
      this.undownloadedNames.add(name);
    }
    this.emitter.emit('change');
  }

  /** Stores a document as another device's sync would. */
  receiveDocument(name: string, bytes: Uint8Array): void {
    this.fileSystem.writeBytes(`${CLOUD_DIRECTORY}/${name}`, bytes);
    this.emitter.emit('change');
  }

  async getStatus(): Promise<CloudStatus> {
    return this.status;
  }

  async selectDirectory(): Promise<boolean> {
    if (this.status !== 'unavailable') {
      this.setStatus('available');
    }
    return this.status === 'available';
  }

  async listDocuments(): Promise<CloudDocument[]> {
    this.assertAvailable();
    await this.fileSystem.makeDirectory(CLOUD_DIRECTORY);
    const files = await this.fileSystem.listDirectory(CLOUD_DIRECTORY);
    return files
      .filter(({ name }) => hasEcomapExtension(name))
      .map(file => this.describeFile(file));
  }

  async copyDocumentToPath(id: string, destinationPath: string): Promise<void> {
    const path = this.getDocumentPath(id);
    if (this.undownloadedNames.has(id)) {
      throw new Error(`Document "${id}" is not downloaded`);
    }
    await this.fileSystem.copyFile(path, destinationPath);
  }

  async createDocument(
    name: string,
    sourcePath: string,
  ): Promise<CloudDocument> {
    this.fileSystem.assertMissing(this.getDocumentPath(name));
    return this.writeDocument(name, sourcePath);
  }

  async replaceDocument(
    id: string,
    sourcePath: string,
  ): Promise<CloudDocument> {
    await this.fileSystem.getFileInfo(this.getDocumentPath(id));
    return this.writeDocument(id, sourcePath);
  }

  async deleteDocument(id: string): Promise<void> {
    await this.fileSystem.deletePath(this.getDocumentPath(id));
    this.emitter.emit('change');
  }

  onChanged(listener: () => void): () => void {
    this.emitter.on('change', listener);
    return () => {
      this.emitter.off('change', listener);
    };
  }

  private assertAvailable(): void {
    if (this.status !== 'available') {
      throw new Error(`The cloud drive's status is "${this.status}"`);
    }
  }

  private getDocumentPath(id: string): string {
    this.assertAvailable();
    return `${CLOUD_DIRECTORY}/${id}`;
  }

  private describeFile(file: FileInfo): CloudDocument {
    return {
      id: file.name,
      name: file.name,
      revision: String(file.modifiedAt),
      byteCount: file.byteCount,
      isDownloaded: !this.undownloadedNames.has(file.name),
    };
  }

  /** Truncates and then streams, as an Android document provider does. */
  private async writeDocument(
    name: string,
    sourcePath: string,
  ): Promise<CloudDocument> {
    const path = this.getDocumentPath(name);
    const bytes = this.fileSystem.readBytes(sourcePath);
    this.fileSystem.writeBytes(path, new Uint8Array());
    this.fileSystem.writeBytes(path, truncateBytes(bytes));
    if (this.isFull) {
      throw new Error(`The cloud drive has no space for "${name}"`);
    }
    this.receiveDocument(name, bytes);
    return this.describeFile(await this.fileSystem.getFileInfo(path));
  }
}
