import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RuleItem } from '@/domain/rules/item';

import { Card } from '../shared/Card';
import { Disclosure } from '../shared/Disclosure';
import { Caption, Text } from '../shared/Text';
import { EarlierWordings } from './history/EarlierWordings';
import { RuleBody } from './RuleBody';
import { useRuleLabels } from './useRuleLabels';

export function RuleCard({ item }: { item: RuleItem }): ReactNode {
  const { t } = useTranslation();
  const { title } = useRuleLabels().getRuleTexts(item);
  const sinceVersionNo = item.sinceVersionNo ?? 0;
  return (
    <Card tone="neutral" groupLabel={title}>
      <Text variant="strong" color="rules" headingLevel={3}>
        {title}
      </Text>
      <RuleBody item={item} />
      {sinceVersionNo === 1 && <Caption>{t('rules.sinceVersion', { number: 1 })}</Caption>}
      {sinceVersionNo > 1 && (
        <Disclosure label={t('rules.sinceVersionWithHistory', { number: sinceVersionNo })}>
          <EarlierWordings itemKey={item.key} versionNo={sinceVersionNo - 1} />
        </Disclosure>
      )}
    </Card>
  );
}
