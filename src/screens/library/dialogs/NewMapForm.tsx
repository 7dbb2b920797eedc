import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { CenterTypeChips } from '../../../components/common/CenterTypeChips';
import { useReportUnsavedText } from '../../../components/common/DiscardGuard';
import { FormTextField } from '../../../components/common/FormTextField';
import { MemberFields } from '../../../components/common/MemberFields';
import { useGraphics, useLibrary } from '../../../contexts/AppStateContext';
import { useServices } from '../../../contexts/ServicesContext';
import { applyAutoLayout } from '../../../diagram/layout/autoLayout';
import { createEcomap } from '../../../domain/createEcomap';
import type { Center } from '../../../domain/ecomap';
import { TEXT_LIMITS } from '../../../domain/limits';
import { fieldSchemas } from '../../../domain/schema';
import { applyTemplate, type Template } from '../../../domain/templates';
import { TaskContent } from './TaskContent';
import { useDialogTask } from './useDialogTask';

interface NewMapFormProps {
  template?: Template;
  onCreated: (mapKey: string) => void;
  onCancel: () => void;
}

// Members stay in the form while the type is 'person'; createEcomap drops them.
const resolver = joiResolver(
  Joi.object<Center>({
    centerType: fieldSchemas.centerType,
    centerLabel: fieldSchemas.centerLabel.trim(),
    centerMembers: Joi.array().items(fieldSchemas.centerMember),
  }),
);

export function NewMapForm({
  template,
  onCreated,
  onCancel,
}: NewMapFormProps): ReactElement {
  const library = useLibrary();
  const graphics = useGraphics();
  const { clock } = useServices();
  const task = useDialogTask();
  const { control, handleSubmit, formState } = useForm<Center>({
    resolver,
    mode: 'onChange',
    defaultValues: {
      centerType: template?.centerType ?? 'person',
      centerLabel: '',
      centerMembers: [],
    },
  });
  const { field: centerType } = useController({ control, name: 'centerType' });
  const { field: members } = useController({ control, name: 'centerMembers' });
  const isFamily = centerType.value === 'family';
  const centerLabel = useWatch({ control, name: 'centerLabel' });
  useReportUnsavedText(centerLabel !== '' || members.value.length > 0);

  const submitForm = handleSubmit(center =>
    task.runTask(async () => {
      const emptyMap = createEcomap(center, clock.getTime());
      const map = template
        ? applyAutoLayout(applyTemplate(emptyMap, template), graphics)
        : emptyMap;
      onCreated(await library.createMap(map));
    }, "Couldn't create the ecomap. Free up space and try again."),
  );

  return (
    <TaskContent
      title="New ecomap"
      message={template && `From the ${template.name} template.`}
      task={task}
      confirmAction={{
        label: 'Create',
        isDisabled: !formState.isValid,
        onPress: () => submitForm(),
      }}
      onCancel={onCancel}
    >
      <CenterTypeChips
        value={centerType.value}
        onChange={centerType.onChange}
      />
      <FormTextField
        control={control}
        name="centerLabel"
        label={isFamily ? 'Family name' : 'Name or initials'}
        placeholder={
          isFamily ? 'For example, Okafor family' : 'For example, Client A'
        }
        invalidMessage="Enter a name or initials."
        maxLength={TEXT_LIMITS.centerLabel}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        // For a family, Return only closes the keyboard, since the members come next.
        onSubmitEditing={isFamily ? undefined : () => submitForm()}
      />
      {isFamily && (
        <MemberFields
          initialMembers={members.value}
          onChange={members.onChange}
        />
      )}
    </TaskContent>
  );
}
