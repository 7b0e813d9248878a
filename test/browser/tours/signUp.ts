import { TEST_PASSWORD } from '@/dev/logins';
import { createUniqueEmail } from '@/dev/seed/accounts';

import { getButton, getField, getRadio, getText, submitCredentials } from '../device';
import { visitScreen, type Tour } from './tour';

export async function tourSignUp(tour: Tour): Promise<void> {
  const { page, messages } = tour;
  await visitScreen(tour, 'sign-in', '/');
  await getButton(page, messages.account.signIn).click();
  await visitScreen(tour, 'sign-in-errors');
  for (const path of [
    'reset-password',
    'legal/privacy',
    'legal/terms',
    'legal/support',
    'help',
    'unknown',
    'sign-up',
  ]) {
    await visitScreen(tour, path.replace('/', '-'), `/${path}`);
  }
  await submitCredentials(page, createUniqueEmail(), TEST_PASSWORD, messages);
  await getField(page, messages.account.displayName).fill(tour.people[0].displayName ?? '');
  await getField(page, messages.account.birthYear).fill('1993');
  await getRadio(page, messages.account.genders.undisclosed).click();
  await visitScreen(tour, 'profile-setup');
  await getButton(page, messages.account.saveProfile).click();
  await getText(page, messages.account.verify).waitFor();
  await visitScreen(tour, 'home-unverified');
  await visitScreen(tour, 'correct-email', '/correct-email');
}
