import { z } from 'zod/v3';

import { idSchema } from '../shared/primitives';

/** The signed-in account, as Firebase Authentication knows it. */
export const identitySchema = z.object({
  id: idSchema,
  email: z.string(),
  isEmailVerified: z.boolean(),
});
export type Identity = z.infer<typeof identitySchema>;
