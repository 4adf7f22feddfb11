import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { createDraftPlan, createReadyPlan } from '@/dev/sample-plans';
import { openDataLayer } from '@/services/data-layer';
import { mockBackButton } from '@/test/back-button';
import { createTestPhone, launchApp, renderApp, type TestPhone } from '@/test/render-app';

import {
  expectStoredPlan,
  PLAN_ID,
  pressControl,
  readStoredPlans,
  renderWizard,
} from './wizard-driver';

function typeName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Plan name'), name);
}

function failWrites({ database }: TestPhone) {
  return jest.spyOn(database, 'runAsync').mockRejectedValue(new Error('SQLITE_FULL'));
}

async function expectHome() {
  expect(await screen.findByRole('heading', { name: 'Your plans' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Exit' })).toBeNull();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('opening', () => {
  it('resumes at the stored step after a restart', async () => {
    const { services } = await renderWizard(createDraftPlan(), 2);
    await pressControl('button', 'Next');
    await screen.findByText('Step 3 of 7');
    screen.unmount();
    await launchApp(services, `/wizard?planId=${PLAN_ID}`);
    expect(screen.getByText('Step 3 of 7')).toBeOnTheScreen();
  });

  it('ignores a step that does not exist', async () => {
    await renderWizard(createDraftPlan(), 99);
    expect(screen.getByText('Step 5 of 7')).toBeOnTheScreen();
  });

  it('explains a plan that does not exist', async () => {
    await renderApp({ path: `/wizard?planId=${PLAN_ID}` });
    expect(screen.getByRole('heading', { name: 'This plan isn’t here' })).toBeOnTheScreen();
  });

  it('explains the limit before a 21st plan is started', async () => {
    await renderApp({ path: '/wizard', plans: Array(20).fill({ plan: createDraftPlan() }) });
    expect(
      screen.getByText('You can keep up to 20 plans. Delete one to make room.'),
    ).toBeOnTheScreen();
  });

  it('stays open once it has created the 20th plan', async () => {
    await renderApp({ path: '/wizard', plans: Array(19).fill({ plan: createDraftPlan() }) });
    typeName('Twentieth');
    await screen.findByText('Saved');
    expect(screen.getByLabelText('Plan name')).toHaveDisplayValue('Twentieth');
  });
});

describe('leaving', () => {
  it('saves pending input on Exit', async () => {
    const phone = await renderApp({ path: '/wizard' });
    typeName('Home');
    await pressControl('button', 'Exit');
    await expectHome();
    expect(await readStoredPlans(phone)).toMatchObject([{ name: 'Home' }]);
  });

  it('saves without waiting for the timer when the app goes to the background', async () => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    const phone = await renderApp({ path: '/wizard' });
    typeName('Home');
    await act(async () => {
      addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
      await jest.advanceTimersByTimeAsync(0);
    });
    expect(await readStoredPlans(phone)).toMatchObject([{ name: 'Home' }]);
  });

  it('leaves no plan behind when the input was erased', async () => {
    const phone = await renderApp({ path: '/wizard' });
    typeName('H');
    await screen.findByText('Saved');
    typeName('');
    await pressControl('button', 'Exit');
    await waitFor(async () => expect(await readStoredPlans(phone)).toEqual([]));
  });

  it('asks before dropping the end of over-long text on another step', async () => {
    await renderWizard(createDraftPlan(), 3);
    fireEvent.changeText(screen.getByLabelText('Notes (optional)'), 'a'.repeat(501));
    await pressControl('button', 'Back');
    await pressControl('button', 'Exit');
    await pressControl('button', 'Shorten it');
    expect(
      await screen.findByText('This is 1 character too long. The limit is 500.'),
    ).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('goes back one step on the hardware back button, then exits', async () => {
      const pressBack = mockBackButton();
      await renderWizard(createDraftPlan(), 3);
      await pressControl('button', 'Next');
      await pressBack();
      expect(screen.getByText('Step 3 of 7')).toBeOnTheScreen();
      await pressBack();
      await expectHome();
    });
  }
});

describe('a failed save', () => {
  it('is shown and can be retried', async () => {
    const phone = await renderWizard(createDraftPlan(), 1);
    const runAsync = failWrites(phone);
    typeName('Renamed');
    await screen.findByText('Not saved');
    runAsync.mockRestore();
    await pressControl('button', /We couldn’t save/);
    await expectStoredPlan(phone, { name: 'Renamed' });
    expect(screen.queryByText('Not saved')).toBeNull();
  });

  it('makes Exit ask first', async () => {
    failWrites(await renderWizard(createDraftPlan(), 1));
    typeName('Renamed');
    await pressControl('button', 'Exit');
    await pressControl('button', 'Exit without saving');
    await expectHome();
  });

  it('keeps the review open when Mark ready fails', async () => {
    failWrites(await renderWizard(createReadyPlan({ status: 'Draft' }), 7));
    await pressControl('button', 'Mark ready');
    expect(await screen.findByText(/We couldn’t mark the plan ready/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Mark ready' })).toBeEnabled();
  });
});

it('shows an edit from another phone in the open step', async () => {
  const email = 'resident@example.com';
  const { api } = await renderApp({
    path: `/wizard?planId=${PLAN_ID}&step=1`,
    email,
    plans: [{ id: PLAN_ID, plan: createDraftPlan() }],
  });
  await waitFor(() => expect(JSON.stringify(api.state)).toContain(PLAN_ID));
  const { sync, planCommands } = await openDataLayer(
    (await createTestPhone({ api, email })).services,
  );

  await act(async () => {
    sync.start();
    await sync.syncNow();
    await planCommands.editPlan(PLAN_ID, (plan) => ({ ...plan, name: 'From the other phone' }));
    await sync.syncNow();
    sync.stop();
  });

  expect(await screen.findByDisplayValue('From the other phone')).toBeOnTheScreen();
});
