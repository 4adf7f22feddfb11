import { createReadyPlan } from '@/dev/sample-plans';

import { isYearlyReviewDue } from '../yearly-review';

const NOW = new Date('2028-01-08T09:00:00Z');

describe('isYearlyReviewDue', () => {
  it.each([
    [true, '2027-01-08T08:59:00Z'],
    [false, '2027-01-08T09:00:00Z'],
    [false, null],
  ])('is %s when reviewedAt is %s', (expected, reviewedAt) => {
    expect(isYearlyReviewDue(createReadyPlan({ reviewedAt }), NOW)).toBe(expected);
  });
});
