import { useEffect } from 'react';
import { z } from 'zod/v3';

import type { Couple } from '@/domain/couple/couple';
import { getOutcomeIds } from '@/domain/couple/outcomes';
import { idSchema } from '@/domain/shared/primitives';

import { DeviceStore, useDeviceValue } from './core/deviceStore';

/** Keyed by couple id. Kept on the device, so that a partner gets no read receipt. */
const seenOutcomeIds = new DeviceStore({
  area: 'cache',
  name: 'seenOutcomeIds',
  schema: z.array(idSchema),
});

/** What a couple had completed when it first reached this device is not news. */
export function useSeenOutcomesBaseline(couple: Couple): void {
  const isMissing = useDeviceValue(seenOutcomeIds, couple.id) === null;
  useEffect(() => {
    if (isMissing) seenOutcomeIds.set(couple.id, getOutcomeIds(couple));
  }, [isMissing, couple]);
}

export function useUnseenOutcomeIds(couple: Couple): string[] {
  const seenIds = useDeviceValue(seenOutcomeIds, couple.id);
  return seenIds ? getOutcomeIds(couple).filter((id) => !seenIds.includes(id)) : [];
}

/** Also drops the ids that are no longer outcomes, so that the entry does not grow. */
export function markOutcomeSeen(couple: Couple, outcomeId: string): void {
  const seenIds = [...(seenOutcomeIds.get(couple.id) ?? []), outcomeId];
  seenOutcomeIds.set(
    couple.id,
    getOutcomeIds(couple).filter((id) => seenIds.includes(id)),
  );
}
