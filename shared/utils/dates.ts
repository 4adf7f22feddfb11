import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';

import { formatCount } from './text';

/** Formats as "Sat 16 Oct". */
export function formatDay(date: Date | string): string {
  return format(date, 'EEE d MMM');
}

/** Formats as "Sat 16 Oct 2027". */
export function formatDayWithYear(date: Date | string): string {
  return format(date, 'EEE d MMM yyyy');
}

/** Completes a phrase such as "Updated …": "just now", "2 days ago", "on Sat 16 Oct 2027". */
export function formatTimeAgo(date: Date | string, now: Date): string {
  const minuteCount = differenceInMinutes(now, date);
  const dayCount = differenceInCalendarDays(now, date);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${formatCount(minuteCount, 'minute')} ago`;
  if (dayCount === 0) return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
  if (dayCount === 1) return 'yesterday';
  if (dayCount < 7) return `${dayCount} days ago`;
  return `on ${formatDayWithYear(date)}`;
}
