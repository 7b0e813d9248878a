import { getCurrentUsage } from '@/domain/account/usage';
import { reserveAllowance, settleAllowance } from '@/domain/situations/allowance';

const NOON = Date.parse('2027-03-10T12:00:00+09:00');
const createUsage = (fields) => ({ ...getCurrentUsage(null, NOON), ...fields });

test.each([
  ['2027-03-10T23:59:59+09:00', 20],
  ['2027-03-11T00:00:00+09:00', 0],
])('at %s the count is %d', (time, expected) => {
  expect(
    getCurrentUsage(createUsage({ suggestionCount: 20 }), Date.parse(time)).suggestionCount,
  ).toBe(expected);
});

test('a reservation past its deadline is refunded', () => {
  const usage = createUsage({ suggestionCount: 19, reservations: { abandoned: NOON - 1 } });
  expect(Object.keys(reserveAllowance(usage, { id: 'new', createdAt: NOON }).reservations)).toEqual(
    ['new'],
  );
});

test('attempts stop at 40, even if all of them failed', () => {
  expect(() =>
    reserveAllowance(createUsage({ attemptCount: 40 }), { id: 'new', createdAt: NOON }),
  ).toThrow('suggestionLimit');
});

test('a request reserved yesterday does not count today', () => {
  expect(settleAllowance(createUsage({}), 'yesterday', true).suggestionCount).toBe(0);
});
