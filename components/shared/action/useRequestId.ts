import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Returns a function that gives the id for a request with `contentKey`. The id stays the same while
 * the key does, so that the server recognizes a retry.
 */
export function useRequestId(): (contentKey: string | number) => string {
  const latest = useRef<{ contentKey: string | number; id: string }>(null);
  return (contentKey) => {
    if (latest.current?.contentKey !== contentKey)
      latest.current = { contentKey, id: randomUUID() };
    return latest.current.id;
  };
}
