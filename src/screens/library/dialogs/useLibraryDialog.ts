import { useCallback, useRef, useState } from 'react';
import type { Template } from '../../../domain/templates';
import type { LibraryEntry } from '../../../storage/MapLibrary';
import type { FileFailure } from '../import/openFiles';

export type DialogState =
  | { kind: 'newMap'; template?: Template }
  | { kind: 'templates' }
  | { kind: 'actions' | 'rename' | 'share' | 'delete'; entry: LibraryEntry }
  | { kind: 'fileFailures'; failures: FileFailure[]; importedCount: number };

export interface LibraryDialogController {
  state: DialogState | null;
  /** The dialog has text fields, whose content closing it would lose. */
  isFormOpen: boolean;
  open: (state: DialogState) => void;
  close: () => void;
  /** Runs task once the dialog is gone, when iOS can present a share sheet. */
  closeAndRun: (task: () => void) => void;
  handleHidden: () => void;
}

export interface EntryDialogProps {
  entry: LibraryEntry;
  dialog: LibraryDialogController;
}

export function useLibraryDialog(): LibraryDialogController {
  const [state, setState] = useState<DialogState | null>(null);
  const pendingTask = useRef<(() => void) | null>(null);

  const open = useCallback((nextState: DialogState) => {
    pendingTask.current = null;
    setState(nextState);
  }, []);

  return {
    state,
    isFormOpen: state?.kind === 'newMap' || state?.kind === 'rename',
    open,
    close: () => setState(null),
    closeAndRun: task => {
      pendingTask.current = task;
      setState(null);
    },
    handleHidden: () => {
      pendingTask.current?.();
      pendingTask.current = null;
    },
  };
}
