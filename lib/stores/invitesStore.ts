import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { Block, Invite } from '@/domain/invites/invite';

import type { Observer } from '../firebase/client';
import { watchBlocks, watchIncomingInvites } from '../firestore/invites';
import { useLiveValue, type Loadable } from './core/loadable';
import { createSessionStore } from './core/sessionScope';
import { useBackgroundListener } from './core/useBackgroundListener';
import { useIdentity } from './sessionStore';
import { useUser } from './userStore';

const invitesStore = createSessionStore<{ incomingInvites: Invite[] }>({ incomingInvites: [] });

function setIncomingInvites(incomingInvites: Invite[]): void {
  invitesStore.setState({ incomingInvites });
}

/** Listens only while the user is solo and verified. */
export function useIncomingInvitesListener(): void {
  const identity = useIdentity();
  const { coupleId } = useUser();
  const email = identity?.isEmailVerified && !coupleId ? identity.email : null;
  useBackgroundListener(email, watchIncomingInvites, setIncomingInvites);
  useEffect(() => () => setIncomingInvites([]), [email]);
}

export function useIncomingInvites(): Invite[] {
  return useStore(invitesStore, ({ incomingInvites }) => incomingInvites);
}

export function useBlocks(): Loadable<Block[]> {
  const { id } = useUser();
  return useLiveValue(
    useCallback((observer: Observer<Block[]>) => watchBlocks(id, observer), [id]),
  );
}
