import { z } from 'zod/v3';

import { GENDERS } from './profile';
import { coupleIdSchema } from '../couple/coupleId';
import { outgoingInviteSchema } from '../invites/invite';
import { countSchema, idSchema, timestampSchema } from '../shared/primitives';
import { collectionRevisionSchema } from '../shared/revision';

/** The fields with which the owner creates `users/{id}`. */
const newUserSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  birthYear: z.number().int(),
  gender: z.enum(GENDERS),
  createdAt: timestampSchema,
});
export type NewUser = z.infer<typeof newUserSchema>;

export const userSchema = newUserSchema.extend({
  /** Written by the owner, together with each saved or deleted suggestion. */
  situationRequestsRevision: collectionRevisionSchema,
  coupleId: coupleIdSchema.nullable().default(null),
  /** Unlinked couples, most recent first. */
  pastCoupleIds: z.array(coupleIdSchema).default([]),
  outgoingInvite: outgoingInviteSchema.nullable().default(null),
  /** Incremented by every server write, so that a late reply never replaces a newer snapshot. */
  revision: countSchema.default(0),
});
export type User = z.infer<typeof userSchema>;

/** The active couple, if any, and then the past ones. */
export function getCoupleIds({ coupleId, pastCoupleIds }: User): string[] {
  return coupleId ? [coupleId, ...pastCoupleIds] : pastCoupleIds;
}
