import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getGuesserText } from '@/domain/quiz/prompt';
import type { PartnerQuestion } from '@/domain/quiz/question';
import type { QuizRound } from '@/domain/quiz/round';
import { playSuccessHaptic } from '@/lib/platform/haptics';
import { useLanguage } from '@/lib/stores/languageStore';
import { sendCommand } from '@/lib/stores/sendCommand';

import { ChoiceOutcome } from './ChoiceOutcome';
import { QuestionHeading } from './QuestionHeading';
import { useCoupleContext } from '../couple/CoupleContext';
import { FailureNotice } from '../shared/action/FailureNotice';
import { useAction } from '../shared/action/useAction';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { ProgressBar } from '../shared/ProgressBar';
import { SpringEntrance } from '../shared/SpringEntrance';
import { Text } from '../shared/Text';
import { useAnnouncement } from '../shared/useAnnouncement';

function GuessFeedback({ isRight }: { isRight: boolean }): ReactNode {
  const { t } = useTranslation();
  const feedback = isRight ? t('quiz.right') : t('quiz.wrong');
  useAnnouncement(feedback);
  return (
    <SpringEntrance>
      <Text
        role="alert"
        variant="title"
        color={isRight ? 'success' : 'text'}
        className="text-center"
      >
        {feedback}
      </Text>
    </SpringEntrance>
  );
}

function ChoiceButtons({
  choices,
  onGuess,
}: {
  choices: string[];
  onGuess: (chosenIndex: number) => Promise<void>;
}): ReactNode {
  const [pickedIndex, setPickedIndex] = useState<number | null>(null);
  const guess = useAction((chosenIndex: number) => {
    setPickedIndex(chosenIndex);
    return onGuess(chosenIndex);
  });
  return (
    <>
      {guess.failure && <FailureNotice failure={guess.failure} />}
      {choices.map((choice, index) => (
        <Button
          key={choice}
          variant="secondary"
          label={choice}
          isDisabled={!guess.isAvailable}
          isBusy={guess.isBusy && index === pickedIndex}
          onPress={() => guess.run(index)}
        />
      ))}
    </>
  );
}

export function QuestionSequence({
  round,
  initialQuestions,
}: {
  round: QuizRound;
  initialQuestions: PartnerQuestion[];
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { couple, partnerId, userName, partnerName } = useCoupleContext();
  const [questions, setQuestions] = useState(initialQuestions);
  const lastIndex = questions.length - 1;
  const answeredCount = questions.filter(({ result }) => result).length;
  const [index, setIndex] = useState(Math.min(answeredCount, lastIndex));
  const question = questions[index];
  const prompt = round.prompts[index];
  if (!question || !prompt) return null;
  const { promptId, choices, result } = question;

  async function submitGuess(chosenIndex: number): Promise<void> {
    const reply = await sendCommand('answerQuizQuestion', {
      coupleId: couple.id,
      roundId: round.id,
      authorId: partnerId,
      promptId,
      chosenIndex,
    });
    setQuestions(reply.questions);
  }

  const isRoundDone = couple.lastDoneQuizRoundId === round.id;
  function finishQuiz(): void {
    if (!isRoundDone) return router.dismissTo('/quiz');
    playSuccessHaptic();
    router.replace(`/quiz/rounds/${round.id}`);
  }

  return (
    <>
      <ProgressBar fraction={answeredCount / questions.length} />
      <Card>
        <QuestionHeading index={index} text={getGuesserText(prompt, language, partnerName)} />
        {result && <GuessFeedback isRight={result.chosenIndex === result.correctIndex} />}
        {result ? (
          <ChoiceOutcome choices={choices} {...result} guesserName={userName} />
        ) : (
          <ChoiceButtons choices={choices} onGuess={submitGuess} />
        )}
      </Card>
      {result && index < lastIndex && (
        <Button label={t('quiz.next')} onPress={() => setIndex(index + 1)} />
      )}
      {result && index === lastIndex && (
        <Button
          label={isRoundDone ? t('quiz.seeResults') : t('quiz.finish')}
          onPress={finishQuiz}
        />
      )}
    </>
  );
}
