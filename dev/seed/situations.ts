import { randomUUID } from 'node:crypto';

import { getCurrentUsage } from '@/domain/account/usage';
import { userSchema } from '@/domain/account/user';
import type { CallableRequest } from '@/domain/callables';
import { paths } from '@/domain/paths';
import { incrementRevision } from '@/domain/shared/revision';
import type { SituationInputs } from '@/domain/situations/definition';
import { FieldValue } from 'firebase-admin/firestore';

import type { Account } from './accounts';
import { adminDatabase } from './adminDatabase';
import { callAs } from './callAs';

export function createGiftRequest(
  inputs: SituationInputs = {},
): CallableRequest<'generateSuggestion'> {
  return {
    requestId: randomUUID(),
    kind: 'gift',
    language: 'en',
    inputs: {
      recipient: 'partner',
      occasion: 'Birthday',
      budget: '5000',
      interests: '',
      ...inputs,
    },
    isSafetyConcernDismissed: false,
  };
}

export async function setSuggestionCount({ id }: Account, suggestionCount: number): Promise<void> {
  await adminDatabase
    .doc(paths.usage(id))
    .set({ ...getCurrentUsage(null, Date.now()), suggestionCount });
}

/** Generates a gift suggestion and saves it, as the app does. Resolves to the request's id. */
export async function createSavedSuggestion(
  account: Account,
  inputs?: SituationInputs,
): Promise<string> {
  const { request } = await callAs(account, 'generateSuggestion', createGiftRequest(inputs));
  const userReference = adminDatabase.doc(paths.user(account.id));
  const user = userSchema.parse((await userReference.get()).data());
  const situationRequestsRevision = incrementRevision(user.situationRequestsRevision);
  await adminDatabase
    .batch()
    .update(adminDatabase.doc(paths.situationRequest(request)), {
      saved: true,
      expiresAt: FieldValue.delete(),
      revision: situationRequestsRevision.revision,
    })
    .update(userReference, { situationRequestsRevision })
    .commit();
  return request.id;
}
