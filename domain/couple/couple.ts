import { z } from 'zod/v3';

import { coupleIdSchema } from './coupleId';
import { traitsSchema } from '../personality/traits';
import { questionnaireCoupleFields } from '../questionnaire/coupleFields';
import { quizCoupleFields } from '../quiz/coupleFields';
import { reviewDateCoupleFields } from '../reviewDate/coupleFields';
import { rulesCoupleFields } from '../rules/coupleFields';
import { countSchema, idSchema, timestampSchema } from '../shared/primitives';

const memberSchema = z.object({ displayName: z.string(), traits: traitsSchema.nullable() });
export type Member = z.infer<typeof memberSchema>;

/** Holds all that Home shows. Each feature's fields have defaults, which a new couple takes. */
export const coupleSchema = z.object({
  id: coupleIdSchema,
  memberIds: z.tuple([idSchema, idSchema]),
  /** Keyed by user id. A member whose account is deleted has no entry. */
  members: z.record(memberSchema),
  status: z.enum(['active', 'unlinked']),
  linkedAt: timestampSchema,
  unlinkedAt: timestampSchema.nullable(),
  /** Incremented by every write, so that a late reply never replaces a newer snapshot. */
  revision: countSchema,
  ...rulesCoupleFields,
  ...quizCoupleFields,
  ...questionnaireCoupleFields,
  ...reviewDateCoupleFields,
});
export type Couple = z.infer<typeof coupleSchema>;

/** A request names its couple, so that text written for one partner cannot reach another. */
export const coupleRequestSchema = z.object({ coupleId: coupleIdSchema });
export const coupleReplySchema = z.object({ couple: coupleSchema });

export function getPartnerId(couple: Pick<Couple, 'memberIds'>, userId: string): string {
  const [firstId, secondId] = couple.memberIds;
  return firstId === userId ? secondId : firstId;
}
