import type { ReceivedFile } from './FilePicker';

export type IncomingFile =
  | ({ kind: 'copy' } & ReceivedFile)
  /** The file is already in the maps directory or the cloud directory. */
  | { kind: 'library'; name: string }
  | { kind: 'tooLarge' | 'unreadable'; name: string };

/** Files that the user opens from the file browser or receives from another app. */
export interface IncomingFiles {
  /** Returns the queued files and empties the queue. */
  consumeFiles(): Promise<IncomingFile[]>;
  /** Subscribe before the first consumeFiles call. Returns the unsubscribe function. */
  onFilesReceived(listener: () => void): () => void;
}
