import { screen } from '@testing-library/react-native';

import { mockBackButton } from '@/test/back-button';
import { pressButton } from '@/test/user-actions';

import { PLAN_PATH, renderPlanAt, tickTask } from './action-mode-support';

async function startPractice() {
  const phone = await renderPlanAt(PLAN_PATH);
  await pressButton(/Do a practice run/);
  await screen.findByText('Practice run');
  return phone;
}

test('a practice text is marked on the shelter screen too', async () => {
  const { services } = await startPractice();
  await pressButton('Too late to leave?');

  await pressButton('Text family');
  await pressButton(/Sheltering at/);

  expect(services.sms.drafts[0]?.body).toMatch(/^Practice only\./);
});

test('Call 000 works in a practice run', async () => {
  const { services } = await startPractice();

  await pressButton('Call 000');

  expect(services.links.dialledNumbers).toEqual(['000']);
});

test('real action mode is one tap away and has none of the practice ticks', async () => {
  await startPractice();
  await tickTask('Medicines and scripts');

  await pressButton(/Real fire\?/);

  expect(screen.queryByText('Practice run')).not.toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Medicines and scripts' })).not.toBeChecked();
});

test('switching to real mode on the shelter screen also ends the practice behind it', async () => {
  const { services } = await startPractice();
  await pressButton('Too late to leave?');

  await pressButton(/Real fire\?/);
  await pressButton('Back');
  await pressButton('Text family');
  await pressButton(/Arrived/);

  expect(services.sms.drafts[0]?.body).toBe('Arrived at Nan’s place, Preston.');
});

test('Plan Detail shows a finished practice', async () => {
  await startPractice();

  await pressButton('Finish practice');

  expect(await screen.findByText('Last practised just now')).toBeOnTheScreen();
});

test('a practice that is closed after a tick is recorded', async () => {
  await startPractice();
  await tickTask('Medicines and scripts');

  await pressButton('Close');

  expect(await screen.findByText('Last practised just now')).toBeOnTheScreen();
});

test('a practice that is left with Android’s back button after a tick is recorded', async () => {
  const pressBackButton = mockBackButton();
  await startPractice();
  await tickTask('Medicines and scripts');

  await pressBackButton();

  expect(await screen.findByText('Last practised just now')).toBeOnTheScreen();
});

test('a practice that is only opened is not recorded', async () => {
  await startPractice();

  await pressButton('Close');

  expect(await screen.findByText('Not practised yet')).toBeOnTheScreen();
});
