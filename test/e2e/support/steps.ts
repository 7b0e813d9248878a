import { TEST_PASSWORD } from '@/dev/logins';
import { openLatestMail } from '@/dev/seed/accounts';

import {
  expect,
  getButton,
  getField,
  getGroup,
  getHeading,
  getRadio,
  getText,
  openTab,
  submitCredentials,
} from './fixtures';

export async function pressButtons(page, ...names) {
  for (const name of names) await getButton(page, name).click();
}

export async function signUpUnverified(page, email, displayName) {
  await pressButtons(page, 'Create an account');
  await getButton(page, 'Sign up').waitFor();
  await submitCredentials(page, email, TEST_PASSWORD);
  await getField(page, 'Display name').fill(displayName);
  await getField(page, 'Birth year').fill('平成5年');
  await getRadio(page, 'Prefer not to say').click();
  await pressButtons(page, 'Save profile');
  await expect(getText(page, 'Confirm your address to see invitations')).toBeVisible();
}

export async function signUp(page, email, displayName) {
  await signUpUnverified(page, email, displayName);
  await openLatestMail(email);
  await expect(getText(page, 'Confirm your address to see invitations')).toBeHidden();
}

export async function invitePartner(page, email) {
  await getField(page, "Partner's e-mail address").fill(email);
  await pressButtons(page, 'Send invite');
}

export async function startFirstDraft(page, coupleKind = 'Married') {
  await openTab(page, 'Rules');
  await pressButtons(page, 'Create our first rules');
  await getRadio(page, coupleKind).click();
  await pressButtons(page, 'Start the questions');
}

export async function addCustomRule(page, title, body) {
  await pressButtons(page, 'Add custom rule');
  await getField(getGroup(page, 'New rule'), 'Rule').fill(body);
  await getField(getGroup(page, 'New rule'), 'Title').fill(title);
}

/** Expands the card of an answered question and picks another choice. */
export async function changeAnswer(page, title, choice) {
  await getGroup(page, title).getByRole('button', { name: title }).click();
  await getRadio(getGroup(page, title), choice).click();
}

/** Skips the open questions of the two required topics on the way. */
export async function submitFirstDraft(page) {
  await pressButtons(
    page,
    'Submit to partner',
    'Skip the rest of this topic',
    'Skip the rest of this topic',
    'Send proposal',
  );
  await expect(getHeading(page, 'Rules')).toBeVisible();
}

export async function submitDraft(page) {
  await pressButtons(page, 'Submit to partner', 'Send proposal');
  await expect(getHeading(page, 'Rules')).toBeVisible();
}

export async function approveProposal(page) {
  await pressButtons(page, 'Approve', 'Approve these rules');
}

/** The correct choice of question N is "`prefix` true N". */
export async function writeQuiz(page, prefix) {
  for (let number = 1; number <= 5; number += 1) {
    const question = getGroup(page, `Question ${number} of 5`);
    await getField(question, 'Choice 1').fill(`${prefix} true ${number}`);
    await getField(question, 'Choice 2').fill(`${prefix} false ${number}`);
    await getRadio(question, 'Choice 1 is correct').click();
    await getField(question, /^Memory note/).fill(`${prefix} note ${number}`);
  }
  await pressButtons(page, 'Submit');
}

export async function fillGiftForm(page, occasion) {
  await openTab(page, 'Situations');
  await pressButtons(page, /^Gift idea/);
  await getRadio(page, 'Partner').click();
  await getField(page, 'Occasion').fill(occasion);
  await getField(page, 'Budget in yen').fill('1.5万');
}

export async function confirmDeletion(page) {
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await pressButtons(page, 'Delete my account');
}

export function readDeviceStorage(page) {
  return page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }));
}
