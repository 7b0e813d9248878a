import { TEST_PASSWORD } from '@/dev/logins';
import { callAs } from '@/dev/seed/callAs';
import { createCouple } from '@/dev/seed/couples';
import { agreeOnVersion } from '@/dev/seed/rules';

import { getButton, getField, getText, openTab, signIn, submitCredentials } from '../device';
import { visitScreen, type Tour } from './tour';

export async function tourLeaving(tour: Tour): Promise<void> {
  const { page, messages } = tour;
  const { account, home, rules, settings } = messages;
  const couple = await createCouple(...tour.people);
  await agreeOnVersion(couple);
  await page.goto('/');
  await signIn(page, couple.inviter.email, messages);

  await page.goto('/rules/edit');
  await getButton(page, rules.editor.addCustomRule).click();
  await getField(page, rules.editor.ruleBody).fill(rules.emptyHelp.repeat(30).slice(0, 1000));
  await visitScreen(tour, 'custom-rule');

  await openTab(page, settings.title);
  await getButton(page, messages.couple.unlink).click();
  await visitScreen(tour, 'unlink-dialog');
  await getButton(page, messages.couple.confirmUnlink).click();
  await openTab(page, home.title);
  await getText(page, home.historyOnly).waitFor();
  await visitScreen(tour, 'home-unlinked');
  await getText(page, home.historyOnly).click();
  await visitScreen(tour, 'rules-unlinked');

  await openTab(page, settings.title);
  await getButton(page, account.signOut).click();
  await getButton(page, account.discardAndSignOut).waitFor();
  await visitScreen(tour, 'sign-out-dialog');
  await getButton(page, account.discardAndSignOut).click();

  await callAs(couple.inviter, 'deleteAccount', {});
  await submitCredentials(page, couple.inviter.email, TEST_PASSWORD, messages);
  await getButton(page, account.deleteForever).waitFor();
  await visitScreen(tour, 'finish-deletion');
}
