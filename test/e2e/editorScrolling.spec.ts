import { uniq } from 'es-toolkit';

import { createCouple } from '@/dev/seed/couples';
import { agreeOnVersion, createCustomAnswer } from '@/dev/seed/rules';

import {
  expect,
  getButton,
  getField,
  getGroup,
  getHeading,
  getRadio,
  getText,
  test,
} from './support/fixtures';
import { addCustomRule, pressButtons, startFirstDraft } from './support/steps';

/** Records where the next match of `selector` is painted, frame by frame. */
async function recordPositions(page, selector) {
  const positions = await page.evaluateHandle((query) => {
    const tops = [];
    // Observing again yields an entry in the next frame.
    const intersections = new IntersectionObserver(([{ target, boundingClientRect }]) => {
      intersections.disconnect();
      tops.push(boundingClientRect.top);
      intersections.observe(target);
    });
    new MutationObserver(() =>
      document.querySelectorAll(query).forEach((element) => intersections.observe(element)),
    ).observe(document.body, { childList: true, subtree: true });
    return tops;
  }, selector);
  return async () => {
    await page.waitForFunction((tops) => tops.length >= 10, positions);
    return positions.jsonValue();
  };
}

test('a new custom rule starts with its title focused', async ({ openApp }) => {
  const page = await openApp((await createCouple()).inviter);
  await startFirstDraft(page);
  await pressButtons(page, 'Add custom rule');
  await expect(getField(page, 'Title')).toBeFocused();
});

test('a new custom rule appears in view and does not jump', async ({ openApp }) => {
  const page = await openApp((await createCouple()).inviter);
  await startFirstDraft(page);
  const getPositions = await recordPositions(page, '[aria-label="New rule"]');
  await getButton(page, 'Add custom rule').evaluate((button) =>
    button.scrollIntoView({ block: 'end' }),
  );
  await pressButtons(page, 'Add custom rule');
  expect(uniq(await getPositions())).toHaveLength(1);
  await expect(getGroup(page, 'New rule')).toBeInViewport({ ratio: 1 });
});

test('the editor opens at the chosen rule and does not jump', async ({ openApp }) => {
  const couple = await createCouple();
  await agreeOnVersion(couple, { items: [createCustomAnswer('Sundays', 'We cook together.')] });
  const page = await openApp(couple.inviter, { path: '/rules' });
  const getPositions = await recordPositions(page, '[aria-label="Sundays"]:has(textarea)');
  await pressButtons(page, 'Change “Sundays”');
  expect(uniq(await getPositions())).toHaveLength(1);
  await expect(getField(page, 'Rule')).toBeInViewport({ ratio: 1 });
});

test('submitting scrolls to the first unanswered required question', async ({ openApp }) => {
  const page = await openApp((await createCouple()).inviter);
  await startFirstDraft(page);
  for (const choice of ['Separate accounts only', 'Half each', 'Both of us'])
    await getRadio(page, choice).click();
  await getRadio(page, /^Future/).click();
  await pressButtons(page, 'Submit to partner');
  await expect(
    getText(getGroup(page, 'Personal spending money'), 'Answer this question or skip it.'),
  ).toBeInViewport();
});

test('a rule added earlier does not pull the editor away from a required question', async ({
  openApp,
}) => {
  const page = await openApp((await createCouple()).inviter);
  await startFirstDraft(page);
  await getRadio(page, /^Divorce/).click();
  await addCustomRule(page, 'Records', 'We each keep our own records.');
  await pressButtons(page, 'Submit to partner', 'Skip the rest of this topic');
  // Waits for the scroll, because the question starts out near the top.
  await expect(getHeading(page, 'Edit rules')).not.toBeInViewport();
  await expect(
    getText(getGroup(page, 'Talking first'), 'Answer this question or skip it.'),
  ).toBeInViewport();
});
