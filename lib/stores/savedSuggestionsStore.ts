import type { User } from '@/domain/account/user';
import { paths } from '@/domain/paths';
import { situationRequestSchema, type SituationRequest } from '@/domain/situations/request';

import { CACHE_BUDGETS } from './cacheBudgets';
import { deleteSituationRequest, saveSituationRequest } from '../firestore/situationRequests';
import { CachedCollection } from './core/cachedCollection';
import { applyKnownWrite, mergeDocuments } from './core/collectionSnapshot';

export const savedSuggestions = new CachedCollection<User, SituationRequest>({
  name: 'situationRequests',
  schema: situationRequestSchema,
  getPath: paths.situationRequests,
  getRevision: (user) => user.situationRequestsRevision,
  getBudgetBytes: () => CACHE_BUDGETS.situationRequests,
});

export function saveSuggestion(request: SituationRequest): Promise<void> {
  return savedSuggestions.update(request.userId, async (snapshot) => {
    const revision = await saveSituationRequest(request);
    const documents = mergeDocuments(snapshot.documents, [{ ...request, saved: true, revision }]);
    return applyKnownWrite(snapshot, documents, revision);
  });
}

export function deleteSuggestion(request: SituationRequest): Promise<void> {
  return savedSuggestions.update(request.userId, async (snapshot) => {
    const revision = await deleteSituationRequest(request);
    const documents = snapshot.documents.filter(({ id }) => id !== request.id);
    return applyKnownWrite(snapshot, documents, revision);
  });
}
