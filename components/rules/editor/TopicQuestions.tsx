import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_RULE_COUNT } from '@/domain/rules/answerValidation';
import { findQuestion } from '@/domain/rules/bank';
import { createBlankAnswer } from '@/domain/rules/buildItems';
import { setAnswer, type RuleDraft } from '@/domain/rules/draft';
import type { DraftProblem } from '@/domain/rules/draftValidation';
import { isHouseworkTask } from '@/domain/rules/houseworkMap';
import { getVisibleQuestions } from '@/domain/rules/progress';
import type { Topic } from '@/domain/rules/topics';
import { useDraftSelector, type DraftHandle } from '@/lib/stores/core/draftHandle';

import { Button } from '../../shared/Button';
import { Notice } from '../../shared/Notice';
import { Section } from '../../shared/Section';
import { useAnswerEditor } from '../answers/AnswerEditorContext';
import { QuestionCard } from '../answers/QuestionCard';
import { HouseworkMap } from '../HouseworkMap';
import { useRuleLabels } from '../useRuleLabels';
import { CustomRuleCard } from './CustomRuleCard';

interface TopicQuestionsProps {
  draft: DraftHandle<RuleDraft>;
  topic: Topic;
  problem: DraftProblem | null;
  /** The key of the card to open and scroll to. */
  targetKey?: string;
  onRuleAdded: (key: string) => void;
}

function DraftHouseworkMap(): ReactNode {
  const tasks = useDraftSelector(useAnswerEditor(), ({ items }) => items.filter(isHouseworkTask));
  return <HouseworkMap items={tasks} />;
}

export function TopicQuestions({
  draft,
  topic,
  problem,
  targetKey,
  onRuleAdded,
}: TopicQuestionsProps): ReactNode {
  const { t } = useTranslation();
  const title = useRuleLabels().getTopicLabel(topic, useAnswerEditor().household);
  const questions = useDraftSelector(draft, (content) => getVisibleQuestions(content, topic));
  const customKeys = useDraftSelector(draft, ({ items }) =>
    items.filter((item) => item.topic === topic && !findQuestion(item.key)).map(({ key }) => key),
  );
  const isFull = useDraftSelector(draft, ({ items }) => items.length >= MAX_RULE_COUNT);
  const getProblem = (key: string): DraftProblem | undefined =>
    problem?.target?.key === key ? problem : undefined;

  function addCustomRule(): void {
    const answer = createBlankAnswer({ key: randomUUID(), topic, source: 'custom' });
    draft.update((content) => setAnswer(content, answer));
    onRuleAdded(answer.key);
  }

  return (
    <Section title={title}>
      {questions.map((question) => (
        <QuestionCard
          key={question.id}
          question={question}
          isTarget={question.id === targetKey}
          problem={getProblem(question.id)}
        />
      ))}
      {customKeys.map((key) => (
        <CustomRuleCard
          key={key}
          itemKey={key}
          isTarget={key === targetKey}
          problem={getProblem(key)}
        />
      ))}
      {isFull ? (
        <Notice message={t('rules.editor.problems.tooManyItems', { max: MAX_RULE_COUNT })} />
      ) : (
        <Button
          variant="secondary"
          icon="add"
          label={t('rules.editor.addCustomRule')}
          onPress={addCustomRule}
        />
      )}
      {topic === 'housework' && <DraftHouseworkMap />}
    </Section>
  );
}
