import { createId } from '../domain/createId';
import type { Ecomap } from '../domain/ecomap';
import { writeArchive } from './archive';
import { summarizeMap } from './catalog/MapRecord';
import { withTemporaryDirectory } from './fileOperations';
import {
  adaptFileName,
  createMapFileName,
  omitFileName,
} from './files/mapFileNames';
import type { ArchiveContent, FileVersion } from './files/MapFiles';
import type { StorageLocation } from './MapLibrary';
import type { StorageContext } from './StorageContext';

/** A library key and the version of its file. */
export interface SaveTarget {
  key: string;
  version: FileVersion;
}

export interface SaveRequest extends SaveTarget {
  map: Ecomap;
  /** Names the file after map.title. Otherwise it keeps its name. */
  isRenamed: boolean;
  /** Runs before any library file changes. */
  onArchiveCreated?: (content: ArchiveContent) => Promise<void>;
}

interface PreparedArchive extends ArchiveContent {
  path: string;
  map: Ecomap;
  thumbnail?: string;
}

interface Destination {
  key: string;
  location: StorageLocation;
  name: string;
  supersededVersion?: FileVersion;
}

function withPreparedArchive<T>(
  context: StorageContext,
  map: Ecomap,
  task: (archive: PreparedArchive) => Promise<T>,
): Promise<T> {
  const { fileSystem, thumbnails } = context;
  return withTemporaryDirectory(fileSystem, async directory => {
    const path = `${directory}/map.ecomap`;
    const thumbnail = thumbnails.renderThumbnail(map);
    await writeArchive(path, { map, thumbnail }, context);
    const { byteCount } = await fileSystem.getFileInfo(path);
    const hash = await fileSystem.hashFile(path);
    return task({ path, map, thumbnail, hash, byteCount });
  });
}

async function storeArchive(
  { writer, catalog, thumbnails }: StorageContext,
  { path, map, thumbnail, hash, byteCount }: PreparedArchive,
  { key, location, name, supersededVersion }: Destination,
): Promise<SaveTarget> {
  const supersededVersions = supersededVersion ? [supersededVersion] : [];
  const file = await writer.writeFile({
    sourcePath: path,
    hash,
    location,
    name,
    supersededVersions,
  });
  await thumbnails.storeThumbnail(key, thumbnail);
  catalog.registerFile(
    key,
    file,
    supersededVersions.map(version => version.file),
  );
  catalog.updateRecord(key, {
    indexedRevision: file.revision,
    summary: summarizeMap(map, hash),
    errorMessage: undefined,
  });
  catalog.publishState();
  return { key, version: { file: { ...file, byteCount }, hash } };
}

/** Returns undefined if the search fails too: saving to another target costs a conflict copy at worst. */
export async function findTargetByContent(
  { catalog, files, mode }: StorageContext,
  content: ArchiveContent,
): Promise<SaveTarget | undefined> {
  const version = await files
    .findVersionByContent(content, await mode.listReachableLocations())
    .catch(() => undefined);
  return (
    version && {
      key: catalog.findRecordOfFile(version.file)?.key ?? createId(),
      version,
    }
  );
}

/**
 * Returns the version that the file of key has now, following a rename or a
 * move. An identical file that is listed under another key is the user's copy.
 */
export async function findTargetVersion(
  { catalog, files, mode }: StorageContext,
  { key, version }: SaveTarget,
): Promise<FileVersion | undefined> {
  const file = catalog.findRecord(key)?.file ?? version.file;
  const currentVersion =
    file.location === 'local' || mode.isCloudInUse()
      ? await files.findCurrentVersion(file)
      : undefined;
  return (
    currentVersion ??
    files.findVersionByContent(
      { hash: version.hash, byteCount: version.file.byteCount },
      await mode.listReachableLocations(),
      candidate => (catalog.findRecordOfFile(candidate)?.key ?? key) === key,
    )
  );
}

async function storeNewFile(
  context: StorageContext,
  archive: PreparedArchive,
  key: string,
  location: StorageLocation,
): Promise<SaveTarget> {
  const names = await context.files.listNames(location);
  const name = createMapFileName(archive.map.title, names);
  return storeArchive(context, archive, { key, location, name });
}

async function storeConflictCopy(
  context: StorageContext,
  archive: PreparedArchive,
  location: StorageLocation,
): Promise<SaveTarget> {
  const names = await context.files.listNames(location);
  const target = await storeArchive(context, archive, {
    key: createId(),
    location,
    name: createMapFileName(archive.map.title, names, true),
  });
  context.events.emit('notice', 'conflictCopyCreated');
  context.events.emit('refreshNeeded');
  return target;
}

async function storeNextVersion(
  context: StorageContext,
  archive: PreparedArchive,
  request: SaveRequest,
): Promise<SaveTarget> {
  const { key, version, isRenamed } = request;
  const currentVersion = await findTargetVersion(context, request);
  if (!currentVersion) {
    // The file was deleted elsewhere. The next refresh moves the new one if it belongs in the cloud.
    return storeNewFile(context, archive, key, 'local');
  }
  const { location, name } = currentVersion.file;
  if (currentVersion.hash !== version.hash) {
    return storeConflictCopy(context, archive, location);
  }
  const names = isRenamed ? await context.files.listNames(location) : [];
  return storeArchive(context, archive, {
    key,
    location,
    name: isRenamed
      ? createMapFileName(archive.map.title, omitFileName(names, name))
      : name,
    supersededVersion: currentVersion,
  });
}

/** Stores the next version of a cloud file locally, until a transfer can return it. */
async function keepOnDevice(
  context: StorageContext,
  archive: PreparedArchive,
  { key, isRenamed }: SaveRequest,
  cloudOrigin: FileVersion,
): Promise<SaveTarget> {
  const { catalog, files, events } = context;
  const names = await files.listNames('local');
  const target = await storeArchive(context, archive, {
    key,
    location: 'local',
    name: isRenamed
      ? createMapFileName(archive.map.title, names)
      : adaptFileName(cloudOrigin.file.name, names),
  });
  catalog.updateRecord(key, { cloudOrigin });
  await catalog.storeIndex();
  events.emit('notice', 'keptOnDevice');
  events.emit('refreshNeeded');
  return target;
}

/** Stores request.map as the successor of request.version. It never overwrites any other content. */
export function saveMap(
  context: StorageContext,
  request: SaveRequest,
): Promise<SaveTarget> {
  const { key, version } = request;
  return withPreparedArchive(context, request.map, async archive => {
    const { hash, byteCount } = archive;
    await request.onArchiveCreated?.({ hash, byteCount });
    try {
      return await storeNextVersion(context, archive, request);
    } catch (error) {
      const file = context.catalog.findRecord(key)?.file ?? version.file;
      if (file.location === 'local') {
        throw error;
      }
      return keepOnDevice(context, archive, request, { ...version, file });
    }
  });
}

/** Stores map as a new file and returns its key. */
export async function addMap(
  context: StorageContext,
  map: Ecomap,
): Promise<string> {
  const key = createId();
  const location = context.mode.getTargetLocation();
  await withPreparedArchive(context, map, async archive => {
    try {
      await storeNewFile(context, archive, key, location);
    } catch (error) {
      if (location === 'local') {
        throw error;
      }
      await storeNewFile(context, archive, key, 'local');
      context.events.emit('notice', 'keptOnDevice');
    }
  });
  return key;
}
