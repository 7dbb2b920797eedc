/** A private copy of a file from outside the app. The receiver deletes it. */
export interface ReceivedFile {
  path: string;
  /** The original file name, with its extension. */
  name: string;
}

export interface FilePicker {
  /** Resolves null if the user cancels. */
  pickFile(): Promise<ReceivedFile | null>;
}
