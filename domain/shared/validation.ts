import { z } from 'zod/v3';

/** Schemas report these codes as issue messages; the app translates `validation.<code>`. */
export const VALIDATION_CODES = [
  'required',
  'tooLong',
  'choiceRequired',
  'emailFormat',
  'passwordTooShort',
  'birthYearFormat',
  'birthYearRange',
  'ageFormat',
  'ageRange',
  'yenFormat',
  'yenRange',
  'dateFormat',
  'dateInPast',
  'duplicateChoice',
  'correctChoiceRequired',
] as const;
export type ValidationCode = (typeof VALIDATION_CODES)[number];

export interface ValidationIssue {
  code: 'custom';
  message: ValidationCode;
  params: Record<string, number>;
}

/** Builds the argument of `refine` or `addIssue`. `params` are interpolated into the message. */
export function createIssue(
  message: ValidationCode,
  params: Record<string, number> = {},
): ValidationIssue {
  return { code: 'custom', message, params };
}

/** Converts typed text with `parse`, and reports `failureCode` when `parse` returns null. */
export function createParsedTextSchema<Value>(
  parse: (text: string) => Value | null,
  failureCode: ValidationCode,
): z.ZodType<Value, z.ZodTypeDef, string> {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value !== null) return value;
    context.addIssue(createIssue(text.trim() === '' ? 'required' : failureCode));
    return z.NEVER;
  });
}
