import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDay } from '@/domain/situations/calendarDay';
import { SITUATIONS, type SituationKind } from '@/domain/situations/definitions';
import { createInputsSchema } from '@/domain/situations/inputs';
import { useLanguage } from '@/lib/stores/languageStore';
import { requestSuggestion } from '@/lib/stores/situationsStore';

import { SituationField } from './SituationField';
import { ActionButton } from '../shared/action/ActionButton';
import { UnsavedChangesGuard } from '../shared/form/UnsavedChangesGuard';
import { useValidatedForm } from '../shared/form/useValidatedForm';
import { useNow } from '../shared/useNow';

export function SituationForm({ kind }: { kind: SituationKind }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = getLocalDay(useNow());
  const { fields } = SITUATIONS[kind];
  const form = useValidatedForm({
    schema: useMemo(() => createInputsSchema(kind, today), [kind, today]),
    defaultValues: Object.fromEntries(
      fields.map(({ name, type }) => [name, type === 'day' ? today : '']),
    ),
    onSubmit: async (inputs) => {
      const requestId = randomUUID();
      await requestSuggestion({
        requestId,
        kind,
        language,
        inputs,
        isSafetyConcernDismissed: false,
      });
      router.push(`/situations/suggestions/${requestId}`);
    },
  });
  return (
    <>
      {fields.map((field) => (
        <SituationField key={field.name} form={form} field={field} today={today} />
      ))}
      <ActionButton action={form} label={t('situations.submit')} />
      <UnsavedChangesGuard form={form} />
    </>
  );
}
