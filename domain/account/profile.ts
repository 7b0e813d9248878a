import { z } from 'zod/v3';

import { parseBirthYear } from './birthYear';
import { createRequiredTextSchema } from '../shared/text';
import { createIssue, createParsedTextSchema } from '../shared/validation';

export const DISPLAY_NAME_MAX_LENGTH = 30;
export const MIN_AGE = 18;
export const MAX_AGE = 100;

export const GENDERS = ['female', 'male', 'other', 'undisclosed'] as const;

const birthYearSchema = createParsedTextSchema(parseBirthYear, 'birthYearFormat').pipe(
  z.number().superRefine((birthYear, context) => {
    const currentYear = new Date().getFullYear();
    const range = { min: currentYear - MAX_AGE, max: currentYear - MIN_AGE };
    if (birthYear < range.min || birthYear > range.max) {
      context.addIssue(createIssue('birthYearRange', range));
    }
  }),
);

export const profileFormSchema = z.object({
  displayName: createRequiredTextSchema(DISPLAY_NAME_MAX_LENGTH),
  birthYear: birthYearSchema,
  gender: z.string().pipe(z.enum(GENDERS, createIssue('choiceRequired'))),
});
export type Profile = z.output<typeof profileFormSchema>;
