import { useState } from 'react';
import { Platform } from 'react-native';
import { useLibrary } from '../../contexts/AppStateContext';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { StorageLocation } from '../../storage/MapLibrary';
import { describeSwitchResult } from './storageText';

type StorageAction = 'switchStorage' | 'selectDirectory' | 'shareAllMaps';

interface StorageActions {
  runningAction: StorageAction | null;
  switchStorage: (location: StorageLocation) => Promise<void>;
  selectDirectory: () => Promise<void>;
  shareAllMaps: () => Promise<void>;
}

const FAILURE_MESSAGES: Record<StorageAction, string> = {
  switchStorage:
    "Couldn't move every ecomap. None is lost. Check your cloud drive and free space, then try again.",
  selectDirectory: "Kithmap can't use that folder. Choose another one.",
  shareAllMaps:
    "Couldn't gather every ecomap. Check that your cloud drive can be reached and has finished downloading, and that this device has free space.",
};

export function useStorageActions(): StorageActions {
  const library = useLibrary();
  const { cloudDrive, shareSheet } = useServices();
  const showToast = useShowToast();
  const [runningAction, setRunningAction] = useState<StorageAction | null>(
    null,
  );

  /** Returns the task's result, or undefined after showing its failure. */
  async function runAction<T>(
    action: StorageAction,
    task: () => Promise<T>,
  ): Promise<T | undefined> {
    setRunningAction(action);
    try {
      return await task();
    } catch {
      showToast(FAILURE_MESSAGES[action]);
      return undefined;
    } finally {
      setRunningAction(null);
    }
  }

  function pickDirectory(): Promise<boolean | undefined> {
    return runAction('selectDirectory', async () => {
      const isSelected = await cloudDrive.selectDirectory();
      await library.refresh();
      return isSelected;
    });
  }

  async function switchStorage(location: StorageLocation): Promise<void> {
    // Android asks each time, which is how the user changes to another directory.
    const needsDirectory =
      location === 'cloud' &&
      (Platform.OS === 'android' ||
        library.state.getValue().cloudStatus !== 'available');
    if (needsDirectory && !(await pickDirectory())) {
      return;
    }
    await runAction('switchStorage', async () => {
      await library.switchStorage(location);
      showToast(
        describeSwitchResult(location, library.state.getValue().entries),
      );
    });
  }

  return {
    runningAction,
    switchStorage,
    selectDirectory: async () => {
      await pickDirectory();
    },
    shareAllMaps: () =>
      runAction('shareAllMaps', async () =>
        shareSheet.shareFile(
          await library.createBackupArchive(),
          'application/zip',
        ),
      ),
  };
}
