import { paths } from '@/domain/paths';
import { FieldValue } from 'firebase-admin/firestore';

import { getDatabase, rewriteDocuments } from '../shared/database';

/** Removes the member's revealed answers. Unlinking has already removed the unrevealed ones. */
export function purgeQuestionnaireResponses(coupleId: string, memberId: string): Promise<void> {
  const questionnaires = getDatabase().collection(paths.questionnaires(coupleId)).select();
  return rewriteDocuments(questionnaires, () => ({
    [`responses.${memberId}`]: FieldValue.delete(),
  }));
}
