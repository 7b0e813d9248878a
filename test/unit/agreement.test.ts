import { createCustomAnswer, createTemplateAnswer } from '@/dev/seed/rules';
import { renderAgreement } from '@/domain/agreement/renderAgreement';

import { createVersion, MEMBER_IDS } from './support/ruleFixtures';

const couple = { memberIds: MEMBER_IDS, members: { first: { displayName: 'Hana' } } };
const laundry = createTemplateAnswer('laundry', { optionId: 'one-member', memberId: 'second' });

function renderHtml(version, options = {}) {
  return renderAgreement(version, couple, {
    languageMode: 'ja',
    legalNames: ['', ''],
    includesSchedules: false,
    ...options,
  });
}

test.each([
  ['engaged', '婚前契約書'],
  ['married', '夫婦間の合意書'],
  ['unmarried', 'パートナーシップ合意書'],
])('the title for a %s couple is %s', (coupleKind, title) => {
  expect(renderHtml(createVersion([laundry], { household: { coupleKind } }))).toContain(
    `<h1>${title}</h1>`,
  );
});

test('clauses name the parties as 甲 and 乙', () => {
  expect(renderHtml(createVersion([laundry]))).toContain(
    '洗濯は乙が担当し、必要なときは甲が代わる。',
  );
});

test("dates are Japan's, whatever the device's time zone", () => {
  expect(renderHtml(createVersion([laundry]))).toContain('甲（Hana）　2027年1月8日');
});

test('a deleted account appears as a former member', () => {
  expect(renderHtml(createVersion([laundry]), { languageMode: 'en' })).toContain(
    'Former member (“Party B”)',
  );
});

test('markup in rules and legal names is escaped', () => {
  const html = renderHtml(createVersion([createCustomAnswer('<img src=x>', '<img src=x>')]), {
    legalNames: ['<img src=x>', ''],
  });
  expect(html).not.toContain('<img');
});

test.each([true, false])(
  'includesSchedules=%s decides whether the schedules are printed',
  (includesSchedules) => {
    expect(renderHtml(createVersion([laundry]), { includesSchedules }).includes('財産目録')).toBe(
      includesSchedules,
    );
  },
);
