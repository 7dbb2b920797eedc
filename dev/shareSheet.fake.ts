import type { ShareSheet } from '../src/services/ShareSheet';
import type { FakeFileSystem } from './fileSystem.fake';

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Downloads what a device would hand to the share sheet. */
export function createFakeShareSheet(fileSystem: FakeFileSystem): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      if (!path.startsWith(`${fileSystem.cacheDirectory}/`)) {
        throw new Error(
          `path "${path}" is outside the cache, which Android cannot share`,
        );
      }
      const bytes = new Uint8Array(await fileSystem.readBytes(path));
      downloadBlob(
        new Blob([bytes], { type: mimeType }),
        path.slice(path.lastIndexOf('/') + 1),
      );
    },
    async shareText(text) {
      downloadBlob(new Blob([text], { type: 'text/plain' }), 'Shared text.txt');
    },
  };
}
