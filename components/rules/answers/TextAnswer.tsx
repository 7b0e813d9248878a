import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isBlankAnswer } from '@/domain/rules/answerValidation';
import type { TextQuestion } from '@/domain/rules/bank/types';
import { createBlankAnswer } from '@/domain/rules/buildItems';
import { useLanguage } from '@/lib/stores/languageStore';

import { useAnswer } from './AnswerEditorContext';
import { AnswerFields } from './AnswerFields';
import { Button } from '../../shared/Button';
import { Quote } from '../../shared/Quote';

export function TextAnswer({
  question,
  showsAllIssues,
}: {
  question: TextQuestion;
  showsAllIssues: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const example = question.example[useLanguage()];
  const [item, saveAnswer] = useAnswer(question.id);
  const answer =
    item ?? createBlankAnswer({ key: question.id, topic: question.topic, source: 'template' });
  // On a phone the field can keep its focus, and so its text, while the button is tapped.
  const [fieldsKey, setFieldsKey] = useState(0);

  function insertExample(): void {
    saveAnswer({ ...answer, body: example });
    setFieldsKey(fieldsKey + 1);
  }

  return (
    <>
      <AnswerFields
        key={fieldsKey}
        answer={answer}
        bodyLabel={t('rules.editor.ownAnswer')}
        showsAllIssues={showsAllIssues}
        onChange={saveAnswer}
      />
      {answer.body !== example && <Quote label={t('rules.editor.example')}>{example}</Quote>}
      {isBlankAnswer(answer) && (
        <Button
          variant="link"
          icon="create-outline"
          className="self-start"
          label={t('rules.editor.useExample')}
          onPress={insertExample}
        />
      )}
    </>
  );
}
