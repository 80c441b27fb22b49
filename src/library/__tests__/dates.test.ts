import { formatDateAndTime, formatDay } from '../dates';

test.each([
  ['2027-01-07T00:01', '2027-01-07T23:59', 'today'],
  ['2027-01-06T23:59', '2027-01-07T00:01', 'yesterday'],
  ['2026-12-31T12:00', '2027-01-01T12:00', 'yesterday'],
  ['2027-01-03T12:00', '2027-01-07T12:00', '3 Jan'],
  ['2026-12-28T12:00', '2027-01-07T12:00', '28 Dec 2026'],
])('%s, seen at %s, is %s', (date, now, text) => {
  expect(formatDay(new Date(date), new Date(now))).toBe(text);
});

test('a date and time reads in local time', () => {
  expect(formatDateAndTime(new Date('2027-01-07T09:05'))).toBe(
    '7 Jan 2027 09:05',
  );
});
