import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MAX_RULE_COUNT } from '@/domain/rules/answerValidation';
import type { RuleDraft } from '@/domain/rules/draft';
import { findDraftProblem, type DraftProblem } from '@/domain/rules/draftValidation';
import { useConnection } from '@/lib/stores/connectionStore';
import { useDraftSelector, type DraftHandle } from '@/lib/stores/core/draftHandle';
import { ruleDrafts } from '@/lib/stores/ruleDraftStore';

import { SkipTopicButton } from './SkipTopicButton';
import { SubmitSheet } from './SubmitSheet';
import { useCoupleContext } from '../../couple/CoupleContext';
import { DraftNotices } from '../../couple/DraftNotices';
import { Button } from '../../shared/Button';
import { Notice } from '../../shared/Notice';
import { useAnswerEditor } from '../answers/AnswerEditorContext';
import { useRuleLabels } from '../useRuleLabels';

interface SubmitFooterProps {
  draft: DraftHandle<RuleDraft>;
  /** The problem that the last submit found. */
  problem: DraftProblem | null;
  onProblem: (problem: DraftProblem | null) => void;
}

export function SubmitFooter({ draft, problem, onProblem }: SubmitFooterProps): ReactNode {
  const { t } = useTranslation();
  const { couple } = useCoupleContext();
  const { getTopicLabel } = useRuleLabels();
  const { household } = useAnswerEditor();
  const canSubmit = useConnection() === 'online' && couple.status === 'active';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pendingProposalId = couple.pendingProposal?.id;
  const isProblemOpen = useDraftSelector(draft, (content) => {
    const currentProblem = problem && findDraftProblem(content, pendingProposalId);
    return (
      currentProblem?.code === problem?.code && currentProblem?.target?.key === problem?.target?.key
    );
  });

  useEffect(() => {
    if (!isProblemOpen) onProblem(null);
  }, [isProblemOpen, onProblem]);

  function reviewDraft(): void {
    const newProblem = findDraftProblem(draft.getDraft(), pendingProposalId);
    Keyboard.dismiss();
    onProblem(newProblem);
    setIsSheetOpen(newProblem === null);
  }

  return (
    <>
      <DraftNotices store={ruleDrafts} draftId={couple.id} />
      {problem && isProblemOpen && (
        <Notice
          kind="warning"
          message={t(`rules.editor.problems.${problem.code}`, {
            max: MAX_RULE_COUNT,
            topic: problem.target && getTopicLabel(problem.target.topic, household),
          })}
        >
          {problem.code === 'requiredUnanswered' && problem.target && (
            <SkipTopicButton draft={draft} topic={problem.target.topic} onSkip={reviewDraft} />
          )}
        </Notice>
      )}
      <Button label={t('rules.editor.submit')} isDisabled={!canSubmit} onPress={reviewDraft} />
      {isSheetOpen && <SubmitSheet draft={draft} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
