import { setIn } from 'formik';

import { createDefendPlan, createDraftPlan, createReadyPlan } from '@/dev/sample-plans';
import { countCodePoints } from '@/shared/utils/text';

import type { Plan } from '../plan';
import { applyPlanEdit, createDuplicate, markReady } from '../plan-status';

const NOW = new Date('2027-02-01T00:00:00.000Z');

function editField(plan: Plan, path: string, value: unknown): Plan {
  return applyPlanEdit(plan, setIn(plan, path, value));
}

describe('applyPlanEdit', () => {
  it.each([
    ['household.people', 5, 'HouseholdChanged'],
    ['assessment.prepItems[0]', false, 'AssessmentChanged'],
    ['decision', 'LeaveEarly', 'DecisionChanged'],
    ['destinations', [], 'Incomplete'],
  ])('sends a Ready plan to review when %s changes', (path, value, reason) => {
    expect(editField(createDefendPlan(), path, value)).toMatchObject({
      status: 'NeedsReview',
      reviewReasons: [reason],
    });
  });

  it.each([
    ['name', 'Renamed'],
    ['currentStep', 3],
    ['trigger.kitItems[0].packed', false],
    ['household', { ...createReadyPlan().household }],
  ])('keeps a plan Ready when %s is set to %j', (path, value) => {
    expect(editField(createReadyPlan(), path, value).status).toBe('Ready');
  });

  it('keeps a plan Ready when its name is cleared and retyped', () => {
    const plan = editField(editField(createReadyPlan(), 'name', ''), 'name', 'Renamed');
    expect(plan).toMatchObject({ status: 'Ready', reviewReasons: [] });
  });

  it('keeps an earlier reason when the plan is complete again', () => {
    const changedPlan = editField(createReadyPlan(), 'household.pets', 3);
    const plan = editField(editField(changedPlan, 'name', ''), 'name', 'Renamed');
    expect(plan).toMatchObject({ status: 'NeedsReview', reviewReasons: ['HouseholdChanged'] });
  });

  it('never promotes a NeedsReview plan that has no recorded reason', () => {
    const plan = createReadyPlan({ status: 'NeedsReview' });
    expect(editField(plan, 'name', 'Renamed').status).toBe('NeedsReview');
  });

  it('withdraws the decision to defend when eligibility is lost', () => {
    expect(editField(createDefendPlan(), 'household.specialNeeds', 1)).toMatchObject({
      eligibleToDefend: false,
      decision: 'Undecided',
      progress: 71,
      reviewReasons: ['HouseholdChanged', 'DecisionChanged', 'Incomplete'],
    });
  });

  it('records no review reason on a draft', () => {
    expect(editField(createDraftPlan(), 'household.people', 2)).toMatchObject({
      status: 'Draft',
      reviewReasons: [],
    });
  });
});

describe('markReady', () => {
  it('sets reviewedAt and clears the review reasons', () => {
    const plan = editField(createReadyPlan(), 'household.people', 5);
    expect(markReady(plan, NOW)).toMatchObject({
      status: 'Ready',
      reviewedAt: NOW.toISOString(),
      reviewReasons: [],
    });
  });

  it('refuses an incomplete plan', () => {
    expect(() => markReady(createDraftPlan(), NOW)).toThrow('progress is 57');
  });
});

describe('createDuplicate', () => {
  it('returns an unreviewed draft', () => {
    expect(createDuplicate(createReadyPlan({ conflictSourcePlanId: 'source' }))).toMatchObject({
      name: 'Home on a workday (copy)',
      status: 'Draft',
      reviewedAt: null,
      conflictSourcePlanId: null,
    });
  });

  it('truncates the name by code point so that the suffix fits', () => {
    const { name } = createDuplicate(createReadyPlan({ name: '🐨'.repeat(60) }));
    expect(name).toBe(`${'🐨'.repeat(53)} (copy)`);
    expect(countCodePoints(name)).toBe(60);
  });
});
