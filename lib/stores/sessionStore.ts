import { create } from 'zustand';

import type { Identity } from '@/domain/account/identity';

interface SessionState {
  /** From device storage at launch, so that Home never waits for the network. */
  identity: Identity | null;
  /** Firebase Authentication has confirmed `identity`, so listeners may start. */
  isConfirmed: boolean;
  /** Why the server has no profile for `identity`. Null if it has one, or has not answered. */
  profileAbsence: 'notCreated' | 'deleted' | null;
  isDeletingAccount: boolean;
  /** The previous session ended without the user asking. */
  hasExpired: boolean;
}

export const SIGNED_OUT_STATE: SessionState = {
  identity: null,
  isConfirmed: false,
  profileAbsence: null,
  isDeletingAccount: false,
  hasExpired: false,
};

export const useSessionStore = create<SessionState>(() => SIGNED_OUT_STATE);

export function useIdentity(): Identity | null {
  return useSessionStore(({ identity }) => identity);
}
