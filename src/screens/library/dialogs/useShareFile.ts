import { useLibrary } from '../../../contexts/AppStateContext';
import { useServices } from '../../../contexts/ServicesContext';
import { useShowToast } from '../../../contexts/ToastContext';
import { ECOMAP_MIME_TYPE } from '../../../domain/fileName';
import type { DialogTask } from './useDialogTask';
import type { EntryDialogProps } from './useLibraryDialog';

/** Returns a function that copies the entry's file as task, then replaces the dialog with the share sheet. */
export function useShareFile(
  { entry, dialog }: EntryDialogProps,
  task: DialogTask,
): (options: { includeReviews: boolean }) => void {
  const library = useLibrary();
  const { shareSheet } = useServices();
  const showToast = useShowToast();
  return options =>
    task.runTask(async () => {
      const path = await library.createShareCopy(entry.key, options);
      dialog.closeAndRun(() =>
        shareSheet
          .shareFile(path, ECOMAP_MIME_TYPE)
          .catch(() => showToast("Couldn't share the file. Try again.")),
      );
    }, "Couldn't prepare the file. Free up space and try again.");
}
