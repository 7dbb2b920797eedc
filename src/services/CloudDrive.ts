/**
 * unavailable: signed out of iCloud, or iCloud Drive is off (iOS).
 * notSelected, revoked: no directory is picked, or its permission is gone (Android).
 */
export type CloudStatus =
  | 'available'
  | 'unavailable'
  | 'notSelected'
  | 'revoked';

export interface CloudDocument {
  /** Opaque: a file name on iOS, a document id on Android. */
  id: string;
  name: string;
  /** Opaque. It changes with the content, and can also change without it. */
  revision: string;
  /** 0 when the drive reports no size. */
  byteCount: number;
  isDownloaded: boolean;
}

/** The user's own cloud directory. Document calls reject unless the status is 'available'. */
export interface CloudDrive {
  getStatus(): Promise<CloudStatus>;
  /** Opens Android's directory picker. Resolves false if the user cancels. */
  selectDirectory(): Promise<boolean>;
  /**
   * Lists the .ecomap files and starts pending downloads. Each conflicting
   * iCloud version first becomes a "<name> (conflict).ecomap" document.
   * Rejects rather than return an incomplete list.
   */
  listDocuments(): Promise<CloudDocument[]>;
  /** destinationPath must not exist. */
  copyDocumentToPath(id: string, destinationPath: string): Promise<void>;
  /** Never overwrites. On Android the provider may change the name. */
  createDocument(name: string, sourcePath: string): Promise<CloudDocument>;
  /** Not atomic on Android: an interruption can leave a truncated document. */
  replaceDocument(id: string, sourcePath: string): Promise<CloudDocument>;
  deleteDocument(id: string): Promise<void>;
  /** Reports changes of the documents or the status. Returns the unsubscribe function. */
  onChanged(listener: () => void): () => void;
}
