import { createReadyPlan } from '@/dev/sample-plans';

import { getStatusCardContent } from '../status-card';

function getCard(name: string, address: string | null) {
  const plan = createReadyPlan({ name });
  return getStatusCardContent({ ...plan, property: { ...plan.property, address } });
}

test('a Ready plan says that it is ready', () => {
  expect(getStatusCardContent(createReadyPlan())).toEqual({
    headline: 'Our bushfire plan is ready — have you made yours?',
    title: 'Home on a workday',
    status: 'Ready',
    isNameHidden: false,
  });
});

test.each(['Draft', 'NeedsReview'] as const)(
  'a %s plan does not say that it is ready',
  (status) => {
    expect(getStatusCardContent(createReadyPlan({ status })).headline).not.toMatch(/ready/i);
  },
);

test.each([
  ['12 Example Road', '12 Example Road'],
  ['example rd', '12 Example Road'],
  ['The EXAMPLE house', '12 Example Road, Kinglake VIC 3763'],
  ['#ExampleRd', '12 Example Road'],
  ['Oconnor weekends', 'Unit 3/12a O’Connor St'],
  ['Healesville block', 'Lot 5 Kinglake-Healesville Rd'],
  ['Elm weekender', '4 Elm Close'],
  ['Esplanade', '7 The Esplanade'],
  ['Rene', '9 René Court'],
  ['Smith St', null],
  ['12 Wattle Close', null],
])('hides the name %j when the address is %j', (name, address) => {
  const card = getCard(name, address);

  expect(card).toMatchObject({ title: 'Our bushfire plan', isNameHidden: true });
  expect(JSON.stringify(card)).not.toContain(name);
});

test.each([
  ['Home on a workday', '12 Example Road'],
  ['Nan’s place', '3 Wattle Place'],
  ['On the road', '12 Example Road'],
  ['Holiday at St Andrews', null],
  ['Helmets on', '4 Elm Close'],
  ['Summer 2027', '2027 Example Road'],
  ['我们的家 🏡', '12 Example Road'],
])('shows the name %j when the address is %j', (name, address) => {
  expect(getCard(name, address).title).toBe(name);
});
