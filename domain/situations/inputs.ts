import { z } from 'zod/v3';

import { parseAge, parseYen } from './amounts';
import type { SituationField, SituationInputs } from './definition';
import { SITUATIONS, type SituationKind } from './definitions';
import { MAX_AGE, MIN_AGE } from '../account/profile';
import { createOptionalTextSchema, createRequiredTextSchema } from '../shared/text';
import { createIssue, createParsedTextSchema } from '../shared/validation';

export const FREE_TEXT_MAX_LENGTH = 500;
const MAX_BUDGET_YEN = 1_000_000;

const ageSchema = createParsedTextSchema(parseAge, 'ageFormat')
  .refine(
    (age) => age >= MIN_AGE && age <= MAX_AGE,
    createIssue('ageRange', { min: MIN_AGE, max: MAX_AGE }),
  )
  .transform(String);

const yenSchema = createParsedTextSchema(parseYen, 'yenFormat')
  .refine((amount) => amount <= MAX_BUDGET_YEN, createIssue('yenRange', { max: MAX_BUDGET_YEN }))
  .transform(String);

function createFieldSchema(field: SituationField, today: string): z.ZodType<string> {
  switch (field.type) {
    case 'age':
      return ageSchema;
    case 'yen':
      return yenSchema;
    case 'day':
      return z
        .string()
        .date(createIssue('dateFormat').message)
        .refine((day) => day >= today, createIssue('dateInPast'));
    case 'choice':
      return z
        .string()
        .refine((option) => field.options.includes(option), createIssue('choiceRequired'));
    case 'text':
      return field.isRequired
        ? createRequiredTextSchema(FREE_TEXT_MAX_LENGTH)
        : createOptionalTextSchema(FREE_TEXT_MAX_LENGTH);
  }
}

/** Validates and normalizes a situation's form. `today` is the earliest accepted `YYYY-MM-DD`. */
export function createInputsSchema(kind: SituationKind, today: string): z.ZodType<SituationInputs> {
  const fields: readonly SituationField[] = SITUATIONS[kind].fields;
  return z.object(
    Object.fromEntries(fields.map((field) => [field.name, createFieldSchema(field, today)])),
  );
}

export function getFreeTextFieldNames(kind: SituationKind): string[] {
  return SITUATIONS[kind].fields.filter(({ type }) => type === 'text').map(({ name }) => name);
}
