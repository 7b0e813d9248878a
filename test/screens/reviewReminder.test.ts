import {
  cancelScheduledNotificationAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
} from 'expo-notifications';

import { callFunction } from '@/lib/firestore/callFunction';

import {
  COUPLE_ID,
  createCouple,
  launchApp,
  pressControl,
  screen,
  USER,
  VERSION,
} from './support/app';

const couple = createCouple({
  activeVersionNo: 1,
  reviewIntervalMonths: 3,
  lastReviewedAt: new Date(2099, 0, 15).getTime(),
});
const toggleReminder = () => pressControl('Remind me on that day', 'checkbox');

beforeEach(() => launchApp('/rules', couple, { ruleProposals: [VERSION] }));

test('permission is requested only when the reminder is switched on', async () => {
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  await toggleReminder();
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('the reminder is set for the review date, without any rule text', async () => {
  await toggleReminder();
  expect(scheduleNotificationAsync.mock.lastCall).toMatchObject([
    {
      content: { title: 'Koyubi reminder', body: 'Today is the day you chose to check in.' },
      trigger: { date: new Date(2099, 3, 15, 19) },
    },
  ]);
});

test('a denied permission leaves the reminder off and says why', async () => {
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await toggleReminder();
  expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();
});

test.each([
  ['unlinking', ['Unlink partner', 'Unlink']],
  ['signing out', ['Sign out']],
])('%s cancels the reminder', async (_description, buttonNames) => {
  callFunction.mockResolvedValue({
    couple: { ...couple, status: 'unlinked', revision: 2 },
    user: { ...USER, pastCoupleIds: [COUPLE_ID], revision: 1 },
  });
  await toggleReminder();
  await pressControl('Settings', 'tab');
  cancelScheduledNotificationAsync.mockClear();
  for (const name of buttonNames) await pressControl(name);
  expect(cancelScheduledNotificationAsync).toHaveBeenCalled();
});
