import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DialogContent } from '../../../components/common/DialogContent';
import { colors } from '../../../constants/theme';
import { useLibrary, useSettings } from '../../../contexts/AppStateContext';
import { useShowToast } from '../../../contexts/ToastContext';
import { formatLongDate } from '../../../domain/dates';
import { MAP_FILE_ERROR_TITLE } from '../../../domain/MapFileError';
import { useRequireAccess } from '../../../hooks/useRequireAccess';
import type { LibraryEntry } from '../../../storage/MapLibrary';
import { ActionRow } from './ActionRow';
import { useDialogTask } from './useDialogTask';
import type { EntryDialogProps } from './useLibraryDialog';
import { useShareFile } from './useShareFile';

function describeEntry(entry: LibraryEntry): string | undefined {
  switch (entry.status) {
    case 'unreadable':
      return `${entry.errorMessage} Kithmap has not changed it.`;
    case 'downloading':
      return 'It is still downloading from your cloud drive. If this takes long, check your connection.';
    case 'indexing':
      return undefined;
    case 'ready':
      return entry.hasConflict
        ? 'This ecomap was changed in two places, so both versions were kept. Look at each, then delete or rename one.'
        : `Updated ${formatLongDate(entry.updatedAt)}`;
  }
}

export function MapActions({ entry, dialog }: EntryDialogProps): ReactElement {
  const library = useLibrary();
  const { hideLibraryDetails } = useSettings();
  const requireAccess = useRequireAccess();
  const showToast = useShowToast();
  const task = useDialogTask();
  const shareFile = useShareFile({ entry, dialog }, task);
  const title = hideLibraryDetails ? 'Hidden ecomap' : entry.title;

  function startRename(): void {
    if (requireAccess('edit')) {
      dialog.open({ kind: 'rename', entry });
    } else {
      dialog.close();
    }
  }

  function duplicateMap(): void {
    task.runTask(async () => {
      if (requireAccess('create')) {
        await library.duplicateMap(entry.key);
        showToast('Ecomap duplicated');
      }
      dialog.close();
    }, "Couldn't duplicate the ecomap. Free up space and try again.");
  }

  function startShare(): void {
    if (entry.reviewCount > 0) {
      dialog.open({ kind: 'share', entry });
    } else {
      shareFile({ includeReviews: false });
    }
  }

  return (
    <DialogContent
      title={entry.status === 'unreadable' ? MAP_FILE_ERROR_TITLE : title}
      message={describeEntry(entry)}
      errorMessage={task.errorMessage}
      closeAction={{ isDisabled: task.isBusy, onPress: dialog.close }}
    >
      <View>
        {entry.status === 'ready' && (
          <>
            <ActionRow
              icon={Pencil}
              label="Rename"
              isDisabled={task.isBusy}
              onPress={startRename}
            />
            <ActionRow
              icon={Copy}
              label="Duplicate"
              isDisabled={task.isBusy}
              onPress={duplicateMap}
            />
          </>
        )}
        {entry.status !== 'downloading' && (
          <ActionRow
            icon={Share}
            label="Share file"
            isDisabled={task.isBusy}
            onPress={startShare}
          />
        )}
        <ActionRow
          icon={Trash}
          label="Delete"
          color={colors.DANGER}
          isDisabled={task.isBusy}
          onPress={() => dialog.open({ kind: 'delete', entry })}
        />
      </View>
    </DialogContent>
  );
}
