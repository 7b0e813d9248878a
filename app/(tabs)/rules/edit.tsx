import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { EditorScreen } from '@/components/featureScreens';
import { topicSchema } from '@/domain/rules/topics';

export default function RuleEditorRoute(): ReactNode {
  const { topic, ruleKey } = useLocalSearchParams<{ topic?: string; ruleKey?: string }>();
  const initialTopic = topicSchema.catch('money').parse(topic);
  return (
    <CoupleGate feature="rules">
      <EditorScreen initialTopic={initialTopic} initialRuleKey={ruleKey} />
    </CoupleGate>
  );
}
