import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { DeviceStore } from './deviceStore';

export interface DraftSource<Draft> {
  getDraft: () => Draft;
  subscribe: (onChange: () => void) => () => void;
}

export interface DraftHandle<Draft> extends DraftSource<Draft> {
  update: (change: (draft: Draft) => Draft) => void;
}

/** `initialDraft` stands in for a missing draft, and is not stored until the first change. */
export function createDraftHandle<Draft>(
  store: DeviceStore<Draft>,
  id: string,
  initialDraft: Draft,
): DraftHandle<Draft> {
  const getDraft = (): Draft => store.get(id) ?? initialDraft;
  return {
    getDraft,
    subscribe: store.entries.subscribe,
    update: (change) => store.set(id, change(getDraft())),
  };
}

/** Renders only when the selection changes shallowly, so a keystroke renders one card. */
export function useDraftSelector<Draft, Selection>(
  { getDraft, subscribe }: DraftSource<Draft>,
  select: (draft: Draft) => Selection,
): Selection {
  const selectShallow = useShallow(select);
  return useSyncExternalStore(subscribe, () => selectShallow(getDraft()));
}
