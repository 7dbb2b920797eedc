import { useEffect } from 'react';
import { AppState } from 'react-native';
import { SAVE_FAILED_MESSAGE } from '../constants/messages';
import { useLibrary } from '../contexts/AppStateContext';
import { useShowToast } from '../contexts/ToastContext';
import type { LibraryNotice } from '../storage/MapLibrary';

const NOTICE_MESSAGES: Record<LibraryNotice, string> = {
  saveFailed: SAVE_FAILED_MESSAGE,
  saveRefused: "Couldn't save the last change — undo it and try again",
  conflictCopyCreated:
    'This ecomap was also changed somewhere else. Both versions are kept, marked “(conflict)”.',
  keptOnDevice:
    "Your cloud drive can't be reached. Your changes are kept on this device.",
};

/** Lists the maps at launch and on each return to the app, and saves on leaving it. */
export function useLibraryLifecycle(): void {
  const library = useLibrary();
  const showToast = useShowToast();

  useEffect(
    () => library.onNotice(notice => showToast(NOTICE_MESSAGES[notice])),
    [library, showToast],
  );

  useEffect(() => {
    library.refresh();
    const subscription = AppState.addEventListener('change', status =>
      status === 'active' ? library.refresh() : library.flush(),
    );
    return () => subscription.remove();
  }, [library]);
}
