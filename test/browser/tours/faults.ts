import { adminDatabase } from '@/dev/seed/adminDatabase';
import { createCouple } from '@/dev/seed/couples';
import {
  agreeOnVersion,
  answerAllQuestions,
  createTemplateAnswer,
  SAMPLE_HOUSEHOLD,
} from '@/dev/seed/rules';
import { scheduleModelFailure } from '@/dev/standIns/failures';

import { getButton, getField, getGroup, getRadio, getText, signIn } from '../device';
import { breakBackend } from '../network';
import { visitScreen, type Tour } from './tour';

export async function tourFaults(tour: Tour): Promise<void> {
  const { page, onScreen } = tour;
  const { common, rules, situations } = tour.messages;
  const couple = await createCouple(...tour.people);
  await agreeOnVersion(couple, {
    items: answerAllQuestions(SAMPLE_HOUSEHOLD, couple.coupleId.split('_')).filter(
      ({ topic }) => topic === 'housework',
    ),
  });
  await page.goto('/');
  await signIn(page, couple.inviter.email, tour.messages);
  await page.goto('/rules');
  await getGroup(page, rules.housework.title).scrollIntoViewIfNeeded();
  await visitScreen(tour, 'housework-map');

  await getButton(page, rules.proposeChanges).click();
  await getText(page, rules.editor.skipped).first().click();
  await page.getByRole('group').getByRole('radio').first().click();
  await agreeOnVersion(couple, {
    baseVersionNo: 1,
    items: [createTemplateAnswer('accounts', { body: 'W'.repeat(1000) })],
  });
  await page.reload();
  await getButton(page, rules.merge.continue).waitFor();
  await visitScreen(tour, 'merge');
  await visitScreen(tour, 'long-rule', '/rules/versions/2');

  const marker = crypto.randomUUID();
  await scheduleModelFailure('serverError', marker);
  await page.goto('/situations/reconcile');
  await getField(page, situations.fields.whatHappened).fill(marker);
  for (const option of [situations.options.justNow, situations.options.gentle])
    await getRadio(page, option).click();
  for (const label of [situations.submit, situations.consent.agree])
    await getButton(page, label).click();
  await getButton(page, common.retry).waitFor();
  await visitScreen(tour, 'suggestion-failed');

  const restoreBackend = await breakBackend(page, 'hanging');
  await page.goto('/settings/blocked');
  await page.getByRole('heading', { level: 1 }).waitFor();
  await onScreen('loading');
  await visitScreen(tour, 'needs-connection');
  await page.getByRole('tab').first().click();
  await visitScreen(tour, 'home-offline');
  await restoreBackend();

  await adminDatabase.doc(`couples/${couple.coupleId}`).update({ status: 'unreadable' });
  await page.reload();
  await getButton(page, common.retry).waitFor();
  await visitScreen(tour, 'sync-failed');
}
