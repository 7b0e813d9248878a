import { createAccount, takePersonalityTest } from '@/dev/seed/accounts';
import { adminDatabase } from '@/dev/seed/adminDatabase';
import { callAs } from '@/dev/seed/callAs';
import { createCouple, fetchCouple, linkAccounts, unlinkCouple } from '@/dev/seed/couples';
import { startRound } from '@/dev/seed/quiz';
import { agreeOnVersion, createCustomAnswer, submitProposal } from '@/dev/seed/rules';

import { fetchData, waitForDocument } from '../emulator/inspection';
import { getOutcome } from './support/outcomes';

const NEUTRAL_ANSWERS = Array(10).fill(3);

let couple, coupleId, inviter, invitee;
beforeEach(async () => {
  couple = await createCouple();
  ({ coupleId, inviter, invitee } = couple);
});

async function waitForInviter(isExpected, id = coupleId) {
  const { members } = await waitForDocument(`couples/${id}`, (data) =>
    isExpected(data.members[inviter.id]),
  );
  return members[inviter.id];
}

describe('traits', () => {
  test('reach the couple if the test was taken before linking', async () => {
    const user = await createAccount();
    await takePersonalityTest(user, NEUTRAL_ANSWERS);
    const newCouple = await linkAccounts(user, await createAccount());
    expect((await fetchCouple(newCouple.coupleId)).members[user.id].traits.openness).toBe(50);
  });

  test('reach the couple, without the answers, if the test is taken after linking', async () => {
    await takePersonalityTest(inviter, NEUTRAL_ANSWERS);
    expect(Object.keys(await waitForInviter(({ traits }) => traits)).sort()).toEqual([
      'displayName',
      'traits',
    ]);
  });

  test('leave the couple when the result is removed', async () => {
    await takePersonalityTest(inviter, NEUTRAL_ANSWERS);
    await waitForInviter(({ traits }) => traits);
    await adminDatabase.doc(`users/${inviter.id}/personalityResults/latest`).delete();
    expect(await waitForInviter(({ traits }) => !traits)).toEqual({
      displayName: 'Hana',
      traits: null,
    });
  });

  test('leave the couple on unlinking', async () => {
    await takePersonalityTest(inviter, NEUTRAL_ANSWERS);
    await waitForInviter(({ traits }) => traits);
    await unlinkCouple(couple);
    expect((await fetchCouple(coupleId)).members[inviter.id].traits).toBeNull();
  });
});

describe('unlinkCouple', () => {
  test('makes both users solo, with the couple as a past one', async () => {
    await unlinkCouple(couple);
    for (const { id } of [inviter, invitee]) {
      expect(await fetchData(`users/${id}`)).toMatchObject({
        coupleId: null,
        pastCoupleIds: [coupleId],
      });
    }
  });

  test('withdraws the pending proposal', async () => {
    const { proposalId } = await submitProposal(couple);
    await unlinkCouple(couple);
    expect((await fetchData(`couples/${coupleId}/ruleProposals/${proposalId}`)).status).toBe(
      'withdrawn',
    );
  });

  test('cancels the open round', async () => {
    const { roundId } = await startRound(couple);
    await unlinkCouple(couple);
    expect((await fetchData(`couples/${coupleId}/quizRounds/${roundId}`)).status).toBe('cancelled');
  });

  test('makes the couple read-only', async () => {
    await unlinkCouple(couple);
    expect(await getOutcome(submitProposal(couple))).toBe('notLinked');
  });

  test('keeps a later rename from the former partner', async () => {
    await unlinkCouple(couple);
    const newCouple = await linkAccounts(inviter, await createAccount());
    await adminDatabase.doc(`users/${inviter.id}`).update({ displayName: 'Renamed' });
    await waitForInviter(({ displayName }) => displayName === 'Renamed', newCouple.coupleId);
    expect((await fetchCouple(coupleId)).members[inviter.id].displayName).toBe('Hana');
  });

  test('a late retry does not end a relink', async () => {
    const { linkedAt } = await fetchCouple(coupleId);
    await unlinkCouple(couple);
    await linkAccounts(invitee, inviter);
    expect(await getOutcome(callAs(inviter, 'unlinkCouple', { coupleId, linkedAt }))).toBe(
      'idConflict',
    );
  });
});

test('relinking continues the version numbers', async () => {
  await agreeOnVersion(couple);
  await unlinkCouple(couple);
  const relinkedCouple = await linkAccounts(invitee, inviter);
  const version = await agreeOnVersion(relinkedCouple, {
    baseVersionNo: 1,
    items: [createCustomAnswer('Again', 'We start over.')],
  });
  expect(version).toMatchObject({ coupleId, versionNo: 2 });
});
