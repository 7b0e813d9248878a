import type { Household } from '@/domain/rules/household';
import { useDeviceSelector } from '@/lib/stores/core/deviceStore';
import { questionnaires } from '@/lib/stores/questionnaireStore';
import { ruleDrafts } from '@/lib/stores/ruleDraftStore';
import { useVersion } from '@/lib/stores/rulesStore';

import { useCoupleContext } from '../couple/CoupleContext';

/** The household that the couple has stated in their draft, their rules or a questionnaire. */
export function useKnownHousehold(): Household | undefined {
  const { id: coupleId, activeVersionNo } = useCoupleContext().couple;
  const version = useVersion(coupleId, activeVersionNo);
  const agreedHousehold = version.status === 'ready' ? version.value?.household : undefined;
  const draftHousehold = useDeviceSelector(ruleDrafts, coupleId, (draft) => draft?.household);
  const questionnaireHousehold = useDeviceSelector(
    questionnaires.snapshots,
    coupleId,
    (snapshot) => snapshot?.documents[0]?.household,
  );
  return draftHousehold ?? agreedHousehold ?? questionnaireHousehold;
}
