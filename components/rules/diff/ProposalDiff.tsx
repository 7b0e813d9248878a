import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RuleSet } from '@/domain/rules/proposal';
import type { Loadable } from '@/lib/stores/core/loadable';
import { useProposal } from '@/lib/stores/rulesStore';

import { RuleDiff } from './RuleDiff';
import { useCoupleContext } from '../../couple/CoupleContext';
import { ChoiceGroup } from '../../shared/ChoiceGroup';
import { LoadBoundary } from '../../shared/LoadBoundary';

const BASELINES = ['agreed', 'original'] as const;

interface ProposalDiffProps {
  proposed: RuleSet;
  /** Null before the first version. */
  agreed: Loadable<RuleSet | null>;
  counterToId: string | null;
  showsLegalNotes: boolean;
}

/** Compares with the agreed rules. A counter-proposal can also be compared with its original. */
export function ProposalDiff({
  proposed,
  agreed,
  counterToId,
  showsLegalNotes,
}: ProposalDiffProps): ReactNode {
  const { t } = useTranslation();
  const original = useProposal(useCoupleContext().couple.id, counterToId);
  const [baseline, setBaseline] = useState<(typeof BASELINES)[number]>('agreed');

  return (
    <>
      {counterToId !== null && (
        <ChoiceGroup
          label={t('rules.review.compareWith')}
          options={BASELINES.map((value) => ({
            value,
            label: t(`rules.review.baselines.${value}`),
          }))}
          value={baseline}
          onChange={setBaseline}
        />
      )}
      <LoadBoundary state={baseline === 'agreed' ? agreed : original}>
        {(before) => (
          <RuleDiff before={before} after={proposed} showsLegalNotes={showsLegalNotes} />
        )}
      </LoadBoundary>
    </>
  );
}
