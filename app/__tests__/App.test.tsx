import { screen, userEvent } from '@testing-library/react-native';

import { createReadyPlan } from '@/dev/sample-plans';
import { DatabaseInUseError } from '@/shared/types/database';
import { createTestPhone, launchApp } from '@/test/render-app';

const PLAN_ID = '11111111-1111-4111-8111-111111111111';
const PLANS = [{ id: PLAN_ID, plan: createReadyPlan() }];

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

async function launchWithDatabaseError(error: Error) {
  const { services } = await createTestPhone({ plans: PLANS });
  const openDatabase = jest.fn(services.openDatabase).mockRejectedValueOnce(error);
  await launchApp({ ...services, openDatabase });
  return services;
}

async function launchWithFailingActionMode() {
  const { services } = await createTestPhone({ plans: PLANS });
  const keepAwake = new Proxy(services.keepAwake, {
    get() {
      throw new Error('keepAwake failed');
    },
  });
  await launchApp({ ...services, keepAwake }, `/plans/${PLAN_ID}/action`);
  await screen.findByText('This screen couldn’t open');
  return services;
}

test('Try again opens the stored plans after the database failed to open', async () => {
  await launchWithDatabaseError(new Error('SQLITE_BUSY'));

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Home on a workday')).toBeOnTheScreen();
});

test('a failed start-up can still call 000', async () => {
  const services = await launchWithDatabaseError(new Error('SQLITE_BUSY'));

  await userEvent.press(screen.getByRole('button', { name: /Call 000/ }));

  expect(services.links.dialledNumbers).toEqual(['000']);
});

test('a database that another tab holds is named as the cause', async () => {
  await launchWithDatabaseError(new DatabaseInUseError());

  expect(screen.getByRole('heading', { name: 'Open in another tab' })).toBeOnTheScreen();
});

test('a screen that fails leads back to the stored plans', async () => {
  await launchWithFailingActionMode();

  await userEvent.press(screen.getByRole('button', { name: 'Go back' }));

  expect(await screen.findByText('Home on a workday')).toBeOnTheScreen();
});

test('the splash screen hides when the first screen is ready', async () => {
  const { services } = await createTestPhone();
  const hideSplashScreen = jest.fn();

  await launchApp({ ...services, hideSplashScreen });

  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});
