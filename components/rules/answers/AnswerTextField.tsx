import { useState, type ReactNode } from 'react';

import type { ValidationIssue } from '@/domain/shared/validation';

import { useIssueMessage } from '../../shared/form/useIssueMessage';
import { TextField, type TextFieldProps } from '../../shared/TextField';

interface AnswerTextFieldProps extends TextFieldProps {
  /** The text in the draft. */
  text: string;
  issue?: ValidationIssue;
  showsAllIssues: boolean;
}

/** As in every form, an issue shows after blur or a submit, and an empty field only after a submit. */
export function AnswerTextField({
  text,
  issue,
  showsAllIssues,
  onChangeText,
  ...fieldProps
}: AnswerTextFieldProps): ReactNode {
  const getIssueMessage = useIssueMessage();
  const [isFocused, setIsFocused] = useState(false);
  const [wasBlurred, setWasBlurred] = useState(false);
  const [input, setInput] = useState({ text, key: 0 });
  // The input is uncontrolled, so it remounts when something else has changed the draft.
  if (text !== input.text && !isFocused) setInput({ text, key: input.key + 1 });

  const isIssueShown = showsAllIssues || (wasBlurred && issue?.message !== 'required');
  return (
    <TextField
      key={input.key}
      {...fieldProps}
      defaultValue={text}
      error={isIssueShown ? getIssueMessage(issue) : undefined}
      onChangeText={(typedText) => {
        setInput({ ...input, text: typedText });
        onChangeText?.(typedText);
      }}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        setWasBlurred(true);
      }}
    />
  );
}
