import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SITUATIONS, type SituationKind } from '@/domain/situations/definitions';
import { RECONCILE_STEPS } from '@/domain/situations/definitions/reconcile';
import type { SuggestionEntry } from '@/domain/situations/request';

import { Badge } from '../shared/Badge';
import { Card } from '../shared/Card';
import { Caption, Text } from '../shared/Text';

export type DisplayedEntry = SuggestionEntry & { evidence?: string };

/** For a `steps` layout, the app's four steps, with the model's text in them if there is any. */
export function useDisplayedEntries(
  kind: SituationKind,
  modelEntries: SuggestionEntry[],
): DisplayedEntry[] {
  const { t } = useTranslation();
  if (SITUATIONS[kind].layout !== 'steps') return modelEntries;
  return RECONCILE_STEPS.map((step, index) => ({
    label: t('situations.stepNumber', { number: index + 1 }),
    heading: t(`situations.steps.${step}.title`),
    body: modelEntries[index]?.body ?? t(`situations.steps.${step}.advice`),
    evidence: t(`situations.steps.${step}.evidence`),
  }));
}

function EntryCard({
  entry: { label, heading, body, evidence },
}: {
  entry: DisplayedEntry;
}): ReactNode {
  return (
    <Card>
      {label ? <Badge label={label} /> : null}
      {heading ? (
        <Text variant="heading" headingLevel={2}>
          {heading}
        </Text>
      ) : null}
      <Text selectable>{body}</Text>
      {evidence ? <Caption>{evidence}</Caption> : null}
    </Card>
  );
}

function TimelineRail(): ReactNode {
  return (
    <View className="items-center">
      <View className="h-6 w-px bg-outline" />
      <View className="h-3 w-3 rounded-full bg-situations" />
      <View className="w-px flex-1 bg-outline" />
    </View>
  );
}

export function SuggestionEntries({
  kind,
  entries,
}: {
  kind: SituationKind;
  entries: DisplayedEntry[];
}): ReactNode {
  return (
    <View>
      {entries.map((entry, index) => (
        <View key={index} className="flex-row gap-3">
          {SITUATIONS[kind].layout === 'timeline' && <TimelineRail />}
          <View className={index < entries.length - 1 ? 'flex-1 pb-3' : 'flex-1'}>
            <EntryCard entry={entry} />
          </View>
        </View>
      ))}
    </View>
  );
}
