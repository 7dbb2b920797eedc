import type { MapRecord } from './catalog/MapRecord';
import { adaptFileName } from './files/mapFileNames';
import type { StorageLocation } from './MapLibrary';
import type { StorageContext } from './StorageContext';

/** A file that was kept on the device replaces its cloud origin, unless that has changed too. */
async function moveFile(
  { catalog, files, fileSystem, writer }: StorageContext,
  { key, file, summary, cloudOrigin }: MapRecord,
  location: StorageLocation,
): Promise<void> {
  const origin =
    cloudOrigin && (await files.findCurrentVersion(cloudOrigin.file));
  await files.withFilePath(file, async sourcePath => {
    const hash = await fileSystem.hashFile(sourcePath);
    const isConflictCopy =
      origin !== undefined && ![cloudOrigin?.hash, hash].includes(origin.hash);
    const replacedOrigin = isConflictCopy ? undefined : origin;
    const names = (await files.listNames(location)).filter(
      name => name !== replacedOrigin?.file.name,
    );
    const supersededVersions = [{ file, hash }].concat(replacedOrigin ?? []);
    const movedFile = await writer.writeFile({
      sourcePath,
      hash,
      location,
      name: adaptFileName(file.name, names, isConflictCopy),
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
}

/**
 * Moves each downloaded file to the target location, one queue task a file so
 * that saves continue. Attempts every file, then rejects if any was not moved.
 */
export async function transferMaps(context: StorageContext): Promise<void> {
  const { catalog, fileQueue, mode } = context;
  const location = mode.getTargetLocation();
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
          await moveFile(context, record, location);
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
