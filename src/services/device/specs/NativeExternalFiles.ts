import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface ExternalFileInfo {
  /** Empty if the file's provider reports no name. */
  name: string;
  /** True if the file is directly in the maps directory or the cloud directory. */
  isInLibrary: boolean;
}

/** Files that another app or the system picker identifies by a URI. */
export interface Spec extends TurboModule {
  /** Enables onUrisReceived. */
  startObserving(): void;
  /** Returns the queued URIs and empties the queue. */
  consumeUris(): Promise<string[]>;
  getFileInfo(uri: string): Promise<ExternalFileInfo>;
  /** Resolves false, and writes nothing, if the file exceeds maxByteCount. */
  copyFile(
    uri: string,
    destinationPath: string,
    maxByteCount: number,
  ): Promise<boolean>;
  /** Gives up access to a consumed URI. On iOS it also deletes the system's Inbox copy. */
  releaseUri(uri: string): Promise<void>;
  readonly onUrisReceived: CodegenTypes.EventEmitter<void>;
}

export const NativeExternalFiles = TurboModuleRegistry.getEnforcing<Spec>(
  'KithmapExternalFiles',
);
