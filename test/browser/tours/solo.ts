import { createAccount } from '@/dev/seed/accounts';
import { sendInvite } from '@/dev/seed/couples';

import { getButton, getField, getText, signIn } from '../device';
import { visitScreen, type Tour } from './tour';

export async function tourSoloScreens(tour: Tour): Promise<void> {
  const { page, messages } = tour;
  const user = await createAccount(tour.people[0]);
  await sendInvite(await createAccount(tour.people[1]), user.email);
  await page.goto('/');
  await signIn(page, user.email, messages);
  await getText(page, messages.common.yourTurn).waitFor();
  await visitScreen(tour, 'home-invited');
  await getText(page, messages.common.yourTurn).click();
  await visitScreen(tour, 'link');
  await getField(page, messages.invites.partnerEmail).fill('partner@example.test');
  await getButton(page, messages.invites.send).click();
  await getButton(page, messages.invites.cancel).scrollIntoViewIfNeeded();
  await visitScreen(tour, 'link-waiting');
  await getButton(page, messages.invites.decline).click();
  await visitScreen(tour, 'decline-dialog');
  await page.getByRole('checkbox').click();
  await getButton(page, messages.invites.confirmDecline).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await visitScreen(tour, 'blocked', '/settings/blocked');
  await getButton(page, messages.invites.unblock).click();
  await getText(page, messages.invites.noneBlocked).waitFor();
  await visitScreen(tour, 'none-blocked');
  const paths = [
    'rules',
    'quiz',
    'personality',
    'personality/test',
    'situations/saved',
    'settings/profile',

    'settings/delete-account',
  ];
  for (const path of paths) await visitScreen(tour, `solo-${path.replace('/', '-')}`, `/${path}`);
}
