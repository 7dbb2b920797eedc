import EventEmitter from 'eventemitter3';
import type { Ecomap } from '../domain/ecomap';
import type { Services } from '../services/Services';
import { Catalog } from './catalog/Catalog';
import { ThumbnailCache } from './catalog/ThumbnailCache';
import { FileWriter } from './files/FileWriter';
import { MapFiles } from './files/MapFiles';
import { StorageMode } from './files/StorageMode';
import type { LibraryNotice } from './MapLibrary';
import type { SettingsStore } from './SettingsStore';
import { TaskQueue } from './TaskQueue';

export type StorageServices = Pick<
  Services,
  'fileSystem' | 'archiver' | 'cloudDrive' | 'clock'
>;

export interface MapLibraryOptions {
  services: StorageServices;
  /** Must be loaded before the library is first used. */
  settingsStore: SettingsStore;
  /** Returns a base64 PNG. */
  renderThumbnail: (map: Ecomap) => string;
}

interface StorageEvents {
  notice: [LibraryNotice];
  refreshNeeded: [];
}

/** What the parts of one library share. */
export interface StorageContext extends StorageServices {
  /** Every task that reads or changes a map file runs in this queue. */
  fileQueue: TaskQueue;
  files: MapFiles;
  writer: FileWriter;
  mode: StorageMode;
  catalog: Catalog;
  thumbnails: ThumbnailCache;
  events: EventEmitter<StorageEvents>;
}

export function createStorageContext({
  services: { fileSystem, archiver, cloudDrive, clock },
  settingsStore,
  renderThumbnail,
}: MapLibraryOptions): StorageContext {
  const files = new MapFiles(fileSystem, cloudDrive);
  return {
    fileSystem,
    archiver,
    cloudDrive,
    clock,
    fileQueue: new TaskQueue(),
    files,
    writer: new FileWriter(fileSystem, cloudDrive, files),
    mode: new StorageMode(fileSystem, cloudDrive, settingsStore),
    catalog: new Catalog(fileSystem, clock),
    thumbnails: new ThumbnailCache(fileSystem, renderThumbnail),
    events: new EventEmitter(),
  };
}

export function getTimestamp({ clock }: StorageContext): string {
  return new Date(clock.getTime()).toISOString();
}
