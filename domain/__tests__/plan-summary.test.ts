import { createDefendPlan, createReadyPlan } from '@/dev/sample-plans';

import { createEmptyPlan } from '../plan';
import {
  describeAddress,
  describeAssessment,
  describeDecision,
  describeHousehold,
  describeKit,
  describeRetention,
  describeSetting,
  getListedContacts,
} from '../plan-summary';

const plan = createReadyPlan();

test('describeHousehold lists who is there', () => {
  expect(describeHousehold({ ...plan.household, livestock: true })).toBe(
    '4 people · 1 needs extra help · 2 pets · Livestock',
  );
});

test('describeHousehold omits counts of zero', () => {
  expect(describeHousehold({ ...plan.household, people: 1, specialNeeds: 0, pets: 0 })).toBe(
    '1 person',
  );
});

test('describeAddress joins the street, town and state', () => {
  expect(describeAddress(plan.property)).toBe('12 Example Road, Kinglake VIC');
});

test('describeSetting names the type and the distance', () => {
  expect(describeSetting(plan.property)).toBe('House · Under 100 m from bush, scrub or grassland');
});

test('describeAssessment has a sentence for each answered part', () => {
  expect(describeAssessment({ ...plan.assessment, mobilityOk: null })).toEqual([
    'No one is fit and trained to defend.',
    '5 of 8 property checks done.',
  ]);
});

test('describeKit does not count a blank item', () => {
  expect(describeKit([...plan.trigger.kitItems, { label: ' ', packed: true }])).toBe(
    '3 of 4 packed',
  );
});

test('describeDecision never tells an ineligible household to stay', () => {
  expect(describeDecision(createDefendPlan({ household: plan.household }))).toBe('Not decided');
});

test('describeRetention counts the days left to restore', () => {
  expect(describeRetention('2027-01-08T00:00:00Z', new Date('2027-01-10T00:00:00Z'))).toBe(
    'Deleted 2 days ago · 28 days left',
  );
});

test('getListedContacts omits a blank row', () => {
  const contacts = [...plan.contacts, { id: 'blank', name: '', phone: ' ', role: '' }];

  expect(getListedContacts({ ...plan, contacts })).toEqual(plan.contacts);
});

test('unanswered sections have no description', () => {
  const { household, property } = createEmptyPlan(new Date());

  expect([
    describeHousehold(household),
    describeAddress(property),
    describeSetting(property),
  ]).toEqual([null, null, null]);
});
