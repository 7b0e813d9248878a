import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { DraftEditor } from '@/components/rules/editor/DraftEditor';
import { RuleDraftGate } from '@/components/rules/editor/RuleDraftGate';
import { topicSchema } from '@/domain/rules/topics';

export default function RuleEditorRoute(): ReactNode {
  const { topic } = useLocalSearchParams<{ topic: string }>();
  const initialTopic = topicSchema.catch('money').parse(topic);
  return (
    <CoupleGate feature="rules">
      <RuleDraftGate>
        {(draft) => <DraftEditor draft={draft} initialTopic={initialTopic} />}
      </RuleDraftGate>
    </CoupleGate>
  );
}
