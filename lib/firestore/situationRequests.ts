import type { DocumentReference, Transaction } from 'firebase/firestore';

import { userSchema } from '@/domain/account/user';
import { paths } from '@/domain/paths';
import {
  incrementRevision,
  invalidateRevision,
  type CollectionRevision,
} from '@/domain/shared/revision';
import { situationRequestSchema, type SituationRequest } from '@/domain/situations/request';

import { runOwnerWrite, watchDocument } from './documents';
import { loadFirebase, type Observer, type Unsubscribe } from '../firebase/client';

type RequestKey = Pick<SituationRequest, 'userId' | 'id'>;

/** Runs `write` together with a change of the collection's revision, and resolves to that revision. */
function writeWithRevision(
  request: RequestKey,
  getNextRevision: (current: CollectionRevision) => CollectionRevision,
  write: (transaction: Transaction, reference: DocumentReference, revision: number) => void,
): Promise<number> {
  return runOwnerWrite(async (transaction, getReference) => {
    const userReference = getReference(paths.user(request.userId));
    const user = userSchema.parse((await transaction.get(userReference)).data());
    const situationRequestsRevision = getNextRevision(user.situationRequestsRevision);
    transaction.update(userReference, { situationRequestsRevision });
    write(
      transaction,
      getReference(paths.situationRequest(request)),
      situationRequestsRevision.revision,
    );
    return situationRequestsRevision.revision;
  });
}

export function watchSituationRequest(
  request: RequestKey,
  observer: Observer<SituationRequest | null>,
): Unsubscribe {
  return watchDocument(
    { path: paths.situationRequest(request), schema: situationRequestSchema },
    observer,
  );
}

export async function saveSituationRequest(request: RequestKey): Promise<number> {
  const { firestoreSdk } = await loadFirebase();
  return writeWithRevision(request, incrementRevision, (transaction, reference, revision) => {
    transaction.update(reference, { saved: true, expiresAt: firestoreSdk.deleteField(), revision });
  });
}

export function deleteSituationRequest(request: RequestKey): Promise<number> {
  return writeWithRevision(request, invalidateRevision, (transaction, reference) => {
    transaction.delete(reference);
  });
}
