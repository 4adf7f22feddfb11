import { formatDay, formatTimeAgo } from '../dates';

const NOW = new Date(2027, 9, 16, 12, 0);

test('formatDay puts the day before the month', () => {
  expect(formatDay(NOW)).toBe('Sat 16 Oct');
});

test.each([
  ['just now', new Date(2027, 9, 16, 11, 59, 30)],
  ['1 minute ago', new Date(2027, 9, 16, 11, 59)],
  ['3 hours ago', new Date(2027, 9, 16, 9, 0)],
  ['yesterday', new Date(2027, 9, 15, 23, 0)],
  ['2 days ago', new Date(2027, 9, 14, 13, 0)],
  ['on Sat 9 Oct 2027', new Date(2027, 9, 9, 12, 0)],
])('formatTimeAgo returns "%s"', (expected, date) => {
  expect(formatTimeAgo(date, NOW)).toBe(expected);
});

test('formatTimeAgo treats a time from a faster clock as just now', () => {
  expect(formatTimeAgo(new Date(2027, 9, 17), NOW)).toBe('just now');
});
