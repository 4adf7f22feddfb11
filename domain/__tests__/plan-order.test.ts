import { createReadyPlan } from '@/dev/sample-plans';

import type { PlanStatus } from '../plan';
import { sortPlans } from '../plan-order';

function createEntry(id: string, name: string, status: PlanStatus = 'Ready') {
  return { id, plan: createReadyPlan({ name, status }) };
}

function getSortedIds(...entries: ReturnType<typeof createEntry>[]) {
  return sortPlans(entries).map(({ id }) => id);
}

describe('sortPlans', () => {
  it('puts drafts last', () => {
    expect(getSortedIds(createEntry('a', 'A', 'Draft'), createEntry('b', 'B'))).toEqual(['b', 'a']);
  });

  it('does not move a plan that needs review', () => {
    expect(getSortedIds(createEntry('b', 'B'), createEntry('a', 'A', 'NeedsReview'))).toEqual([
      'a',
      'b',
    ]);
  });

  it('compares numbers in names by value', () => {
    expect(getSortedIds(createEntry('a', 'Shed 10'), createEntry('b', 'shed 2'))).toEqual([
      'b',
      'a',
    ]);
  });

  it('orders equal names by id', () => {
    expect(getSortedIds(createEntry('b', 'Home'), createEntry('a', 'Home'))).toEqual(['a', 'b']);
  });
});
