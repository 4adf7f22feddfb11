import { buildReminder } from '@/test/content-factories';

import { getNotificationSchedule } from '../notification-schedule';
import type { Reminder } from '../reminders';

function getScheduledIds(reminders: Reminder[], now: string, doneIds: string[] = []) {
  return getNotificationSchedule(reminders, new Set(doneIds), new Date(now)).map(({ id }) => id);
}

describe('getNotificationSchedule', () => {
  it('holds the text and push time of the next occurrence', () => {
    const now = new Date('2027-10-12T00:00:00Z');

    expect(getNotificationSchedule([buildReminder()], new Set(), now)).toEqual([
      {
        id: 'gutters:2027',
        title: 'Clear the gutters',
        body: 'Dry leaves catch embers.',
        pushAt: new Date('2027-10-15T22:00:00Z'),
      },
    ]);
  });

  it('moves to next year at the instant of the push', () => {
    expect(getScheduledIds([buildReminder()], '2027-10-15T22:00:00Z')).toEqual(['gutters:2028']);
  });

  it('skips a done occurrence', () => {
    expect(getScheduledIds([buildReminder()], '2027-10-12', ['gutters:2027'])).toEqual([]);
  });

  it('skips a reminder with no pushAt', () => {
    expect(getScheduledIds([buildReminder({ pushAt: null })], '2027-10-12')).toEqual([]);
  });

  it('skips a one-off reminder that is past', () => {
    expect(getScheduledIds([buildReminder({ repeatsYearly: false })], '2025-10-17')).toEqual([]);
  });

  it('skips a push that is over 12 months away', () => {
    expect(getScheduledIds([buildReminder()], '2024-10-01')).toEqual([]);
  });

  it('includes a December push for a January due date', () => {
    const reminder = buildReminder({ dueDate: '2025-01-02', pushAt: '2024-12-27T22:00:00Z' });

    expect(getScheduledIds([reminder], '2027-12-30')).toEqual(['gutters:2029']);
  });

  it('keeps the soonest 50', () => {
    const reminders = Array.from({ length: 60 }, (_, index) =>
      buildReminder({ id: `${index}`, pushAt: new Date(Date.UTC(2025, 9, 60 - index)).toJSON() }),
    );

    expect(getScheduledIds(reminders, '2027-09-01')).toEqual(
      Array.from({ length: 50 }, (_, index) => `${59 - index}:2027`),
    );
  });
});
