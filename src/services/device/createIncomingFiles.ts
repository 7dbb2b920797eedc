import type { IncomingFile, IncomingFiles } from '../IncomingFiles';
import type { ExternalFileCopier } from './ExternalFileCopier';
import { NativeExternalFiles } from './specs/NativeExternalFiles';

async function receiveFile(
  uri: string,
  copier: ExternalFileCopier,
): Promise<IncomingFile> {
  let name = '';
  try {
    const fileInfo = await NativeExternalFiles.getFileInfo(uri);
    name = fileInfo.name;
    if (fileInfo.isInLibrary) {
      return { kind: 'library', name };
    }
    const path = await copier.copyFile(uri);
    return path ? { kind: 'copy', path, name } : { kind: 'tooLarge', name };
  } catch {
    return { kind: 'unreadable', name };
  } finally {
    await NativeExternalFiles.releaseUri(uri);
  }
}

export function createIncomingFiles(copier: ExternalFileCopier): IncomingFiles {
  return {
    async consumeFiles() {
      const uris = await NativeExternalFiles.consumeUris();
      return Promise.all(uris.map(uri => receiveFile(uri, copier)));
    },
    onFilesReceived(listener) {
      const subscription = NativeExternalFiles.onUrisReceived(() => listener());
      NativeExternalFiles.startObserving();
      return () => subscription.remove();
    },
  };
}
