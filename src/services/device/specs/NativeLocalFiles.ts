import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/**
 * What react-native-fs lacks. It converts text to UTF-8 and base64 in
 * JavaScript, has no fsync, excludes only directories from backup, and its
 * Android stat drops the milliseconds that its readDir reports.
 */
export interface Spec extends TurboModule {
  /** Invalid UTF-8, such as an interrupted append leaves, becomes U+FFFD. */
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  /** Calls fsync. */
  syncFile(path: string): Promise<void>;
  /** Does nothing on Android, whose manifest excludes every file. */
  excludeFromBackup(path: string): Promise<void>;
  /** Returns fractional seconds since the epoch, the unit of the native readDir. */
  getModificationTime(path: string): Promise<number>;
}

export const NativeLocalFiles =
  TurboModuleRegistry.getEnforcing<Spec>('KithmapLocalFiles');
