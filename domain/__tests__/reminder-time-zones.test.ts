/** @jest-environment ./test/time-zone-environment.js */
import fc from 'fast-check';

import { REGIONS } from '@/shared/generated/reference';
import { buildReminder } from '@/test/content-factories';

import { getNotificationSchedule } from '../notification-schedule';
import type { Region } from '../regions';
import { getLocalDate, groupRemindersByMonth, shiftMonth, type Reminder } from '../reminders';

declare function setDeviceTimeZone(timeZone: string): void;

function getNextPushAt(overrides: Partial<Reminder>, now: string) {
  const schedule = getNotificationSchedule([buildReminder(overrides)], new Set(), new Date(now));
  return schedule[0]?.pushAt.toISOString();
}

function getListedDate(dueDate: string, firstMonth: string) {
  const [group] = groupRemindersByMonth([buildReminder({ dueDate })], new Set(), firstMonth);
  return [group?.month, group?.occurrences[0]?.date];
}

describe.each([
  ['Australia/Sydney', '2027-10-17'],
  ['Australia/Perth', '2027-10-16'],
  ['Australia/Adelaide', '2027-10-16'],
  ['America/Los_Angeles', '2027-10-16'],
])('on a device in %s', (deviceTimeZone, expectedLocalDate) => {
  beforeAll(() => setDeviceTimeZone(deviceTimeZone));

  it('takes today from the device', () => {
    expect(getLocalDate(new Date('2027-10-16T13:15:00Z'))).toBe(expectedLocalDate);
  });

  it('lists a reminder on the first of a month in that month', () => {
    expect(getListedDate('2025-01-01', '2027-12')).toEqual(['2028-01', '2028-01-01']);
  });

  it('shifts months across New Year and daylight saving', () => {
    expect([shiftMonth('2027-01', -1), shiftMonth('2027-09', 7)]).toEqual(['2026-12', '2028-04']);
  });

  it('lists 29 February on the 28th in a common year', () => {
    expect(getListedDate('2024-02-29', '2027-01')).toEqual(['2027-02', '2027-02-28']);
  });

  it('lists 29 February on the 29th in a leap year', () => {
    expect(getListedDate('2024-02-29', '2028-01')).toEqual(['2028-02', '2028-02-29']);
  });

  it('pushes a 29 February reminder on the 28th in a common year', () => {
    const leapDay = { dueDate: '2024-02-29', pushAt: '2024-02-28T22:00:00Z' };

    expect(getNextPushAt(leapDay, '2027-01-10')).toBe('2027-02-27T22:00:00.000Z');
  });

  // 4 October is standard time in 2025 and daylight time in 2027; 4 April is the reverse.
  it.each([
    ['NSW', '2025-10-04', '2025-10-03T23:00:00Z', '2027-10-03T22:00:00.000Z'],
    ['NSW', '2025-04-04', '2025-04-03T22:00:00Z', '2027-04-03T23:00:00.000Z'],
    ['SA', '2025-10-04', '2025-10-03T23:30:00Z', '2027-10-03T22:30:00.000Z'],
    ['WA-South', '2025-10-04', '2025-10-04T01:00:00Z', '2027-10-04T01:00:00.000Z'],
  ] as const)(
    'pushes at 9 am in %s on the anniversary of %s',
    (region, dueDate, pushAt, expected) => {
      expect(getNextPushAt({ region, dueDate, pushAt }, '2027-01-10')).toBe(expected);
    },
  );

  it('pushes at 1:30 am on the morning that daylight saving starts', () => {
    const earlyPush = { dueDate: '2024-10-03', pushAt: '2024-10-02T15:30:00Z' };

    expect(getNextPushAt(earlyPush, '2027-01-10')).toBe('2027-10-02T15:30:00.000Z');
  });

  it('moves a 2:30 am push that daylight saving skips to 3:30 am', () => {
    const skippedPush = { dueDate: '2023-10-03', pushAt: '2023-10-02T15:30:00Z' };

    expect(getNextPushAt(skippedPush, '2027-01-10')).toBe('2027-10-02T16:30:00.000Z');
  });

  it('keeps scheduling three years ahead', () => {
    expect(getNextPushAt({}, '2030-01-10')).toBe('2030-10-15T22:00:00.000Z');
  });

  it('keeps the wall-clock date and time of any daytime push in any region', () => {
    const regions = fc.constantFrom(...(Object.keys(REGIONS) as Region[]));
    const dayOffsets = fc.integer({ min: 0, max: 364 });
    const years = fc.integer({ min: 2026, max: 2040 });

    fc.assert(
      fc.property(regions, dayOffsets, years, (region, dayOffset, year) => {
        const pushAt = new Date(Date.UTC(2025, 0, 1 + dayOffset, 1)).toISOString();
        const reminder = { region, pushAt, dueDate: pushAt.slice(0, 10) };
        const formatter = new Intl.DateTimeFormat('en-AU', {
          timeZone: REGIONS[region].timeZone,
          month: 'short',
          day: 'numeric',
          hour: 'numeric',
          minute: 'numeric',
        });

        const nextPushAt = new Date(getNextPushAt(reminder, `${year}-06-01`)!);

        expect(formatter.format(nextPushAt)).toBe(formatter.format(new Date(pushAt)));
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

test('schedules on an engine whose Intl has no time zone offsets, as Hermes may not', () => {
  const dateTimeFormat = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
    throw new RangeError('Incorrect timeZone information provided');
  });
  // The module is loaded again, so that no formatter from an earlier test is cached.
  jest.resetModules();

  const schedule = jest
    .requireActual('../notification-schedule')
    .getNotificationSchedule([buildReminder()], new Set(), new Date('2027-01-10'));
  dateTimeFormat.mockRestore();

  expect(schedule).toHaveLength(1);
});
