import type { PropsWithChildren, ReactElement } from 'react';
import type { ButtonProps } from '../../../components/common/Button';
import { DialogContent } from '../../../components/common/DialogContent';
import type { DialogTask } from './useDialogTask';

interface TaskContentProps {
  title: string;
  message?: string;
  task: DialogTask;
  confirmAction: ButtonProps;
  onCancel: () => void;
}

/** Dialog content that confirms one task, and shows its progress and its failure. */
export function TaskContent({
  task,
  confirmAction,
  onCancel,
  ...props
}: PropsWithChildren<TaskContentProps>): ReactElement {
  return (
    <DialogContent
      {...props}
      errorMessage={task.errorMessage}
      actions={[
        {
          label: 'Cancel',
          variant: 'neutral',
          isDisabled: task.isBusy,
          onPress: onCancel,
        },
        { ...confirmAction, isBusy: task.isBusy },
      ]}
    />
  );
}
