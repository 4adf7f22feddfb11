import { createLargestPlan, createReadyPlan } from '@/dev/sample-plans';

import {
  addKitItems,
  setLocality,
  setNotOurProperty,
  setPeople,
  setScenario,
  setState,
} from '../answer-edits';
import { createEmptyPlan } from '../plan';
import { getAnswers } from '../plan-answers';

const emptyAnswers = getAnswers(createEmptyPlan(new Date(0)));
const readyAnswers = getAnswers(createReadyPlan());

describe('setScenario', () => {
  it('fills an empty name', () => {
    expect(setScenario(emptyAnswers, 'HolidayHouse').name).toBe('Holiday house');
  });

  it('replaces the name that the previous scenario filled', () => {
    expect(setScenario(readyAnswers, 'Other').name).toBe('Our bushfire plan');
  });

  it('keeps a typed name', () => {
    expect(setScenario({ ...readyAnswers, name: 'Ours' }, 'Travelling').name).toBe('Ours');
  });
});

describe('setLocality', () => {
  it('updates a label that follows the town, and clears the coordinates', () => {
    expect(setLocality(readyAnswers, 'Lorne').property).toMatchObject({
      label: 'Lorne',
      state: 'VIC',
      lat: null,
      lng: null,
    });
  });

  it('keeps a typed label', () => {
    const answers = { ...readyAnswers, property: { ...readyAnswers.property, label: 'The shack' } };
    expect(setLocality(answers, 'Lorne').property.label).toBe('The shack');
  });
});

describe('setState', () => {
  it('clears the coordinates only when the state changes', () => {
    expect(setState(readyAnswers, 'VIC').property.lat).toBe(-37.5258);
    expect(setState(readyAnswers, 'NSW').property.lat).toBeNull();
  });
});

describe('setPeople', () => {
  it('lowers specialNeeds to the new count', () => {
    expect(setPeople(getAnswers(createLargestPlan()), 3).household.specialNeeds).toBe(3);
  });

  it('leaves an unanswered specialNeeds unanswered', () => {
    expect(setPeople(emptyAnswers, 3).household.specialNeeds).toBeNull();
  });
});

describe('setNotOurProperty', () => {
  it('answers No to every question except mobility', () => {
    expect(setNotOurProperty(emptyAnswers).assessment).toEqual({
      mobilityOk: null,
      trainedDefender: false,
      prepItems: Array(8).fill(false),
    });
  });
});

describe('addKitItems', () => {
  it('stops at 60 items', () => {
    const answers = addKitItems(getAnswers(createLargestPlan()), [{ label: 'Hat', packed: false }]);
    expect(answers.trigger.kitItems).toHaveLength(60);
  });
});
