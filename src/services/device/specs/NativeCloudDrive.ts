import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

// Codegen cannot follow imports, so these repeat the types in CloudDrive.ts.
export type DriveStatus =
  | 'available'
  | 'unavailable'
  | 'notSelected'
  | 'revoked';

export interface DriveDocument {
  id: string;
  name: string;
  revision: string;
  byteCount: number;
  isDownloaded: boolean;
}

/** CloudDrive.ts describes the calls of the same name. */
export interface Spec extends TurboModule {
  /** Enables onChanged. */
  startObserving(): void;
  getStatus(): Promise<DriveStatus>;
  /** treeUri needs a persisted permission. Rejects on iOS, whose container is fixed. */
  setDirectory(treeUri: string): Promise<void>;
  listDocuments(): Promise<DriveDocument[]>;
  copyDocument(documentId: string, destinationPath: string): Promise<void>;
  createDocument(name: string, sourcePath: string): Promise<DriveDocument>;
  replaceDocument(
    documentId: string,
    sourcePath: string,
  ): Promise<DriveDocument>;
  deleteDocument(documentId: string): Promise<void>;
  readonly onChanged: CodegenTypes.EventEmitter<void>;
}

export const NativeCloudDrive =
  TurboModuleRegistry.getEnforcing<Spec>('KithmapCloudDrive');
