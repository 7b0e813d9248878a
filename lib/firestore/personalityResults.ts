import { paths } from '@/domain/paths';
import { personalityResultSchema, type PersonalityResult } from '@/domain/personality/result';

import { runOwnerWrite, watchDocument } from './documents';
import type { Observer, Unsubscribe } from '../firebase/client';

export function watchPersonalityResult(
  userId: string,
  observer: Observer<PersonalityResult | null>,
): Unsubscribe {
  return watchDocument(
    { path: paths.personalityResult(userId), schema: personalityResultSchema },
    observer,
  );
}

/** Null deletes the result. */
export function writePersonalityResult(
  userId: string,
  result: PersonalityResult | null,
): Promise<void> {
  return runOwnerWrite((transaction, getReference) => {
    const reference = getReference(paths.personalityResult(userId));
    if (result) transaction.set(reference, result);
    else transaction.delete(reference);
  });
}
