import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useReportUnsavedText } from '../../../components/common/DiscardGuard';
import { FormTextField } from '../../../components/common/FormTextField';
import { useLibrary, useSettings } from '../../../contexts/AppStateContext';
import { useShowToast } from '../../../contexts/ToastContext';
import { TEXT_LIMITS } from '../../../domain/limits';
import { fieldSchemas } from '../../../domain/schema';
import { TaskContent } from './TaskContent';
import { useDialogTask } from './useDialogTask';
import type { EntryDialogProps } from './useLibraryDialog';

const resolver = joiResolver(Joi.object({ title: fieldSchemas.title.trim() }));

export function RenameForm({ entry, dialog }: EntryDialogProps): ReactElement {
  const library = useLibrary();
  const { hideLibraryDetails } = useSettings();
  const showToast = useShowToast();
  const task = useDialogTask();
  const initialTitle = hideLibraryDetails ? '' : entry.unmarkedTitle;
  const { control, handleSubmit, formState } = useForm<{ title: string }>({
    resolver,
    mode: 'onChange',
    defaultValues: { title: initialTitle },
  });
  useReportUnsavedText(useWatch({ control, name: 'title' }) !== initialTitle);

  const submitForm = handleSubmit(({ title }) =>
    task.runTask(async () => {
      await library.renameMap(entry.key, title);
      showToast('Ecomap renamed');
      dialog.close();
    }, "Couldn't rename the ecomap. Free up space and try again."),
  );

  return (
    <TaskContent
      title="Rename ecomap"
      message={
        hideLibraryDetails
          ? 'The current title is hidden. Type the new one.'
          : undefined
      }
      task={task}
      confirmAction={{
        label: 'Save',
        isDisabled: !formState.isValid,
        onPress: () => submitForm(),
      }}
      onCancel={dialog.close}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        invalidMessage="Enter a title."
        maxLength={TEXT_LIMITS.title}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </TaskContent>
  );
}
