import type { Ecomap } from '../../domain/ecomap';
import type { FileSystem } from '../../services/FileSystem';
import { deleteIfExists, discardPath, listPaths } from '../fileOperations';

/**
 * Keeps a PNG for each library key. They are rendered from map.json, because
 * the thumb.png of a file from elsewhere can be missing, blank or out of date.
 */
export class ThumbnailCache {
  private readonly directory: string;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly render: (map: Ecomap) => string,
  ) {
    this.directory = `${fileSystem.privateDirectory}/thumbnails`;
  }

  /** Returns a base64 PNG, or undefined if rendering fails: that must not stop a save. */
  renderThumbnail(map: Ecomap): string | undefined {
    try {
      return this.render(map);
    } catch {
      return undefined;
    }
  }

  /** Returns undefined if none is stored. */
  readThumbnail(key: string): Promise<string | undefined> {
    return this.fileSystem
      .readFile(this.getPath(key), 'base64')
      .catch(() => undefined);
  }

  /** Never rejects: a missing thumbnail is rendered again when it is needed. */
  async storeThumbnail(key: string, thumbnail?: string): Promise<void> {
    const { fileSystem, directory } = this;
    const nextPath = `${directory}/next`;
    try {
      await this.deleteThumbnail(key);
      if (thumbnail) {
        await fileSystem.makeDirectory(directory);
        await fileSystem.writeFile(nextPath, thumbnail, 'base64');
        await fileSystem.moveFile(nextPath, this.getPath(key));
      }
    } catch {
      await discardPath(fileSystem, nextPath);
    }
  }

  async deleteThumbnail(key: string): Promise<void> {
    await deleteIfExists(this.fileSystem, this.getPath(key));
  }

  async deleteOtherThumbnails(keys: string[]): Promise<void> {
    const keptPaths = new Set(keys.map(key => this.getPath(key)));
    for (const path of await listPaths(this.fileSystem, this.directory)) {
      if (!keptPaths.has(path)) {
        await discardPath(this.fileSystem, path);
      }
    }
  }

  private getPath(key: string): string {
    return `${this.directory}/${key}.png`;
  }
}
