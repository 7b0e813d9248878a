import { memo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isBlankAnswer } from '@/domain/rules/answerValidation';
import type { RuleTemplateQuestion } from '@/domain/rules/bank/types';
import { skipQuestions, unskipQuestion } from '@/domain/rules/draft';
import type { DraftProblem } from '@/domain/rules/draftValidation';
import type { RuleItem } from '@/domain/rules/item';
import { useDraftSelector } from '@/lib/stores/core/draftHandle';
import { useLanguage } from '@/lib/stores/languageStore';

import { Button } from '../../shared/Button';
import { FieldError } from '../../shared/FieldError';
import { Caption, Text } from '../../shared/Text';
import { LegalNotes } from '../LegalNotes';
import { useRuleLabels } from '../useRuleLabels';
import { AnswerCardFrame } from './AnswerCardFrame';
import { useAnswer, useAnswerEditor } from './AnswerEditorContext';
import { ChoiceAnswer } from './ChoiceAnswer';
import { TextAnswer } from './TextAnswer';

interface QuestionProps {
  question: RuleTemplateQuestion;
  problem?: DraftProblem;
}

export function QuestionInput({ question, problem }: QuestionProps): ReactNode {
  const showsAllIssues = problem?.code === 'invalidAnswer';
  return question.kind === 'choice' ? (
    <ChoiceAnswer question={question} showsAllIssues={showsAllIssues} />
  ) : (
    <TextAnswer question={question} showsAllIssues={showsAllIssues} />
  );
}

/** Opens expanded if it is the target or still needs an answer. */
export const QuestionCard = memo(function QuestionCard({
  question,
  problem,
  isTarget = false,
}: QuestionProps & { isTarget?: boolean }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getRuleTexts } = useRuleLabels();
  const editor = useAnswerEditor();
  const [item, saveAnswer] = useAnswer(question.id);
  const isSkipped = useDraftSelector(editor, ({ skippedQuestionIds }) =>
    skippedQuestionIds.includes(question.id),
  );
  const isAnswered = item !== undefined && !isBlankAnswer(item);
  const [isExpanded, setIsExpanded] = useState(isTarget || !isAnswered);
  if (problem && !isExpanded) setIsExpanded(true);
  // Reopening the card undoes a skip that was tapped by mistake.
  const answerBeforeSkip = useRef<RuleItem>(undefined);

  function skipQuestion(): void {
    answerBeforeSkip.current = item;
    editor.update((answers) => skipQuestions(answers, [question.id]));
  }

  function toggleCard(): void {
    setIsExpanded(isSkipped || !isExpanded);
    if (!isSkipped) return;
    if (answerBeforeSkip.current) saveAnswer(answerBeforeSkip.current);
    else editor.update((answers) => unskipQuestion(answers, question.id));
  }

  const unansweredSummary = isSkipped ? t('rules.editor.skipped') : question.prompt[language];
  return (
    <AnswerCardFrame
      title={question.title[language]}
      summary={isAnswered ? getRuleTexts(item).body : unansweredSummary}
      isAnswered={isAnswered}
      isExpanded={isExpanded && !isSkipped}
      onToggle={toggleCard}
      isTarget={isTarget}
      problem={problem}
    >
      <Text variant="heading">{question.prompt[language]}</Text>
      <Caption>{question.rationale[language]}</Caption>
      {problem?.code === 'requiredUnanswered' && !isAnswered && (
        <FieldError message={t('rules.editor.answerOrSkip')} />
      )}
      <QuestionInput question={question} problem={problem} />
      {isAnswered && (
        <LegalNotes coupleKind={editor.household.coupleKind} itemKeys={[question.id]} />
      )}
      <Button
        variant="link"
        className="self-end"
        label={isAnswered ? t('rules.editor.removeAnswer') : t('rules.editor.skip')}
        onPress={skipQuestion}
      />
    </AnswerCardFrame>
  );
});
