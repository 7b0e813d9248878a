import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { diffItems, type ItemChange } from '@/domain/rules/diff';
import { isSameHousehold } from '@/domain/rules/household';
import type { RuleSet } from '@/domain/rules/proposal';
import { TOPICS } from '@/domain/rules/topics';

import { Card } from '../../shared/Card';
import { Disclosure } from '../../shared/Disclosure';
import { Section } from '../../shared/Section';
import { Caption, Text } from '../../shared/Text';
import { HouseworkMap } from '../HouseworkMap';
import { LegalNotes } from '../LegalNotes';
import { RuleCard } from '../RuleCard';
import { useRuleLabels } from '../useRuleLabels';
import { ChangeCard } from './ChangeCard';
import { Mark } from './MarkedText';

interface RuleDiffProps {
  /** Null before the first version. */
  before: RuleSet | null;
  after: RuleSet;
  /** For a change that is still to be decided. */
  showsLegalNotes?: boolean;
}

/** The one diff view: for the review summary, the partner's review and the history. */
export function RuleDiff({ before, after, showsLegalNotes }: RuleDiffProps): ReactNode {
  const { t } = useTranslation();
  const { getTopicLabel, getHouseholdLabel } = useRuleLabels();
  const { changes, unchangedItems } = useMemo(
    () => diffItems(before?.items ?? [], after.items),
    [before, after],
  );
  const countChanges = (type: ItemChange['type']): number =>
    changes.filter((change) => change.type === type).length;
  const changedTopics = TOPICS.filter((topic) => changes.some(({ item }) => item.topic === topic));

  return (
    <>
      <Caption>
        {t('rules.diff.summary', {
          added: countChanges('added'),
          changed: countChanges('changed'),
          removed: countChanges('removed'),
        })}
      </Caption>
      {showsLegalNotes && (
        <LegalNotes
          coupleKind={after.household.coupleKind}
          itemKeys={changes.map(({ item }) => item.key)}
        />
      )}
      {!isSameHousehold(before?.household, after.household) && (
        <Section title={t('rules.household')}>
          <Card>
            {before && <Mark side="before" text={getHouseholdLabel(before.household)} />}
            <Text color="success">{getHouseholdLabel(after.household)}</Text>
          </Card>
        </Section>
      )}
      {changedTopics.map((topic) => (
        <Section key={topic} title={getTopicLabel(topic, after.household)}>
          {changes
            .filter(({ item }) => item.topic === topic)
            .map((change) => (
              <ChangeCard key={change.item.key} change={change} />
            ))}
          {topic === 'housework' && <HouseworkMap items={after.items} />}
        </Section>
      ))}
      {unchangedItems.length > 0 && (
        <Disclosure label={t('rules.diff.unchanged', { count: unchangedItems.length })}>
          {unchangedItems.map((item) => (
            <RuleCard key={item.key} item={item} />
          ))}
        </Disclosure>
      )}
    </>
  );
}
