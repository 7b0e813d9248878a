import { paths } from '@/domain/paths';
import { RefusalError } from '@/domain/refusal';
import { DAY_MS } from '@/domain/shared/time';
import { reserveAllowance, settleAllowance } from '@/domain/situations/allowance';
import type { ModelReply } from '@/domain/situations/modelReply';
import {
  getRequestDeadline,
  situationRequestSchema,
  type SituationRequest,
} from '@/domain/situations/request';
import { isEqual } from 'es-toolkit';

import { readUsage, writeUsage } from '../account/usageDocument';
import { requireUser } from '../account/userDocument';
import {
  getDatabase,
  readDocument,
  rewriteDocuments,
  updateDocument,
  writeDocument,
} from '../shared/database';

const UNSAVED_LIFETIME_MS = 30 * DAY_MS;

function hasSameContent(stored: SituationRequest, retry: SituationRequest): boolean {
  return (
    stored.kind === retry.kind &&
    stored.language === retry.language &&
    (stored.hasSafetyConcern || isEqual(stored.inputs, retry.inputs))
  );
}

/** Stores the pending `request` and reserves allowance. On a retry, returns the stored request. */
export function reserveRequest(request: SituationRequest): Promise<SituationRequest | null> {
  const path = paths.situationRequest(request);
  return getDatabase().runTransaction(async (transaction) => {
    const [storedRequest, usage] = await Promise.all([
      readDocument(transaction, path, situationRequestSchema),
      readUsage(transaction, request.userId),
      requireUser(transaction, request.userId),
    ]);
    if (!storedRequest) {
      writeUsage(transaction, request.userId, reserveAllowance(usage, request));
      const expiresAt = new Date(request.createdAt + UNSAVED_LIFETIME_MS);
      writeDocument(transaction, path, { ...request, expiresAt });
      return null;
    }
    if (!hasSameContent(storedRequest, request)) throw new RefusalError('idConflict');
    if (storedRequest.status === 'pending' && Date.now() > getRequestDeadline(storedRequest)) {
      updateDocument<SituationRequest>(transaction, path, { status: 'failed' });
      return { ...storedRequest, status: 'failed' };
    }
    return storedRequest;
  });
}

/** Stores the model's `reply`, which is null after a failure. A safety concern removes the text. */
export function settleRequest(
  request: SituationRequest,
  reply: ModelReply | null,
): Promise<SituationRequest> {
  const path = paths.situationRequest(request);
  const hasSafetyConcern = reply === 'safetyConcern';
  const suggestion = hasSafetyConcern ? null : reply;
  const result = {
    status: suggestion ? 'succeeded' : 'failed',
    inputs: hasSafetyConcern ? null : request.inputs,
    suggestion,
    hasSafetyConcern,
  } as const;
  return getDatabase().runTransaction(async (transaction) => {
    // The request or the account may have been deleted during the call; neither is recreated.
    const [storedRequest, usage] = await Promise.all([
      readDocument(transaction, path, situationRequestSchema),
      readUsage(transaction, request.userId),
      requireUser(transaction, request.userId),
    ]);
    writeUsage(
      transaction,
      request.userId,
      settleAllowance(usage, request.id, suggestion !== null),
    );
    if (storedRequest) updateDocument<SituationRequest>(transaction, path, result);
    return { ...request, ...result };
  });
}

/** A failed request may hold the text that a later attempt was flagged for. */
export function removeInputsOfFailedRequests(userId: string): Promise<void> {
  const requests = getDatabase().collection(paths.situationRequests(userId));
  return rewriteDocuments(requests.where('status', '==', 'failed'), () => ({ inputs: null }));
}
