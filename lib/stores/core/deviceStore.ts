import { useEffect } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Schema } from '@/domain/shared/primitives';
import { readEntry } from '@/lib/storage/entries';
import { getAreaPrefix, type StorageArea } from '@/lib/storage/keys';
import { scheduleWrite } from '@/lib/storage/writeBuffer';

import { createSessionStore, getSessionScope } from './sessionScope';

export type StorageFault = 'unreadable' | 'unsaved';

interface DeviceEntry<Value> {
  value: Value | null;
  fault: StorageFault | null;
}

interface DeviceStoreOptions<Value> {
  area: StorageArea;
  name: string;
  schema: Schema<Value>;
}

const draftStores: { getState: () => Record<string, DeviceEntry<unknown>> }[] = [];

/** Also true for a draft that could not be written to storage. */
export function hasDraftInMemory(): boolean {
  return draftStores.some((store) =>
    Object.values(store.getState()).some(({ value }) => value !== null),
  );
}

/** The signed-in user's values of one type, keyed by id, in memory and in device storage. */
export class DeviceStore<Value> {
  readonly entries: StoreApi<Record<string, DeviceEntry<Value>>> = createSessionStore({});
  private readonly options: DeviceStoreOptions<Value>;

  constructor(options: DeviceStoreOptions<Value>) {
    this.options = options;
    if (options.area === 'drafts') draftStores.push(this.entries);
  }

  /** Null if the value is absent or not loaded yet. */
  get(id: string): Value | null {
    return this.entries.getState()[id]?.value ?? null;
  }

  /** Reads the value from storage on first use. A damaged entry loads as null, with a fault. */
  async load(id: string): Promise<Value | null> {
    const scope = getSessionScope();
    if (!this.entries.getState()[id]) {
      const entry: DeviceEntry<Value> = await readEntry(this.getKey(id), this.options.schema).then(
        (value) => ({ value, fault: null }),
        () => ({ value: null, fault: 'unreadable' }),
      );
      // A value that was set during the read is newer.
      if (scope.isActive && !this.entries.getState()[id]) this.entries.setState({ [id]: entry });
    }
    return this.get(id);
  }

  /** Null removes the value. `storedValue` is what goes to storage, if that is less than `value`. */
  set(id: string, value: Value | null, storedValue: Value | null = value): void {
    if (!getSessionScope().isActive) return;
    this.entries.setState((entries) => ({ [id]: { value, fault: entries[id]?.fault ?? null } }));
    scheduleWrite(this.getKey(id), storedValue, (isSaved) =>
      this.setFault(id, isSaved ? null : 'unsaved'),
    );
  }

  private setFault(id: string, fault: StorageFault | null): void {
    const entry = this.entries.getState()[id];
    if (entry && entry.fault !== fault) this.entries.setState({ [id]: { ...entry, fault } });
  }

  private getKey(id: string): string {
    const { area, name } = this.options;
    return `${getAreaPrefix(getSessionScope().userId, area)}${name}/${id}`;
  }
}

/** Loads the value and subscribes to a part of it. Undefined until it is loaded. */
export function useDeviceSelector<Value, Selection>(
  store: DeviceStore<Value>,
  id: string,
  select: (value: Value | null) => Selection,
): Selection | undefined {
  useEffect(() => void store.load(id), [store, id]);
  return useStore(store.entries, (entries) => entries[id] && select(entries[id].value));
}

/** Undefined until the value is loaded; null if there is none. */
export function useDeviceValue<Value>(
  store: DeviceStore<Value>,
  id: string,
): Value | null | undefined {
  return useDeviceSelector(store, id, (value) => value);
}

export function useStorageFault<Value>(store: DeviceStore<Value>, id: string): StorageFault | null {
  return useStore(store.entries, (entries) => entries[id]?.fault ?? null);
}
