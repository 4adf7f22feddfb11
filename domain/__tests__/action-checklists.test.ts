import { createDefendPlan, createLargestPlan, createReadyPlan } from '@/dev/sample-plans';

import {
  buildDefendingChecklists,
  buildLeavingChecklists,
  type Checklist,
} from '../action-checklists';
import { createEmptyPlan } from '../plan';

function getTasks(checklists: Checklist[]) {
  return checklists.flatMap(({ tasks }) => tasks);
}

function getTaskIds(checklists: Checklist[]) {
  return getTasks(checklists).map(({ id }) => id);
}

describe('buildLeavingChecklists', () => {
  const plan = createReadyPlan();

  it.each([
    { id: 'kit', detail: 'Not packed yet: Woollen blankets' },
    { label: '2 pets, with leads or carriers', detail: plan.household.animalPlan },
    { label: 'Supplies for 1 person who needs extra help' },
    { label: 'All 4 people accounted for' },
  ])('builds %j from the plan', (expectedTask) => {
    expect(getTasks(buildLeavingChecklists(plan))).toContainEqual(
      expect.objectContaining(expectedTask),
    );
  });

  it('has only the general tasks for an unanswered household', () => {
    expect(getTaskIds(buildLeavingChecklists(createEmptyPlan(new Date())))).toEqual([
      'kit',
      'medicines',
      'essentials',
      'clothing',
      'gas',
      'outdoorItems',
    ]);
  });

  it('omits property tasks for a Travelling plan', () => {
    expect(getTaskIds(buildLeavingChecklists({ ...plan, scenario: 'Travelling' }))).not.toContain(
      'gas',
    );
  });
});

describe.each([buildLeavingChecklists, buildDefendingChecklists])('%p', (buildChecklists) => {
  it('lists livestock tasks only under "The day before"', () => {
    const titles = buildChecklists(createDefendPlan())
      .filter(({ tasks }) => tasks.some(({ id }) => id.startsWith('stock')))
      .map(({ title }) => title);

    expect(titles).toEqual(['The day before']);
  });

  it('gives each task its own id', () => {
    const taskIds = getTaskIds(buildChecklists(createLargestPlan()));

    expect(taskIds).toEqual([...new Set(taskIds)]);
  });
});
