import type { ReactNode } from 'react';

import { ChoiceGroup, type ChoiceGroupProps } from '../ChoiceGroup';
import { FormControl } from './FormControl';
import type { FieldProps } from './useFormField';

type FormChoiceGroupProps<Values> = FieldProps<Values, string> &
  Omit<ChoiceGroupProps<string>, 'value' | 'onChange'>;

export function FormChoiceGroup<Values>({
  form,
  name,
  ...groupProps
}: FormChoiceGroupProps<Values>): ReactNode {
  return (
    <FormControl<Values, string> form={form} name={name}>
      {(value, setValue) => (
        <ChoiceGroup layout="inline" {...groupProps} value={value} onChange={setValue} />
      )}
    </FormControl>
  );
}
