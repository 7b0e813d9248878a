import { extractText, getDocumentProxy } from 'unpdf';

import { createCouple, unlinkCouple } from '@/dev/seed/couples';
import { agreeOnVersion, answerAllQuestions, createCustomAnswer } from '@/dev/seed/rules';

import {
  expect,
  getField,
  getGroup,
  getHeading,
  getRadio,
  getText,
  test,
} from './support/fixtures';
import { breakBackend } from '../browser/network';
import { addCustomRule, pressButtons, startFirstDraft, submitFirstDraft } from './support/steps';

const removeSpaces = (text) => text.normalize('NFKC').replace(/\s/g, '');

/** Prints the HTML that the app hands to the print dialog, and reads the PDF back. */
async function printAgreement(page) {
  await pressButtons(page, 'Create PDF');
  const printPage = await page.context().newPage();
  await printPage.setContent(await page.locator('#print-frame').getAttribute('srcdoc'));
  const pdf = await getDocumentProxy(
    new Uint8Array(await printPage.pdf({ preferCSSPageSize: true })),
  );
  const [, , width, height] = (await pdf.getPage(1)).view;
  const { text: pages } = await extractText(pdf);
  return {
    pages,
    text: removeSpaces(pages.join('')),
    size: [Math.round(width), Math.round(height)],
  };
}

test.describe('the agreement', { tag: '@document' }, () => {
  test.describe('of an engaged couple, in both languages', () => {
    let version, pdf;
    test.beforeEach(async ({ openApp }) => {
      const couple = await createCouple();
      const household = { coupleKind: 'engaged', includesChildren: true };
      version = await agreeOnVersion(couple, {
        household,
        items: answerAllQuestions(household, couple.coupleId.split('_')),
      });
      const page = await openApp(couple.inviter, { path: '/rules' });
      await pressButtons(page, 'Export PDF');
      await getField(page, 'Legal name of Hana (optional)').fill('山田 花子');
      await expect(getText(page, version.fingerprint)).toBeVisible();
      await getRadio(page, 'Both, side by side').click();
      await page.getByRole('checkbox').click();
      pdf = await printAgreement(page);
    });

    test('the pdf is an A4 contract with parties, articles, record and schedules', () => {
      expect(pdf.size).toEqual([595, 842]);
      const articleCount = version.items.length;
      const expectedTexts = [
        '婚前契約書',
        'Prenuptial Agreement',
        '山田 花子',
        `第${articleCount}条`,
        `Article ${articleCount}.`,
        version.fingerprint,
        '乙の財産目録',
        'not legal advice',
      ];
      for (const text of expectedTexts) expect(pdf.text).toContain(removeSpaces(text));
    });

    test('the pdf has no heading at the end of a page and no split signature block', () => {
      // The last line of each page is its number.
      const lastLines = pdf.pages.map((text) => text.trim().split('\n').at(-2));
      expect(lastLines.filter((line) => /^(Article|Part) \d/.test(line))).toEqual([]);
      expect(pdf.pages.map((text) => text.match(/Legal name/g)?.length).filter(Boolean)).toEqual([
        2,
      ]);
    });
  });

  test('typed markup stays text, with its line breaks', async ({ openApp }) => {
    const lines = ['<script>alert(1)</script>', '</table></p>', '{{name}} {member} $& &amp;'];
    const couple = await createCouple();
    await agreeOnVersion(couple, { items: [createCustomAnswer('<b>Title</b>', lines.join('\n'))] });
    const { pages } = await printAgreement(
      await openApp(couple.inviter, { path: '/rules/export?versionNo=1' }),
    );
    expect(pages[0]).toContain(['Article 1. <b>Title</b>', ...lines].join('\n'));
  });

  test('a word of 1,000 letters is not clipped in the pdf', async ({ openApp }) => {
    const couple = await createCouple();
    await agreeOnVersion(couple, { items: [createCustomAnswer('Long', 'W'.repeat(1000))] });
    const { text } = await printAgreement(
      await openApp(couple.inviter, { path: '/rules/export?versionNo=1' }),
    );
    expect(text).toContain('W'.repeat(1000));
  });

  test.describe('offline', () => {
    test.use({ expectsNetworkErrors: true });

    test("a past couple's old version exports as a pdf", async ({ openApp }) => {
      const couple = await createCouple();
      const { fingerprint } = await agreeOnVersion(couple);
      await agreeOnVersion(couple, {
        baseVersionNo: 1,
        items: [createCustomAnswer('Later', 'A later rule.')],
      });
      await unlinkCouple(couple);
      const page = await openApp(couple.invitee, { path: '/rules' });
      await pressButtons(page, /^Rules with Hana/, /^Version 1/, 'Export PDF');
      await getHeading(page, 'Export PDF').waitFor();
      await breakBackend(page, 'refusing');
      await page.reload();
      expect((await printAgreement(page)).text).toContain(fingerprint);
    });
  });

  test('a rule in two languages is reviewed with both wordings', async ({ openApp }) => {
    const { inviter, invitee } = await createCouple();
    const [hana, ken] = await Promise.all([openApp(inviter), openApp(invitee, { language: 'ja' })]);
    await startFirstDraft(hana);
    await addCustomRule(hana, 'Sundays', 'We eat breakfast together.');
    await pressButtons(hana, 'Add Japanese wording');
    await getField(hana, 'Title in Japanese').fill('日曜日');
    await getField(hana, 'Wording in Japanese').fill('一緒に朝食をとる。');
    await submitFirstDraft(hana);

    await pressButtons(ken, /Hanaさんの提案を確認する/);
    await expect(getGroup(ken, '日曜日')).toContainText(
      /一緒に朝食をとる。.*We eat breakfast together\./s,
    );
    await pressButtons(ken, '承認する', 'このルールを承認する');
    await expect(getGroup(hana, 'Sundays')).toContainText(
      /We eat breakfast together\..*一緒に朝食をとる。/s,
    );
  });

  test('an engaged couple answering a property question is told to settle it before filing', async ({
    openApp,
  }) => {
    const page = await openApp((await createCouple()).inviter);
    await startFirstDraft(page, 'About to marry');
    await getRadio(page, 'They stay our own').click();
    await expect(getGroup(page, 'Assets from before')).toContainText(
      'before you file your marriage',
    );
  });

  test.describe('with three versions', () => {
    let page;
    test.beforeEach(async ({ openApp }) => {
      const couple = await createCouple();
      const rule = createCustomAnswer('Date night', '');
      for (const [baseVersionNo, weekday] of ['Monday', 'Friday', 'Sunday'].entries()) {
        await agreeOnVersion(couple, {
          baseVersionNo,
          items: [{ ...rule, body: `We go out every ${weekday}.` }],
        });
      }
      page = await openApp(couple.inviter, { path: '/rules' });
    });

    test('compare versions marks the changed words between any two', async () => {
      await pressButtons(page, 'History', 'Compare versions');
      await getField(page, 'From version').fill('１');
      await expect(getText(page, /^Monday$/)).toHaveCSS('text-decoration-line', 'line-through');
      await expect(getText(page, /^Sunday$/)).toHaveCSS('text-decoration-line', 'underline');
    });

    test('a version shows what changed from the one before', async () => {
      await pressButtons(page, 'History', /^Version 2/);
      await getRadio(page, 'What changed').click();
      await expect(getGroup(page, 'Date night')).toContainText(/Before.*Monday.*After.*Friday/);
    });

    test("a rule's earlier wordings load on demand", async () => {
      await pressButtons(page, 'Since version 3 · Earlier wording', 'Before that');
      await expect(getGroup(page, 'Date night')).toContainText(
        /Sunday.*Version 2.*Friday.*Version 1.*Monday/,
      );
    });
  });
});
