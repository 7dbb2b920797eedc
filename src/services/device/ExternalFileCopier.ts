import { createId } from '../../domain/createId';
import { LIMITS } from '../../domain/limits';
import type { FileSystem } from '../FileSystem';
import { NativeExternalFiles } from './specs/NativeExternalFiles';

/** Makes private copies of picked and received files. */
export class ExternalFileCopier {
  private readonly directory: string;
  private readonly cleanup: Promise<void>;

  constructor(private readonly fileSystem: FileSystem) {
    this.directory = `${fileSystem.cacheDirectory}/incoming`;
    // Removes what an interrupted import left. The directory is usually missing.
    this.cleanup = fileSystem.deletePath(this.directory).catch(() => {});
  }

  /** Returns the copy's path, or null if the file exceeds LIMITS.archiveBytes. */
  async copyFile(uri: string): Promise<string | null> {
    await this.cleanup;
    await this.fileSystem.makeDirectory(this.directory);
    // The sender chooses the original name, so it is no part of the path.
    const path = `${this.directory}/${createId()}.ecomap`;
    const isCopied = await NativeExternalFiles.copyFile(
      uri,
      path,
      LIMITS.archiveBytes,
    );
    return isCopied ? path : null;
  }
}
