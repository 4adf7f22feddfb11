import { screen, userEvent } from '@testing-library/react-native';

import { createReadyPlan } from '@/dev/sample-plans';
import { renderApp } from '@/test/render-app';
import { pressButton } from '@/test/user-actions';

import { getHeadingTexts, PLAN_ID, renderPlanAt } from './action-mode-support';

const SHELTER_PATH = `/shelter?planId=${PLAN_ID}`;
const travellingPlan = createReadyPlan({
  name: 'Road trip',
  scenario: 'Travelling',
  trigger: { ...createReadyPlan().trigger, backupShelter: 'The brick amenities block' },
});

test('Call 000 is two taps from Home with no plan', async () => {
  const { services } = await renderApp();

  await pressButton('Fire nearby?');
  await pressButton(/In danger\? Call 000/);

  expect(services.links.dialledNumbers).toEqual(['000']);
});

test('the backup shelter comes before the house and the car', async () => {
  await renderPlanAt(SHELTER_PATH);

  expect(getHeadingTexts().slice(1, 4)).toEqual([
    'Your backup shelter',
    'In a house',
    'Caught in a car',
  ]);
});

test('the car comes before the house for a Travelling plan', async () => {
  await renderPlanAt(SHELTER_PATH, travellingPlan);

  expect(getHeadingTexts().slice(2, 4)).toEqual(['Caught in a car', 'In a house']);
});

test('opened from Home, it can show the backup shelter of any plan', async () => {
  await renderApp({
    path: '/shelter',
    plans: [{ plan: createReadyPlan() }, { plan: travellingPlan }],
  });
  expect(screen.getByText(/The laundry/)).toBeOnTheScreen();

  await pressButton('Somewhere else?');
  await userEvent.press(screen.getByRole('radio', { name: /Road trip/ }));

  expect(screen.getByText('The brick amenities block')).toBeOnTheScreen();
});

test('opened from Home, the official link follows the region of the user', async () => {
  await renderApp({
    path: '/shelter',
    plans: [{ plan: createReadyPlan() }],
    settings: { region: 'TAS' },
  });

  expect(screen.getByRole('link', { name: /TasALERT/ })).toBeOnTheScreen();
});
