import { createReadyPlan } from '@/dev/sample-plans';
import type { Plan } from '@/domain/plan';
import { getPlanDifferences } from '@/domain/plan-differences';

const PLAN = createReadyPlan();

function createEditedPlan(edit: (plan: Plan) => unknown): Plan {
  const plan = structuredClone(PLAN);
  edit(plan);
  return plan;
}

test('fields that the user does not enter are not differences', () => {
  const otherPlan: Plan = { ...PLAN, status: 'NeedsReview', currentStep: 2, reviewedAt: null };

  expect(getPlanDifferences(PLAN, otherPlan)).toEqual([]);
});

test.each<[string, (plan: Plan) => unknown]>([
  ['Name', (plan) => (plan.name = 'Changed')],
  ['Scenario', (plan) => (plan.scenario = 'Other')],
  ['Property', (plan) => (plan.property.bushDistance = 'Over1km')],
  ['Address', (plan) => (plan.property.state = 'TAS')],
  ['Household', (plan) => (plan.household.pets = 9)],
  ['Notes', (plan) => (plan.household.notes = 'Changed')],
  ['Animals', (plan) => (plan.household.animalPlan = 'Changed')],
  ['Safety answers', (plan) => (plan.assessment.prepItems[7] = null)],
  ['Decision', (plan) => (plan.decision = 'Undecided')],
  ['When to leave', (plan) => (plan.trigger.leaveWhen = 'Changed')],
  ['Places to go', (plan) => (plan.destinations[0]!.route = 'Changed')],
  ['How everyone leaves', (plan) => (plan.trigger.transportPlan = 'Changed')],
  ['If it’s too late to leave', (plan) => (plan.trigger.backupShelter = 'Changed')],
  ['Emergency kit', (plan) => plan.trigger.kitItems.pop()],
  ['Contacts', (plan) => (plan.contacts[0]!.phone = '13 11 14')],
])('an edit is listed under %s only', (expectedLabel, edit) => {
  const differences = getPlanDifferences(createEditedPlan(edit), PLAN);

  expect(differences.map(({ label }) => label)).toEqual([expectedLabel]);
});

test('a list shows only the lines that the other plan lacks', () => {
  const plan = createEditedPlan(({ trigger }) =>
    trigger.kitItems.push({ label: 'Spare glasses', packed: false }),
  );

  expect(getPlanDifferences(plan, PLAN)).toEqual([
    { label: 'Emergency kit', lines: ['Spare glasses · Not packed'], isBlank: false },
  ]);
});

test('a cleared answer is blank', () => {
  const plan = createEditedPlan(({ trigger }) => (trigger.leaveWhen = null));

  expect(getPlanDifferences(plan, PLAN)).toEqual([
    { label: 'When to leave', lines: [], isBlank: true },
  ]);
});
