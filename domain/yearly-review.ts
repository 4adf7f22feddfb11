import { addYears } from 'date-fns/addYears';

import type { Plan } from './plan';

export function isYearlyReviewDue({ reviewedAt }: Plan, now: Date): boolean {
  return reviewedAt !== null && addYears(reviewedAt, 1) < now;
}
