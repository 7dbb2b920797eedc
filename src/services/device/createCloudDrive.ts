import { pickDirectory } from '@react-native-documents/picker';
import { AppState, Platform } from 'react-native';
import type { CloudDrive } from '../CloudDrive';
import { resolveNullOnCancel } from './resolveNullOnCancel';
import { NativeCloudDrive } from './specs/NativeCloudDrive';

async function selectDirectory(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return false;
  }
  const directory = await resolveNullOnCancel(
    pickDirectory({ requestLongTermAccess: true }),
  );
  if (!directory) {
    return false;
  }
  if (directory.bookmarkStatus === 'error') {
    throw new Error(
      `The directory's permission was not persisted: ${directory.bookmarkError}`,
    );
  }
  await NativeCloudDrive.setDirectory(directory.uri);
  return true;
}

export function createCloudDrive(): CloudDrive {
  return {
    getStatus: () => NativeCloudDrive.getStatus(),
    selectDirectory,
    listDocuments: () => NativeCloudDrive.listDocuments(),
    copyDocumentToPath: (id, destinationPath) =>
      NativeCloudDrive.copyDocument(id, destinationPath),
    createDocument: (name, sourcePath) =>
      NativeCloudDrive.createDocument(name, sourcePath),
    replaceDocument: (id, sourcePath) =>
      NativeCloudDrive.replaceDocument(id, sourcePath),
    deleteDocument: id => NativeCloudDrive.deleteDocument(id),
    onChanged(listener) {
      const subscriptions = [
        NativeCloudDrive.onChanged(() => listener()),
        // No event reports a permission that was revoked in the system settings.
        AppState.addEventListener('change', state => {
          if (state === 'active') {
            listener();
          }
        }),
      ];
      NativeCloudDrive.startObserving();
      return () => subscriptions.forEach(subscription => subscription.remove());
    },
  };
}
