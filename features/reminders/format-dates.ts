import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatDay } from '@/shared/utils/dates';

// parseISO reads a date-only string as local midnight. `new Date` reads it as UTC, which is the
// previous day west of Greenwich.

const MAX_COUNTDOWN_DAY_COUNT = 30;

export function formatCalendarDate(date: string, pattern: string): string {
  return format(parseISO(date), pattern);
}

/** Formats as "Sat 16 Oct". */
export function formatDueDate(date: string): string {
  return formatDay(parseISO(date));
}

/** Formats as "Today", "Tomorrow", "In 4 days" or, when it is far off, "Sat 16 Oct". */
export function formatCountdown(date: string, today: string): string {
  const dayCount = differenceInCalendarDays(parseISO(date), parseISO(today));
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  return dayCount <= MAX_COUNTDOWN_DAY_COUNT ? `In ${dayCount} days` : formatDueDate(date);
}
