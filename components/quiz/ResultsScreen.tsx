import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getGuesserText } from '@/domain/quiz/prompt';
import { findAnswer } from '@/domain/quiz/question';
import { getScore, type QuizRound } from '@/domain/quiz/round';
import { formatDate } from '@/domain/shared/format';
import { useUnavailable } from '@/lib/stores/core/loadable';
import { useLanguage } from '@/lib/stores/languageStore';
import { useQuizRound } from '@/lib/stores/quizStore';

import { ChoiceOutcome } from './ChoiceOutcome';
import { useCoupleContext } from '../couple/CoupleContext';
import { SeenOutcomeMarker } from '../couple/SeenOutcomeMarker';
import { Card } from '../shared/Card';
import { Quote } from '../shared/Quote';
import { FallbackScreen, Screen } from '../shared/screen/Screen';
import { Section } from '../shared/Section';
import { SpringEntrance } from '../shared/SpringEntrance';
import { Caption, Text } from '../shared/Text';

function Score({ name, score }: { name: string; score: number | null }): ReactNode {
  const { t } = useTranslation();
  if (score === null) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('quiz.score', { name, score })}
      className="flex-1 items-center justify-end"
    >
      <Text variant="strong" className="max-w-full text-center">
        {name}
      </Text>
      <Text variant="numeral" color="quiz">
        {score}
      </Text>
      <Caption>{t('quiz.outOfFive')}</Caption>
    </View>
  );
}

interface AuthorResultsProps {
  round: QuizRound;
  authorId: string;
  authorName: string;
  guesserName: string;
}

function AuthorResults({
  round,
  authorId,
  authorName,
  guesserName,
}: AuthorResultsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const questions = round.questions.filter((question) => question.authorId === authorId);
  if (questions.length === 0) return null;
  return (
    <Section title={t('quiz.about', { name: authorName })}>
      {questions.map((question) => {
        const prompt = round.prompts.find(({ id }) => id === question.promptId);
        return (
          <Card key={question.promptId}>
            <Text variant="strong" headingLevel={3}>
              {prompt && getGuesserText(prompt, language, authorName)}
            </Text>
            <ChoiceOutcome
              choices={question.choices}
              correctIndex={question.correctIndex}
              chosenIndex={findAnswer(round.answers, question)?.chosenIndex}
              guesserName={guesserName}
            />
            {question.note ? (
              <Quote label={t('quiz.conversationStarter')}>{question.note}</Quote>
            ) : null}
          </Card>
        );
      })}
    </Section>
  );
}

export function ResultsScreen({ roundId }: { roundId: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { couple, userId, partnerId, userName, partnerName } = useCoupleContext();
  const state = useQuizRound(couple.id, roundId);
  const unavailable = useUnavailable();
  const title = t('quiz.stages.results');
  if (state.status !== 'ready') return <FallbackScreen title={title} state={state} />;

  const round = state.value;
  if (round?.status !== 'done') {
    // The couple announces a finished round just before the sync delivers its results.
    return (
      <FallbackScreen
        title={title}
        state={couple.lastDoneQuizRoundId === roundId ? unavailable : state}
      />
    );
  }
  return (
    <Screen title={title} subtitle={formatDate(round.createdAt, language)}>
      <SeenOutcomeMarker outcomeId={round.id} />
      <SpringEntrance>
        <Card className="flex-row">
          <Score name={userName} score={getScore(round, userId)} />
          <Score name={partnerName} score={getScore(round, partnerId)} />
        </Card>
      </SpringEntrance>
      <AuthorResults
        round={round}
        authorId={partnerId}
        authorName={partnerName}
        guesserName={userName}
      />
      <AuthorResults
        round={round}
        authorId={userId}
        authorName={userName}
        guesserName={partnerName}
      />
    </Screen>
  );
}
