import { useForm, type AnyFormApi } from '@tanstack/react-form';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import type { z } from 'zod/v3';

import { useAction, type Action, type ActionOptions } from '../action/useAction';

interface FormOptions<Values, Output> extends ActionOptions {
  schema: z.ZodType<Output, z.ZodTypeDef, Values>;
  /** Read once, at mount. */
  defaultValues: Values;
  onSubmit: (output: Output) => unknown;
  onChange?: (values: Values) => void;
}

/** As an action, the form validates and then submits. */
export interface Form<Values> extends Action<[]> {
  api: AnyFormApi;
  /** Carries `Values`, against which the compiler checks field names. */
  defaultValues: Values;
  /** Each mounted field's function for taking focus, keyed by field name. */
  focusHandlers: Map<string, () => void>;
}

/** Converts a zod path to a TanStack Form field name, such as `questions[0].note`. */
function getFieldName(path: (string | number)[]): string {
  return path
    .map((key) => (typeof key === 'number' ? `[${key}]` : `.${key}`))
    .join('')
    .slice(1);
}

/** The one form pattern: validate on blur and then on change; on submit, focus the first error. */
export function useValidatedForm<Values, Output>({
  schema,
  onSubmit,
  onChange,
  ...options
}: FormOptions<Values, Output>): Form<Values> {
  const action = useAction(onSubmit, options);
  const [defaultValues] = useState(options.defaultValues);
  const [focusHandlers] = useState(() => new Map<string, () => void>());
  const api = useForm({
    defaultValues,
    validators: { onChange: schema },
    canSubmitWhenInvalid: true,
    onSubmit: ({ value }) => {
      if (Platform.OS !== 'web') Keyboard.dismiss();
      action.run(schema.parse(value));
    },
    onSubmitInvalid: ({ value }) => {
      const firstIssue = schema.safeParse(value).error?.issues[0];
      if (firstIssue) focusHandlers.get(getFieldName(firstIssue.path))?.();
    },
  });

  // The form's own listeners miss a change to a value that has no field, such as a whole list.
  const reportValues = useEffectEvent((values: Values) => onChange?.(values));
  useEffect(() => {
    let reportedValues = api.state.values;
    const subscription = api.store.subscribe(({ values }) => {
      if (values !== reportedValues) reportValues(values);
      reportedValues = values;
    });
    return subscription.unsubscribe;
  }, [api]);

  function submitForm(): void {
    // handleSubmit stops at existing errors, and would miss a field that mounted since.
    void api.validate('change');
    void api.handleSubmit();
  }

  return { ...action, run: submitForm, api, defaultValues, focusHandlers };
}
