import { init as initializeSentry } from '@sentry/react-native';

import { signIn } from '@/lib/firebase/auth';
import { callFunction } from '@/lib/firestore/callFunction';

import {
  database,
  IDENTITY,
  launchApp,
  launchSignedOut,
  pressControl,
  screen,
  typeText,
  USER,
} from './support/app';

test('crash reports start at launch, without breadcrumbs', async () => {
  await launchSignedOut();
  expect(initializeSentry).toHaveBeenCalledWith(
    expect.objectContaining({ dsn: 'http://key@127.0.0.1/1', maxBreadcrumbs: 0 }),
  );
});

test('a first sign-in leads through Profile setup to Home', async () => {
  signIn.mockResolvedValue(IDENTITY);
  await launchSignedOut();
  await typeText('E-mail address', IDENTITY.email);
  await typeText('Password', 'password');
  await pressControl('Sign in');

  await typeText('Display name', ' Hana ');
  await typeText('Birth year', '平成5年');
  await pressControl('Female', 'radio');
  await pressControl('Save profile');

  expect(await screen.findByText('Link with your partner')).toBeOnTheScreen();
  expect(database.get('users/hana')).toMatchObject({ displayName: 'Hana', birthYear: 1993 });
});

test('a sent invite shows as waiting', async () => {
  const outgoingInvite = {
    id: 'invite',
    toEmail: 'ken@example.test',
    expiresAt: Date.now() + 60_000,
  };
  callFunction.mockResolvedValue({ user: { ...USER, revision: 1, outgoingInvite } });
  await launchApp('/link');
  await typeText("Partner's e-mail address", 'ＫＥＮ@example.test');
  await pressControl('Send invite');

  expect(callFunction).toHaveBeenCalledWith(
    'sendInvite',
    expect.objectContaining({ toEmail: 'ken@example.test' }),
  );
  expect(screen.getByText('Invite sent')).toBeOnTheScreen();
});

test('Settings switches the language', async () => {
  await launchApp('/settings');
  await pressControl('日本語', 'radio');
  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

test('the language can be switched before sign-in', async () => {
  await launchSignedOut();
  await pressControl('日本語');
  expect(screen.getByRole('button', { name: 'ログイン' })).toBeOnTheScreen();
});
