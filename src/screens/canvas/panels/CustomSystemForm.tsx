import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { DialogContent } from '../../../components/common/DialogContent';
import { useReportUnsavedText } from '../../../components/common/DiscardGuard';
import { FormTextField } from '../../../components/common/FormTextField';
import { TEXT_LIMITS } from '../../../domain/limits';
import { fieldSchemas } from '../../../domain/schema';

interface CustomSystemFormProps {
  onSave: (customName: string) => void;
  onCancel: () => void;
}

const resolver = joiResolver(
  Joi.object({ customName: fieldSchemas.customName }),
);

export function CustomSystemForm({
  onSave,
  onCancel,
}: CustomSystemFormProps): ReactElement {
  const { control, formState, handleSubmit } = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: { customName: '' },
  });
  useReportUnsavedText(useWatch({ control, name: 'customName' }) !== '');
  const submitForm = handleSubmit(({ customName }) =>
    onSave(customName.trim()),
  );
  return (
    <DialogContent
      title="Add a custom system"
      actions={[
        { label: 'Cancel', variant: 'neutral', onPress: onCancel },
        { label: 'Save', isDisabled: !formState.isValid, onPress: submitForm },
      ]}
    >
      <FormTextField
        control={control}
        name="customName"
        label="Name"
        placeholder="For example, Probation officer"
        invalidMessage="Enter a name for this system."
        maxLength={TEXT_LIMITS.customName}
        autoFocus
        onSubmitEditing={submitForm}
      />
    </DialogContent>
  );
}
