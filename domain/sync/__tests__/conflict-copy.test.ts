import { createDraftPlan, createReadyPlan } from '@/dev/sample-plans';

import { createConflictCopy, getReplacementName } from '../conflict-copy';

test('the copy of a Ready plan needs review, and names its source', () => {
  expect(createConflictCopy(createReadyPlan(), 'source')).toMatchObject({
    status: 'NeedsReview',
    reviewReasons: ['ConflictCopy'],
    conflictSourcePlanId: 'source',
  });
});

test('the copy of a draft stays a draft', () => {
  expect(createConflictCopy(createDraftPlan(), 'source')).toMatchObject({
    status: 'Draft',
    reviewReasons: [],
  });
});

test('a long name is truncated by code points to fit the suffix', () => {
  const copy = createConflictCopy(createReadyPlan({ name: '🏠'.repeat(60) }), 'source');

  expect(copy.name).toBe(`${'🏠'.repeat(44)} (conflict copy)`);
});

describe('getReplacementName', () => {
  const source = createReadyPlan({ name: 'x'.repeat(60) });

  test('recovers a truncated name from the source', () => {
    expect(getReplacementName(createConflictCopy(source, 'source'), source)).toBe(source.name);
  });

  test.each([
    ['Farm (conflict copy)', 'Farm'],
    ['Renamed by the user', 'Renamed by the user'],
  ])('returns the copy’s own name for "%s"', (name, expectedName) => {
    expect(getReplacementName(createReadyPlan({ name }), source)).toBe(expectedName);
  });
});
