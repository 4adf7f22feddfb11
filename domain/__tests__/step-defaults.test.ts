import { setIn } from 'formik';

import { createReadyPlan } from '@/dev/sample-plans';

import { createSuggestedKit, getMissingKitItems } from '../emergency-kit';
import { createEmptyPlan } from '../plan';
import { getAnswers } from '../plan-answers';
import { applyStepDefaults, hasUserInput } from '../step-defaults';

const context = { region: 'WA-South', generateId: () => 'id' } as const;
const emptyAnswers = getAnswers(createEmptyPlan(new Date(0)));
const defaultAnswers = applyStepDefaults(applyStepDefaults(emptyAnswers, 2, context), 6, context);

describe('applyStepDefaults', () => {
  it('takes the state from the region', () => {
    expect(defaultAnswers.property.state).toBe('WA');
  });

  it('assumes no state without a region', () => {
    expect(
      applyStepDefaults(emptyAnswers, 2, { ...context, region: null }).property.state,
    ).toBeNull();
  });

  it('opens the triggers step with the suggested kit and one blank destination', () => {
    expect(defaultAnswers.trigger.kitItems).toEqual(createSuggestedKit(emptyAnswers));
    expect(defaultAnswers.destinations).toEqual([{ id: 'id', name: '', route: '', order: 1 }]);
  });

  it.each([2, 6] as const)(
    'changes nothing on step %i of a finished plan with an emptied kit',
    (step) => {
      const answers = setIn(getAnswers(createReadyPlan()), 'trigger.kitItems', []);
      expect(applyStepDefaults(answers, step, context)).toBe(answers);
    },
  );
});

describe('hasUserInput', () => {
  it('ignores defaults and blank text', () => {
    expect(hasUserInput({ ...defaultAnswers, name: ' ' }, context.region)).toBe(false);
  });

  it.each([
    ['property.state', 'TAS'],
    ['assessment.mobilityOk', false],
    ['trigger.kitItems[0].packed', true],
    ['destinations[0].name', 'Perth'],
  ])('detects %s = %j', (path, value) => {
    expect(hasUserInput(setIn(defaultAnswers, path, value), context.region)).toBe(true);
  });
});

describe('getMissingKitItems', () => {
  it.each([
    ['household.pets', 1, 'Pet leads or carriers'],
    ['household.livestock', true, 'Stock records and vet’s number'],
    ['household.specialNeeds', 1, 'Medical aids and care plans'],
    ['scenario', 'Travelling', 'Paper map with routes and fuel stops'],
  ])('tailors the kit to %s = %j', (path, value, label) => {
    const missing = getMissingKitItems(setIn(defaultAnswers, path, value));
    expect(missing[0]).toEqual({ label, packed: false });
  });

  it('matches labels regardless of case and outer spaces', () => {
    const kitItems = defaultAnswers.trigger.kitItems.map((item) => ({
      ...item,
      label: ` ${item.label.toUpperCase()}`,
    }));
    expect(getMissingKitItems(setIn(defaultAnswers, 'trigger.kitItems', kitItems))).toEqual([]);
  });
});
