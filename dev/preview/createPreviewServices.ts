import { ObservableValue } from '../../src/domain/ObservableValue';
import type { Services } from '../../src/services/Services';
import { createFakeArchiver } from '../archiver.fake';
import type { FakeBilling } from '../billing.fake';
import { FakeClock } from '../clock.fake';
import { FakeCloudDrive } from '../cloudDrive.fake';
import { createFakeFilePicker } from '../filePicker.fake';
import type { FakeFileSystem } from '../fileSystem.fake';
import { createFontLoader } from '../fonts/fontPaths';
import { FakeIncomingFiles } from '../incomingFiles.fake';
import { createFakeKeyValueStore } from '../keyValueStore.fake';
import { createFakeShareSheet } from '../shareSheet.fake';
import { loadPersistentFileSystem } from './persistentFileSystem';
import { createPreviewBilling } from './previewBilling';

export interface PreviewServices extends Services {
  billing: FakeBilling;
  clock: FakeClock;
  cloudDrive: FakeCloudDrive;
  fileSystem: FakeFileSystem;
  incomingFiles: FakeIncomingFiles;
  softKeyboard: { height: ObservableValue<number> };
}

export const CLOCK_OFFSET_KEY = 'preview.clockOffsetMs';

async function fetchBytes(path: string): Promise<Uint8Array> {
  const response = await fetch(`/${path}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** initialTier is the value of ?tier=, or null to continue from the stored state. */
export async function createPreviewServices(
  initialTier: string | null,
): Promise<PreviewServices> {
  const fileSystem = await loadPersistentFileSystem();
  const keyValueStore = createFakeKeyValueStore(localStorage);
  const clock = new FakeClock(Number(localStorage.getItem(CLOCK_OFFSET_KEY)));
  return {
    archiver: createFakeArchiver(fileSystem),
    billing: await createPreviewBilling(clock, keyValueStore, initialTier),
    clock,
    cloudDrive: new FakeCloudDrive(fileSystem),
    deviceShell: {
      getRegionCode: async () =>
        new Intl.Locale(navigator.language).region ?? null,
      hideSplashScreen: async () => {},
    },
    filePicker: createFakeFilePicker(fileSystem),
    fileSystem,
    fontLoader: createFontLoader(fetchBytes),
    incomingFiles: new FakeIncomingFiles(),
    keyValueStore,
    screenReader: { focusView: () => {} },
    shareSheet: createFakeShareSheet(fileSystem),
    softKeyboard: { height: new ObservableValue(0) },
  };
}
