import type { ReactNode } from 'react';

import type { RuleItem } from '@/domain/rules/item';
import type { RuleSet } from '@/domain/rules/proposal';

import { HouseworkMap } from './HouseworkMap';
import { RuleCard } from './RuleCard';
import { useRuleLabels } from './useRuleLabels';
import { ListScreen, type ListScreenProps } from '../shared/screen/ListScreen';
import { Section } from '../shared/Section';

interface RuleListScreenProps extends Omit<
  ListScreenProps<RuleItem>,
  'rows' | 'getKey' | 'renderRow'
> {
  ruleSet: RuleSet | null;
}

/** Lists `ruleSet` by topic, below `children`. */
export function RuleListScreen({ ruleSet, ...screenProps }: RuleListScreenProps): ReactNode {
  const { getTopicLabel } = useRuleLabels();
  const items = ruleSet?.items ?? [];

  function renderRule(item: RuleItem, index: number): ReactNode {
    if (item.topic === items[index - 1]?.topic) return <RuleCard item={item} />;
    return (
      <Section title={getTopicLabel(item.topic, ruleSet?.household)}>
        {item.topic === 'housework' && <HouseworkMap items={items} />}
        <RuleCard item={item} />
      </Section>
    );
  }

  return (
    <ListScreen {...screenProps} rows={items} getKey={({ key }) => key} renderRow={renderRule} />
  );
}
