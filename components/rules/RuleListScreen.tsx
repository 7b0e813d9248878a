import type { ReactNode } from 'react';

import type { RuleItem } from '@/domain/rules/item';
import type { RuleSet } from '@/domain/rules/proposal';

import { HouseworkMap } from './HouseworkMap';
import { RuleCard, type RuleCardProps } from './RuleCard';
import { useRuleLabels } from './useRuleLabels';
import { ListScreen, type ListScreenProps } from '../shared/screen/ListScreen';
import { Section } from '../shared/Section';

interface RuleListScreenProps extends Omit<
  ListScreenProps<RuleItem>,
  'rows' | 'getKey' | 'renderRow'
> {
  ruleSet: RuleSet | null;
  onChangeRule?: RuleCardProps['onChangeRule'];
}

/** Lists `ruleSet` by topic, below `children`. */
export function RuleListScreen({
  ruleSet,
  onChangeRule,
  ...screenProps
}: RuleListScreenProps): ReactNode {
  const { getTopicLabel } = useRuleLabels();
  const items = ruleSet?.items ?? [];

  function renderRule(item: RuleItem, index: number): ReactNode {
    const card = <RuleCard item={item} onChangeRule={onChangeRule} />;
    if (item.topic === items[index - 1]?.topic) return card;
    return (
      <Section title={getTopicLabel(item.topic, ruleSet?.household)}>
        {item.topic === 'housework' && <HouseworkMap items={items} />}
        {card}
      </Section>
    );
  }

  return (
    <ListScreen {...screenProps} rows={items} getKey={({ key }) => key} renderRow={renderRule} />
  );
}
