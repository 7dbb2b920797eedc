import { getBaseName, getFileNameKey } from '../../domain/fileName';
import {
  CONFLICT_SUFFIX,
  hasConflictMarker,
  removeConflictMarker,
} from '../files/mapFileNames';
import type { LibraryEntry } from '../MapLibrary';
import { compareRecords, getUpdatedAt, type MapRecord } from './MapRecord';

// An unchanged record keeps its entry object, so its card does not render again.
const entryCache = new WeakMap<MapRecord, LibraryEntry>();

function getStatus(record: MapRecord): LibraryEntry['status'] {
  if (!record.file.isDownloaded) {
    return 'downloading';
  }
  if (record.summary) {
    return 'ready';
  }
  return record.errorMessage ? 'unreadable' : 'indexing';
}

function createEntry(record: MapRecord): LibraryEntry {
  const { key, file, summary } = record;
  const status = getStatus(record);
  const title =
    status === 'ready' && summary ? summary.title : getBaseName(file.name);
  return {
    key,
    fileName: file.name,
    location: file.location,
    status,
    title,
    unmarkedTitle: title,
    searchText: summary?.searchText ?? '',
    updatedAt: getUpdatedAt(record),
    hasConflict: false,
    isConflictCopy: false,
    reviewCount: summary?.reviewCount ?? 0,
    contentVersion: summary?.hash ?? '',
    errorMessage: status === 'unreadable' ? record.errorMessage : undefined,
  };
}

function getEntry(record: MapRecord): LibraryEntry {
  const entry = entryCache.get(record) ?? createEntry(record);
  entryCache.set(record, entry);
  return entry;
}

function isSameMap(first: MapRecord, second: MapRecord): boolean {
  return !!first.summary && first.summary.mapId === second.summary?.mapId;
}

/** A marked file is a conflict copy only while the other version exists: the same map, or the file of its unmarked name. */
function isConflictCopy(record: MapRecord, records: MapRecord[]): boolean {
  const { file, summary } = record;
  if (!hasConflictMarker(file.name, summary?.title ?? '')) {
    return false;
  }
  const unmarkedNameKey = getFileNameKey(removeConflictMarker(file.name));
  return records.some(
    other =>
      other !== record &&
      (isSameMap(other, record) ||
        getFileNameKey(other.file.name) === unmarkedNameKey),
  );
}

export function createLibraryEntries(records: MapRecord[]): LibraryEntry[] {
  const copies = records.filter(record => isConflictCopy(record, records));
  return [...records].sort(compareRecords).map(record => {
    const entry = getEntry(record);
    if (!copies.some(copy => copy === record || isSameMap(copy, record))) {
      return entry;
    }
    return {
      ...entry,
      // Any other status shows the file's name, which has the marker already.
      title: entry.title + (entry.status === 'ready' ? CONFLICT_SUFFIX : ''),
      hasConflict: true,
      isConflictCopy: copies.includes(record),
    };
  });
}
