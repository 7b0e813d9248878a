import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RuleProposal } from '@/domain/rules/proposal';

import { useCoupleContext } from '../../couple/CoupleContext';
import { Button } from '../../shared/Button';
import { Quote } from '../../shared/Quote';
import { getProposalHref } from '../routes';

/** What the partners said about a proposal, with links along its chain of counter-proposals. */
export function ProposalThread({ proposal }: { proposal: RuleProposal }): ReactNode {
  const { t } = useTranslation();
  const { names } = useCoupleContext();
  const { coupleId, proposerId, message, rejectReason, counterToId, counteredById } = proposal;

  function renderLink(label: string, proposalId: string | null): ReactNode {
    if (!proposalId) return null;
    return (
      <Button
        variant="link"
        label={label}
        onPress={() => router.push(getProposalHref(coupleId, proposalId))}
      />
    );
  }

  return (
    <>
      {message ? (
        <Quote label={t('rules.review.messageFrom', { name: names[proposerId] })}>{message}</Quote>
      ) : null}
      {rejectReason ? <Quote label={t('rules.review.reason')}>{rejectReason}</Quote> : null}
      {renderLink(t('rules.review.seeOriginal'), counterToId)}
      {renderLink(t('rules.review.seeCounter'), counteredById)}
    </>
  );
}
