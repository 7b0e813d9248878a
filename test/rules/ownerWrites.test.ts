import { deleteField } from 'firebase/firestore';

import { isAllowed, PERSONALITY_RESULT, PROFILE, setUpRulesEnvironment } from './environment';

const { databases, seedDocument } = setUpRulesEnvironment('demo-owner-writes');

describe('the profile', () => {
  const FORBIDDEN_FIELDS = [
    { coupleId: 'owner_stranger' },
    { pastCoupleIds: ['owner_stranger'] },
    { outgoingInvite: null },
    { revision: 9 },
    { id: 'stranger' },
    { email: 'stranger@example.test' },
    { displayName: ' ' },
    { displayName: 'x'.repeat(61) },
    { birthYear: new Date().getFullYear() - 10 },
    { birthYear: '1993' },
    { gender: 'unknown' },
    { situationRequestsRevision: 'text' },
  ];

  test.each(FORBIDDEN_FIELDS)('cannot be created with %j', async (fields) => {
    expect(await isAllowed(databases.owner.doc('users/owner').set({ ...PROFILE, ...fields }))).toBe(
      false,
    );
  });

  test.each(FORBIDDEN_FIELDS)('cannot be updated with %j', async (fields) => {
    await seedDocument('users/owner', PROFILE);
    expect(await isAllowed(databases.owner.doc('users/owner').update(fields))).toBe(false);
  });

  test('cannot drop its coupleId by being overwritten', async () => {
    await seedDocument('users/owner', { ...PROFILE, coupleId: 'owner_partner' });
    expect(await isAllowed(databases.owner.doc('users/owner').set(PROFILE))).toBe(false);
  });

  test('takes a name of 30 emoji', async () => {
    expect(
      await isAllowed(
        databases.owner.doc('users/owner').set({ ...PROFILE, displayName: '😀'.repeat(30) }),
      ),
    ).toBe(true);
  });

  test('cannot be recreated after the account is deleted', async () => {
    await seedDocument('deletedUsers/owner', {});
    expect(await isAllowed(databases.owner.doc('users/owner').set(PROFILE))).toBe(false);
  });
});

describe('the personality result', () => {
  const writeResult = (fields) =>
    databases.owner
      .doc('users/owner/personalityResults/latest')
      .set({ ...PERSONALITY_RESULT, ...fields });

  test.each([
    { answers: Array(9).fill(3) },
    { answers: Array(10).fill(6) },
    { traits: { ...PERSONALITY_RESULT.traits, openness: 101 } },
    { userId: 'partner' },
    { extra: true },
  ])('cannot be written with %j', async (fields) => {
    await seedDocument('users/owner', PROFILE);
    expect(await isAllowed(writeResult(fields))).toBe(false);
  });

  test('cannot be written without a profile', async () => {
    expect(await isAllowed(writeResult({}))).toBe(false);
  });
});

describe('a situation request', () => {
  const PATH = 'users/owner/situationRequests/id';
  const SAVE = { saved: true, revision: 1, expiresAt: deleteField() };

  test.each([
    ['can be saved if that removes its expiry', 'succeeded', SAVE, true],
    ['cannot be saved with its expiry', 'succeeded', { saved: true, revision: 1 }, false],
    ['cannot lose its expiry without being saved', 'succeeded', { ...SAVE, saved: false }, false],
    ['cannot have its suggestion changed', 'succeeded', { ...SAVE, suggestion: 'Forged' }, false],
    ['cannot be saved if it failed', 'failed', SAVE, false],
  ])('%s', async (_description, status, changes, expected) => {
    await seedDocument(PATH, { status, saved: false, revision: 0, expiresAt: new Date() });
    expect(await isAllowed(databases.owner.doc(PATH).update(changes))).toBe(expected);
  });
});
