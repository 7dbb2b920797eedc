import { useEffect, useState, type ReactElement } from 'react';
import { useLibrary, useSettings } from '../../../contexts/AppStateContext';
import { formatCount } from '../../../domain/text';
import type { LibraryEntry } from '../../../storage/MapLibrary';
import { TaskContent } from './TaskContent';
import { useDialogTask } from './useDialogTask';
import type { EntryDialogProps } from './useLibraryDialog';

/** The button appears where the menu's Delete was, so a double tap would confirm unread. */
const CONFIRM_DELAY_MS = 500;

function describeDeletion(entry: LibraryEntry, isTitleHidden: boolean): string {
  const subject = isTitleHidden ? 'It' : `“${entry.title}”`;
  const reviews =
    entry.reviewCount > 0
      ? ` and its ${formatCount(entry.reviewCount, 'earlier review')}`
      : '';
  const location =
    entry.location === 'cloud'
      ? 'your cloud drive and every device that uses it'
      : 'this device';
  return `${subject}${reviews} will be deleted from ${location}. You can't undo this.`;
}

export function DeleteConfirmation({
  entry,
  dialog,
}: EntryDialogProps): ReactElement {
  const library = useLibrary();
  const { hideLibraryDetails } = useSettings();
  const task = useDialogTask();
  const [canConfirm, setCanConfirm] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setCanConfirm(true), CONFIRM_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  function deleteMap(): void {
    task.runTask(async () => {
      await library.deleteMap(entry.key);
      dialog.close();
    }, "Couldn't delete it. Try again.");
  }

  return (
    <TaskContent
      title={
        entry.status === 'unreadable'
          ? 'Delete this file?'
          : 'Delete this ecomap?'
      }
      message={describeDeletion(entry, hideLibraryDetails)}
      task={task}
      confirmAction={{
        label: 'Delete',
        variant: 'danger',
        isDisabled: !canConfirm,
        onPress: deleteMap,
      }}
      onCancel={dialog.close}
    />
  );
}
