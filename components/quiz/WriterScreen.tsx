import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_CORRECT_INDEX, quizFormSchema, type QuestionInput } from '@/domain/quiz/questionInput';
import type { QuizRound } from '@/domain/quiz/round';
import { useDeviceSelector } from '@/lib/stores/core/deviceStore';
import { quizDrafts, submitQuizQuestions } from '@/lib/stores/quizStore';

import { QuestionEditor } from './QuestionEditor';
import { useCoupleContext } from '../couple/CoupleContext';
import { DraftNotices } from '../couple/DraftNotices';
import { ActionButton } from '../shared/action/ActionButton';
import { useValidatedForm } from '../shared/form/useValidatedForm';
import { Notice } from '../shared/Notice';
import { FallbackScreen, Screen } from '../shared/screen/Screen';

function getInitialQuestions(round: QuizRound): QuestionInput[] {
  const draft = quizDrafts.get(round.coupleId);
  if (draft?.roundId === round.id) return draft.questions;
  return round.prompts.map(() => ({ choices: ['', ''], correctIndex: NO_CORRECT_INDEX, note: '' }));
}

function WriterForm({ round }: { round: QuizRound }): ReactNode {
  const { t } = useTranslation();
  const { couple, partnerName: name } = useCoupleContext();
  const { id: roundId, coupleId } = round;
  const form = useValidatedForm({
    schema: quizFormSchema,
    defaultValues: { questions: getInitialQuestions(round) },
    onChange: ({ questions }) => quizDrafts.set(coupleId, { roundId, questions }),
    onSubmit: async ({ questions }) => {
      await submitQuizQuestions({ coupleId, roundId }, questions);
      router.dismissTo('/quiz');
    },
  });
  const isOpen = couple.openQuizRound?.id === roundId;
  const footer = (
    <>
      <DraftNotices store={quizDrafts} draftId={coupleId} />
      {isOpen && <ActionButton action={form} label={t('quiz.submit')} />}
      {!isOpen && couple.status === 'active' && (
        <Notice kind="warning" message={t('failures.roundClosed')} />
      )}
    </>
  );
  return (
    <Screen
      title={t('quiz.stages.writing')}
      subtitle={t('quiz.writerHelp', { name })}
      footer={footer}
    >
      {round.prompts.map((prompt, index) => (
        <QuestionEditor key={prompt.id} form={form} prompt={prompt} index={index} />
      ))}
    </Screen>
  );
}

export function WriterScreen({ round }: { round: QuizRound }): ReactNode {
  const { t } = useTranslation();
  const isDraftLoaded = useDeviceSelector(quizDrafts, round.coupleId, () => true);
  if (!isDraftLoaded)
    return <FallbackScreen title={t('quiz.stages.writing')} state={{ status: 'loading' }} />;
  return <WriterForm key={round.id} round={round} />;
}
