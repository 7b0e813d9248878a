import { z } from 'zod/v3';

import { situationKindSchema } from './definitions';
import { CLIENT_TIMEOUT_MS, situationRequestSchema } from './request';
import { userSchema } from '../account/user';
import { emptySchema, type CallableTable } from '../shared/callable';
import { languageSchema } from '../shared/language';
import { idSchema } from '../shared/primitives';

export const situationsCallables = {
  generateSuggestion: {
    request: z.object({
      requestId: idSchema,
      kind: situationKindSchema,
      language: languageSchema,
      /** Checked against the schema of `kind` by the function. */
      inputs: z.record(z.string()),
      /** The user has seen the help page and reported a false alarm. */
      isSafetyConcernDismissed: z.boolean(),
    }),
    reply: z.object({ request: situationRequestSchema }),
    refusals: ['suggestionLimit', 'safetyConcern'],
    timeoutMs: CLIENT_TIMEOUT_MS,
  },
  deleteSituationRequests: {
    request: emptySchema,
    reply: z.object({ user: userSchema }),
    refusals: [],
  },
} as const satisfies CallableTable;
