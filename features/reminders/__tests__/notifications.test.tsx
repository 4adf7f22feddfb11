import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { mockAppState } from '@/test/app-state';
import { buildReminder } from '@/test/content-factories';
import { createTestPhone, launchApp, type TestPhone } from '@/test/render-app';
import { renderWithContent } from '@/test/render-with-content';

const setAppState = mockAppState();

const GUTTERS = buildReminder();
const KIT = buildReminder({
  id: 'kit',
  title: 'Check the kit',
  dueDate: '2025-10-30',
  pushAt: '2025-10-30T11:00:00Z',
});
const AFTER_GUTTERS_PUSH = '2027-10-15T22:00:01Z';

type Options = Parameters<typeof renderWithContent>[0];

function waitForSchedule({ services }: TestPhone, expectedIds: string[]) {
  return waitFor(async () => {
    expect((await services.pushGateway.getScheduledIds()).sort()).toEqual(expectedIds);
  });
}

async function renderReminders(options: Options = {}) {
  const phone = await renderWithContent({
    path: '/reminders',
    reminders: [GUTTERS, KIT],
    ...options,
  });
  await screen.findByText('Check the kit');
  return phone;
}

async function renderWithPushOn(options: Options = {}) {
  const phone = await renderWithContent({
    path: '/reminders',
    reminders: [GUTTERS, KIT],
    permission: 'granted',
    settings: { pushEnabled: true },
    ...options,
  });
  await waitForSchedule(phone, ['gutters:2027', 'kit:2027']);
  return phone;
}

function getSwitch() {
  return screen.getByRole('switch', { name: /Notify me/ });
}

describe('the switch', () => {
  it('schedules every reminder once permission is granted', async () => {
    const phone = await renderReminders();

    await userEvent.press(getSwitch());

    await waitForSchedule(phone, ['gutters:2027', 'kit:2027']);
    expect(getSwitch()).toBeChecked();
  });

  it('names the day of the next notification', async () => {
    await renderReminders({
      reminders: [KIT],
      permission: 'granted',
      settings: { pushEnabled: true },
    });

    expect(await screen.findByText('Next one on Sat 30 Oct')).toBeOnTheScreen();
  });

  it('cancels everything when turned off', async () => {
    const phone = await renderWithPushOn();

    await userEvent.press(getSwitch());

    await waitForSchedule(phone, []);
  });

  it('reads "Turn on in settings" after a refusal, and the list still works', async () => {
    const { services } = await renderReminders();
    services.pushGateway.setPromptResult('denied');

    await userEvent.press(getSwitch());

    expect(await screen.findByText('Turn on in settings')).toBeOnTheScreen();
    expect(getSwitch()).not.toBeChecked();
    expect(screen.getAllByRole('checkbox')).toHaveLength(2);
  });

  it('opens the system settings when permission is denied', async () => {
    const { services } = await renderReminders({ permission: 'denied' });

    await userEvent.press(getSwitch());

    await waitFor(() => expect(services.pushGateway.getOpenSettingsCount()).toBe(1));
  });

  it('turns on when the user returns from granting permission in the settings', async () => {
    const phone = await renderReminders({ permission: 'denied' });
    await userEvent.press(getSwitch());

    phone.services.pushGateway.setPermission('granted');
    await setAppState('active');

    await waitForSchedule(phone, ['gutters:2027', 'kit:2027']);
  });

  it('is hidden on a device without notifications', async () => {
    const { services } = await createTestPhone();

    await launchApp({ ...services, pushGateway: undefined }, '/reminders');

    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });
});

describe('reconciliation', () => {
  it('leaves one notification for each reminder after foregrounding twice', async () => {
    const phone = await renderWithPushOn();
    const schedule = jest.spyOn(phone.services.pushGateway, 'schedule');

    await setAppState('active');
    await setAppState('active');
    await waitFor(() => expect(schedule).toHaveBeenCalledTimes(4));
    phone.services.clock.setTime('2027-12-01T00:00:00Z');

    expect(phone.services.pushGateway.getDeliveredNotifications()).toMatchObject([
      { title: 'Clear the gutters' },
      { title: 'Check the kit' },
    ]);
  });

  it('schedules next year on the first foreground after a push', async () => {
    const phone = await renderWithPushOn();

    phone.services.clock.setTime(AFTER_GUTTERS_PUSH);
    await setAppState('active');

    await waitForSchedule(phone, ['gutters:2028', 'kit:2027']);
  });

  it('cancels a reminder that is ticked', async () => {
    const phone = await renderWithPushOn();

    await userEvent.press(screen.getByRole('checkbox', { name: /Clear the gutters/ }));

    await waitForSchedule(phone, ['kit:2027']);
  });

  it('cancels a reminder that is unpublished', async () => {
    const phone = await renderWithPushOn();

    phone.api.publishContent({ reminders: [KIT] });
    await setAppState('active');

    await waitForSchedule(phone, ['kit:2027']);
  });

  it('applies an edit to a reminder that is already scheduled', async () => {
    const { api, services } = await renderWithPushOn();

    api.publishContent({ reminders: [{ ...GUTTERS, pushAt: '2025-10-14T22:00:00Z' }] });
    await setAppState('active');

    await waitFor(() =>
      expect(services.pushGateway.getScheduledNotifications()).toMatchObject([
        { id: 'gutters:2027', pushAt: new Date('2027-10-14T22:00:00Z') },
      ]),
    );
  });

  it('replaces the schedule when the region changes', async () => {
    const tasmanian = buildReminder({ id: 'tas', region: 'TAS' });
    const phone = await renderWithPushOn({
      path: '/account',
      reminders: [GUTTERS, KIT, tasmanian],
    });

    await userEvent.press(screen.getByRole('button', { name: /Region/ }));
    await userEvent.press(screen.getByRole('radio', { name: 'Tasmania' }));

    await waitForSchedule(phone, ['tas:2027']);
  });

  it('says when the system refuses a notification', async () => {
    const { services } = await renderWithPushOn();
    jest.spyOn(services.pushGateway, 'schedule').mockRejectedValue(new Error('Alarm limit'));

    await setAppState('active');

    expect(await screen.findByText(/Couldn’t schedule your reminders/)).toBeOnTheScreen();
  });
});

describe('a tap on a notification opens Reminders', () => {
  function tapGuttersNotification({ services }: TestPhone) {
    services.clock.setTime(AFTER_GUTTERS_PUSH);
    act(() => services.pushGateway.tapNotification('gutters:2027'));
  }

  it('in the foreground, over another screen', async () => {
    const phone = await renderWithPushOn({ path: '/privacy' });

    tapGuttersNotification(phone);

    expect(await screen.findByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
  });

  it('from the background', async () => {
    const phone = await renderWithPushOn({ path: '/' });
    await setAppState('background');

    tapGuttersNotification(phone);
    await setAppState('active');

    expect(await screen.findByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
  });

  it('from a cold start', async () => {
    const phone = await renderWithPushOn({ path: '/' });
    screen.unmount();

    tapGuttersNotification(phone);
    await launchApp(phone.services, '/');

    expect(await screen.findByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
  });
});

describe('the device token', () => {
  it('is registered while a signed-in user has notifications on', async () => {
    const { services } = await renderReminders({ email: 'kim@example.com' });

    await userEvent.press(getSwitch());
    await waitFor(() => expect(services.pushGateway.registeredTokens.size).toBe(1));
    await userEvent.press(getSwitch());

    await waitFor(() => expect(services.pushGateway.registeredTokens.size).toBe(0));
  });

  it('is not sent for a guest', async () => {
    const phone = await renderReminders();
    const register = jest.spyOn(phone.services.pushGateway, 'register');

    await userEvent.press(getSwitch());
    await waitForSchedule(phone, ['gutters:2027', 'kit:2027']);

    expect(register).not.toHaveBeenCalled();
  });
});
