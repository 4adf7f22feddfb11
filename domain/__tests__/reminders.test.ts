import { buildReminder } from '@/test/content-factories';

import { expandReminders, findNextOccurrence, groupRemindersByMonth } from '../reminders';

const NO_TICKS = new Set<string>();

function getDates(occurrences: { date: string }[]) {
  return occurrences.map(({ date }) => date);
}

describe('expandReminders', () => {
  it('repeats a yearly reminder from its first year', () => {
    expect(getDates(expandReminders([buildReminder()], NO_TICKS, 2024, 2026))).toEqual([
      '2025-10-16',
      '2026-10-16',
    ]);
  });

  it('gives a one-off reminder one occurrence', () => {
    const reminder = buildReminder({ repeatsYearly: false });

    expect(getDates(expandReminders([reminder], NO_TICKS, 2024, 2027))).toEqual(['2025-10-16']);
  });

  it('applies a tick to one year only', () => {
    const occurrences = expandReminders([buildReminder()], new Set(['gutters:2027']), 2027, 2028);

    expect(occurrences.map(({ isDone }) => isDone)).toEqual([true, false]);
  });

  it('keeps a tick when an editor changes the day', () => {
    const reminder = buildReminder({ dueDate: '2025-10-20' });

    expect(expandReminders([reminder], new Set(['gutters:2027']), 2027, 2027)[0]?.isDone).toBe(
      true,
    );
  });
});

describe('groupRemindersByMonth', () => {
  const reminders = [
    buildReminder({ id: 'kit', dueDate: '2025-10-30' }),
    buildReminder({ id: 'review', dueDate: '2025-09-30' }),
    buildReminder({ id: 'water', dueDate: '2025-01-01' }),
    buildReminder({ id: 'plan', dueDate: '2025-10-01' }),
  ];

  it('lists twelve months in order, across New Year, without the empty ones', () => {
    const groups = groupRemindersByMonth(reminders, NO_TICKS, '2027-10');

    expect(groups.map(({ month, occurrences }) => [month, getDates(occurrences)])).toEqual([
      ['2027-10', ['2027-10-01', '2027-10-30']],
      ['2028-01', ['2028-01-01']],
      ['2028-09', ['2028-09-30']],
    ]);
  });

  it('is empty when every one-off reminder is in an earlier month', () => {
    const reminder = buildReminder({ repeatsYearly: false });

    expect(groupRemindersByMonth([reminder], NO_TICKS, '2025-11')).toEqual([]);
  });
});

describe('findNextOccurrence', () => {
  it('includes today', () => {
    expect(findNextOccurrence([buildReminder()], NO_TICKS, '2027-10-16')?.date).toBe('2027-10-16');
  });

  it('moves to next year after the date', () => {
    expect(findNextOccurrence([buildReminder()], NO_TICKS, '2027-10-17')?.date).toBe('2028-10-16');
  });

  it('skips a done occurrence', () => {
    const reminders = [buildReminder(), buildReminder({ id: 'kit', dueDate: '2025-10-30' })];

    expect(findNextOccurrence(reminders, new Set(['gutters:2027']), '2027-10-01')?.id).toBe(
      'kit:2027',
    );
  });
});
