import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { EditorScreen } from '@/components/featureScreens';
import { topicSchema } from '@/domain/rules/topics';

export default function RuleEditorRoute(): ReactNode {
  const { topic } = useLocalSearchParams<{ topic: string }>();
  const initialTopic = topicSchema.catch('money').parse(topic);
  return (
    <CoupleGate feature="rules">
      <EditorScreen initialTopic={initialTopic} />
    </CoupleGate>
  );
}
