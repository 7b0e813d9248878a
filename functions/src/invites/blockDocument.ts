import { paths } from '@/domain/paths';
import type { Query } from 'firebase-admin/firestore';

import { getDatabase } from '../shared/database';

export function getBlockPath(blockerId: string, blockedId: string): string {
  return `${paths.blocks()}/${blockerId}_${blockedId}`;
}

export function queryBlocks(role: 'blockerId' | 'blockedId', userId: string): Query {
  return getDatabase().collection(paths.blocks()).where(role, '==', userId);
}
