import { useState, type ReactElement } from 'react';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { formatCount } from '../../../domain/text';
import { TaskContent } from './TaskContent';
import { useDialogTask } from './useDialogTask';
import type { EntryDialogProps } from './useLibraryDialog';
import { useShareFile } from './useShareFile';

export function ShareOptions(props: EntryDialogProps): ReactElement {
  const task = useDialogTask();
  const shareFile = useShareFile(props, task);
  const [includeReviews, setIncludeReviews] = useState(false);
  return (
    <TaskContent
      title="Share file"
      message="The file holds the ecomap as it is now, with its names and notes."
      task={task}
      confirmAction={{
        label: 'Share',
        onPress: () => shareFile({ includeReviews }),
      }}
      onCancel={props.dialog.close}
    >
      <SwitchRow
        label="Include earlier reviews"
        description={`${formatCount(
          props.entry.reviewCount,
          'review',
        )}, with anything you have changed or removed since.`}
        value={includeReviews}
        onChange={setIncludeReviews}
        isDisabled={task.isBusy}
      />
    </TaskContent>
  );
}
