import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createDraftFromProposal, hasUnsentChanges } from '@/domain/rules/draft';
import type { RuleProposal } from '@/domain/rules/proposal';
import { useDeviceSelector } from '@/lib/stores/core/deviceStore';
import { ruleDrafts } from '@/lib/stores/ruleDraftStore';
import { useVersion } from '@/lib/stores/rulesStore';

import { Button, type ButtonProps } from '../../shared/Button';
import { ConfirmButton } from '../../shared/overlays/ConfirmButton';

/** Opens `proposal` in the editor, asking first if that would replace unsent work. */
export function EditProposalButton({
  proposal,
  ...buttonProps
}: Pick<ButtonProps, 'label' | 'variant'> & { proposal: RuleProposal }): ReactNode {
  const { t } = useTranslation();
  const { id, coupleId, baseVersionNo } = proposal;
  const baseVersion = useVersion(coupleId, baseVersionNo);
  const hasOtherDraft = useDeviceSelector(
    ruleDrafts,
    coupleId,
    (draft) => draft !== null && draft.counterToId !== id && hasUnsentChanges(draft),
  );

  function openEditor(): void {
    if (baseVersion.status !== 'ready') return;
    const isAlreadyDrafted = ruleDrafts.get(coupleId)?.counterToId === id;
    if (!isAlreadyDrafted)
      ruleDrafts.set(coupleId, createDraftFromProposal(proposal, baseVersion.value));
    router.push('/rules/edit');
  }

  const isLoaded = baseVersion.status === 'ready' && hasOtherDraft !== undefined;
  if (!isLoaded || !hasOtherDraft)
    return <Button {...buttonProps} isDisabled={!isLoaded} onPress={openEditor} />;
  return (
    <ConfirmButton
      {...buttonProps}
      title={t('rules.editor.replaceTitle')}
      message={t('rules.editor.replaceHelp')}
      confirmLabel={t('rules.editor.confirmReplace')}
      isDestructive
      worksOffline
      onConfirm={openEditor}
    />
  );
}
