import type { ReactElement } from 'react';
import { Dialog } from '../../../components/common/Dialog';
import { DialogContent } from '../../../components/common/DialogContent';

interface DeleteDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  onCancel: () => void;
  onDelete: () => void;
}

export function DeleteDialog({
  isOpen,
  title,
  message,
  onCancel,
  onDelete,
}: DeleteDialogProps): ReactElement {
  return (
    <Dialog label={title} onClose={onCancel}>
      {isOpen && (
        <DialogContent
          title={title}
          message={message}
          actions={[
            { label: 'Cancel', variant: 'neutral', onPress: onCancel },
            { label: 'Delete', variant: 'danger', onPress: onDelete },
          ]}
        />
      )}
    </Dialog>
  );
}
