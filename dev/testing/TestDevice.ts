import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import type { Ecomap } from '../../src/domain/ecomap';
import { createMapLibrary } from '../../src/storage/createMapLibrary';
import type {
  LibraryEntry,
  LibraryNotice,
  MapLibrary,
  StorageLocation,
} from '../../src/storage/MapLibrary';
import { SettingsStore } from '../../src/storage/SettingsStore';
import { createFakeArchiver } from '../archiver.fake';
import { FakeClock } from '../clock.fake';
import { FakeCloudDrive } from '../cloudDrive.fake';
import { FakeFileSystem, type FakeEntry } from '../fileSystem.fake';
import { createFakeKeyValueStore } from '../keyValueStore.fake';

/** Everything that survives the end of the app's process. */
export interface DeviceState {
  entries: FakeEntry[];
  items: [string, string][];
}

export function zipFiles(files: Record<string, string>): Uint8Array {
  return zipSync(
    Object.fromEntries(
      Object.entries(files).map(([path, text]) => [path, strToU8(text)]),
    ),
  );
}

export function zipMap(map: object): Uint8Array {
  return zipFiles({ 'map.json': JSON.stringify(map) });
}

export function unzipFiles(bytes: Uint8Array): Record<string, string> {
  return Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([path, content]) => [
      path,
      strFromU8(content),
    ]),
  );
}

/** The text that a test device stores in place of a PNG. */
export function describeThumbnail(map: Ecomap): string {
  return `Thumbnail of ${map.nodes.map(({ label }) => label).join()}`;
}

/** One run of the map library on fake services. */
export class TestDevice {
  readonly fileSystem: FakeFileSystem;
  readonly archiver;
  readonly cloudDrive: FakeCloudDrive;
  readonly clock = new FakeClock();
  readonly keyValueStore;
  readonly settingsStore: SettingsStore;
  readonly library: MapLibrary;
  readonly notices: LibraryNotice[] = [];
  renderThumbnail = (map: Ecomap): string =>
    Buffer.from(describeThumbnail(map)).toString('base64');

  private readonly items: Map<string, string>;

  constructor({ entries, items }: DeviceState = { entries: [], items: [] }) {
    this.items = new Map(items);
    this.fileSystem = new FakeFileSystem(entries);
    this.archiver = createFakeArchiver(this.fileSystem);
    this.cloudDrive = new FakeCloudDrive(this.fileSystem);
    this.keyValueStore = createFakeKeyValueStore({
      getItem: key => this.items.get(key) ?? null,
      setItem: (key, value) => this.items.set(key, value),
    });
    this.settingsStore = new SettingsStore(this.keyValueStore);
    this.library = createMapLibrary({
      services: this,
      settingsStore: this.settingsStore,
      renderThumbnail: map => this.renderThumbnail(map),
    });
    this.library.onNotice(notice => this.notices.push(notice));
  }

  async launch(): Promise<this> {
    await this.settingsStore.load();
    await this.library.refresh();
    // A recovery can request one more scan.
    await this.library.refresh();
    return this;
  }

  captureState(): DeviceState {
    return { entries: this.fileSystem.listEntries(), items: [...this.items] };
  }

  /** Returns the next launch after a kill at this moment. */
  relaunch(): Promise<TestDevice> {
    return new TestDevice(this.captureState()).launch();
  }

  /** Returns the state after each file operation of action, including half-done ones. */
  async captureCrashStates(
    action: () => Promise<unknown>,
  ): Promise<DeviceState[]> {
    const states = [this.captureState()];
    this.fileSystem.onChange = () => states.push(this.captureState());
    await action();
    this.fileSystem.onChange = undefined;
    return states;
  }

  listEntries(): LibraryEntry[] {
    return this.library.state.getValue().entries;
  }

  listTitles(): string[] {
    return this.listEntries().map(({ title }) => title);
  }

  /** Returns the paths of the files below directory. */
  listFiles(directory: string): string[] {
    return this.fileSystem
      .listEntries()
      .filter(({ path, bytes }) => bytes && path.startsWith(`${directory}/`))
      .map(({ path }) => path)
      .sort();
  }

  /** Reads an archive without the app's code. */
  readMapFile(path: string): Ecomap {
    return JSON.parse(unzipFiles(this.fileSystem.readBytes(path))['map.json']);
  }

  /** Reads the maps in both locations, ordered by path. */
  readStoredMaps(): Ecomap[] {
    return [...this.listFiles('/cloud'), ...this.listFiles('/documents')].map(
      path => this.readMapFile(path),
    );
  }

  importBytes(bytes: Uint8Array, name = 'Received.ecomap'): Promise<string> {
    const path = '/cache/incoming/file';
    this.fileSystem.writeBytes(path, bytes);
    return this.library.importMap({ path, name });
  }
}

export async function launchDevice(
  location: StorageLocation = 'local',
): Promise<TestDevice> {
  const device = await new TestDevice().launch();
  await device.library.switchStorage(location);
  return device;
}
