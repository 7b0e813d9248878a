import { z } from 'zod/v3';

import { emailSchema } from '../account/email';
import { userSchema } from '../account/user';
import { coupleSchema } from '../couple/couple';
import { emptySchema, type CallableTable } from '../shared/callable';
import { idSchema } from '../shared/primitives';

const inviteRequestSchema = z.object({ inviteId: idSchema });
const userReplySchema = z.object({ user: userSchema });

export const invitesCallables = {
  sendInvite: {
    request: inviteRequestSchema.extend({ toEmail: emailSchema }),
    reply: userReplySchema,
    refusals: ['emailUnverified', 'selfInvite', 'alreadyLinked', 'invitePending', 'inviteLimit'],
  },
  cancelInvite: { request: inviteRequestSchema, reply: userReplySchema, refusals: [] },
  acceptInvite: {
    request: inviteRequestSchema,
    reply: userReplySchema.extend({ couple: coupleSchema }),
    refusals: ['emailUnverified', 'inviteUnavailable', 'inviteExpired', 'alreadyLinked'],
  },
  declineInvite: {
    request: inviteRequestSchema.extend({ blocksSender: z.boolean() }),
    reply: emptySchema,
    refusals: ['emailUnverified', 'inviteUnavailable'],
  },
  unblockUser: { request: z.object({ blockedId: idSchema }), reply: emptySchema, refusals: [] },
} as const satisfies CallableTable;
