import { onDocumentWritten } from 'firebase-functions/firestore';

import { syncMember } from '../couple/member';

export const onPersonalityResultWrite = onDocumentWritten(
  { document: 'users/{userId}/personalityResults/latest', retry: true },
  ({ params }) => syncMember(params.userId),
);
