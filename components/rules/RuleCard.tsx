import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RuleItem } from '@/domain/rules/item';

import { IconButton } from '../shared/Button';
import { Card } from '../shared/Card';
import { Disclosure } from '../shared/Disclosure';
import { Caption, Text } from '../shared/Text';
import { EarlierWordings } from './history/EarlierWordings';
import { RuleBody } from './RuleBody';
import { useRuleLabels } from './useRuleLabels';

export interface RuleCardProps {
  item: RuleItem;
  /** Adds a button that starts a change to this rule. */
  onChangeRule?: (item: RuleItem) => void;
}

export function RuleCard({ item, onChangeRule }: RuleCardProps): ReactNode {
  const { t } = useTranslation();
  const { title } = useRuleLabels().getRuleTexts(item);
  const sinceVersionNo = item.sinceVersionNo ?? 0;
  return (
    <Card tone="neutral" groupLabel={title}>
      <View className="flex-row items-center gap-2">
        <Text variant="strong" color="rules" headingLevel={3} className="flex-1">
          {title}
        </Text>
        {onChangeRule && (
          <View className="-my-2 -mr-2">
            <IconButton
              icon="create-outline"
              label={t('rules.changeRule', { title })}
              onPress={() => onChangeRule(item)}
            />
          </View>
        )}
      </View>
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
