import type { User } from '@/domain/account/user';
import { paths } from '@/domain/paths';
import { situationRequestSchema, type SituationRequest } from '@/domain/situations/request';

import { CACHE_BUDGETS } from './cacheBudgets';
import { deleteSituationRequest, saveSituationRequest } from '../firestore/situationRequests';
import { CachedCollection } from './core/cachedCollection';
import { mergeDocuments, type CollectionSnapshot } from './core/collectionSnapshot';

export const savedSuggestions = new CachedCollection<User, SituationRequest>({
  name: 'situationRequests',
  schema: situationRequestSchema,
  getPath: paths.situationRequests,
  getRevision: (user) => user.situationRequestsRevision,
  getBudgetBytes: () => CACHE_BUDGETS.situationRequests,
});

type Snapshot = CollectionSnapshot<SituationRequest>;

/** If this device's write is the only change since the last sync, there is nothing to fetch. */
function applyOwnWrite(
  snapshot: Snapshot,
  documents: SituationRequest[],
  revision: number,
): Snapshot {
  const isOnlyChange = revision === snapshot.syncedRevision + 1;
  return {
    ...snapshot,
    documents,
    syncedRevision: isOnlyChange ? revision : snapshot.syncedRevision,
  };
}

export function saveSuggestion(request: SituationRequest): Promise<void> {
  return savedSuggestions.update(request.userId, async (snapshot) => {
    const revision = await saveSituationRequest(request);
    const documents = mergeDocuments(snapshot.documents, [{ ...request, saved: true, revision }]);
    return applyOwnWrite(snapshot, documents, revision);
  });
}

export function deleteSuggestion(request: SituationRequest): Promise<void> {
  return savedSuggestions.update(request.userId, async (snapshot) => {
    const revision = await deleteSituationRequest(request);
    const documents = snapshot.documents.filter(({ id }) => id !== request.id);
    return applyOwnWrite(snapshot, documents, revision);
  });
}
