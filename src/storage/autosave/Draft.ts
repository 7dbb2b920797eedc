import { createId } from '../../domain/createId';
import type { Ecomap } from '../../domain/ecomap';
import { MapFileError } from '../../domain/MapFileError';
import { readArchive } from '../archive';
import { discardPath } from '../fileOperations';
import type {
  ArchiveContent,
  FileVersion,
  StoredFile,
} from '../files/MapFiles';
import { assertReadable, readMap } from '../readMap';
import { findTargetByContent, type SaveTarget } from '../saveMap';
import type { StorageContext } from '../StorageContext';
import { applyMapPatch } from './mapPatch';
import {
  deleteLog,
  getBasePath,
  getLogRoot,
  readLog,
  RecoveryLog,
  type LogRecord,
} from './RecoveryLog';
import { isValidSuccessor } from './validateChanges';

/** A map after editCount edits. */
export interface Snapshot {
  map: Ecomap;
  editCount: number;
}

/** The state of one open map. */
export interface Draft {
  log: RecoveryLog;
  target: SaveTarget;
  latest: Snapshot;
  /** What target.version holds. */
  saved: Snapshot;
  /** A save that may or may not have reached the library. */
  attempt?: Snapshot & { content: ArchiveContent };
}

/** Reads file from a copy in directory, which becomes the base of the log. Returns undefined if the device fails, as on a full disk. */
async function readMapFromCopy(
  context: StorageContext,
  file: StoredFile,
  directory: string,
): Promise<{ map: Ecomap; version: FileVersion } | undefined> {
  const { files, fileSystem } = context;
  const basePath = getBasePath(directory);
  try {
    await fileSystem.makeDirectory(directory);
    await files.copyToPath(file, basePath);
    const map = await readArchive(basePath, context);
    const { byteCount } = await fileSystem.getFileInfo(basePath);
    const hash = await fileSystem.hashFile(basePath);
    return { map, version: { file: { ...file, byteCount }, hash } };
  } catch (error) {
    await discardPath(fileSystem, directory);
    if (error instanceof MapFileError) {
      throw error;
    }
    return undefined;
  }
}

export async function openDraft(
  context: StorageContext,
  key: string,
): Promise<Draft> {
  const { catalog, fileSystem } = context;
  const { file } = catalog.getRecord(key);
  assertReadable(file);
  const directory = `${getLogRoot(fileSystem)}/${createId()}`;
  const copy = await readMapFromCopy(context, file, directory);
  const { map, version } = copy ?? (await readMap(context, file));
  const snapshot = { map, editCount: 0 };
  const baseRecords: LogRecord[] = copy ? [] : [{ kind: 'base', ...snapshot }];
  return {
    log: new RecoveryLog(fileSystem, directory, map, [
      ...baseRecords,
      { kind: 'saved', editCount: 0, version },
    ]),
    target: { key, version },
    latest: snapshot,
    saved: snapshot,
  };
}

/** Follows a file that was renamed or moved after version was logged. */
async function findRecoveryTarget(
  context: StorageContext,
  version: FileVersion,
): Promise<SaveTarget> {
  const { file, hash } = version;
  const record = context.catalog.findRecordOfFile(file);
  if (record) {
    return { key: record.key, version };
  }
  const content = { hash, byteCount: file.byteCount };
  return (
    (await findTargetByContent(context, content)) ?? {
      key: createId(),
      version,
    }
  );
}

/** Returns the last record of the kind "saved", with its index in records. */
export function findLastSave(
  records: LogRecord[],
): { version: FileVersion; editCount: number; index: number } | undefined {
  const index = records.map(({ kind }) => kind).lastIndexOf('saved');
  const record = records[index];
  return record?.kind === 'saved' ? { ...record, index } : undefined;
}

/** Replays the log in directory. Deletes it and returns undefined if it holds no unsaved edit. */
export async function recoverDraft(
  context: StorageContext,
  directory: string,
): Promise<Draft | undefined> {
  const { fileSystem } = context;
  const records = await readLog(fileSystem, directory);
  const lastSave = findLastSave(records);
  const edits = records.filter(record => record.kind === 'edit');
  if (
    !lastSave ||
    !edits.some(({ editCount }) => editCount > lastSave.editCount)
  ) {
    await deleteLog(fileSystem, directory);
    return undefined;
  }
  const baseMap =
    records.find(record => record.kind === 'base')?.map ??
    (await readArchive(getBasePath(directory), context));
  // Newest first.
  const snapshots: Snapshot[] = [{ map: baseMap, editCount: 0 }];
  for (const { patch, editCount } of edits) {
    snapshots.unshift({
      map: applyMapPatch(snapshots[0].map, patch),
      editCount,
    });
  }
  const findSnapshot = (editCount: number): Snapshot => ({
    map:
      snapshots.find(snapshot => snapshot.editCount <= editCount)?.map ??
      baseMap,
    editCount,
  });
  const validSnapshot = snapshots.find(({ map }) =>
    isValidSuccessor(baseMap, map),
  );
  const attempt = records
    .slice(lastSave.index)
    .filter(record => record.kind === 'attempt')
    // An attempt can be ahead of the log if the appends of its edits failed.
    .filter(({ editCount }) => editCount <= snapshots[0].editCount)
    .pop();
  return {
    log: new RecoveryLog(fileSystem, directory, snapshots[0].map),
    target: await findRecoveryTarget(context, lastSave.version),
    latest: { ...snapshots[0], map: validSnapshot?.map ?? baseMap },
    saved: findSnapshot(lastSave.editCount),
    attempt: attempt && {
      ...findSnapshot(attempt.editCount),
      content: attempt.content,
    },
  };
}
