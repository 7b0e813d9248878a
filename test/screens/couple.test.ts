import { RefusalError } from '@/domain/refusal';
import { DAY_MS } from '@/domain/shared/time';
import { callFunction } from '@/lib/firestore/callFunction';

import { createCouple, launchApp, pressControl, screen } from './support/app';

const createPastCouple = (unlinkedAt) =>
  createCouple({
    status: 'unlinked',
    unlinkedAt,
    ruleProposalsRevision: { revision: 1, resetRevision: 0 },
  });

test('a new device does not announce an earlier quiz result', async () => {
  await launchApp('/', createCouple({ lastDoneQuizRoundId: 'round' }));
  await screen.findByText('Hana & Ken');
  expect(screen.queryByText('Your quiz results are in')).toBeNull();
});

test('partners with the same name are told apart', async () => {
  const member = { displayName: 'Yuki', traits: null };
  await launchApp('/', createCouple({ members: { hana: member, ken: member } }));
  expect(await screen.findByText('Yuki (you) & Yuki')).toBeOnTheScreen();
});

test('Home stops mentioning an ended link after two weeks', async () => {
  await launchApp('/', createPastCouple(Date.now() - 15 * DAY_MS));
  await screen.findByText('Read your history');
  expect(screen.queryByText(/Your link ended/)).toBeNull();
});

test('a past link lists only the features that have history', async () => {
  await launchApp('/settings', createPastCouple(1));
  await screen.findByText('Rules with Ken');
  expect(screen.queryByText('Quizzes with Ken')).toBeNull();
});

test('a reopened dialog does not show its earlier failure', async () => {
  callFunction.mockRejectedValue(new RefusalError('contention'));
  await launchApp('/settings', createCouple());
  await pressControl('Unlink partner');
  await pressControl('Unlink');
  await screen.findByText(/Another change came in/);

  await pressControl('Not now');
  await pressControl('Unlink partner');
  expect(screen.queryByText(/Another change came in/)).toBeNull();
});
