import { createDefendPlan, createLargestPlan, createReadyPlan } from '@/dev/sample-plans';

import {
  buildDefendingChecklists,
  buildLeavingChecklists,
  buildPackingChecklist,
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
    { id: 'kit', detail: '1 thing still to pack, listed below' },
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

describe('buildPackingChecklist', () => {
  const plan = createReadyPlan();

  it('lists each unpacked item once', () => {
    const kitItems = [...plan.trigger.kitItems, ...plan.trigger.kitItems];

    expect(
      buildPackingChecklist({ ...plan, trigger: { ...plan.trigger, kitItems } })?.tasks,
    ).toMatchObject([{ label: 'Woollen blankets' }]);
  });

  it('is null when nothing is left to pack', () => {
    expect(buildPackingChecklist(createEmptyPlan(new Date()))).toBeNull();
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
