import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMaxLength, validateAnswer } from '@/domain/rules/answerValidation';
import type { RuleAnswer, Translation } from '@/domain/rules/item';
import { createTranslation } from '@/domain/rules/translation';

import { AnswerTextField } from './AnswerTextField';
import { Button } from '../../shared/Button';

interface AnswerFieldsProps {
  answer: RuleAnswer;
  bodyLabel: string;
  focusesTitle?: boolean;
  showsAllIssues: boolean;
  onChange: (answer: RuleAnswer) => void;
}

/** The typed parts of an answer, and their optional wording in the other language. */
export function AnswerFields({
  answer,
  bodyLabel,
  focusesTitle,
  showsAllIssues,
  onChange,
}: AnswerFieldsProps): ReactNode {
  const { t } = useTranslation();
  const issues = validateAnswer(answer);
  const hasTitle = answer.source === 'custom';
  const titleProps = { showsAllIssues, maxCharacters: getMaxLength(answer, 'title') };
  const bodyProps = {
    showsAllIssues,
    maxCharacters: getMaxLength(answer, 'body'),
    multiline: true,
  };

  const translation = answer.translation ?? createTranslation(answer);
  const language = t(`common.languages.${translation.language}`);
  const changeTranslation = (changes: Partial<Translation>): void =>
    onChange({ ...answer, translation: { ...translation, ...changes } });

  return (
    <>
      {hasTitle && (
        <AnswerTextField
          {...titleProps}
          label={t('rules.editor.ruleTitle')}
          autoFocus={focusesTitle}
          text={answer.title}
          issue={issues.title}
          onChangeText={(title) => onChange({ ...answer, title })}
        />
      )}
      <AnswerTextField
        {...bodyProps}
        label={bodyLabel}
        text={answer.body}
        issue={issues.body}
        onChangeText={(body) => onChange({ ...answer, body })}
      />
      {!answer.translation && answer.body.trim() !== '' && (
        <Button
          variant="link"
          icon="language-outline"
          className="self-start"
          label={t('rules.editor.addTranslation', { language })}
          onPress={() => changeTranslation({})}
        />
      )}
      {answer.translation && hasTitle && (
        <AnswerTextField
          {...titleProps}
          label={t('rules.editor.translatedTitle', { language })}
          text={translation.title}
          issue={issues.translatedTitle}
          onChangeText={(title) => changeTranslation({ title })}
        />
      )}
      {answer.translation && (
        <AnswerTextField
          {...bodyProps}
          label={t('rules.editor.translatedBody', { language })}
          hint={t('rules.editor.translationHint')}
          text={translation.body}
          issue={issues.translatedBody}
          onChangeText={(body) => changeTranslation({ body })}
        />
      )}
    </>
  );
}
