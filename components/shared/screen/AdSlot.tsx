import { useSyncExternalStore, type ReactNode } from 'react';

import { isKeyboardVisible, subscribeToKeyboard } from '@/lib/platform/keyboard';
import { getServices } from '@/lib/services';

/** Takes no space while the keyboard is open, or if the entry point handed in no banner. */
export function AdSlot(): ReactNode {
  const { AdBanner } = getServices();
  const isHidden = useSyncExternalStore(subscribeToKeyboard, isKeyboardVisible);
  return AdBanner && !isHidden ? <AdBanner /> : null;
}
