import { isInviteExpired, type OutgoingInvite } from '@/domain/invites/invite';
import { useUser } from '@/lib/stores/userStore';

import { useNow } from '../shared/useNow';

/** The user's outgoing invite, unless it has expired. */
export function usePendingInvite(): OutgoingInvite | null {
  const { outgoingInvite } = useUser();
  const now = useNow();
  return outgoingInvite && !isInviteExpired(outgoingInvite, now) ? outgoingInvite : null;
}
