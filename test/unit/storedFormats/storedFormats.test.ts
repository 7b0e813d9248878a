import AsyncStorage from '@react-native-async-storage/async-storage';

import { usageSchema } from '@/domain/account/usage';
import { userSchema } from '@/domain/account/user';
import { coupleSchema } from '@/domain/couple/couple';
import { blockSchema, inviteSchema } from '@/domain/invites/invite';
import { personalityResultSchema } from '@/domain/personality/result';
import {
  privateResponseSchema,
  questionnaireDraftSchema,
  questionnaireSchema,
} from '@/domain/questionnaire/questionnaire';
import { quizDraftSchema } from '@/domain/quiz/questionInput';
import { quizRoundSchema } from '@/domain/quiz/round';
import { ruleDraftSchema } from '@/domain/rules/draft';
import { ruleProposalSchema } from '@/domain/rules/proposal';
import { situationRequestSchema } from '@/domain/situations/request';
import { readEntry } from '@/lib/storage/entries';

// Captured from release 1.0.0. Never edit it: if a test here fails, users need a migration.
import version1 from './version1.json';

jest.mock('@react-native-async-storage/async-storage', () => ({ getItem: jest.fn() }));

test.each([
  ['users', userSchema],
  ['personalityResults', personalityResultSchema],
  ['situationRequests', situationRequestSchema],
  ['usage', usageSchema],
  ['invites', inviteSchema],
  ['blocks', blockSchema],
  ['couples', coupleSchema],
  ['ruleProposals', ruleProposalSchema],
  ['quizRounds', quizRoundSchema],
  ['questionnaires', questionnaireSchema],
  ['questionnaireResponses', privateResponseSchema],
])('a version 1 document of %s opens whole', (collection, schema) => {
  const document = version1.firestore[collection];
  expect(schema.parse(document)).toMatchObject(document);
});

test.each([
  ['rules', ruleDraftSchema],
  ['quiz', quizDraftSchema],
  ['questionnaires', questionnaireDraftSchema],
])('a version 1 draft of %s opens whole', async (name, schema) => {
  const entry = version1.drafts[name];
  AsyncStorage.getItem.mockResolvedValue(JSON.stringify(entry));
  expect(await readEntry('key', schema)).toMatchObject(entry.value);
});
