import { useShowToast } from '../../contexts/ToastContext';
import { createId } from '../../domain/createId';
import { addConnection } from '../../domain/edits/connectionEdits';
import { findConnection } from '../../domain/endpoints';
import { useCanvas } from './CanvasContext';
import { EDIT_ERROR_MESSAGES } from './editErrorMessages';

/** Returns a function that connects two endpoints, or selects the connection that they have. */
export function useConnectEndpoints(): (fromId: string, toId: string) => void {
  const { map, applyEdit, openPanel } = useCanvas();
  const showToast = useShowToast();

  return (fromId, toId) => {
    const existingConnection = findConnection(map, fromId, toId);
    const id = existingConnection?.id ?? createId();
    if (existingConnection) {
      showToast(EDIT_ERROR_MESSAGES.duplicateConnection);
      openPanel({ kind: 'connection', id });
    } else if (
      applyEdit(current => addConnection(current, { id, fromId, toId }))
    ) {
      openPanel({ kind: 'connection', id });
    }
  };
}
