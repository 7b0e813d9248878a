import { z } from 'zod/v3';

import { normalizeInput } from '../shared/text';
import { createParsedTextSchema } from '../shared/validation';

const EMAIL_MAX_LENGTH = 254;
const normalizedEmailSchema = z.string().max(EMAIL_MAX_LENGTH).pipe(z.string().email());

export function parseEmail(text: string): string | null {
  return normalizedEmailSchema.safeParse(normalizeInput(text)).data ?? null;
}

export const emailSchema = createParsedTextSchema(parseEmail, 'emailFormat');
