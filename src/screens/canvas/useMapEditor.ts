import { useEffect, useState } from 'react';
import { useAccess } from '../../contexts/AccessContext';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { Ecomap } from '../../domain/ecomap';
import { EditError } from '../../domain/edits/EditError';
import {
  commitEdit,
  createHistory,
  redoEdit,
  undoEdit,
  type History,
} from '../../domain/history';
import { ObservableValue } from '../../domain/ObservableValue';
import { useObservable } from '../../hooks/useObservable';
import type { MapSession } from '../../storage/MapLibrary';
import { EDIT_ERROR_MESSAGES } from './editErrorMessages';

/** Returns false if the edit is refused; a toast then gives the rule. See commitEdit for mergeKey. */
export type ApplyEdit = (
  edit: (map: Ecomap) => Ecomap,
  mergeKey?: string,
) => boolean;

export interface MapEditor {
  map: Ecomap;
  canEdit: boolean;
  canUndo: boolean;
  canRedo: boolean;
  /** Counts undo and redo calls, after which an open editor must drop its drafts. */
  historyMoveCount: number;
  applyEdit: ApplyEdit;
  undoEdit: () => void;
  redoEdit: () => void;
}

/** The one path from an edit to the undo history and the session. */
export function useMapEditor(session: MapSession): MapEditor {
  const { canEdit } = useAccess();
  const { clock } = useServices();
  const showToast = useShowToast();
  // Outside React state, so that two edits in one frame build on each other and are logged at once.
  const [store] = useState(
    () => new ObservableValue(createHistory(session.initialMap)),
  );
  const history = useObservable(store);
  const [historyMoveCount, setHistoryMoveCount] = useState(0);

  useEffect(() => {
    if (!canEdit) {
      session.flush();
    }
  }, [canEdit, session]);

  function setHistory(nextHistory: History): void {
    session.recordEdit(nextHistory.present);
    store.setValue(nextHistory);
  }

  const applyEdit: ApplyEdit = (edit, mergeKey) => {
    if (!canEdit) {
      return false;
    }
    const { present } = store.getValue();
    try {
      const map = edit(present);
      if (map !== present) {
        const updatedAt = new Date(clock.getTime()).toISOString();
        setHistory(
          commitEdit(store.getValue(), { ...map, updatedAt }, mergeKey),
        );
      }
      return true;
    } catch (error) {
      if (!(error instanceof EditError)) {
        throw error;
      }
      showToast(EDIT_ERROR_MESSAGES[error.code]);
      return false;
    }
  };

  function moveInHistory(move: (current: History) => History): void {
    setHistory(move(store.getValue()));
    setHistoryMoveCount(count => count + 1);
  }

  return {
    map: history.present,
    canEdit,
    canUndo: canEdit && history.past.length > 0,
    canRedo: canEdit && history.future.length > 0,
    historyMoveCount,
    applyEdit,
    undoEdit: () => moveInHistory(undoEdit),
    redoEdit: () => moveInHistory(redoEdit),
  };
}
