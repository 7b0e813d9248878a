import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RuleProposal } from '@/domain/rules/proposal';
import { playSuccessHaptic } from '@/lib/platform/haptics';
import { sendProposalCommand } from '@/lib/stores/rulesStore';

import { useCoupleContext } from '../../couple/CoupleContext';
import { Button } from '../../shared/Button';
import { useValidatedForm } from '../../shared/form/useValidatedForm';
import { ConfirmButton } from '../../shared/overlays/ConfirmButton';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';
import { CommentField, commentFormSchema } from '../CommentField';
import { EditProposalButton } from './EditProposalButton';

export function ReviewerActions({ proposal }: { proposal: RuleProposal }): ReactNode {
  const { t } = useTranslation();
  const { couple, partnerName } = useCoupleContext();
  const request = { coupleId: couple.id, proposalId: proposal.id };
  const [isRejecting, setIsRejecting] = useState(false);
  const rejection = useValidatedForm({
    schema: commentFormSchema,
    defaultValues: { comment: '' },
    onSubmit: ({ comment }) =>
      sendProposalCommand('rejectProposal', { ...request, reason: comment }),
  });

  async function approveProposal(): Promise<void> {
    await sendProposalCommand('approveProposal', request);
    playSuccessHaptic();
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          className="grow"
          label={t('rules.review.reject')}
          isDisabled={!rejection.isAvailable}
          onPress={() => setIsRejecting(true)}
        />
        <ConfirmButton
          className="grow"
          label={t('rules.review.approve')}
          title={t('rules.review.approveTitle')}
          message={t('rules.review.approveHelp', { number: couple.activeVersionNo + 1 })}
          confirmLabel={t('rules.review.confirmApprove')}
          onConfirm={approveProposal}
        />
      </View>
      <EditProposalButton
        variant="link"
        proposal={proposal}
        label={t('rules.review.suggestChanges')}
      />
      {isRejecting && (
        <ConfirmDialog
          title={t('rules.review.rejectTitle')}
          message={t('rules.review.rejectHelp', { name: partnerName })}
          confirmLabel={t('rules.review.confirmReject')}
          isDestructive
          action={rejection}
          onClose={() => setIsRejecting(false)}
        >
          <CommentField form={rejection} label={t('rules.review.optionalReason')} />
        </ConfirmDialog>
      )}
    </>
  );
}
