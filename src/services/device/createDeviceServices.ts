import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Clock } from '../Clock';
import type { Services } from '../Services';
import { createArchiver } from './createArchiver';
import { createBilling } from './createBilling';
import { createCloudDrive } from './createCloudDrive';
import { createDeviceShell } from './createDeviceShell';
import { createFilePicker } from './createFilePicker';
import { createFileSystem } from './createFileSystem';
import { createFontLoader } from './createFontLoader';
import { createIncomingFiles } from './createIncomingFiles';
import { createScreenReader } from './createScreenReader';
import { createShareSheet } from './createShareSheet';
import { createSoftKeyboard } from './createSoftKeyboard';
import { ExternalFileCopier } from './ExternalFileCopier';

export function createDeviceServices(): Services {
  const clock: Clock = { getTime: () => Date.now() };
  const fileSystem = createFileSystem();
  const copier = new ExternalFileCopier(fileSystem);
  return {
    archiver: createArchiver(),
    billing: createBilling(clock),
    clock,
    cloudDrive: createCloudDrive(),
    deviceShell: createDeviceShell(),
    filePicker: createFilePicker(copier),
    fileSystem,
    fontLoader: createFontLoader(),
    incomingFiles: createIncomingFiles(copier),
    keyValueStore: createAsyncStorage('kithmap'),
    screenReader: createScreenReader(),
    shareSheet: createShareSheet(),
    softKeyboard: createSoftKeyboard(),
  };
}
