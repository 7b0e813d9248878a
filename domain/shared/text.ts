import { z } from 'zod/v3';

import { createIssue } from './validation';

/** Counts code points, so that an emoji or a rare kanji is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Folds full-width forms, letter case and outer spaces. For parsing; never for stored text. */
export function normalizeInput(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

/** Trimmed text of 0 to `max` characters. */
export function createOptionalTextSchema(max: number): z.ZodType<string> {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= max, createIssue('tooLong', { max }));
}

/** Trimmed text of 1 to `max` characters. */
export function createRequiredTextSchema(max: number): z.ZodType<string> {
  return createOptionalTextSchema(max).refine((text) => text !== '', createIssue('required'));
}
