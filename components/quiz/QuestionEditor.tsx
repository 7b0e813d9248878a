import { useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuizPrompt } from '@/domain/quiz/prompt';
import { removeChoice } from '@/domain/quiz/questionInput';
import {
  CHOICE_MAX_LENGTH,
  MAX_CHOICE_COUNT,
  MIN_CHOICE_COUNT,
  QUIZ_NOTE_MAX_LENGTH,
  type QuestionInput,
  type QuizFormValues,
} from '@/domain/quiz/questionInput';
import { useLanguage } from '@/lib/stores/languageStore';

import { QuestionHeading } from './QuestionHeading';
import { Button, IconButton } from '../shared/Button';
import { Card } from '../shared/Card';
import { FormControl } from '../shared/form/FormControl';
import { FormTextField } from '../shared/form/FormTextField';
import type { Form } from '../shared/form/useValidatedForm';
import { Icon } from '../shared/Icon';
import { Selectable } from '../shared/Selectable';

function CorrectChoiceMark({
  number,
  isCorrect,
  onSelect,
}: {
  number: number;
  isCorrect: boolean;
  onSelect: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Selectable
      role="radio"
      label={t('quiz.markCorrect', { number })}
      isSelected={isCorrect}
      onSelect={onSelect}
      className="-ml-2 items-center justify-center"
    >
      <Icon
        name={isCorrect ? 'checkmark-circle' : 'ellipse-outline'}
        color={isCorrect ? 'success' : 'muted'}
      />
    </Selectable>
  );
}

interface QuestionEditorProps {
  form: Form<QuizFormValues>;
  prompt: QuizPrompt;
  index: number;
}

export function QuestionEditor({ form, prompt, index }: QuestionEditorProps): ReactNode {
  const { t } = useTranslation();
  const text = prompt.writerText[useLanguage()];
  const name = `questions[${index}]` as const;
  const choiceCount: number = useStore(
    form.api.store,
    ({ values }) => values.questions[index].choices.length,
  );
  const changeQuestion = (change: (question: QuestionInput) => QuestionInput): void =>
    form.api.setFieldValue(name, change);

  function renderChoices(
    correctIndex: number,
    setCorrectIndex: (choiceIndex: number) => void,
  ): ReactNode {
    return Array.from({ length: choiceCount }, (_, choiceIndex) => {
      const number = choiceIndex + 1;
      const isCorrect = choiceIndex === correctIndex;
      return (
        <FormTextField
          // Removing a choice shifts the others, so the uncontrolled fields must remount.
          key={`${choiceCount}/${choiceIndex}`}
          form={form}
          name={`${name}.choices[${choiceIndex}]`}
          label={t('quiz.choice', { number })}
          maxCharacters={CHOICE_MAX_LENGTH}
          leading={
            <CorrectChoiceMark
              number={number}
              isCorrect={isCorrect}
              onSelect={() => setCorrectIndex(choiceIndex)}
            />
          }
          trailing={
            choiceCount > MIN_CHOICE_COUNT && (
              <IconButton
                icon="remove"
                label={t('quiz.removeChoice', { number })}
                onPress={() => changeQuestion((question) => removeChoice(question, choiceIndex))}
              />
            )
          }
        />
      );
    });
  }

  return (
    <Card groupLabel={t('quiz.questionNumber', { number: index + 1 })}>
      <QuestionHeading index={index} text={text} />
      <FormControl<QuizFormValues, number> form={form} name={`${name}.correctIndex`}>
        {renderChoices}
      </FormControl>
      {choiceCount < MAX_CHOICE_COUNT && (
        <Button
          variant="link"
          icon="add"
          className="self-start"
          label={t('quiz.addChoice')}
          onPress={() =>
            changeQuestion((question) => ({ ...question, choices: [...question.choices, ''] }))
          }
        />
      )}
      <FormTextField
        form={form}
        name={`${name}.note`}
        label={t('quiz.note')}
        multiline
        maxCharacters={QUIZ_NOTE_MAX_LENGTH}
      />
    </Card>
  );
}
