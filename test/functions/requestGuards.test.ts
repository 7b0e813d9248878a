import { createAccount } from '@/dev/seed/accounts';
import { callAs } from '@/dev/seed/callAs';
import { createCouple } from '@/dev/seed/couples';
import { createQuestions } from '@/dev/seed/quiz';
import { createSubmitRequest } from '@/dev/seed/rules';
import { callables } from '@/domain/callables';

import { getOutcome } from './support/outcomes';

const names = Object.keys(callables);
const getFieldNames = (name) => Object.keys(callables[name].request.shape);

let stranger, couple;
beforeAll(async () => {
  [stranger, couple] = await Promise.all([createAccount(), createCouple()]);
});

describe.each(names)('%s', (name) => {
  test('refuses a signed-out caller', async () => {
    expect(await getOutcome(callAs(null, name, {}))).toBe('signedOut');
  });

  test('refuses malformed requests', async () => {
    const malformedObjects = getFieldNames(name).map((field) => ({ [field]: ['../path'] }));
    for (const request of [null, 'text', [], ...malformedObjects]) {
      expect(await getOutcome(callAs(stranger, name, request))).toBe('invalidRequest');
    }
  });

  test('refuses an oversized request', async () => {
    expect(await getOutcome(callAs(stranger, name, { text: 'x'.repeat(1_100_000) }))).toBe(
      'requestTooLarge',
    );
  });
});

test.each(names.filter((name) => getFieldNames(name).includes('coupleId')))(
  '%s refuses a non-member',
  async (name) => {
    const requestWithEveryField = {
      ...createSubmitRequest(couple.coupleId),
      roundId: 'id',
      questionnaireId: 'id',
      authorId: 'id',
      promptId: 'id',
      topic: 'money',
      reason: '',
      questions: createQuestions(stranger),
      chosenIndex: 0,
      linkedAt: 0,
      lastReviewedAt: 0,
    };
    expect(await getOutcome(callAs(stranger, name, requestWithEveryField))).toBe('notLinked');
  },
);
