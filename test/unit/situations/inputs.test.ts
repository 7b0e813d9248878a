import { getEarliestCurrentDay } from '@/domain/situations/calendarDay';
import { createInputsSchema } from '@/domain/situations/inputs';

const VALID_INPUTS = {
  date: {
    partnerGender: 'male',
    partnerAge: '30',
    day: '2027-03-10',
    recentPlaces: '',
    details: '',
  },
  gift: { recipient: 'partner', occasion: 'Birthday', budget: '5000', interests: '' },
};

function getFirstIssue(kind, inputs, today = '2027-03-10') {
  return createInputsSchema(kind, today).safeParse({ ...VALID_INPUTS[kind], ...inputs }).error
    ?.issues[0].message;
}

test.each([
  ['date', { partnerAge: '17' }, 'ageRange'],
  ['date', { partnerAge: '18' }, undefined],
  ['date', { partnerAge: '100' }, undefined],
  ['date', { partnerAge: '101' }, 'ageRange'],
  ['date', { partnerAge: '30代' }, 'ageFormat'],
  ['date', { day: '2027-03-09' }, 'dateInPast'],
  ['date', { day: '2027-04-31' }, 'dateFormat'],
  ['gift', { budget: '0' }, undefined],
  ['gift', { budget: '100万円' }, undefined],
  ['gift', { budget: '1,000,001' }, 'yenRange'],
  ['gift', { recipient: 'Hana' }, 'choiceRequired'],
])('the %s form with %j has the issue %j', (kind, inputs, expected) => {
  expect(getFirstIssue(kind, inputs)).toBe(expected);
});

test.each([
  [500, undefined],
  [501, 'tooLong'],
])('free text of %d characters has the issue %j', (length, expected) => {
  expect(getFirstIssue('gift', { interests: '🎁'.repeat(length) })).toBe(expected);
});

test.each([
  ['Tokyo at 00:30', '2027-03-10T00:30:00+09:00'],
  ['Los Angeles at 23:30', '2027-03-10T23:30:00-08:00'],
])('the server accepts "today" from %s', (_description, localTime) => {
  expect(
    getFirstIssue('date', { day: '2027-03-10' }, getEarliestCurrentDay(Date.parse(localTime))),
  ).toBeUndefined();
});

test('the server refuses a day that has ended everywhere', () => {
  expect(
    getFirstIssue(
      'date',
      { day: '2027-03-10' },
      getEarliestCurrentDay(Date.parse('2027-03-11T12:00:00Z')),
    ),
  ).toBe('dateInPast');
});
