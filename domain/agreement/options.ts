import { z } from 'zod/v3';

import { LANGUAGES } from '../shared/language';
import { createOptionalTextSchema } from '../shared/text';

export const LEGAL_NAME_MAX_LENGTH = 80;
export const LANGUAGE_MODES = [...LANGUAGES, 'both'] as const;

export const agreementOptionsSchema = z.object({
  languageMode: z.enum(LANGUAGE_MODES),
  /** In the order of `Couple.memberIds`. An empty name leaves a line to fill in by hand. */
  legalNames: z.array(createOptionalTextSchema(LEGAL_NAME_MAX_LENGTH)).length(2),
  includesSchedules: z.boolean(),
});
export type AgreementOptions = z.infer<typeof agreementOptionsSchema>;
