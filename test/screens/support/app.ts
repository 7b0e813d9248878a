import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureException } from '@sentry/react-native';
import { act, cleanup, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { userSchema } from '@/domain/account/user';
import { coupleSchema } from '@/domain/couple/couple';
import { RULE_QUESTIONS } from '@/domain/rules/bank';
import { buildItems, createBlankAnswer } from '@/domain/rules/buildItems';
import { watchIdentity } from '@/lib/firebase/auth';
import { writeEntry } from '@/lib/storage/entries';
import { getAreaPrefix, IDENTITY_KEY } from '@/lib/storage/keys';
import { endSession } from '@/lib/stores/sessionLifecycle';

import { database } from './fakeDocuments';

export const IDENTITY = { id: 'hana', email: 'hana@example.test', isEmailVerified: true };
export const COUPLE_ID = 'hana_ken';
export const USER = userSchema.parse({
  ...IDENTITY,
  displayName: 'Hana',
  birthYear: 1993,
  gender: 'female',
  createdAt: 1,
});

export function createCouple(fields = {}) {
  return coupleSchema.parse({
    id: COUPLE_ID,
    memberIds: ['hana', 'ken'],
    members: {
      hana: { displayName: 'Hana', traits: null },
      ken: { displayName: 'Ken', traits: null },
    },
    status: 'active',
    linkedAt: 1,
    unlinkedAt: null,
    revision: 1,
    ...fields,
  });
}

/** Ken's proposal of one rule. */
export function createProposal(fields) {
  const answer = {
    ...createBlankAnswer({ key: 'accounts', topic: 'money', source: 'template' }),
    optionId: 'joint',
  };
  return {
    id: 'proposal',
    coupleId: COUPLE_ID,
    proposerId: 'ken',
    reviewerId: 'hana',
    baseVersionNo: 0,
    household: { coupleKind: 'married', includesChildren: false },
    items: buildItems([answer], []),
    skippedQuestionIds: RULE_QUESTIONS.slice(1).map(({ id }) => id),
    counterToId: null,
    createdAt: 1,
    revision: 1,
    ...fields,
  };
}

export const VERSION = createProposal({
  status: 'approved',
  versionNo: 1,
  fingerprint: 'ABCD',
  decidedAt: 2,
});

/** Opens the app signed in as Hana. `collections` lists the couple's documents by collection name. */
export async function launchApp(initialUrl, couple = null, collections = {}) {
  database.set('users/hana', {
    ...USER,
    coupleId: couple?.status === 'active' ? couple.id : null,
    pastCoupleIds: couple?.status === 'unlinked' ? [couple.id] : [],
  });
  database.set(`couples/${COUPLE_ID}`, couple);
  for (const [name, documents] of Object.entries(collections)) {
    for (const document of documents)
      database.set(`couples/${COUPLE_ID}/${name}/${document.id}`, document);
  }
  await writeEntry(IDENTITY_KEY, IDENTITY);
  await writeEntry(`${getAreaPrefix('hana', 'cache')}users/hana`, database.get('users/hana'));
  await launchSignedOut(initialUrl);
}

export async function launchSignedOut(initialUrl = '/') {
  renderRouter('./app', { initialUrl });
  await screen.findAllByRole('heading');
}

export async function pressControl(name, role = 'button') {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export async function typeText(label, text) {
  const element = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(element, text));
}

beforeEach(() => {
  watchIdentity.mockImplementation(({ onValue }) => {
    onValue(IDENTITY);
    return () => undefined;
  });
});

afterEach(async () => {
  const reportedErrors = captureException.mock.calls.flat();
  cleanup();
  await endSession('signedOut');
  await AsyncStorage.clear();
  database.clear();
  jest.clearAllMocks();
  expect(reportedErrors).toEqual([]);
});

export { act, database, fireEvent, screen };
