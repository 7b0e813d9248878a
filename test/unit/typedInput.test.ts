import { parseBirthYear } from '@/domain/account/birthYear';
import { parseEmail } from '@/domain/account/email';
import { profileFormSchema } from '@/domain/account/profile';
import { parseAge, parseYen } from '@/domain/situations/amounts';

test.each([
  [' Hana@Example.com ', 'hana@example.com'],
  ['ｈａｎａ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'hana@example.com'],
  ['hana+us@example.com', 'hana+us@example.com'],
  ['hana@', null],
  ['', null],
  [`${'a'.repeat(250)}@example.com`, null],
])('parseEmail(%j) is %j', (text, expected) => {
  expect(parseEmail(text)).toBe(expected);
});

test.each([
  ['1993', 1993],
  ['１９９３', 1993],
  ['1993年', 1993],
  ['平成5年', 1993],
  ['H5', 1993],
  ['平成元年', 1989],
  ['昭和６３年生まれ', 1988],
  ['5', null],
  ['93', null],
  ['平成40年', null],
  ['H0', null],
])('parseBirthYear(%j) is %j', (text, expected) => {
  expect(parseBirthYear(text)).toBe(expected);
});

test.each([
  ['30', 30],
  ['３０', 30],
  ['30歳', 30],
  ['三十二才', 32],
  [' 30 years old', 30],
  ['30代', null],
  ['30 35', null],
  ['30.5', null],
  ['', null],
])('parseAge(%j) is %j', (text, expected) => {
  expect(parseAge(text)).toBe(expected);
});

test.each([
  ['0', 0],
  ['5,000', 5000],
  ['5,000円', 5000],
  ['￥５０００', 5000],
  ['5000 yen', 5000],
  ['5 000', 5000],
  ['５、０００円', 5000],
  ['1万円', 10000],
  ['一万円', 10000],
  ['1.5万', 15000],
  ['1.1万', 11000],
  ['1万5千', 15000],
  ['1万5,000円', 15000],
  ['千円くらい', 1000],
  ['百万', 1000000],
  ['5k', 5000],
  ['　', null],
  ['3000〜5000', null],
  ['3000 5000', null],
  ['2、3万', null],
  ['1万5', null],
  ['5.000', null],
  ['-100', null],
  ['cheap', null],
])('parseYen(%j) is %j', (text, expected) => {
  expect(parseYen(text)).toBe(expected);
});

describe('profile form', () => {
  const validProfile = { displayName: 'Hana', birthYear: '1993', gender: 'female' };
  const getFirstIssue = (fields) =>
    profileFormSchema.safeParse({ ...validProfile, ...fields }).error?.issues[0].message;

  test.each([
    ['😀'.repeat(30), undefined],
    ['😀'.repeat(31), 'tooLong'],
    ['　', 'required'],
  ])('the display name %j gives the issue %j', (displayName, expected) => {
    expect(getFirstIssue({ displayName })).toBe(expected);
  });

  test.each([
    [17, 'birthYearRange'],
    [18, undefined],
    [100, undefined],
    [101, 'birthYearRange'],
  ])('age %d gives the issue %j', (age, expected) => {
    expect(getFirstIssue({ birthYear: String(new Date().getFullYear() - age) })).toBe(expected);
  });
});
