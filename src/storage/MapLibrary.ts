import type { Ecomap, Viewport } from '../domain/ecomap';
import type { Observable } from '../domain/ObservableValue';
import type { CloudStatus } from '../services/CloudDrive';
import type { ReceivedFile } from '../services/FilePicker';

export type StorageLocation = 'local' | 'cloud';

export interface LibraryEntry {
  /** Identifies the file; the id inside a file can repeat. */
  key: string;
  fileName: string;
  location: StorageLocation;
  status: 'ready' | 'indexing' | 'downloading' | 'unreadable';
  /** The map's title, or the file's base name unless status is 'ready'. */
  title: string;
  /** title without the " (conflict)" that both versions of a conflict show. */
  unmarkedTitle: string;
  /** The centre label, members, system labels and case reference. */
  searchText: string;
  updatedAt: string;
  /** True for both versions of a conflict. */
  hasConflict: boolean;
  /** True for the version whose file name has the conflict marker. */
  isConflictCopy: boolean;
  reviewCount: number;
  /** Changes whenever the thumbnail does. */
  contentVersion: string;
  /** Why an 'unreadable' file cannot be opened, in the user's words. */
  errorMessage?: string;
}

export interface LibraryState {
  status: 'loading' | 'ready' | 'failed';
  /** Most recently updated first. */
  entries: LibraryEntry[];
  /** How many maps entries omits because their drive is unavailable. */
  unreachableCount: number;
  cloudStatus: CloudStatus;
  /** Set while maps move between storage locations. */
  transferProgress: { completedCount: number; totalCount: number } | null;
}

/** saveRefused: import would refuse the edited map, so the file keeps its last valid state. */
export type LibraryNotice =
  | 'saveFailed'
  | 'saveRefused'
  | 'conflictCopyCreated'
  | 'keptOnDevice';

export type SaveStatus = 'saved' | 'saving' | 'failed';

/** An open map. It keeps saving after close() until its last edit is stored. */
export interface MapSession {
  readonly initialMap: Ecomap;
  readonly saveStatus: Observable<SaveStatus>;
  /** Logs the edit at once and saves 1 s after the last one. Sets updatedAt; ignores map.viewport. */
  recordEdit(map: Ecomap): void;
  /** Stores the viewport without changing updatedAt or saveStatus. */
  recordViewport(viewport: Viewport): void;
  /** A full save waits while a pointer is down. */
  setPointerDown(isPointerDown: boolean): void;
  /** Saves now. A failure is reported through saveStatus, not by rejecting. */
  flush(): Promise<void>;
  close(): Promise<void>;
}

/** Reading a bad file rejects with a MapFileError. */
export interface MapLibrary {
  readonly state: Observable<LibraryState>;
  /** Returns the unsubscribe function. */
  onNotice(listener: (notice: LibraryNotice) => void): () => void;
  /** Lists the files again. The first call also recovers interrupted work. Never rejects. */
  refresh(): Promise<void>;
  /** Saves every pending edit now. Never rejects. */
  flush(): Promise<void>;
  /** Returns a PNG data URI, or null if the entry has no thumbnail. */
  loadThumbnail(key: string): Promise<string | null>;
  openMap(key: string): Promise<MapSession>;
  /** createMap, importMap and duplicateMap return the new entry's key. */
  createMap(map: Ecomap): Promise<string>;
  importMap(file: ReceivedFile): Promise<string>;
  duplicateMap(key: string): Promise<string>;
  renameMap(key: string, title: string): Promise<void>;
  deleteMap(key: string): Promise<void>;
  /** Returns the path of a copy in the cache, for the share sheet. */
  createShareCopy(
    key: string,
    options: { includeReviews: boolean },
  ): Promise<string>;
  /** Returns the path of a zip of every map, with reviews, in the cache. */
  createBackupArchive(): Promise<string>;
  /** Updates the storage setting and moves the maps. */
  switchStorage(location: StorageLocation): Promise<void>;
}
