import type { FileSystem } from './FileSystem';

/** Holds each file for the share sheet. The library empties it at launch and when a map is deleted. */
export function getShareDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/exports`;
}
