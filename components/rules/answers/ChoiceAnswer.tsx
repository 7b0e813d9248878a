import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChoiceQuestion } from '@/domain/rules/bank/types';
import { createBlankAnswer } from '@/domain/rules/buildItems';
import type { RuleAnswer } from '@/domain/rules/item';
import { insertNames } from '@/domain/rules/itemText';
import { useLanguage } from '@/lib/stores/languageStore';

import { useCoupleContext } from '../../couple/CoupleContext';
import { Button } from '../../shared/Button';
import { ChoiceGroup } from '../../shared/ChoiceGroup';
import { Quote } from '../../shared/Quote';
import { useRuleLabels } from '../useRuleLabels';
import { useAnswer } from './AnswerEditorContext';
import { AnswerFields } from './AnswerFields';

type Selection = Pick<RuleAnswer, 'optionId' | 'memberId'>;

function getSelectionKey({ optionId, memberId }: Selection): string {
  return [optionId, memberId].join('/');
}

function useChoices(
  question: ChoiceQuestion,
): { value: string; label: string; selection: Selection }[] {
  const { t } = useTranslation();
  const language = useLanguage();
  const { userId, partnerId, names } = useCoupleContext();
  const bankChoices = question.options.flatMap(({ id: optionId, label, namesMember }) =>
    (namesMember ? [userId, partnerId] : [null]).map((memberId) => ({
      selection: { optionId, memberId },
      label: insertNames(label[language], memberId, names),
    })),
  );
  const somethingElse = {
    selection: { optionId: null, memberId: null },
    label: t('rules.editor.somethingElse'),
  };
  return [...bankChoices, somethingElse].map((choice) => ({
    ...choice,
    value: getSelectionKey(choice.selection),
  }));
}

export function ChoiceAnswer({
  question,
  showsAllIssues,
}: {
  question: ChoiceQuestion;
  showsAllIssues: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getRuleTexts } = useRuleLabels();
  const choices = useChoices(question);
  const [item, saveAnswer] = useAnswer(question.id);
  const hasTypedText = Boolean(item?.body || item?.translation);
  const [isNoteOpen, setIsNoteOpen] = useState(hasTypedText);

  function selectChoice(value: string): void {
    const answer =
      item ?? createBlankAnswer({ key: question.id, topic: question.topic, source: 'template' });
    saveAnswer({ ...answer, ...choices.find((choice) => choice.value === value)?.selection });
    // Text typed under "Something else" stays in sight as the note.
    if (hasTypedText) setIsNoteOpen(true);
  }

  return (
    <>
      <ChoiceGroup
        label={question.prompt[language]}
        isLabelHidden
        options={choices}
        value={item ? getSelectionKey(item) : null}
        onChange={selectChoice}
      />
      {item?.optionId ? (
        <Quote label={t('rules.editor.clausePreview')}>{getRuleTexts(item).body}</Quote>
      ) : null}
      {item && (isNoteOpen || !item.optionId) && (
        <AnswerFields
          answer={item}
          bodyLabel={item.optionId ? t('rules.note') : t('rules.editor.ownAnswer')}
          showsAllIssues={showsAllIssues}
          onChange={saveAnswer}
        />
      )}
      {item?.optionId && !isNoteOpen ? (
        <Button
          variant="link"
          icon="add"
          className="self-start"
          label={t('rules.editor.addNote')}
          onPress={() => setIsNoteOpen(true)}
        />
      ) : null}
    </>
  );
}
