import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues>
  extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'errorMessage'> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Shown while the value breaks the form's schema. */
  invalidMessage: string;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  invalidMessage,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.invalid ? invalidMessage : undefined}
      {...props}
    />
  );
}
