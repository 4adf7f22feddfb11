import { addYears } from 'date-fns/addYears';
import { millisecondsInHour } from 'date-fns/constants';

import type { ReminderNotification } from '@/shared/types/push-gateway';

import { getDaylightSavingMs } from './daylight-saving';
import { expandReminders, type Reminder, type ReminderOccurrence } from './reminders';

/** Android's limit on trigger notifications; iOS allows 64. */
const MAX_SCHEDULED_COUNT = 50;

/** The notifications of the next 12 months, soonest first, without past and done ones. */
export function getNotificationSchedule(
  reminders: readonly Reminder[],
  doneIds: ReadonlySet<string>,
  now: Date,
): ReminderNotification[] {
  const end = addYears(now, 1);
  // A push can precede or follow its due date across New Year.
  return expandReminders(reminders, doneIds, now.getFullYear() - 1, now.getFullYear() + 2)
    .flatMap(createNotifications)
    .filter(({ pushAt }) => pushAt > now && pushAt <= end)
    .sort((first, second) => first.pushAt.getTime() - second.pushAt.getTime())
    .slice(0, MAX_SCHEDULED_COUNT);
}

/** Returns the occurrence's notification, if any, at the first push's wall-clock time. */
function createNotifications({
  id,
  date,
  isDone,
  reminder,
}: ReminderOccurrence): ReminderNotification[] {
  const { title, body, region, dueDate, pushAt } = reminder;
  if (pushAt === null || isDone) return [];

  const firstPushTime = Date.parse(pushAt);
  // Date-only strings parse as UTC, so the difference is a whole number of days.
  const elapsedMs = Date.parse(date) - Date.parse(dueDate);
  const standardTime = firstPushTime + getDaylightSavingMs(region, firstPushTime) + elapsedMs;
  // Daylight saving is read an hour earlier, so that a time which it skips moves forward.
  const pushTime = standardTime - getDaylightSavingMs(region, standardTime - millisecondsInHour);
  return [{ id, title, body, pushAt: new Date(pushTime) }];
}
