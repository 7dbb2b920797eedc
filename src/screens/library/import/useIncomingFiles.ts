import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useEffect, useEffectEvent, useRef } from 'react';
import { routeNames } from '../../../constants/navigation';
import { useAccess } from '../../../contexts/AccessContext';
import { useLibrary } from '../../../contexts/AppStateContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowToast } from '../../../contexts/ToastContext';
import { useRequireAccess } from '../../../hooks/useRequireAccess';
import type { IncomingFile } from '../../../services/IncomingFiles';
import { discardPath } from '../../../storage/fileOperations';
import type { RootStackParamList } from '../../../types/navigation';
import type { LibraryDialogController } from '../dialogs/useLibraryDialog';
import { openFiles, type OpenFilesResult } from './openFiles';

/**
 * Opens the files that other apps send, whichever screen is on top. The Library
 * runs it because it stays mounted at the bottom of the stack.
 */
export function useIncomingFiles(
  dialog: LibraryDialogController,
  onResult: (result: OpenFilesResult) => void,
): void {
  const navigation = useNavigation<StackNavigationProp<RootStackParamList>>();
  const library = useLibrary();
  const { incomingFiles, fileSystem } = useServices();
  const { canImport } = useAccess();
  const requireAccess = useRequireAccess();
  const showToast = useShowToast();
  /** The files that wait for the user to leave the Paywall. */
  const gatedFiles = useRef<IncomingFile[]>([]);

  async function openAllowedFiles(files: IncomingFile[]): Promise<void> {
    if (files.length > 0) {
      onResult(await openFiles(files, library));
    }
  }

  const receiveFiles = useEffectEvent((files: IncomingFile[]) => {
    if (canImport || files.every(file => file.kind !== 'copy')) {
      openAllowedFiles(files);
      return;
    }
    gatedFiles.current.push(...files);
    dialog.close();
    // With only the Library below it, leaving the Paywall always calls resolveGatedFiles.
    navigation.popTo(routeNames.LIBRARY);
    requireAccess('import');
  });

  const resolveGatedFiles = useEffectEvent(() => {
    const files = gatedFiles.current.splice(0);
    if (canImport) {
      openAllowedFiles(files);
    } else if (files.length > 0) {
      for (const file of files) {
        if (file.kind === 'copy') {
          discardPath(fileSystem, file.path);
        }
      }
      showToast(
        'Nothing was imported. Importing needs an active Unlimited plan.',
      );
    }
  });

  useEffect(
    () => navigation.addListener('focus', () => resolveGatedFiles()),
    [navigation],
  );

  // Files stay queued while a form is open, so that they never replace typed text.
  const { isFormOpen } = dialog;
  useEffect(() => {
    if (isFormOpen) {
      return undefined;
    }
    const consumeFiles = (): Promise<void> =>
      incomingFiles.consumeFiles().then(
        files => receiveFiles(files),
        () => showToast("Couldn't receive the file. Open it again."),
      );
    const unsubscribe = incomingFiles.onFilesReceived(consumeFiles);
    consumeFiles();
    return unsubscribe;
  }, [incomingFiles, isFormOpen, showToast]);
}
