import type { MapRecord } from './catalog/MapRecord';
import { adaptFileName, omitFileName } from './files/mapFileNames';
import { isSameFile, type FileVersion } from './files/MapFiles';
import type { StorageLocation } from './MapLibrary';
import type { StorageContext } from './StorageContext';

interface Move {
  location: StorageLocation;
  isConflictCopy: boolean;
  /** The file in location that the moved file replaces. */
  replacedVersion?: FileVersion;
}

/** Deletes the cloud version that record supersedes. Returns false, and keeps it, if it has changed or its drive is not in use. */
export async function deleteCloudOrigin(
  { catalog, files, mode }: StorageContext,
  { cloudOrigin }: MapRecord,
): Promise<boolean> {
  if (
    !cloudOrigin ||
    !mode.isCloudInUse() ||
    (await files.findCurrentVersion(cloudOrigin.file))?.hash !==
      cloudOrigin.hash
  ) {
    return false;
  }
  await files.deleteFile(cloudOrigin.file);
  const originRecord = catalog.findRecordOfFile(cloudOrigin.file);
  if (originRecord) {
    catalog.deleteRecord(originRecord.key);
  }
  return true;
}

async function moveFile(
  { catalog, events, files, fileSystem, writer }: StorageContext,
  { key, file, summary }: MapRecord,
  { location, isConflictCopy, replacedVersion }: Move,
): Promise<void> {
  await files.withFilePath(file, async sourcePath => {
    const hash = await fileSystem.hashFile(sourcePath);
    const names = await files.listNames(location);
    const otherNames = replacedVersion
      ? omitFileName(names, replacedVersion.file.name)
      : names;
    const supersededVersions = [{ file, hash }].concat(replacedVersion ?? []);
    const movedFile = await writer.writeFile({
      sourcePath,
      hash,
      location,
      name: adaptFileName(file.name, otherNames, isConflictCopy),
      supersededVersions,
    });
    catalog.registerFile(
      key,
      movedFile,
      supersededVersions.map(version => version.file),
    );
    catalog.updateRecord(key, {
      indexedRevision: summary?.hash === hash ? movedFile.revision : undefined,
      cloudOrigin: undefined,
    });
  });
  if (isConflictCopy) {
    events.emit('notice', 'conflictCopyCreated');
  }
}

/** A file that was kept on the device replaces its cloud origin, unless that has changed too. */
async function moveToCloud(
  context: StorageContext,
  record: MapRecord,
): Promise<void> {
  const { files } = context;
  const { file, cloudOrigin } = record;
  const origin =
    cloudOrigin && (await files.findCurrentVersion(cloudOrigin.file));
  const isConflictCopy =
    origin !== undefined &&
    ![cloudOrigin?.hash, await files.hashFile(file)].includes(origin.hash);
  await moveFile(context, record, {
    location: 'cloud',
    isConflictCopy,
    replacedVersion: isConflictCopy ? undefined : origin,
  });
}

/** The origin of a file that was kept on the device is deleted, or becomes a conflict copy if it has changed. */
async function moveToDevice(
  context: StorageContext,
  record: MapRecord,
): Promise<void> {
  const { catalog } = context;
  const keptRecord = catalog
    .listRecords()
    .find(
      ({ cloudOrigin }) =>
        cloudOrigin && isSameFile(cloudOrigin.file, record.file),
    );
  if (!keptRecord) {
    await moveFile(context, record, {
      location: 'local',
      isConflictCopy: false,
    });
    return;
  }
  if (!(await deleteCloudOrigin(context, keptRecord))) {
    await moveFile(context, record, {
      location: 'local',
      isConflictCopy: true,
    });
  }
  catalog.updateRecord(keptRecord.key, { cloudOrigin: undefined });
}

/**
 * Moves each downloaded file to the target location, one queue task a file so
 * that saves continue. Attempts every file, then rejects if any was not moved.
 */
export async function transferMaps(context: StorageContext): Promise<void> {
  const { catalog, fileQueue, mode } = context;
  const location = mode.getTargetLocation();
  const moveRecord = location === 'cloud' ? moveToCloud : moveToDevice;
  const misplacedRecords = catalog
    .listRecords()
    .filter(({ file }) => file.location !== location);
  const records = misplacedRecords.filter(({ file }) => file.isDownloaded);
  const totalCount = records.length;
  const errors: unknown[] = [];
  for (const [completedCount, { key }] of records.entries()) {
    catalog.publishState({ transferProgress: { completedCount, totalCount } });
    await fileQueue
      .runTask(async () => {
        const record = catalog.findRecord(key);
        if (record && record.file.location !== location) {
          await moveRecord(context, record);
        }
      })
      .catch(error => errors.push(error));
  }
  if (totalCount > 0) {
    catalog.publishState({ transferProgress: null });
  }
  if (errors.length > 0) {
    throw errors[0];
  }
  if (totalCount === misplacedRecords.length) {
    await mode.completeTransfer();
  }
}
