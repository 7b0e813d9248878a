import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Questionnaire } from '@/domain/questionnaire/questionnaire';
import { findQuestion } from '@/domain/rules/bank';
import { finalizeItems, type AnswerSet } from '@/domain/rules/draft';
import { findInvalidAnswer, type DraftProblem } from '@/domain/rules/draftValidation';
import { useDeviceSelector } from '@/lib/stores/core/deviceStore';
import { createDraftHandle } from '@/lib/stores/core/draftHandle';
import {
  getQuestionnaireDraftId,
  questionnaireDrafts,
  submitQuestionnaire,
} from '@/lib/stores/questionnaireStore';

import { CancelQuestionnaireButton } from './CancelQuestionnaireButton';
import { useCoupleContext } from '../couple/CoupleContext';
import { DraftNotices } from '../couple/DraftNotices';
import { AnswerEditorContext } from '../rules/answers/AnswerEditorContext';
import { QuestionCard } from '../rules/answers/QuestionCard';
import { useAction } from '../shared/action/useAction';
import { Button } from '../shared/Button';
import { ConfirmDialog } from '../shared/overlays/ConfirmDialog';
import { Screen } from '../shared/screen/Screen';

const NO_ANSWERS: AnswerSet = { items: [], skippedQuestionIds: [] };

export function AnswerScreen({
  title,
  questionnaire,
}: {
  title: string;
  questionnaire: Questionnaire;
}): ReactNode {
  const { t } = useTranslation();
  const { partnerName } = useCoupleContext();
  const { household, questionIds } = questionnaire;
  const draftId = getQuestionnaireDraftId(questionnaire);
  const editor = useMemo(
    () => ({ ...createDraftHandle(questionnaireDrafts, draftId, NO_ANSWERS), household }),
    [draftId, household],
  );
  const answerCount = useDeviceSelector(
    questionnaireDrafts,
    draftId,
    (draft) => finalizeItems(draft?.items ?? []).length,
  );
  const [problem, setProblem] = useState<DraftProblem | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const submit = useAction(() =>
    submitQuestionnaire(questionnaire, finalizeItems(editor.getDraft().items)),
  );
  // The cards read their initial text once, so they wait for the stored draft.
  const questions =
    answerCount === undefined ? [] : questionIds.flatMap((id) => findQuestion(id) ?? []);

  function checkAnswers(): void {
    const newProblem = findInvalidAnswer(editor.getDraft());
    setProblem(newProblem);
    setIsConfirming(newProblem === null);
  }

  const footer = (
    <>
      <DraftNotices store={questionnaireDrafts} draftId={draftId} />
      <Button
        label={t('questionnaire.finish')}
        isDisabled={!submit.isAvailable}
        onPress={checkAnswers}
      />
    </>
  );
  return (
    <AnswerEditorContext value={editor}>
      <Screen
        title={title}
        subtitle={t('questionnaire.privacy', { name: partnerName })}
        footer={footer}
      >
        {questions.map((question) => (
          <QuestionCard
            key={question.id}
            question={question}
            problem={problem?.target?.key === question.id ? problem : undefined}
          />
        ))}
        <CancelQuestionnaireButton questionnaire={questionnaire} />
      </Screen>
      {isConfirming && (
        <ConfirmDialog
          title={t('questionnaire.finishTitle')}
          message={t('questionnaire.finishHelp', { done: answerCount, total: questionIds.length })}
          confirmLabel={t('questionnaire.confirmFinish')}
          action={submit}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </AnswerEditorContext>
  );
}
