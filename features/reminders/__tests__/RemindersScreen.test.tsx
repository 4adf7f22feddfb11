import { screen, userEvent } from '@testing-library/react-native';

import { mockAppState } from '@/test/app-state';
import { buildReminder } from '@/test/content-factories';
import { launchApp } from '@/test/render-app';
import { renderWithContent } from '@/test/render-with-content';
import { pressButton } from '@/test/user-actions';

const setAppState = mockAppState();

const REMINDERS = [
  buildReminder(),
  buildReminder({ id: 'kit', title: 'Check the kit', dueDate: '2025-10-30', pushAt: null }),
  buildReminder({ id: 'water', title: 'Fill the tank', dueDate: '2025-01-05', pushAt: null }),
];

async function renderReminders(path = '/reminders') {
  const phone = await renderWithContent({ path, reminders: REMINDERS });
  await screen.findByText('Clear the gutters');
  return phone;
}

function getGuttersCheckbox() {
  return screen.getByRole('checkbox', { name: /Clear the gutters/ });
}

describe('the list', () => {
  it('groups reminders by month, with each date and body', async () => {
    await renderReminders();

    expect(screen.getByRole('heading', { name: 'October' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'January 2028' })).toBeOnTheScreen();
    expect(screen.getByText('Sat 16 Oct · Dry leaves catch embers.')).toBeOnTheScreen();
  });

  it('counts a tick in its month', async () => {
    await renderReminders();

    await userEvent.press(getGuttersCheckbox());

    expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
  });

  it('clears a tick on a second press', async () => {
    await renderReminders();
    await userEvent.press(getGuttersCheckbox());
    await screen.findByText('1 of 2 done');

    await userEvent.press(getGuttersCheckbox());

    expect(await screen.findByText('0 of 2 done')).toBeOnTheScreen();
  });

  it('keeps a tick after a restart', async () => {
    const { services } = await renderReminders();
    await userEvent.press(getGuttersCheckbox());

    screen.unmount();
    await launchApp(services, '/reminders');

    expect(await screen.findByRole('checkbox', { name: /Clear the gutters/ })).toBeChecked();
  });

  it('shows next year unticked when the app returns to the foreground', async () => {
    const { services } = await renderReminders();
    await userEvent.press(getGuttersCheckbox());

    services.clock.setTime('2028-10-12T12:00:00Z');
    await setAppState('active');

    expect(screen.getByText(/^Mon 16 Oct/)).toBeOnTheScreen();
    expect(getGuttersCheckbox()).not.toBeChecked();
  });

  it('says when a tick could not be saved', async () => {
    const { services } = await renderReminders();
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValue(new Error('Disk full'));

    await userEvent.press(getGuttersCheckbox());

    expect(await screen.findByText(/Couldn’t save that tick/)).toBeOnTheScreen();
  });

  it('shows the empty state when the region has no reminders', async () => {
    await renderWithContent({ path: '/reminders', reminders: [buildReminder({ region: 'TAS' })] });

    expect(await screen.findByText('No reminders this season.')).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  it('narrows the list to a pressed day', async () => {
    await renderReminders();

    await pressButton('Saturday 30 October, 1 reminder');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Check the kit/);
  });

  it('restores the whole list from a selected day', async () => {
    await renderReminders();
    await pressButton('Saturday 30 October, 1 reminder');

    await pressButton('Show all reminders');

    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });

  it('starts the list at the visible month', async () => {
    await renderReminders();

    await pressButton('Next month');

    expect(screen.getByRole('heading', { name: 'November 2027' })).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Fill the tank/);
  });

  it('returns to the current month in one press', async () => {
    await renderReminders();
    await pressButton('Previous month');

    await pressButton('Back to this month');

    expect(screen.getByRole('button', { name: /^Saturday 16 October/ })).toBeOnTheScreen();
  });

  it('returns to the current month after leaving the tab', async () => {
    await renderReminders();
    await pressButton('Next month');

    await userEvent.press(screen.getByRole('tab', { name: 'Home' }));
    await userEvent.press(screen.getByRole('tab', { name: 'Reminders' }));

    expect(screen.getByRole('heading', { name: 'October 2027' })).toBeOnTheScreen();
  });
});

describe('the next reminder on Home', () => {
  it('counts down the days', async () => {
    await renderReminders('/');

    expect(screen.getByRole('button', { name: /Clear the gutters/ })).toHaveTextContent(
      /In 4 days/,
    );
  });

  it('opens Reminders', async () => {
    await renderReminders('/');

    await pressButton(/Clear the gutters/);

    expect(screen.getByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
  });

  it('moves on when the reminder is ticked', async () => {
    await renderReminders();
    await userEvent.press(getGuttersCheckbox());

    await userEvent.press(screen.getByRole('tab', { name: 'Home' }));

    expect(await screen.findByRole('button', { name: /Check the kit/ })).toBeOnTheScreen();
  });
});
