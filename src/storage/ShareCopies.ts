import { getCalendarDate } from '../domain/dates';
import type { Ecomap } from '../domain/ecomap';
import { getBaseName } from '../domain/fileName';
import { MapFileError } from '../domain/MapFileError';
import { getShareDirectory } from '../services/shareDirectory';
import { writeArchive } from './archive';
import type { OpenMaps } from './autosave/OpenMaps';
import {
  createUniqueDirectory,
  withTemporaryDirectory,
} from './fileOperations';
import { adaptFileName, createMapFileName } from './files/mapFileNames';
import { readMap } from './readMap';
import type { StorageContext } from './StorageContext';

export interface ShareOptions {
  includeReviews: boolean;
}

/** Creates the copies that the share sheet reads, with any unsaved edits. Its methods run in the file queue. */
export class ShareCopies {
  constructor(
    private readonly context: StorageContext,
    private readonly openMaps: OpenMaps,
  ) {}

  async createShareCopy(key: string, options: ShareOptions): Promise<string> {
    const { file, summary } = this.context.catalog.getRecord(key);
    // The Library shows the title, so the user has not seen what else file.name holds.
    const path = await this.createSharePath(
      summary ? createMapFileName(summary.title) : adaptFileName(file.name, []),
    );
    await this.writeCopy(key, path, options);
    return path;
  }

  /** Rejects rather than omit a map that cannot be copied. */
  async createBackupArchive(): Promise<string> {
    const { archiver, catalog, clock, fileSystem } = this.context;
    const { entries, unreachableCount } = catalog.state.getValue();
    if (unreachableCount > 0) {
      throw new MapFileError(
        "Some ecomaps are on your cloud drive, which can't be reached.",
      );
    }
    const path = await this.createSharePath(
      `Kithmap ecomaps ${getCalendarDate(clock.getTime())}.zip`,
    );
    await withTemporaryDirectory(fileSystem, async directory => {
      const names: string[] = [];
      for (const { key, fileName } of entries) {
        const name = adaptFileName(fileName, names);
        names.push(name);
        await this.writeCopy(key, `${directory}/${name}`, {
          includeReviews: true,
        });
      }
      await archiver.createArchive(directory, path);
    });
    return path;
  }

  private async createSharePath(fileName: string): Promise<string> {
    const { fileSystem } = this.context;
    const root = getShareDirectory(fileSystem);
    return `${await createUniqueDirectory(fileSystem, root)}/${fileName}`;
  }

  private async writeCopy(
    key: string,
    path: string,
    { includeReviews }: ShareOptions,
  ): Promise<void> {
    const { context } = this;
    const { file } = context.catalog.getRecord(key);
    if (!file.isDownloaded) {
      throw new MapFileError(
        `“${getBaseName(
          file.name,
        )}” is still downloading. Try again in a moment.`,
      );
    }
    const sourceMap =
      this.openMaps.findAutosaver(key)?.getMap() ??
      (includeReviews ? undefined : await this.readMapIfValid(key));
    if (!sourceMap) {
      await context.files.copyToPath(file, path);
      return;
    }
    // A new archive holds only these two entries, whatever else the source has.
    const map = includeReviews
      ? sourceMap
      : { ...sourceMap, reviews: undefined };
    const thumbnail = context.thumbnails.renderThumbnail(map);
    await writeArchive(path, { map, thumbnail }, context);
  }

  /** Returns undefined only for a file that the user has seen listed as unreadable. */
  private async readMapIfValid(key: string): Promise<Ecomap | undefined> {
    const { file, summary } = this.context.catalog.getRecord(key);
    try {
      return (await readMap(this.context, file)).map;
    } catch (error) {
      if (error instanceof MapFileError && !summary) {
        return undefined;
      }
      throw error;
    }
  }
}
