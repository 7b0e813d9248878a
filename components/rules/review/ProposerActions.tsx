import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RuleProposal } from '@/domain/rules/proposal';
import { sendProposalCommand } from '@/lib/stores/rulesStore';

import { ConfirmButton } from '../../shared/overlays/ConfirmButton';
import { ShareButton } from '../../shared/ShareButton';

export function ProposerActions({ proposal }: { proposal: RuleProposal }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ShareButton message={t('rules.review.shareMessage')} />
      <ConfirmButton
        variant="link"
        label={t('rules.review.withdraw')}
        title={t('rules.review.withdrawTitle')}
        message={t('rules.review.withdrawHelp')}
        confirmLabel={t('rules.review.confirmWithdraw')}
        onConfirm={() =>
          sendProposalCommand('withdrawProposal', {
            coupleId: proposal.coupleId,
            proposalId: proposal.id,
          })
        }
      />
    </>
  );
}
