import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { QuestionnaireScreen } from '@/components/featureScreens';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { topicSchema } from '@/domain/rules/topics';

export default function QuestionnaireRoute(): ReactNode {
  const { topic } = useLocalSearchParams<{ topic: string }>();
  const knownTopic = topicSchema.safeParse(topic).data;
  if (!knownTopic) return <NotFoundScreen />;
  return (
    <CoupleGate feature="rules">
      <QuestionnaireScreen topic={knownTopic} />
    </CoupleGate>
  );
}
