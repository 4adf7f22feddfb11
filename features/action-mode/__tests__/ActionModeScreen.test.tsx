import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createDefendPlan, createReadyPlan } from '@/dev/sample-plans';
import { NOTICES } from '@/shared/generated/reference';
import { mockAppState } from '@/test/app-state';
import { createTestPhone, launchApp, renderApp } from '@/test/render-app';
import { pressButton } from '@/test/user-actions';

import {
  ACTION_PATH,
  getHeadingTexts,
  PLAN_ID,
  renderPlanAt,
  tickTask,
} from './action-mode-support';

const HOUR_MS = 60 * 60 * 1000;
const readyPlan = createReadyPlan();

function createPlanWithPhones(...phones: string[]) {
  const contacts = phones.map((phone, index) => ({
    id: `${index}`,
    name: `Person ${index}`,
    phone,
    role: '',
  }));
  return createReadyPlan({ contacts });
}

/** Also waits for the sections that mount after the first paint. */
async function renderGuidance(plan = readyPlan) {
  await renderPlanAt(ACTION_PATH, plan);
  await screen.findAllByRole('checkbox');
}

describe('guidance', () => {
  test('a leave-early plan shows where to go, then what to do, then who to call', async () => {
    await renderGuidance();

    expect(getHeadingTexts()).toEqual([
      'Your plan: leave early',
      'Go to',
      'Before you go',
      'Your notes',
      'People to call',
      'Still to pack',
    ]);
  });

  test('a defend plan opens with the leave-on-Catastrophic rule and the trigger', async () => {
    await renderPlanAt(ACTION_PATH, createDefendPlan());

    expect(getHeadingTexts().slice(0, 2)).toEqual([NOTICES.defendCautions[0], 'You leave when']);
  });

  test('a defend plan has its destinations one tap away', async () => {
    await renderPlanAt(ACTION_PATH, createDefendPlan());

    await pressButton(/Places to go/);

    expect(screen.getByText('Nan’s place, Preston')).toBeOnTheScreen();
  });

  test('a defend plan that has lost its eligibility shows leave-early guidance', async () => {
    await renderGuidance(createDefendPlan({ household: readyPlan.household }));

    expect(getHeadingTexts()[0]).toBe('Leave early');
    expect(screen.queryByText(/defend/i)).not.toBeOnTheScreen();
  });

  test.each([readyPlan, createDefendPlan()])('"$name" never calls anything safe', async (plan) => {
    await renderGuidance(plan);

    expect(screen.queryByText(/\bsafe/i)).not.toBeOnTheScreen();
  });

  test('a missing plan still offers shelter guidance', async () => {
    await renderApp({ path: ACTION_PATH });

    await pressButton(/Don’t drive/);

    expect(await screen.findByRole('heading', { name: 'In a house' })).toBeOnTheScreen();
  });

  test('the display stays awake until the screen closes', async () => {
    const { services } = await renderPlanAt(ACTION_PATH);
    expect(services.keepAwake.activeTags.size).toBe(1);

    await pressButton('Close');

    await waitFor(() => expect(services.keepAwake.activeTags.size).toBe(0));
  });

  test('a wake lock that the system released is acquired again on foreground', async () => {
    const setAppState = mockAppState();
    const { services } = await renderPlanAt(ACTION_PATH);
    services.keepAwake.activeTags.clear();

    await setAppState('active');

    expect(services.keepAwake.activeTags.size).toBe(1);
  });

  test('a call that is cancelled or fails gives the number to dial', async () => {
    const { services } = await renderPlanAt(ACTION_PATH);
    jest.spyOn(services.links, 'dialNumber').mockRejectedValue(new Error('Unable to open URL'));

    await pressButton('Call 000');

    expect(await screen.findByText(/call didn’t start.*000/)).toBeOnTheScreen();
  });
});

describe('official sources', () => {
  test('the information line of the state is one tap to call', async () => {
    const { services } = await renderPlanAt(ACTION_PATH);

    await pressButton(/VicEmergency Hotline/);

    expect(services.links.dialledNumbers).toEqual(['1800226226']);
  });

  test('a state with no information line shows only its site and the radio', async () => {
    await renderPlanAt(
      ACTION_PATH,
      createReadyPlan({ property: { ...readyPlan.property, state: 'NT' } }),
    );

    expect(screen.getByRole('link', { name: /SecureNT/ })).toBeOnTheScreen();
    expect(screen.getByText(/ABC local radio/)).toBeOnTheScreen();
    expect(screen.queryByText(/Information:/)).not.toBeOnTheScreen();
  });
});

describe('ticks', () => {
  test.each([
    [23, true],
    [24, false],
  ])('after a restart %i hours later, checked is %s', async (hourCount, checked) => {
    const { services } = await renderPlanAt(ACTION_PATH);
    await tickTask('Medicines and scripts');
    services.clock.advanceBy(hourCount * HOUR_MS);

    await screen.unmountAsync();
    await launchApp(services, ACTION_PATH);
    await tickTask('Turn off the gas');

    expect(
      screen.getByRole('checkbox', { name: 'Medicines and scripts', checked }),
    ).toBeOnTheScreen();
  });

  test('a tick that cannot be saved is reported and stays on the screen', async () => {
    const { services } = await renderPlanAt(ACTION_PATH);
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));

    await tickTask('Medicines and scripts');

    expect(await screen.findByText(/Couldn’t save that/)).toBeOnTheScreen();
  });
});

describe('calls and texts', () => {
  test.each([
    ['0491 570 156', '0491570156'],
    ['+61 491 570 156', '+61491570156'],
    ['(03) 5550 1234', '0355501234'],
    ['13 11 14', '131114'],
    ['+44 7700 900123', '+447700900123'],
  ])('%s is called and texted as %s', async (phone, expectedDigits) => {
    const { services } = await renderPlanAt(ACTION_PATH, createPlanWithPhones(phone));

    await pressButton(/Call Person 0/);
    await pressButton('Text family');
    const uncheckedRecipient = screen.queryByRole('checkbox', { name: /Person 0/, checked: false });
    if (uncheckedRecipient) await userEvent.press(uncheckedRecipient);
    await pressButton(/Arrived/);

    expect(services.links.dialledNumbers).toEqual([expectedDigits]);
    expect(services.sms.drafts).toMatchObject([{ recipients: [expectedDigits] }]);
  });

  test('a text goes only to mobiles unless the user adds others', async () => {
    const { services } = await renderPlanAt(
      ACTION_PATH,
      createPlanWithPhones('13 11 14', '0491 570 156'),
    );

    await pressButton('Text family');
    await pressButton(/Arrived/);

    expect(services.sms.drafts).toMatchObject([{ recipients: ['0491570156'] }]);
  });

  test('a text names the destination that was chosen', async () => {
    const { services } = await renderPlanAt(ACTION_PATH);
    await pressButton('Other places');
    await userEvent.press(screen.getByRole('radio', { name: /Eltham Library/ }));

    await pressButton('Text family');
    await pressButton(/Leaving for/);

    expect(services.sms.drafts[0]?.body).toBe(
      'Leaving for Eltham Library. Route: South via St Andrews.',
    );
  });

  test('a device that cannot send texts says so', async () => {
    const { services } = await renderPlanAt(ACTION_PATH);
    services.sms.isAvailable = false;

    await pressButton('Text family');
    await pressButton(/Arrived/);

    expect(await screen.findByText(/can’t send texts/)).toBeOnTheScreen();
  });

  test('Text family is hidden without an SMS gateway', async () => {
    const { services } = await createTestPhone({ plans: [{ id: PLAN_ID, plan: readyPlan }] });

    await launchApp({ ...services, sms: undefined }, ACTION_PATH);

    expect(screen.queryByRole('button', { name: 'Text family' })).not.toBeOnTheScreen();
  });
});
