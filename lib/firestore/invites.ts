import { blockSchema, inviteSchema, type Block, type Invite } from '@/domain/invites/invite';
import { paths } from '@/domain/paths';

import { watchQuery } from './documents';
import type { Observer, Unsubscribe } from '../firebase/client';

const MAX_INCOMING_INVITES = 20;
const MAX_BLOCKS = 200;

/** Unexpired invites, newest first. */
export function watchIncomingInvites(
  verifiedEmail: string,
  observer: Observer<Invite[]>,
): Unsubscribe {
  return watchQuery(
    {
      path: paths.invites(),
      schema: inviteSchema,
      getConstraints: ({ where, orderBy, limit }) => [
        where('toEmail', '==', verifiedEmail),
        where('status', '==', 'pending'),
        where('expiresAt', '>', Date.now()),
        orderBy('expiresAt', 'desc'),
        limit(MAX_INCOMING_INVITES),
      ],
    },
    observer,
  );
}

export function watchBlocks(userId: string, observer: Observer<Block[]>): Unsubscribe {
  return watchQuery(
    {
      path: paths.blocks(),
      schema: blockSchema,
      getConstraints: ({ where, limit }) => [where('blockerId', '==', userId), limit(MAX_BLOCKS)],
    },
    observer,
  );
}
