import { createAccount } from '@/dev/seed/accounts';

import { getButton, getField, getRadio, getText, signIn } from '../device';
import { visitScreen, type Tour } from './tour';

export async function tourSituations(tour: Tour): Promise<void> {
  const { page } = tour;
  const { common, situations, safety } = tour.messages;
  await page.goto('/');
  await signIn(page, (await createAccount(tour.people[0])).email, tour.messages);
  await visitScreen(tour, 'situations', '/situations');
  await visitScreen(tour, 'gift-form', '/situations/gift');
  await visitScreen(tour, 'date-form', '/situations/date');
  await page.getByRole('radio').first().click();
  await getField(page, situations.fields.partnerAge).fill('30');
  await getButton(page, common.back).click();
  await visitScreen(tour, 'leave-dialog');
  await getButton(page, common.notNow).click();
  await getButton(page, situations.submit).click();
  await getButton(page, situations.consent.agree).waitFor();
  await visitScreen(tour, 'consent');
  await getButton(page, situations.consent.agree).click();
  await getButton(page, situations.save).waitFor();
  await visitScreen(tour, 'date-plan');
  await getButton(page, situations.save).click();
  await getText(page, situations.isSaved).waitFor();
  await visitScreen(tour, 'saved', '/situations/saved');

  await visitScreen(tour, 'fight-form', '/situations/reconcile');
  await getField(page, situations.fields.whatHappened).fill(
    'Then it hit me that I had forgotten our anniversary.',
  );
  await getRadio(page, situations.options.justNow).click();
  await getRadio(page, situations.options.gentle).click();
  await getButton(page, situations.submit).click();
  await getButton(page, safety.dismiss).waitFor();
  await visitScreen(tour, 'safety-concern');
  await getButton(page, safety.dismiss).click();
  await getButton(page, situations.save).waitFor();
  await visitScreen(tour, 'fight-steps');
}
