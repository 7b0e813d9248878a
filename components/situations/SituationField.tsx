import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatYen } from '@/domain/shared/format';
import { parseYen } from '@/domain/situations/amounts';
import type { SituationInputs } from '@/domain/situations/definition';
import type { DefinedField } from '@/domain/situations/definitions';
import { FREE_TEXT_MAX_LENGTH } from '@/domain/situations/inputs';
import { useLanguage } from '@/lib/stores/languageStore';

import { DayPicker } from './DayPicker';
import { FormChoiceGroup } from '../shared/form/FormChoiceGroup';
import { FormControl } from '../shared/form/FormControl';
import { FormTextField } from '../shared/form/FormTextField';
import type { Form } from '../shared/form/useValidatedForm';
import { Text } from '../shared/Text';

interface SituationFieldProps {
  form: Form<SituationInputs>;
  field: DefinedField;
  today: string;
}

export function SituationField({ form, field, today }: SituationFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const label = t(`situations.fields.${field.name}`);
  const fieldProps = { form, name: field.name, label };

  function describeAmount(text: string): string {
    const amount = parseYen(text);
    return amount === null
      ? t('situations.amountHint')
      : t('situations.amountUnderstood', { amount: formatYen(amount, language) });
  }

  switch (field.type) {
    case 'choice':
      return (
        <FormChoiceGroup
          {...fieldProps}
          options={field.options.map((value) => ({
            value,
            label: t(`situations.options.${value}`),
          }))}
        />
      );
    case 'text':
      return (
        <FormTextField
          {...fieldProps}
          multiline={field.isMultiline}
          hint={t(`situations.hints.${field.name}`)}
          maxCharacters={FREE_TEXT_MAX_LENGTH}
        />
      );
    case 'age':
      return <FormTextField {...fieldProps} inputMode="numeric" />;
    case 'yen':
      return <FormTextField {...fieldProps} inputMode="numeric" hint={describeAmount} />;
    case 'day':
      return (
        <FormControl<SituationInputs, string> form={form} name={field.name}>
          {(day, setDay) => (
            <>
              <Text variant="caption">{label}</Text>
              <DayPicker label={label} day={day} minDay={today} onChange={setDay} />
            </>
          )}
        </FormControl>
      );
  }
}
