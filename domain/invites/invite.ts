import dayjs from 'dayjs';
import { z } from 'zod/v3';

import { idSchema, timestampSchema } from '../shared/primitives';

export const DAILY_INVITE_LIMIT = 10;
const INVITE_LIFETIME_HOURS = 7 * 24;

export const inviteSchema = z.object({
  id: idSchema,
  fromUserId: idSchema,
  fromName: z.string(),
  fromEmail: z.string(),
  toEmail: z.string(),
  /** Null while `toEmail` has no account. */
  toUserId: idSchema.nullable(),
  status: z.enum(['pending', 'accepted', 'declined', 'cancelled', 'expired']),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

/** All that the inviter may know of an invite. Its status would reveal the addressee's account. */
export const outgoingInviteSchema = inviteSchema.pick({ id: true, toEmail: true, expiresAt: true });
export type OutgoingInvite = z.infer<typeof outgoingInviteSchema>;

export const blockSchema = z.object({
  blockerId: idSchema,
  blockedId: idSchema,
  blockedName: z.string(),
  blockedEmail: z.string(),
});
export type Block = z.infer<typeof blockSchema>;

export function getInviteExpiry(createdAt: number): number {
  return dayjs(createdAt).add(INVITE_LIFETIME_HOURS, 'hour').valueOf();
}

export function isInviteExpired({ expiresAt }: OutgoingInvite, now: number): boolean {
  return expiresAt <= now;
}
