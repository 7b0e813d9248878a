import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RuleDraft } from '@/domain/rules/draft';
import { getOpenQuestions, getVisibleQuestions } from '@/domain/rules/progress';
import { TOPICS, type Topic } from '@/domain/rules/topics';
import { useDraftSelector, type DraftSource } from '@/lib/stores/core/draftHandle';

import { ProgressBar } from '../../shared/ProgressBar';
import { getSelectionClass, Selectable } from '../../shared/Selectable';
import { Caption, Text } from '../../shared/Text';
import { useGridCellClass } from '../../shared/useGridCellClass';
import { useAnswerEditor } from '../answers/AnswerEditorContext';
import { useRuleLabels } from '../useRuleLabels';

interface TopicTabsProps {
  draft: DraftSource<RuleDraft>;
  selectedTopic: Topic;
  onSelect: (topic: Topic) => void;
}

function TopicTab({
  draft,
  topic,
  selectedTopic,
  onSelect,
}: TopicTabsProps & { topic: Topic }): ReactNode {
  const { t } = useTranslation();
  const title = useRuleLabels().getTopicLabel(topic, useAnswerEditor().household);
  const total = useDraftSelector(draft, (content) => getVisibleQuestions(content, topic).length);
  const done =
    total - useDraftSelector(draft, (content) => getOpenQuestions(content, topic).length);
  const progress = t('rules.editor.progress', { done, total });
  const cellClass = useGridCellClass();
  const isSelected = topic === selectedTopic;
  return (
    <Selectable
      role="radio"
      label={`${title}, ${progress}`}
      isSelected={isSelected}
      onSelect={() => onSelect(topic)}
      className={`${cellClass} justify-between gap-1 rounded-field p-3 ${getSelectionClass(isSelected)}`}
    >
      <Text variant={isSelected ? 'strong' : 'body'}>{title}</Text>
      <View className="gap-1">
        <Caption>{progress}</Caption>
        <ProgressBar fraction={done / total} />
      </View>
    </Selectable>
  );
}

export function TopicTabs(props: TopicTabsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('rules.editor.topics')}
      className="flex-row flex-wrap gap-2"
    >
      {TOPICS.map((topic) => (
        <TopicTab key={topic} topic={topic} {...props} />
      ))}
    </View>
  );
}
