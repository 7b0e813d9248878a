import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createDraft, createFirstDraft, type RuleDraft } from '@/domain/rules/draft';
import type { Household } from '@/domain/rules/household';
import type { RuleVersion } from '@/domain/rules/proposal';
import { useDeviceSelector } from '@/lib/stores/core/deviceStore';
import type { DraftHandle } from '@/lib/stores/core/draftHandle';
import { createRuleDraftHandle, ruleDrafts } from '@/lib/stores/ruleDraftStore';
import { useVersion } from '@/lib/stores/rulesStore';

import { HouseholdStep } from './HouseholdStep';
import { MergeStep } from './MergeStep';
import { useCoupleContext } from '../../couple/CoupleContext';
import { FallbackScreen } from '../../shared/screen/Screen';

interface RuleDraftGateProps {
  /** For a couple without rules or a draft. If absent, the gate asks for it. */
  household?: Household;
  children: (draft: DraftHandle<RuleDraft>) => ReactNode;
}

function createNewDraft(
  activeVersion: RuleVersion | null,
  household?: Household,
): RuleDraft | null {
  if (activeVersion) return createDraft(activeVersion, activeVersion);
  return household ? createFirstDraft(household) : null;
}

/** Provides a draft that is based on the active version, after a merge if one is needed. */
export function RuleDraftGate({ household, children }: RuleDraftGateProps): ReactNode {
  const { t } = useTranslation();
  const { id: coupleId, activeVersionNo } = useCoupleContext().couple;
  const versionState = useVersion(coupleId, activeVersionNo);
  const activeVersion = versionState.status === 'ready' ? versionState.value : null;
  const hasStoredDraft = useDeviceSelector(ruleDrafts, coupleId, (stored) => stored !== null);
  const outdatedDraft = useDeviceSelector(ruleDrafts, coupleId, (stored) =>
    stored && stored.baseVersionNo < activeVersionNo ? stored : null,
  );
  const draft = useMemo(() => {
    const initialDraft = hasStoredDraft
      ? ruleDrafts.get(coupleId)
      : createNewDraft(activeVersion, household);
    return initialDraft && createRuleDraftHandle(coupleId, initialDraft);
  }, [coupleId, activeVersion, household, hasStoredDraft]);

  const title = t('rules.title');
  if (hasStoredDraft === undefined)
    return <FallbackScreen title={title} state={{ status: 'loading' }} />;
  // A stored draft stays editable even while the active version cannot be loaded.
  if (!hasStoredDraft && versionState.status !== 'ready')
    return <FallbackScreen title={title} state={versionState} />;
  if (outdatedDraft && activeVersion)
    return <MergeStep key={activeVersion.id} draft={outdatedDraft} activeVersion={activeVersion} />;
  return draft ? children(draft) : <HouseholdStep />;
}
