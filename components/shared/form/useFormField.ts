import { useField, useStore, type DeepKeysOfType } from '@tanstack/react-form';
import { useEffect } from 'react';

import { useIssueMessage } from './useIssueMessage';
import type { Form } from './useValidatedForm';

export interface FieldProps<Values, Value> {
  form: Form<Values>;
  name: DeepKeysOfType<Values, Value>;
}

interface FormField<Value> {
  value: Value;
  /** Set only after the field was left or the form was submitted. */
  error: string | undefined;
  setValue: (value: Value) => void;
  markBlurred: () => void;
}

/** `focus` is called when this field has the form's first error. */
export function useFormField<Values, Value>(
  { form, name }: FieldProps<Values, Value>,
  focus?: () => void,
): FormField<Value> {
  const { api, focusHandlers } = form;
  const fieldName: string = name;
  const field = useField({ form: api, name: fieldName });
  const wasSubmitted = useStore(api.store, ({ submissionAttempts }) => submissionAttempts > 0);
  const getIssueMessage = useIssueMessage();

  useEffect(() => {
    if (focus) focusHandlers.set(name, focus);
    return () => void focusHandlers.delete(name);
  });

  const { value, meta } = field.state;
  return {
    value,
    error: meta.isBlurred || wasSubmitted ? getIssueMessage(meta.errors[0]) : undefined,
    setValue: field.handleChange,
    markBlurred: () => {
      field.handleBlur();
      void api.validate('change');
    },
  };
}
