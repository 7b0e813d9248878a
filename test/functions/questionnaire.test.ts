import { randomUUID } from 'node:crypto';

import { callAs } from '@/dev/seed/callAs';
import { createCouple, unlinkCouple } from '@/dev/seed/couples';
import { startQuestionnaire } from '@/dev/seed/questionnaires';
import { createTemplateAnswer, SAMPLE_HOUSEHOLD } from '@/dev/seed/rules';

import { scanDatabase } from '../emulator/inspection';
import { getOutcome } from './support/outcomes';

let couple, request, secret;
beforeEach(async () => {
  couple = await createCouple();
  request = await startQuestionnaire(couple);
  secret = randomUUID();
});

function submitAnswer(account, body, questionId = 'debts') {
  return callAs(account, 'submitQuestionnaire', {
    ...request,
    items: [createTemplateAnswer(questionId, { body })],
  });
}

test('a topic cannot be started twice', async () => {
  expect(await getOutcome(startQuestionnaire(couple))).toBe('questionnaireOpen');
});

test('an answer from another topic is refused', async () => {
  expect(await getOutcome(submitAnswer(couple.inviter, 'Text', 'pets'))).toBe('invalidRequest');
});

test('simultaneous submissions end in one reveal', async () => {
  const replies = await Promise.all([
    submitAnswer(couple.inviter, 'One'),
    submitAnswer(couple.invitee, 'Two'),
  ]);
  expect(replies.map(({ questionnaire }) => questionnaire.status).sort()).toEqual([
    'open',
    'revealed',
  ]);
});

describe('after one member has submitted', () => {
  beforeEach(() => submitAnswer(couple.inviter, secret));

  test('the answers exist only in a server-only document', async () => {
    expect(await scanDatabase(secret)).toEqual([
      expect.stringContaining('/questionnaireResponses/'),
    ]);
  });

  test('no reply to the partner contains the answers', async () => {
    const replies = [
      await callAs(couple.invitee, 'getPrivateRecords', {}),
      await callAs(couple.invitee, 'startQuestionnaire', {
        ...request,
        topic: 'money',
        household: SAMPLE_HOUSEHOLD,
      }),
      await callAs(couple.invitee, 'cancelQuestionnaire', request),
    ];
    expect(JSON.stringify(replies)).not.toContain(secret);
  });

  test("the author's export contains the answers", async () => {
    expect((await callAs(couple.inviter, 'getPrivateRecords', {})).unrevealedAnswers).toMatchObject(
      [{ body: secret }],
    );
  });

  test("the partner's submission reveals both", async () => {
    const { questionnaire } = await submitAnswer(couple.invitee, 'None');
    expect(questionnaire.responses).toMatchObject({
      [couple.inviter.id]: [{ body: secret }],
      [couple.invitee.id]: [{ body: 'None' }],
    });
  });

  test('answers cannot be changed after the reveal', async () => {
    await submitAnswer(couple.invitee, 'None');
    expect(await getOutcome(submitAnswer(couple.invitee, secret))).toBe('alreadySubmitted');
  });

  test('a revealed questionnaire cannot be cancelled', async () => {
    await submitAnswer(couple.invitee, 'None');
    expect(await getOutcome(callAs(couple.invitee, 'cancelQuestionnaire', request))).toBe(
      'questionnaireClosed',
    );
  });

  test('a cancelled questionnaire takes no answers', async () => {
    await callAs(couple.inviter, 'cancelQuestionnaire', request);
    expect(await getOutcome(submitAnswer(couple.invitee, 'None'))).toBe('questionnaireClosed');
  });

  test.each([
    ['cancelling', () => callAs(couple.invitee, 'cancelQuestionnaire', request)],
    ['unlinking', () => unlinkCouple(couple)],
    ["deleting the partner's account", () => callAs(couple.invitee, 'deleteAccount', {})],
  ])('%s removes the answers', async (_description, runCommand) => {
    await runCommand();
    expect(await scanDatabase(secret)).toEqual([]);
  });
});
