import { setIn } from 'formik';

import { createDefendPlan, createDraftPlan, createReadyPlan } from '@/dev/sample-plans';

import { createEmptyPlan } from '../plan';
import { getMissingRequirements, getProgress } from '../progress';

describe('getProgress', () => {
  it.each([
    ['an empty plan', createEmptyPlan(new Date(0)), 0],
    ['four complete steps', createDraftPlan(), 57],
    ['five complete steps', createDraftPlan({ decision: 'LeaveEarly' }), 71],
    ['six complete steps, which complete the review', createReadyPlan(), 100],
  ])('counts %s', (_, plan, expected) => {
    expect(getProgress(plan)).toBe(expected);
  });
});

describe('getMissingRequirements', () => {
  it.each([
    ['name', '  ', 1],
    ['scenario', null, 1],
    ['property.label', null, 2],
    ['property.state', null, 2],
    ['property.type', null, 2],
    ['property.bushDistance', null, 2],
    ['household.people', null, 3],
    ['household.specialNeeds', null, 3],
    ['assessment.mobilityOk', null, 4],
    ['assessment.trainedDefender', null, 4],
    ['assessment.prepItems[7]', null, 4],
    ['decision', 'Undecided', 5],
    ['decision', 'StayAndDefend', 5],
    ['trigger.leaveWhen', null, 6],
    ['destinations', [], 6],
  ])('reports %s = %j on step %i', (path, value, step) => {
    const missing = getMissingRequirements(setIn(createReadyPlan(), path, value));
    expect(missing.map((requirement) => requirement.step)).toEqual([step]);
  });

  it.each([
    ['property.address', null],
    ['property.locality', null],
    ['household.pets', null],
    ['household.livestock', null],
    ['trigger.transportPlan', null],
    ['trigger.backupShelter', null],
    ['trigger.kitItems', []],
    ['contacts', []],
  ])('treats %s as optional', (path, value) => {
    expect(getMissingRequirements(setIn(createReadyPlan(), path, value))).toEqual([]);
  });

  it('requires a named destination of a defend plan too', () => {
    const destinations = [{ id: 'a', name: ' ', route: 'Plenty Rd', order: 1 }];
    expect(getMissingRequirements(createDefendPlan({ destinations }))).toMatchObject([
      { step: 6, section: 'destinations', message: 'Add at least one place to go' },
    ]);
  });
});
