import { createId } from '../../domain/createId';
import { MapFileError } from '../../domain/MapFileError';
import { ObservableValue } from '../../domain/ObservableValue';
import type { Clock } from '../../services/Clock';
import type { FileSystem } from '../../services/FileSystem';
import { getFileKey, isSameFile, type StoredFile } from '../files/MapFiles';
import type { LibraryState, StorageLocation } from '../MapLibrary';
import { readIndex, writeIndex } from './indexFile';
import { createLibraryEntries } from './libraryEntries';
import { omitSupersededRecords, type MapRecord } from './MapRecord';

function isUnchanged(first: StoredFile, second: StoredFile): boolean {
  return (
    first.revision === second.revision &&
    first.byteCount === second.byteCount &&
    first.isDownloaded === second.isDownloaded
  );
}

/** Holds a record for each file, publishes them as the library's state, and stores them as an index. */
export class Catalog {
  readonly state = new ObservableValue<LibraryState>({
    status: 'loading',
    entries: [],
    unreachableCount: 0,
    cloudStatus: 'unavailable',
    transferProgress: null,
  });

  private readonly records = new Map<string, MapRecord>();
  private isIndexStale = false;

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly clock: Clock,
  ) {}

  async loadIndex(): Promise<void> {
    for (const record of await readIndex(this.fileSystem)) {
      // An unreadable file gets another attempt, as the app may have been updated.
      this.records.set(
        record.key,
        record.summary ? record : { ...record, indexedRevision: undefined },
      );
    }
  }

  /** Returns false if the previous index had to be kept. */
  async storeIndex(): Promise<boolean> {
    if (!this.isIndexStale) {
      return true;
    }
    this.isIndexStale = false;
    const isStored = await writeIndex(this.fileSystem, this.listRecords());
    this.isIndexStale ||= !isStored;
    return isStored;
  }

  /** Publishes the records with changes. Those of an unavailable drive are kept but not shown. */
  publishState(changes: Partial<LibraryState> = {}): void {
    const state = { ...this.state.getValue(), ...changes };
    const records = omitSupersededRecords(this.listRecords());
    const reachableRecords = records.filter(
      ({ file }) =>
        file.location === 'local' || state.cloudStatus === 'available',
    );
    this.state.setValue({
      ...state,
      entries: createLibraryEntries(reachableRecords),
      unreachableCount: records.length - reachableRecords.length,
    });
  }

  listRecords(): MapRecord[] {
    return [...this.records.values()];
  }

  findRecord(key: string): MapRecord | undefined {
    return this.records.get(key);
  }

  findRecordOfFile(file: StoredFile): MapRecord | undefined {
    return this.listRecords().find(record => isSameFile(record.file, file));
  }

  getRecord(key: string): MapRecord {
    const record = this.records.get(key);
    if (!record) {
      throw new MapFileError('It has been moved or deleted.');
    }
    return record;
  }

  updateRecord(key: string, changes: Partial<MapRecord>): void {
    const record = this.records.get(key);
    if (record) {
      this.setRecord({ ...record, ...changes });
    }
  }

  /** Gives key to a file that the app has just written, and forgets supersededFiles. */
  registerFile(
    key: string,
    file: StoredFile,
    supersededFiles: StoredFile[],
  ): void {
    const record = this.records.get(key) ?? this.createRecord(key, file);
    for (const replacedFile of [file, ...supersededFiles]) {
      const replacedRecord = this.findRecordOfFile(replacedFile);
      if (replacedRecord) {
        this.deleteRecord(replacedRecord.key);
      }
    }
    this.setRecord({ ...record, file });
  }

  deleteRecord(key: string): void {
    this.records.delete(key);
    this.isIndexStale = true;
  }

  /** Makes the records of location match files. A file renamed in the file browser keeps its record. */
  applyListing(location: StorageLocation, files: StoredFile[]): void {
    const unmatchedRecords = new Map(
      this.listRecords()
        .filter(({ file }) => file.location === location)
        .map(record => [getFileKey(record.file), record]),
    );
    const newFiles: StoredFile[] = [];
    for (const file of files) {
      const record = unmatchedRecords.get(getFileKey(file));
      unmatchedRecords.delete(getFileKey(file));
      if (!record) {
        newFiles.push(file);
      } else if (
        record.file.name !== file.name ||
        !isUnchanged(record.file, file)
      ) {
        this.setRecord({ ...record, file });
      }
    }
    const missingRecords = new Set(unmatchedRecords.values());
    for (const file of newFiles) {
      const record =
        [...missingRecords].find(missingRecord =>
          isUnchanged(missingRecord.file, file),
        ) ?? this.createRecord(createId(), file);
      missingRecords.delete(record);
      // Two files can share a revision by chance, so the hash is checked again.
      this.setRecord({ ...record, file, indexedRevision: undefined });
    }
    missingRecords.forEach(({ key }) => this.deleteRecord(key));
  }

  private createRecord(key: string, file: StoredFile): MapRecord {
    const time = file.modifiedAt ?? this.clock.getTime();
    return { key, file, listedAt: new Date(time).toISOString() };
  }

  private setRecord(record: MapRecord): void {
    this.records.set(record.key, record);
    this.isIndexStale = true;
  }
}
