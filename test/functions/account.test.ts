import { randomUUID } from 'node:crypto';

import { callAuthApi, createAccount } from '@/dev/seed/accounts';
import { adminDatabase } from '@/dev/seed/adminDatabase';
import { callAs } from '@/dev/seed/callAs';
import { createCouple, sendInvite, unlinkCouple } from '@/dev/seed/couples';
import { playRound } from '@/dev/seed/quiz';
import { agreeOnVersion } from '@/dev/seed/rules';
import { seedHistory } from '@/dev/seed/sampleData';
import { createGiftRequest, createSavedSuggestion } from '@/dev/seed/situations';

import { fetchCollection, fetchData, scanDatabase, waitForDocument } from '../emulator/inspection';
import { getOutcome } from './support/outcomes';

const deleteAccount = (account) => callAs(account, 'deleteAccount', {});

describe('after a member of a couple with history deletes their account', () => {
  let couplePath, deleted, partner, versionsBefore;
  const fetchVersions = async () =>
    (await fetchCollection(`${couplePath}/ruleProposals`)).filter(({ versionNo }) => versionNo);

  beforeAll(async () => {
    const couple = await createCouple({ displayName: randomUUID().slice(0, 18) });
    ({ inviter: deleted, invitee: partner } = couple);
    couplePath = `couples/${couple.coupleId}`;
    await seedHistory(couple);
    await createSavedSuggestion(deleted);
    versionsBefore = await fetchVersions();
    await deleteAccount(deleted);
  });

  test.each(['email', 'displayName'])('no document holds their %s', async (field) => {
    expect(await scanDatabase(deleted[field])).toEqual([]);
  });

  test('their own documents are gone', async () => {
    expect(await adminDatabase.doc(`users/${deleted.id}`).listCollections()).toEqual([]);
    expect(await fetchData(`usage/${deleted.id}`)).toBeUndefined();
  });

  test('the versions are unchanged', async () => {
    expect(await fetchVersions()).toEqual(versionsBefore);
  });

  test("a finished round keeps only the partner's questions and answers", async () => {
    const { questions, answers } = (await fetchCollection(`${couplePath}/quizRounds`)).find(
      ({ status }) => status === 'done',
    );
    const ownerIds = [
      ...questions.map(({ authorId }) => authorId),
      ...answers.map(({ answererId }) => answererId),
    ];
    expect(ownerIds).toEqual(Array(10).fill(partner.id));
  });

  test("the questionnaires keep only the partner's answers", async () => {
    const questionnaires = await fetchCollection(`${couplePath}/questionnaires`);
    expect(questionnaires.flatMap(({ responses }) => Object.keys(responses))).toEqual([partner.id]);
  });

  test('the partner is solo', async () => {
    expect((await fetchData(`users/${partner.id}`)).coupleId).toBeNull();
  });

  test('their unexpired token cannot store anything', async () => {
    expect(await getOutcome(callAs(deleted, 'generateSuggestion', createGiftRequest()))).toBe(
      'profileMissing',
    );
  });
});

test('a sign-in older than five minutes is refused', async () => {
  const account = await createAccount();
  // The emulator's tokens are unsigned, so the test can age one.
  const [header, payload] = account.idToken.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  const agedPayload = Buffer.from(
    JSON.stringify({ ...claims, auth_time: claims.auth_time - 301 }),
  ).toString('base64url');
  expect(
    await getOutcome(deleteAccount({ ...account, idToken: `${header}.${agedPayload}.` })),
  ).toBe('recentSignInRequired');
});

test('a block that names the deleted user is removed', async () => {
  const [sender, blocker] = await Promise.all([createAccount(), createAccount()]);
  await callAs(blocker, 'declineInvite', {
    inviteId: await sendInvite(sender, blocker.email),
    blocksSender: true,
  });
  await deleteAccount(sender);
  expect(await scanDatabase(sender.email)).toEqual([]);
});

test("another person's invite to the deleted user is unchanged", async () => {
  const [sender, addressee] = await Promise.all([createAccount(), createAccount()]);
  const invitePath = `invites/${await sendInvite(sender, addressee.email)}`;
  const expected = await fetchData(invitePath);
  await deleteAccount(addressee);
  expect(await fetchData(invitePath)).toEqual(expected);
});

test('the couple is deleted when both members delete their accounts at once', async () => {
  const couple = await createCouple();
  await agreeOnVersion(couple);
  await playRound(couple);
  await Promise.all([deleteAccount(couple.inviter), deleteAccount(couple.invitee)]);
  expect(await scanDatabase(couple.coupleId)).toEqual([]);
});

test('a second call completes a deletion that stopped after the profile', async () => {
  const couple = await createCouple({ displayName: randomUUID().slice(0, 18) });
  await unlinkCouple(couple);
  await adminDatabase.doc(`users/${couple.inviter.id}`).delete();
  await deleteAccount(couple.inviter);
  expect(await scanDatabase(couple.inviter.displayName)).toEqual([]);
});

test('deleting the sign-in account alone triggers the same purge', async () => {
  const { coupleId, inviter, invitee } = await createCouple();
  await callAuthApi('delete', { idToken: inviter.idToken });
  const { members } = await waitForDocument(
    `couples/${coupleId}`,
    (couple) => !couple.members[inviter.id],
  );
  expect(Object.keys(members)).toEqual([invitee.id]);
});
