import { callAs } from '@/dev/seed/callAs';
import { createCouple, fetchCouple } from '@/dev/seed/couples';
import { startQuestionnaire } from '@/dev/seed/questionnaires';
import { submitProposal } from '@/dev/seed/rules';

import { getButton, getRadio, signIn } from '../device';
import { visitScreen, type Tour } from './tour';

export async function tourNewCouple(tour: Tour): Promise<void> {
  const { page } = tour;
  const { rules } = tour.messages;
  const couple = await createCouple(...tour.people);
  const { coupleId, inviter, invitee } = couple;
  await page.goto('/');
  await signIn(page, inviter.email, tour.messages);
  await visitScreen(tour, 'new-home');
  for (const path of [
    'rules',
    'rules/history',
    'quiz',
    'quiz/history',
    'rules/questionnaires/money',
    'rules/edit',
  ]) {
    await visitScreen(tour, `new-${path.replaceAll('/', '-')}`, `/${path}`);
  }
  await getRadio(page, rules.coupleKinds.engaged).click();
  await getButton(page, rules.editor.start).click();
  await page.getByRole('group').getByRole('radio').nth(1).click();
  await visitScreen(tour, 'editor');
  await getButton(page, rules.editor.submit).click();
  await visitScreen(tour, 'editor-required');
  await getButton(page, rules.editor.skipRest).click();
  await getButton(page, rules.editor.skipRest).click();
  await getButton(page, rules.editor.send).hover();
  await visitScreen(tour, 'submit-sheet');
  await getButton(page, rules.editor.send).click();
  await getButton(
    page,
    rules.review.waiting.replace('{{name}}', tour.people[1].displayName ?? ''),
  ).click();
  await visitScreen(tour, 'proposal-waiting');

  const { pendingProposal } = await fetchCouple(coupleId);
  const counterProposal = await submitProposal(
    { coupleId, inviter: invitee, invitee: inviter },
    { counterToId: pendingProposal?.id },
  );
  await getButton(page, rules.review.reopen).waitFor();
  await visitScreen(tour, 'proposal-rejected');
  await visitScreen(tour, 'counter-proposal', `/rules/proposals/${counterProposal.proposalId}`);
  await visitScreen(tour, 'rules-pending', '/rules');

  await callAs(inviter, 'submitQuestionnaire', {
    ...(await startQuestionnaire(couple)),
    items: [],
  });
  await page.goto('/rules/questionnaires/money');
  await getButton(page, tour.messages.common.tellPartner).waitFor();
  await visitScreen(tour, 'questionnaire-waiting');
}
