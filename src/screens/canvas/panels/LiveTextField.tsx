import type Joi from 'joi';
import { useRef, useState, type ReactElement } from 'react';
import {
  TextField,
  type TextFieldProps,
} from '../../../components/common/TextField';
import { createId } from '../../../domain/createId';
import type { Ecomap } from '../../../domain/ecomap';
import { useCanvas } from '../CanvasContext';

interface LiveTextFieldProps
  extends Omit<TextFieldProps, 'onChangeText' | 'errorMessage'> {
  /** Receives the trimmed text. */
  edit: (map: Ecomap, text: string) => Ecomap;
  /** While the text breaks the schema, the message shows and the map keeps its earlier value. */
  rule?: { schema: Joi.Schema; message: string };
}

/** Applies each keystroke to the map, so no typed text waits for a save. One visit is one undo step. */
export function LiveTextField({
  value,
  edit,
  rule,
  ...props
}: LiveTextFieldProps): ReactElement {
  const { applyEdit, isReadOnly } = useCanvas();
  const [draft, setDraft] = useState<string>();
  const visit = useRef<{ mergeKey: string; initialValue: string }>(null);
  const isInvalid = (text: string): boolean =>
    rule?.schema.validate(text).error !== undefined;

  function handleChange(text: string): void {
    visit.current ??= { mergeKey: createId(), initialValue: value };
    const nextValue = isInvalid(text)
      ? visit.current.initialValue
      : text.trim();
    if (applyEdit(map => edit(map, nextValue), visit.current.mergeKey)) {
      setDraft(text);
    }
  }

  function handleBlur(): void {
    visit.current = null;
    setDraft(undefined);
  }

  return (
    <TextField
      value={draft ?? value}
      readOnly={isReadOnly}
      errorMessage={
        draft !== undefined && isInvalid(draft) ? rule?.message : undefined
      }
      onChangeText={handleChange}
      onBlur={handleBlur}
      {...props}
    />
  );
}
