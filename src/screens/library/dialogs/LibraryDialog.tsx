import type { ReactElement } from 'react';
import { Dialog } from '../../../components/common/Dialog';
import { MAP_FILE_ERROR_TITLE } from '../../../domain/MapFileError';
import type { Template } from '../../../domain/templates';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { TemplateList } from '../templates/TemplateList';
import { DeleteConfirmation } from './DeleteConfirmation';
import { FileFailures } from './FileFailures';
import { MapActions } from './MapActions';
import { NewMapForm } from './NewMapForm';
import { RenameForm } from './RenameForm';
import { ShareOptions } from './ShareOptions';
import type { DialogState, LibraryDialogController } from './useLibraryDialog';

interface LibraryDialogProps {
  dialog: LibraryDialogController;
  onSelectTemplate: (template: Template) => void;
  onCreated: (mapKey: string) => void;
}

const LABELS: Record<DialogState['kind'], string> = {
  newMap: 'New ecomap',
  templates: 'Templates',
  actions: 'Ecomap actions',
  rename: 'Rename ecomap',
  share: 'Share file',
  delete: 'Delete ecomap',
  fileFailures: MAP_FILE_ERROR_TITLE,
};

/** The Library's only modal: each step of a flow replaces its content. */
export function LibraryDialog({
  dialog,
  onSelectTemplate,
  onCreated,
}: LibraryDialogProps): ReactElement {
  const { isWide } = useWindowLayout();
  const cardPlacement = dialog.state?.kind === 'templates' ? 'wide' : 'center';

  function renderContent(state: DialogState): ReactElement {
    switch (state.kind) {
      case 'newMap':
        return (
          <NewMapForm
            template={state.template}
            onCreated={onCreated}
            onCancel={dialog.close}
          />
        );
      case 'templates':
        return (
          <TemplateList onSelect={onSelectTemplate} onClose={dialog.close} />
        );
      case 'actions':
        return <MapActions entry={state.entry} dialog={dialog} />;
      case 'rename':
        return <RenameForm entry={state.entry} dialog={dialog} />;
      case 'share':
        return <ShareOptions entry={state.entry} dialog={dialog} />;
      case 'delete':
        return <DeleteConfirmation entry={state.entry} dialog={dialog} />;
      case 'fileFailures':
        return (
          <FileFailures
            failures={state.failures}
            importedCount={state.importedCount}
            onClose={dialog.close}
          />
        );
    }
  }

  return (
    <Dialog
      label={dialog.state ? LABELS[dialog.state.kind] : ''}
      placement={isWide ? cardPlacement : 'sheet'}
      onClose={dialog.close}
      onHidden={dialog.handleHidden}
    >
      {dialog.state && renderContent(dialog.state)}
    </Dialog>
  );
}
