import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getCoupleIds } from '@/domain/account/user';
import { coupleSchema, type Couple } from '@/domain/couple/couple';

import { watchCouple } from '../firestore/couples';
import { DeviceStore } from './core/deviceStore';
import { getSessionScope } from './core/sessionScope';
import { useBackgroundListener } from './core/useBackgroundListener';
import { users, useUser } from './userStore';

export const couples = new DeviceStore<Couple>({
  area: 'cache',
  name: 'couples',
  schema: coupleSchema,
});

/** Ignores a reply that is not newer than the last snapshot. */
export function applyCouple(couple: Couple | null): void {
  if (couple && couple.revision > (couples.get(couple.id)?.revision ?? 0))
    couples.set(couple.id, couple);
}

export function useCoupleListener(coupleId: string): void {
  useBackgroundListener(coupleId, watchCouple, applyCouple);
}

/** Null if `coupleId` is null, or the couple has not reached this device yet. */
export function useCouple(coupleId: string | null): Couple | null {
  return useStore(couples.entries, (entries) =>
    coupleId ? (entries[coupleId]?.value ?? null) : null,
  );
}

export function useActiveCouple(): Couple | null {
  const couple = useCouple(useUser().coupleId);
  return couple?.status === 'active' ? couple : null;
}

/** Most recent first, without those that have not reached this device yet. */
export function usePastCouples(): Couple[] {
  const { pastCoupleIds } = useUser();
  return useStore(
    couples.entries,
    useShallow((entries) => pastCoupleIds.flatMap((id) => entries[id]?.value ?? [])),
  );
}

/** Divides a collection's storage budget among the user's active and past couples. */
export function getBudgetPerCouple(totalBytes: number): number {
  const user = users.get(getSessionScope().userId);
  return totalBytes / Math.max(1, user ? getCoupleIds(user).length : 0);
}
