import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

import type { Schema } from '@/domain/shared/primitives';

/** Changing this requires a migration of drafts; see docs/data-and-security.md. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: z.unknown() });

/** Null if `key` is absent. Rejects if the entry is damaged or fails `schema`. */
export async function readEntry<Value>(key: string, schema: Schema<Value>): Promise<Value | null> {
  const json = await AsyncStorage.getItem(key);
  return json === null ? null : schema.parse(envelopeSchema.parse(JSON.parse(json)).value);
}

/** A null `value` removes the entry. */
export function writeEntry(key: string, value: unknown): Promise<void> {
  if (value === null) return AsyncStorage.removeItem(key);
  return AsyncStorage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
}

export async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Removes the entries under `prefix`, except those under `keptPrefix`. */
export async function removeEntries(prefix: string, keptPrefix?: string): Promise<void> {
  const keys = await listKeys(prefix);
  const removedKeys = keys.filter((key) => !keptPrefix || !key.startsWith(keptPrefix));
  if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
}
