import AxeBuilder from '@axe-core/playwright';

import { TEST_PASSWORD } from '@/dev/logins';
import { createAccount } from '@/dev/seed/accounts';
import { createCouple } from '@/dev/seed/couples';
import { agreeOnVersion } from '@/dev/seed/rules';

import { TOURS } from '../browser/tours';
import {
  expect,
  getButton,
  getField,
  getHeading,
  getRadio,
  MESSAGES,
  test,
} from './support/fixtures';
import { addCustomRule } from './support/steps';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MAX_TAB_PRESSES = 120;

const hasFocus = (locator) =>
  locator.evaluate((element) => element.contains(document.activeElement));

async function tabTo(locator) {
  await expect(locator).toBeEnabled();
  const element = await locator.elementHandle();
  for (
    let pressCount = 0;
    pressCount < MAX_TAB_PRESSES && !(await hasFocus(element));
    pressCount += 1
  ) {
    await locator.page().keyboard.press('Tab');
  }
  await expect(locator).toBeFocused();
}

async function typeInto(locator, text) {
  await tabTo(locator);
  await locator.page().keyboard.type(text);
}

async function activateButtons(page, ...names) {
  for (const name of names) await typeInto(getButton(page, name), '\n');
}

test.describe('accessibility', { tag: '@a11y' }, () => {
  for (const [tourName, runTour] of Object.entries(TOURS)) {
    test.describe(() => {
      test.use({ expectsNetworkErrors: tourName === 'faults' });

      for (const language of ['en', 'ja']) {
        test(`the ${tourName} screens have no axe violation in ${language}`, async ({
          openApp,
        }) => {
          test.slow();
          const page = await openApp(null, { language });
          const failures = [];
          await runTour({
            page,
            messages: MESSAGES[language],
            people: [{ displayName: 'Ken' }, { displayName: 'Hana' }],
            async onScreen(screen) {
              // Legacy mode skips the scan of frames, which opens a second page and is slow.
              const { violations } = await new AxeBuilder({ page })
                .setLegacyMode()
                .withTags(WCAG_TAGS)
                .analyze();
              failures.push(
                ...violations.map(({ id, nodes }) => `${screen}: ${id}: ${nodes[0].html}`),
              );
            },
          });
          expect(failures).toEqual([]);
        });
      }
    });
  }

  test('two people link and agree on a rule by keyboard alone', async ({ openApp }) => {
    const accounts = await Promise.all(
      ['Hana', 'Ken'].map((displayName) => createAccount({ displayName })),
    );
    const [hana, ken] = await Promise.all(
      accounts.map(async ({ email }) => {
        const page = await openApp();
        await typeInto(getField(page, 'E-mail address'), `${email}\n${TEST_PASSWORD}\n`);
        return page;
      }),
    );
    await activateButtons(hana, /^Link with your partner/);
    await typeInto(getField(hana, "Partner's e-mail address"), `${accounts[1].email}\n`);
    await activateButtons(ken, /Hana invited you/, 'Accept');

    await activateButtons(hana, 'Rules No rules yet', 'Create our first rules');
    await typeInto(getRadio(hana, 'Married'), ' ');
    await activateButtons(hana, 'Start the questions');
    await typeInto(getRadio(hana, 'Separate accounts only'), ' ');
    await activateButtons(
      hana,
      'Submit to partner',
      'Skip the rest of this topic',
      'Skip the rest of this topic',
      'Send proposal',
    );

    await activateButtons(ken, /Review Hana's proposal/, 'Approve', 'Approve these rules');
    await expect(getHeading(ken, 'You agreed on version 1')).toBeVisible();
  });

  for (const [overlay, openerName] of [
    ['sheet', 'Submit to partner'],
    ['dialog', 'Discard draft'],
  ]) {
    test(`a ${overlay} holds keyboard focus and returns it`, async ({ openApp }) => {
      const couple = await createCouple();
      await agreeOnVersion(couple);
      const page = await openApp(couple.inviter, { path: '/rules/edit' });
      await addCustomRule(page, 'Sundays', 'We eat breakfast together.');
      await getButton(page, openerName).click();

      const dialog = page.getByRole('dialog');
      await dialog.waitFor();
      for (let pressCount = 0; pressCount < 12; pressCount += 1) {
        await page.keyboard.press('Tab');
        expect(await hasFocus(dialog)).toBe(true);
      }
      await page.keyboard.press('Escape');
      await expect(getButton(page, openerName)).toBeFocused();
    });
  }
});
