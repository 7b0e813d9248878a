import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Compatibility } from '@/domain/personality/compatibility';

import { Card } from '../shared/Card';
import { Quote } from '../shared/Quote';
import { Caption, Text } from '../shared/Text';

export function CompatibilityCard({
  compatibility: { band, closestTrait, furthestTrait },
}: {
  compatibility: Compatibility;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="label" color="muted" headingLevel={2}>
        {t('personality.compatibility')}
      </Text>
      <Text variant="title" color="personality">
        {t(`personality.bands.${band}`)}
      </Text>
      <Text>{t(`personality.bandHelp.${band}`)}</Text>
      <Quote
        label={t('personality.closest', { trait: t(`personality.traits.${closestTrait}.name`) })}
      >
        {t(`personality.traits.${closestTrait}.whenClose`)}
      </Quote>
      {furthestTrait && (
        <Quote
          label={t('personality.furthest', {
            trait: t(`personality.traits.${furthestTrait}.name`),
          })}
        >
          {t(`personality.traits.${furthestTrait}.whenFar`)}
        </Quote>
      )}
      <Caption>{t('personality.disclaimer')}</Caption>
    </Card>
  );
}
