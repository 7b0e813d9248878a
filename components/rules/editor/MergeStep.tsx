import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RuleDraft } from '@/domain/rules/draft';
import { mergeDraft, type MergeConflict, type MergeSide } from '@/domain/rules/merge';
import type { RuleVersion } from '@/domain/rules/proposal';
import { ruleDrafts } from '@/lib/stores/ruleDraftStore';

import { Badge } from '../../shared/Badge';
import { Button } from '../../shared/Button';
import { Card } from '../../shared/Card';
import { ChoiceGroup } from '../../shared/ChoiceGroup';
import { Screen } from '../../shared/screen/Screen';
import { Caption, Text } from '../../shared/Text';
import { RuleBody } from '../RuleBody';
import { useRuleLabels } from '../useRuleLabels';

const SIDES: MergeSide[] = ['draft', 'active'];

function ConflictSide({ conflict, side }: { conflict: MergeConflict; side: MergeSide }): ReactNode {
  const { t } = useTranslation();
  const { getHouseholdLabel } = useRuleLabels();
  if (conflict.type === 'household') return <Text>{getHouseholdLabel(conflict[side])}</Text>;
  const item = conflict[side];
  if (!item) return <Caption>{t('rules.diff.removed')}</Caption>;
  return (
    <>
      {item.title ? <Caption>{item.title}</Caption> : null}
      <RuleBody item={item} />
    </>
  );
}

interface ConflictCardProps {
  conflict: MergeConflict;
  resolution: MergeSide | null;
  onResolve: (side: MergeSide) => void;
}

function ConflictCard({ conflict, resolution, onResolve }: ConflictCardProps): ReactNode {
  const { t } = useTranslation();
  const { getRuleTexts } = useRuleLabels();
  const item = conflict.type === 'item' ? (conflict.draft ?? conflict.active) : undefined;
  const title = item ? getRuleTexts(item).title : t('rules.household');
  return (
    <Card groupLabel={title}>
      <Text variant="strong" headingLevel={2}>
        {title}
      </Text>
      {SIDES.map((side) => (
        <View key={side} className="gap-2">
          <Badge label={t(`rules.merge.sides.${side}`)} />
          <ConflictSide conflict={conflict} side={side} />
        </View>
      ))}
      <ChoiceGroup
        label={title}
        isLabelHidden
        options={SIDES.map((value) => ({ value, label: t(`rules.merge.keep.${value}`) }))}
        value={resolution}
        onChange={onResolve}
      />
    </Card>
  );
}

/** Moves an outdated draft onto the active version, and asks only about conflicts. */
export function MergeStep({
  draft,
  activeVersion,
}: {
  draft: RuleDraft;
  activeVersion: RuleVersion;
}): ReactNode {
  const { t } = useTranslation();
  const { coupleId, versionNo } = activeVersion;
  const [resolutions, setResolutions] = useState(() => new Map<string, MergeSide>());
  const { draft: mergedDraft, conflicts } = useMemo(
    () => mergeDraft(draft, activeVersion, resolutions),
    [draft, activeVersion, resolutions],
  );
  const hasConflicts = conflicts.length > 0;

  useEffect(() => {
    if (!hasConflicts) ruleDrafts.set(coupleId, mergedDraft);
  }, [hasConflicts, coupleId, mergedDraft]);

  if (!hasConflicts) return null;
  const isResolved = conflicts.every(({ key }) => resolutions.has(key));
  return (
    <Screen
      title={t('rules.merge.title')}
      subtitle={t('rules.merge.help', { number: versionNo })}
      footer={
        <Button
          label={t('rules.merge.continue')}
          isDisabled={!isResolved}
          onPress={() => ruleDrafts.set(coupleId, mergedDraft)}
        />
      }
    >
      {conflicts.map((conflict) => (
        <ConflictCard
          key={conflict.key}
          conflict={conflict}
          resolution={resolutions.get(conflict.key) ?? null}
          onResolve={(side) => setResolutions(new Map(resolutions).set(conflict.key, side))}
        />
      ))}
    </Screen>
  );
}
