import type { Ecomap } from '../domain/ecomap';
import { updateDetails } from '../domain/edits/mapEdits';
import { hasEcomapExtension } from '../domain/fileName';
import { MapFileError } from '../domain/MapFileError';
import { parseEcomap } from '../domain/parseEcomap';
import type { ReceivedFile } from '../services/FilePicker';
import { getShareDirectory } from '../services/shareDirectory';
import { readArchive } from './archive';
import { OpenMaps } from './autosave/OpenMaps';
import { deleteIndex } from './catalog/indexFile';
import { assignNewId, duplicateEcomap } from './duplicateEcomap';
import { discardPath } from './fileOperations';
import { LibraryScanner } from './LibraryScanner';
import type { MapLibrary } from './MapLibrary';
import { createThumbnail, readMap } from './readMap';
import { addMap, saveMap } from './saveMap';
import { ShareCopies } from './ShareCopies';
import {
  createStorageContext,
  getTimestamp,
  type MapLibraryOptions,
} from './StorageContext';
import { TaskQueue } from './TaskQueue';
import { deleteCloudOrigin } from './transferMaps';

export function createMapLibrary(options: MapLibraryOptions): MapLibrary {
  const context = createStorageContext(options);
  const { catalog, events, files, fileSystem, thumbnails } = context;
  const openMaps = new OpenMaps(context);
  const scanner = new LibraryScanner(context, openMaps);
  const shareCopies = new ShareCopies(context, openMaps);
  // Admits one render at a time to the file queue, so that opening a map waits for one at most.
  const thumbnailQueue = new TaskQueue();

  function changeLibrary<T>(task: () => Promise<T>): Promise<T> {
    return scanner.runFileTask(async () => {
      const result = await task();
      await catalog.storeIndex();
      return result;
    });
  }

  async function loadThumbnail(key: string): Promise<string | null> {
    if (!catalog.findRecord(key)?.summary) {
      return null;
    }
    const thumbnail =
      (await thumbnails.readThumbnail(key)) ??
      (await thumbnailQueue.runTask(() =>
        context.fileQueue.runTask(
          async () =>
            (await thumbnails.readThumbnail(key)) ??
            createThumbnail(context, key),
        ),
      ));
    return thumbnail ? `data:image/png;base64,${thumbnail}` : null;
  }

  async function readLatestMap(key: string): Promise<Ecomap> {
    return (
      openMaps.findAutosaver(key)?.getMap() ??
      (await readMap(context, catalog.getRecord(key).file)).map
    );
  }

  async function importMap({ path, name }: ReceivedFile): Promise<string> {
    try {
      if (!hasEcomapExtension(name)) {
        throw new MapFileError('Only files ending in .ecomap can be imported.');
      }
      return await changeLibrary(async () =>
        addMap(context, await readArchive(path, context)),
      );
    } finally {
      await discardPath(fileSystem, path);
    }
  }

  /** Renaming either version of a conflict makes it a separate map. */
  async function renameMap(key: string, title: string): Promise<void> {
    const hasConflict = catalog.state
      .getValue()
      .entries.some(entry => entry.key === key && entry.hasConflict);
    const applyTitle = (map: Ecomap): Ecomap =>
      updateDetails(hasConflict ? assignNewId(map) : map, { title });
    const autosaver = await changeLibrary(async () => {
      const activeAutosaver = openMaps.findAutosaver(key);
      if (!activeAutosaver) {
        const { file } = catalog.getRecord(key);
        const { map, version } = await readMap(context, file);
        await saveMap(context, {
          key,
          version,
          map: {
            ...applyTitle(map),
            updatedAt: getTimestamp(context),
          },
          isRenamed: true,
        });
      }
      return activeAutosaver;
    });
    autosaver?.recordEdit(applyTitle(autosaver.getMap()));
    await autosaver?.flush();
  }

  /** Needs no free space, since deleting is how the user makes some. */
  async function deleteMap(key: string): Promise<void> {
    const record = catalog.findRecord(key);
    if (!record) {
      return;
    }
    await files.deleteFile(record.file);
    catalog.deleteRecord(key);
    await openMaps.discardEdits(key, record.file);
    // An unreachable drive keeps its earlier version.
    await deleteCloudOrigin(context, record).catch(() => undefined);
    catalog.publishState();
    await thumbnails.deleteThumbnail(key);
    await discardPath(fileSystem, getShareDirectory(fileSystem));
    if (!(await catalog.storeIndex())) {
      await deleteIndex(fileSystem);
    }
  }

  return {
    state: catalog.state,
    onNotice: listener => {
      events.on('notice', listener);
      return () => {
        events.off('notice', listener);
      };
    },
    refresh: () => scanner.refresh(),
    flush: () => openMaps.flush(),
    loadThumbnail,
    openMap: key => scanner.runFileTask(() => openMaps.openSession(key)),
    createMap: map => changeLibrary(() => addMap(context, parseEcomap(map))),
    importMap,
    duplicateMap: key =>
      changeLibrary(async () =>
        addMap(
          context,
          duplicateEcomap(await readLatestMap(key), getTimestamp(context)),
        ),
      ),
    renameMap,
    deleteMap: key => scanner.runFileTask(() => deleteMap(key)),
    createShareCopy: (key, shareOptions) =>
      scanner.runFileTask(() => shareCopies.createShareCopy(key, shareOptions)),
    createBackupArchive: () =>
      scanner.runFileTask(() => shareCopies.createBackupArchive()),
    switchStorage: location => scanner.switchStorage(location),
  };
}
