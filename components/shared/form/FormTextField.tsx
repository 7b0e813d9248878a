import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { TextField, type TextFieldProps } from '../TextField';
import { useFormField, type FieldProps } from './useFormField';

export type FormTextFieldProps<Values> = FieldProps<Values, string> &
  Omit<TextFieldProps, 'hint'> & {
    /** A function receives the current text. */
    hint?: string | ((text: string) => string | undefined);
  };

export function FormTextField<Values>({
  form,
  name,
  hint,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const field = useFormField<Values, string>({ form, name }, () => inputRef.current?.focus());
  return (
    <TextField
      {...fieldProps}
      inputRef={inputRef}
      hint={typeof hint === 'function' ? hint(field.value) : hint}
      defaultValue={field.value}
      error={field.error}
      onChangeText={field.setValue}
      // Passing through an empty field is not an error yet.
      onBlur={field.value === '' ? undefined : field.markBlurred}
    />
  );
}
