import type { ReactNode } from 'react';
import { z } from 'zod/v3';

import { COMMENT_MAX_LENGTH, commentSchema } from '@/domain/rules/proposal';

import { FormTextField } from '../shared/form/FormTextField';
import type { Form } from '../shared/form/useValidatedForm';

/** The form of a proposal's message and of a rejection's reason. */
export const commentFormSchema = z.object({ comment: commentSchema });

export function CommentField({
  form,
  label,
}: {
  form: Form<{ comment: string }>;
  label: string;
}): ReactNode {
  return (
    <FormTextField
      form={form}
      name="comment"
      label={label}
      multiline
      maxCharacters={COMMENT_MAX_LENGTH}
    />
  );
}
