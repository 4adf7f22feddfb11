import { createDefendPlan, createReadyPlan } from '@/dev/sample-plans';

import { createEmptyPlan, type Plan } from '../plan';
import { checkPlan } from '../plan-check';

const plan = createReadyPlan();
const defendPlan = createDefendPlan();
const [firstDestination, secondDestination] = plan.destinations;

function getAdviceIds(checkedPlan: Plan) {
  return checkPlan(checkedPlan).map(({ id }) => id);
}

function createPlanWithTrigger(overrides: Partial<Plan['trigger']>) {
  return createReadyPlan({ trigger: { ...plan.trigger, ...overrides } });
}

function createPlanWithDestination(overrides: Partial<Plan['destinations'][number]>) {
  return createReadyPlan({
    destinations: [firstDestination!, { ...secondDestination!, ...overrides }],
  });
}

describe('checkPlan', () => {
  it.each([plan, defendPlan])('has no advice for the thorough plan "$name"', (thoroughPlan) => {
    expect(checkPlan(thoroughPlan)).toEqual([]);
  });

  it.each([
    ['lateTrigger', 6, createPlanWithTrigger({ leaveWhen: 'When we see smoke' })],
    ['vagueTrigger', 6, createPlanWithTrigger({ leaveWhen: 'When we have to' })],
    ['catastrophicOnlyTrigger', 6, createPlanWithTrigger(defendPlan.trigger)],
    ['missingTransport', 6, createPlanWithTrigger({ transportPlan: null })],
    ['missingBackupShelter', 6, createPlanWithTrigger({ backupShelter: null })],
    ['singleDestination', 6, createPlanWithDestination({ name: ' ' })],
    ['missingRoute', 6, createPlanWithDestination({ route: '' })],
    ['missingContact', 6, createReadyPlan({ contacts: [{ ...plan.contacts[0]!, phone: '' }] })],
    [
      'missingAnimalPlan',
      3,
      createReadyPlan({ household: { ...plan.household, animalPlan: null } }),
    ],
    ['loneDefender', 5, createDefendPlan({ household: { ...defendPlan.household, people: 1 } })],
    ['defendingWhileTravelling', 5, createDefendPlan({ scenario: 'Travelling' })],
  ])('reports only %s, at step %i', (id, step, weakPlan) => {
    expect(checkPlan(weakPlan)).toMatchObject([{ id, step }]);
  });

  it.each([
    'Kinglake Neighbourhood Safer Place',
    'neighborhood safe place',
    'The NSP at the oval',
    'Bushfire Last Resort Refuge',
    'Nearby Safer Place',
    'Community fire refuge',
    'Our dam',
  ])('reports "%s" as a last resort', (name) => {
    expect(getAdviceIds(createPlanWithDestination({ name }))).toEqual(['lastResortDestination']);
  });

  it.each(['Mount Barker Bushfire Safer Place', 'Adam’s place', 'Seaside Resort'])(
    'accepts "%s" as a destination',
    (name) => {
      expect(getAdviceIds(createPlanWithDestination({ name }))).toEqual([]);
    },
  );

  it('does not judge a trigger that is not written yet', () => {
    expect(getAdviceIds(createEmptyPlan(new Date()))).not.toContain('vagueTrigger');
  });
});
