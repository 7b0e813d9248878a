import { z } from 'zod/v3';

export const coupleIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}_[A-Za-z0-9-]{1,128}$/);

/** Security rules read membership from this id, and relinking finds the same document by it. */
export function createCoupleId(firstUserId: string, secondUserId: string): string {
  return [firstUserId, secondUserId].sort().join('_');
}
