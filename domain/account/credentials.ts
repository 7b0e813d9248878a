import { z } from 'zod/v3';

import { emailSchema } from './email';
import { countCharacters } from '../shared/text';
import { createIssue } from '../shared/validation';

export const PASSWORD_MIN_LENGTH = 8;

// Passwords are never trimmed or normalized.
const existingPasswordSchema = z.string().refine((text) => text !== '', createIssue('required'));
const newPasswordSchema = z
  .string()
  .refine(
    (text) => countCharacters(text) >= PASSWORD_MIN_LENGTH,
    createIssue('passwordTooShort', { min: PASSWORD_MIN_LENGTH }),
  );

export const emailFormSchema = z.object({ email: emailSchema });
export const passwordFormSchema = z.object({ password: existingPasswordSchema });
export const signInFormSchema = emailFormSchema.merge(passwordFormSchema);
export const signUpFormSchema = emailFormSchema.extend({ password: newPasswordSchema });
export type Credentials = z.output<typeof signInFormSchema>;
