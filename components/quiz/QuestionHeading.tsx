import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../shared/Text';

export function QuestionHeading({ index, text }: { index: number; text: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="label" color="quiz">
        {t('quiz.questionNumber', { number: index + 1 })}
      </Text>
      <Text variant="heading" headingLevel={2}>
        {text}
      </Text>
    </>
  );
}
