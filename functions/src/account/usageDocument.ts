import { getCurrentUsage, usageSchema, type Usage } from '@/domain/account/usage';
import { paths } from '@/domain/paths';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument, writeDocument } from '../shared/database';

export async function readUsage(transaction: Transaction, userId: string): Promise<Usage> {
  const storedUsage = await readDocument(transaction, paths.usage(userId), usageSchema);
  return getCurrentUsage(storedUsage, Date.now());
}

export function writeUsage(transaction: Transaction, userId: string, usage: Usage): void {
  writeDocument(transaction, paths.usage(userId), usage);
}
