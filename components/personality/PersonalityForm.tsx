import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { personalityFormSchema, RATINGS } from '@/domain/personality/result';
import { STATEMENTS } from '@/domain/personality/statements';
import { useLanguage } from '@/lib/stores/languageStore';
import { savePersonalityAnswers } from '@/lib/stores/personalityStore';

import { ActionButton } from '../shared/action/ActionButton';
import { Card } from '../shared/Card';
import { FormControl } from '../shared/form/FormControl';
import { UnsavedChangesGuard } from '../shared/form/UnsavedChangesGuard';
import { useValidatedForm } from '../shared/form/useValidatedForm';
import { Selectable } from '../shared/Selectable';
import { Caption, Text } from '../shared/Text';

const UNANSWERED = 0;

function StatementCard({
  text,
  value,
  onChange,
}: {
  text: string;
  value: number;
  onChange: (rating: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="strong">{text}</Text>
      <View role="radiogroup" aria-label={text} className="flex-row justify-between">
        {RATINGS.map((rating) => (
          <Selectable
            key={rating}
            role="radio"
            label={`${rating}: ${t(`personality.ratings.${rating}`)}`}
            isSelected={rating === value}
            onSelect={() => onChange(rating)}
            className={`items-center justify-center rounded-full ${rating === value ? 'bg-thread' : 'border border-outline bg-surface'}`}
          >
            <Text variant="strong" color={rating === value ? 'canvas' : 'text'}>
              {rating}
            </Text>
          </Selectable>
        ))}
      </View>
      <View aria-hidden className="flex-row justify-between gap-3">
        <Caption className="flex-1">{t('personality.ratings.1')}</Caption>
        <Caption className="flex-1 text-right">{t('personality.ratings.5')}</Caption>
      </View>
    </Card>
  );
}

export function PersonalityForm(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useValidatedForm({
    schema: personalityFormSchema,
    defaultValues: { answers: STATEMENTS.map(() => UNANSWERED) },
    onSubmit: async ({ answers }) => {
      await savePersonalityAnswers(answers);
      router.dismissTo('/personality');
    },
  });
  return (
    <>
      {STATEMENTS.map(({ text }, index) => (
        <FormControl<{ answers: number[] }, number>
          key={text.en}
          form={form}
          name={`answers[${index}]`}
        >
          {(value, setValue) => (
            <StatementCard text={text[language]} value={value} onChange={setValue} />
          )}
        </FormControl>
      ))}
      <ActionButton action={form} label={t('personality.submit')} />
      <UnsavedChangesGuard form={form} />
    </>
  );
}
