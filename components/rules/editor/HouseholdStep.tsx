import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createFirstDraft } from '@/domain/rules/draft';
import { ruleDrafts } from '@/lib/stores/ruleDraftStore';

import { useCoupleContext } from '../../couple/CoupleContext';
import { DraftNotices } from '../../couple/DraftNotices';
import { Button } from '../../shared/Button';
import { Screen } from '../../shared/screen/Screen';
import { HouseholdFields } from '../HouseholdFields';
import { useKnownHousehold } from '../useKnownHousehold';

/** The editor's first step, for a couple without rules or a draft. */
export function HouseholdStep(): ReactNode {
  const { t } = useTranslation();
  const coupleId = useCoupleContext().couple.id;
  const [household, setHousehold] = useState(useKnownHousehold() ?? null);
  return (
    <Screen title={t('rules.household')}>
      <DraftNotices store={ruleDrafts} draftId={coupleId} />
      <HouseholdFields household={household} onChange={setHousehold} />
      <Button
        label={t('rules.editor.start')}
        isDisabled={!household}
        onPress={() => ruleDrafts.set(coupleId, household && createFirstDraft(household))}
      />
    </Screen>
  );
}
