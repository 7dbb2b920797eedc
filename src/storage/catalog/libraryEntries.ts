import { getBaseName } from '../../domain/fileName';
import { CONFLICT_SUFFIX, hasConflictMarker } from '../files/mapFileNames';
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
  const isConflictCopy = hasConflictMarker(file.name, summary?.title ?? '');
  return {
    key,
    fileName: file.name,
    location: file.location,
    status,
    title:
      status === 'ready' && isConflictCopy ? title + CONFLICT_SUFFIX : title,
    unmarkedTitle: title,
    searchText: summary?.searchText ?? '',
    updatedAt: getUpdatedAt(record),
    isConflictCopy,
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

/** While a map has a conflict copy, the original's title has the marker too. */
export function createLibraryEntries(records: MapRecord[]): LibraryEntry[] {
  const conflictedMapIds = new Set(
    records
      .filter(record => getEntry(record).isConflictCopy)
      .map(record => record.summary?.mapId),
  );
  return [...records].sort(compareRecords).map(record => {
    const entry = getEntry(record);
    const isConflictedOriginal =
      entry.status === 'ready' &&
      !entry.isConflictCopy &&
      conflictedMapIds.has(record.summary?.mapId);
    return isConflictedOriginal
      ? { ...entry, title: entry.title + CONFLICT_SUFFIX }
      : entry;
  });
}
