import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { markOutcomeSeen, useUnseenOutcomeIds } from '@/lib/stores/outcomesStore';

import { useCoupleContext } from './CoupleContext';

/** Takes the card for `outcomeId` off Home once this screen has focus. Renders nothing. */
export function SeenOutcomeMarker({ outcomeId }: { outcomeId: string }): null {
  const { couple } = useCoupleContext();
  const isUnseen = useUnseenOutcomeIds(couple).includes(outcomeId);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isUnseen && isFocused) markOutcomeSeen(couple, outcomeId);
  }, [isUnseen, isFocused, couple, outcomeId]);
  return null;
}
