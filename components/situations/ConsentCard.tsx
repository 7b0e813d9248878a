import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/lib/navigation';
import { consentAndRequestSuggestion, type SuggestionQuery } from '@/lib/stores/situationsStore';

import { ActionButton } from '../shared/action/ActionButton';
import { useAction } from '../shared/action/useAction';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { Quote } from '../shared/Quote';
import { Text } from '../shared/Text';

const CONSENT_POINTS = ['sent', 'removed', 'notRemoved', 'kept'] as const;

export function ConsentCard({ query }: { query: SuggestionQuery }): ReactNode {
  const { t } = useTranslation();
  const consent = useAction(() => consentAndRequestSuggestion(query));
  return (
    <Card>
      <Text variant="heading" headingLevel={2}>
        {t('situations.consent.title')}
      </Text>
      {CONSENT_POINTS.map((point) => (
        <Quote key={point} label={t(`situations.consent.${point}.label`)}>
          {t(`situations.consent.${point}.text`)}
        </Quote>
      ))}
      <ActionButton action={consent} label={t('situations.consent.agree')} />
      <Button variant="secondary" label={t('common.notNow')} onPress={goBack} />
    </Card>
  );
}
