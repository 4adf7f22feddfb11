import type { ReminderMonth, ReminderOccurrence } from '@/domain/reminders';
import type { ListGroup } from '@/shared/components/GroupedList';

import { formatCalendarDate, formatDueDate } from './format-dates';

type ReminderGroup = ListGroup<ReminderOccurrence>;

function createGroup(key: string, title: string, data: ReminderOccurrence[]): ReminderGroup {
  const doneCount = data.filter(({ isDone }) => isDone).length;
  return { key, title, data, detail: `${doneCount} of ${data.length} done` };
}

/** A month's title has its year only when that is not the current year. */
export function getMonthGroups(months: readonly ReminderMonth[], today: string): ReminderGroup[] {
  const currentYear = formatCalendarDate(today, 'yyyy');
  return months.map(({ month, occurrences }) => {
    const pattern = month.startsWith(currentYear) ? 'MMMM' : 'MMMM yyyy';
    return createGroup(month, formatCalendarDate(month, pattern), occurrences);
  });
}

export function getDayGroup(
  occurrences: readonly ReminderOccurrence[],
  date: string,
): ReminderGroup {
  const dueOccurrences = occurrences.filter((occurrence) => occurrence.date === date);
  return createGroup(date, formatDueDate(date), dueOccurrences);
}
