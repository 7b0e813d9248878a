import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RuleVersion } from '@/domain/rules/proposal';

import { useRuleLabels } from './useRuleLabels';
import { Card } from '../shared/Card';
import { Caption, Text } from '../shared/Text';

export function VersionCard({
  version,
  children,
}: {
  version: RuleVersion;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { getProposalSummary } = useRuleLabels();
  return (
    <Card>
      <View className="gap-1">
        <Text variant="heading" headingLevel={2}>
          {t('rules.versionWithCount', { number: version.versionNo, count: version.items.length })}
        </Text>
        <Caption>{getProposalSummary(version)}</Caption>
        <Caption selectable>{t('agreement.fingerprint', { code: version.fingerprint })}</Caption>
      </View>
      {children}
    </Card>
  );
}
