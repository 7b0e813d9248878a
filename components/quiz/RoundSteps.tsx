import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Couple } from '@/domain/couple/couple';

import { ProgressBar } from '../shared/ProgressBar';
import { Text } from '../shared/Text';

const STEPS = ['writing', 'answering', 'done'] as const;

/** Decorative: the card below states the same status. */
export function RoundSteps({ couple }: { couple: Couple }): ReactNode {
  const { t } = useTranslation();
  const currentStep = couple.openQuizRound?.status ?? (couple.lastDoneQuizRoundId ? 'done' : null);
  const currentIndex = STEPS.findIndex((step) => step === currentStep);
  return (
    <View aria-hidden className="flex-row gap-2">
      {STEPS.map((step, index) => (
        <View key={step} className="flex-1 justify-end gap-2">
          <Text
            variant="label"
            color={index === currentIndex ? 'quiz' : 'muted'}
            className="text-center"
          >
            {t(`quiz.steps.${step}`)}
          </Text>
          <ProgressBar fraction={index <= currentIndex ? 1 : 0} />
        </View>
      ))}
    </View>
  );
}
