import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasUnsentChanges } from '@/domain/rules/draft';
import { useDeviceSelector } from '@/lib/stores/core/deviceStore';
import { ruleDrafts, useSubmittedDraftCleanup } from '@/lib/stores/ruleDraftStore';

import { useCoupleContext } from '../../couple/CoupleContext';
import { NavigationCard } from '../../shared/NavigationCard';

/** Renders nothing unless the draft has unsent changes. */
export function DraftCard(): ReactNode {
  const { t } = useTranslation();
  const coupleId = useCoupleContext().couple.id;
  const hasDraft = useDeviceSelector(
    ruleDrafts,
    coupleId,
    (draft) => draft !== null && hasUnsentChanges(draft),
  );
  // While the editor is open, its own retry clears the draft.
  useSubmittedDraftCleanup(coupleId, useIsFocused());
  if (!hasDraft) return null;
  return (
    <NavigationCard
      icon="create-outline"
      title={t('rules.editor.continueDraft')}
      description={t('rules.editor.continueDraftHelp')}
      onPress={() => router.push('/rules/edit')}
    />
  );
}
