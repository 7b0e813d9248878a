import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTint } from '@/constants/colors';

import { Icon } from '../shared/Icon';
import { Caption, Text } from '../shared/Text';

function OutcomeRow({
  isCorrect,
  label,
  choice,
}: {
  isCorrect: boolean;
  label: string;
  choice?: string;
}): ReactNode {
  const color = isCorrect ? 'success' : 'danger';
  return (
    <View
      className="flex-row items-center gap-3 rounded-field p-3"
      style={{ backgroundColor: getTint(color, 0.1) }}
    >
      <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle-outline'} color={color} />
      <View className="flex-1">
        <Caption color={color}>{label}</Caption>
        <Text>{choice}</Text>
      </View>
    </View>
  );
}

interface ChoiceOutcomeProps {
  choices: string[];
  correctIndex: number;
  /** Absent if the guess was deleted with its account. */
  chosenIndex?: number;
  guesserName: string;
}

export function ChoiceOutcome({
  choices,
  correctIndex,
  chosenIndex,
  guesserName: name,
}: ChoiceOutcomeProps): ReactNode {
  const { t } = useTranslation();
  const isRight = chosenIndex === correctIndex;
  return (
    <View className="gap-2">
      {!isRight && chosenIndex !== undefined && (
        <OutcomeRow
          isCorrect={false}
          label={t('quiz.guessed', { name })}
          choice={choices[chosenIndex]}
        />
      )}
      <OutcomeRow
        isCorrect
        label={isRight ? t('quiz.guessedRight', { name }) : t('quiz.correctAnswer')}
        choice={choices[correctIndex]}
      />
    </View>
  );
}
