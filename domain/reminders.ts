import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { isLeapYear } from 'date-fns/isLeapYear';
import { parseISO } from 'date-fns/parseISO';

import type { components } from '@/shared/generated/api';

export type Reminder = components['schemas']['Reminder'];

/** A reminder in one year. Dates are `YYYY-MM-DD` and months `YYYY-MM`, so they have no zone. */
export interface ReminderOccurrence {
  /** Holds the year and not the date, so that a tick survives an editor's change of date. */
  id: string;
  date: string;
  isDone: boolean;
  reminder: Reminder;
}

export interface ReminderMonth {
  month: string;
  occurrences: ReminderOccurrence[];
}

const LISTED_MONTH_COUNT = 12;

/** The calendar date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): string {
  return format(instant, 'yyyy-MM-dd');
}

export function getMonthOfDate(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

function getYearOfDate(date: string): number {
  return Number(date.slice(0, 4));
}

function getDateInYear({ dueDate, repeatsYearly }: Reminder, year: number): string | null {
  const firstYear = getYearOfDate(dueDate);
  if (year === firstYear) return dueDate;
  if (year < firstYear || !repeatsYearly) return null;
  const monthAndDay = dueDate.slice(5);
  const isMissingLeapDay = monthAndDay === '02-29' && !isLeapYear(new Date(year, 0));
  return `${year}-${isMissingLeapDay ? '02-28' : monthAndDay}`;
}

/** Every occurrence from `firstYear` to `lastYear` inclusive, in date order. */
export function expandReminders(
  reminders: readonly Reminder[],
  doneIds: ReadonlySet<string>,
  firstYear: number,
  lastYear: number,
): ReminderOccurrence[] {
  const occurrences: ReminderOccurrence[] = [];
  for (let year = firstYear; year <= lastYear; year += 1) {
    for (const reminder of reminders) {
      const date = getDateInYear(reminder, year);
      const id = `${reminder.id}:${year}`;
      if (date !== null) occurrences.push({ id, date, isDone: doneIds.has(id), reminder });
    }
  }
  return occurrences.sort(compareByDate);
}

function compareByDate(first: ReminderOccurrence, second: ReminderOccurrence): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}

/** The twelve months that begin with `firstMonth`, without those that have no reminder. */
export function groupRemindersByMonth(
  reminders: readonly Reminder[],
  doneIds: ReadonlySet<string>,
  firstMonth: string,
): ReminderMonth[] {
  const firstYear = getYearOfDate(firstMonth);
  const endMonth = shiftMonth(firstMonth, LISTED_MONTH_COUNT);
  const groups: ReminderMonth[] = [];
  for (const occurrence of expandReminders(reminders, doneIds, firstYear, firstYear + 1)) {
    const month = getMonthOfDate(occurrence.date);
    if (month < firstMonth || month >= endMonth) continue;
    const lastGroup = groups.at(-1);
    if (lastGroup?.month === month) lastGroup.occurrences.push(occurrence);
    else groups.push({ month, occurrences: [occurrence] });
  }
  return groups;
}

/** The first occurrence on or after `today` that is not done. */
export function findNextOccurrence(
  reminders: readonly Reminder[],
  doneIds: ReadonlySet<string>,
  today: string,
): ReminderOccurrence | undefined {
  const year = getYearOfDate(today);
  return expandReminders(reminders, doneIds, year, year + 1).find(
    ({ date, isDone }) => date >= today && !isDone,
  );
}
