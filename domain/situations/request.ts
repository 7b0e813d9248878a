import { z } from 'zod/v3';

import { situationKindSchema } from './definitions';
import { languageSchema } from '../shared/language';
import { countSchema, idSchema, timestampSchema } from '../shared/primitives';

// Each layer outlasts the one that it waits for.
export const MODEL_TIMEOUT_MS = 40_000;
export const FUNCTION_TIMEOUT_MS = 60_000;
export const CLIENT_TIMEOUT_MS = 70_000;

const suggestionEntrySchema = z.object({
  label: z.string(),
  heading: z.string(),
  body: z.string(),
});
export type SuggestionEntry = z.infer<typeof suggestionEntrySchema>;

const suggestionSchema = z.object({
  title: z.string(),
  summary: z.string(),
  entries: z.array(suggestionEntrySchema),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

/** Until it is saved, the document also has `expiresAt`, which only the TTL policy reads. */
export const situationRequestSchema = z.object({
  id: idSchema,
  userId: idSchema,
  kind: situationKindSchema,
  language: languageSchema,
  /** Null if the text raised a safety concern, even a dismissed one. */
  inputs: z.record(z.string()).nullable(),
  status: z.enum(['pending', 'succeeded', 'failed']),
  suggestion: suggestionSchema.nullable(),
  /** The model flagged the text. Stored, so that a lost reply still leads to help. */
  hasSafetyConcern: z.boolean(),
  saved: z.boolean(),
  createdAt: timestampSchema,
  /** 0 until saved, which keeps unsaved requests out of the synced collection. */
  revision: countSchema,
});
export type SituationRequest = z.infer<typeof situationRequestSchema>;

/** After this time no function is working on the request, so `pending` means failed. */
export function getRequestDeadline({ createdAt }: Pick<SituationRequest, 'createdAt'>): number {
  return createdAt + FUNCTION_TIMEOUT_MS;
}
