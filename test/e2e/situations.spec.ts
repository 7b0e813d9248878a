import { randomUUID } from 'node:crypto';

import { createAccount } from '@/dev/seed/accounts';
import { createCouple } from '@/dev/seed/couples';
import { createSavedSuggestion, setSuggestionCount } from '@/dev/seed/situations';
import { scheduleModelFailure } from '@/dev/standIns/failures';

import { fetchCollection } from '../emulator/inspection';
import {
  expect,
  getButton,
  getField,
  getGroup,
  getHeading,
  getRadio,
  getText,
  openTab,
  test,
  waitForScreen,
} from './support/fixtures';
import { dropReplies } from '../browser/network';
import { fillGiftForm, pressButtons, readDeviceStorage } from './support/steps';

const getAdBanner = (page) => page.getByTestId('ad-banner').filter({ visible: true });

async function submitFight(page, whatHappened) {
  await openTab(page, 'Situations');
  await pressButtons(page, /^After a fight/);
  await getField(page, 'What happened?').fill(whatHappened);
  await getRadio(page, 'Just now').click();
  await getRadio(page, 'Gentle').click();
  await pressButtons(page, 'Get a suggestion');
}

test.describe('a solo user', () => {
  let account, page, marker;
  test.beforeEach(async ({ openApp }) => {
    account = await createAccount();
    page = await openApp(account);
    marker = randomUUID();
  });

  const fetchRequests = () => fetchCollection(`users/${account.id}/situationRequests`);

  test('acceptance 9: age 17 is blocked, and age 30 gives a suggestion that can be saved', async () => {
    await pressButtons(page, /^Situations/, /^Date plan/);
    await getRadio(page, 'Female').click();
    await getField(page, "Partner's age").fill('17');
    await pressButtons(page, 'Get a suggestion');
    await expect(page.getByRole('alert')).toHaveText('Enter an age from 18 to 100.');

    await getField(page, "Partner's age").fill('30');
    await pressButtons(page, 'Get a suggestion', 'Agree and send', 'Save');
    await expect(getText(page, 'Saved to your list.')).toBeVisible();
    await openTab(page, 'Situations');
    await pressButtons(page, 'Saved');
    await expect(getButton(page, /^Something new on/)).toBeVisible();
  });

  test('acceptance 10: an unavailable AI service fails the request, and Retry works', async () => {
    await scheduleModelFailure('serverError', marker);
    await fillGiftForm(page, marker);
    await pressButtons(page, 'Get a suggestion', 'Agree and send');
    await expect(page.getByRole('alert')).toContainText("We couldn't get a suggestion");
    expect(await fetchRequests()).toMatchObject([{ kind: 'gift', status: 'failed' }]);

    await pressButtons(page, 'Retry');
    await expect(getText(page, 'Written by AI')).toBeVisible();
  });

  test('acceptance 12: the ad hides while a text field has focus', async () => {
    await pressButtons(page, /^Situations/, /^Gift idea/);
    await expect(getAdBanner(page)).toBeVisible();
    await getField(page, 'Occasion').click();
    await expect(getAdBanner(page)).toBeHidden();
    await getHeading(page, 'Gift idea').click();
    await expect(getAdBanner(page)).toBeVisible();
  });

  test('sees the budget as it was understood', async () => {
    await fillGiftForm(page, marker);
    await expect(getText(page, 'Up to ¥15,000')).toBeVisible();
  });

  test('sees the plain steps beside Retry when fight advice fails', async () => {
    await scheduleModelFailure('malformed', marker);
    await submitFight(page, marker);
    await pressButtons(page, 'Agree and send');
    await expect(getButton(page, 'Retry')).toBeVisible();
    await expect(page.getByRole('heading', { level: 2 })).toHaveText([
      'Calm down',
      'Acknowledge',
      'Apologize specifically',
      'Repair plan',
    ]);
  });

  test('who describes violence gets help, and the text is neither sent nor stored', async () => {
    const sentBodies = [];
    page.on('request', (request) => sentBodies.push(request.postData()));
    await submitFight(page, `夫に殴られた ${marker}`);

    await expect(getButton(page, '0120-279-889')).toBeVisible();
    await expect(getText(page, 'Apologize').or(getAdBanner(page))).toBeHidden();
    expect(sentBodies.join() + (await readDeviceStorage(page))).not.toContain(marker);
  });

  test('gets help when the model flags the text', async () => {
    await scheduleModelFailure('safetyConcern', marker);
    await submitFight(page, marker);
    await pressButtons(page, 'Agree and send');
    await expect(getHeading(page, 'Your safety comes first')).toBeVisible();
  });

  test('finds the result after leaving and relaunching during the call', async () => {
    // The reply never reaches the page.
    await dropReplies(page, () => new Promise(() => undefined));
    await fillGiftForm(page, marker);
    await pressButtons(page, 'Get a suggestion', 'Agree and send');
    await expect.poll(fetchRequests).toMatchObject([{ status: 'succeeded' }]);

    await page.goto('/situations');
    await pressButtons(page, 'Latest suggestion');
    await expect(getHeading(page, `Gift ideas: ${marker}`)).toBeVisible();
  });

  test('is asked before leaving a form with typed text', async () => {
    await fillGiftForm(page, marker);
    await pressButtons(page, 'Back', 'Not now');
    await expect(getField(page, 'Occasion')).toHaveValue(marker);
    await pressButtons(page, 'Back', 'Leave');
    await expect(getHeading(page, 'Situations')).toBeVisible();
  });

  test('finds the form empty behind the help screen', async () => {
    await submitFight(page, 'he hit me');
    await getHeading(page, 'Your safety comes first').waitFor();
    await pressButtons(page, 'Back');
    await expect(getField(page, 'What happened?')).toBeEmpty();
  });

  test('regenerates with a new request', async () => {
    await page.goto(`/situations/suggestions/${await createSavedSuggestion(account)}`);
    await pressButtons(page, 'Regenerate', 'Agree and send');
    await expect(getButton(page, 'Save')).toBeVisible();
    expect(await fetchRequests()).toHaveLength(2);
  });

  test('deletes one saved suggestion, and then all', async () => {
    for (const occasion of ['First', 'Second']) await createSavedSuggestion(account, { occasion });
    await page.goto('/situations/saved');
    await pressButtons(getGroup(page, 'Gift ideas: Second'), 'Delete');
    await pressButtons(page, 'Delete suggestion');
    await expect(getText(page, /^Gift ideas/)).toHaveText(['Gift ideas: First']);

    await pressButtons(page, 'Delete all', 'Delete everything');
    await expect(getHeading(page, 'Nothing saved yet')).toBeVisible();
    expect(await fetchRequests()).toEqual([]);
  });

  test.describe('whose request is refused', () => {
    test.use({ expectsNetworkErrors: true });

    test('keeps the last suggestion when Regenerate hits the limit', async () => {
      await setSuggestionCount(account, 19);
      await fillGiftForm(page, marker);
      await pressButtons(page, 'Get a suggestion', 'Agree and send', 'Regenerate');
      await page.getByRole('alert').waitFor();
      await page.goto('/situations');
      await pressButtons(page, 'Latest suggestion');
      await expect(getHeading(page, `Gift ideas: ${marker}`)).toBeVisible();
    });

    test('is told when the daily limit resets', async () => {
      await setSuggestionCount(account, 20);
      await fillGiftForm(page, marker);
      await pressButtons(page, 'Get a suggestion', 'Agree and send');
      await expect(page.getByRole('alert')).toContainText(/limit of 20 suggestions.*12:00 AM/);
    });
  });
});

test('the ad shows on Home, Rules and Situations only', async ({ openApp }) => {
  const page = await openApp((await createCouple()).inviter);
  const pathsWithAd = [];
  for (const path of [
    '/',
    '/rules',
    '/rules/edit',
    '/quiz',
    '/situations',
    '/settings',
    '/personality',
    '/help',
  ]) {
    await page.goto(path);
    await waitForScreen(page);
    if (await getAdBanner(page).isVisible()) pathsWithAd.push(path);
  }
  expect(pathsWithAd).toEqual(['/', '/rules', '/situations']);
});
