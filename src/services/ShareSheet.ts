/** Each call resolves when the sheet closes, also if the user cancels. */
export interface ShareSheet {
  /** path must be below FileSystem.cacheDirectory. */
  shareFile(path: string, mimeType: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
