import { countCodePoints, formatCount, truncateCodePoints } from '../text';

test('countCodePoints counts a surrogate pair once', () => {
  expect(countCodePoints('a🐴')).toBe(2);
});

test('truncateCodePoints never splits a surrogate pair', () => {
  expect(truncateCodePoints('🐴🐴🐴', 2)).toBe('🐴🐴');
});

test.each([
  [0, '0 people'],
  [1, '1 person'],
  [4, '4 people'],
])('formatCount formats %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'person', 'people')).toBe(expected);
});
