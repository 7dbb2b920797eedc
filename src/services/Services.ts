import type { Archiver } from './Archiver';
import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { CloudDrive } from './CloudDrive';
import type { DeviceShell } from './DeviceShell';
import type { FilePicker } from './FilePicker';
import type { FileSystem } from './FileSystem';
import type { FontLoader } from './FontLoader';
import type { IncomingFiles } from './IncomingFiles';
import type { KeyValueStore } from './KeyValueStore';
import type { ScreenReader } from './ScreenReader';
import type { ShareSheet } from './ShareSheet';
import type { SoftKeyboard } from './SoftKeyboard';

export interface Services {
  archiver: Archiver;
  billing: Billing;
  clock: Clock;
  cloudDrive: CloudDrive;
  deviceShell: DeviceShell;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  fontLoader: FontLoader;
  incomingFiles: IncomingFiles;
  keyValueStore: KeyValueStore;
  screenReader: ScreenReader;
  shareSheet: ShareSheet;
  softKeyboard: SoftKeyboard;
}
