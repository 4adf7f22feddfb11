import { tzOffset } from '@date-fns/tz';
import { addYears } from 'date-fns/addYears';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { REGIONS } from '@/shared/generated/reference';
import type { ReminderNotification } from '@/shared/types/push-gateway';

import { expandReminders, type Reminder, type ReminderOccurrence } from './reminders';

/** Android's limit on trigger notifications; iOS allows 64. */
const MAX_SCHEDULED_COUNT = 50;
const MAX_DAYLIGHT_SAVING_SHIFT_MS = millisecondsInHour;

interface PushCandidate {
  occurrence: ReminderOccurrence;
  firstPushTime: number;
  /** The occurrence's push time if the region's UTC offset is the same as at `firstPushTime`. */
  estimatedTime: number;
}

/** The notifications of the next 12 months, soonest first, without past and done ones. */
export function getNotificationSchedule(
  reminders: readonly Reminder[],
  doneIds: ReadonlySet<string>,
  now: Date,
): ReminderNotification[] {
  const endTime = addYears(now, 1).getTime();
  // A push can precede or follow its due date across New Year.
  const candidates = expandReminders(
    reminders,
    doneIds,
    now.getFullYear() - 1,
    now.getFullYear() + 2,
  )
    .flatMap(getPushCandidates)
    .filter(
      ({ estimatedTime }) =>
        estimatedTime > now.getTime() - MAX_DAYLIGHT_SAVING_SHIFT_MS &&
        estimatedTime <= endTime + MAX_DAYLIGHT_SAVING_SHIFT_MS,
    )
    .sort((first, second) => first.estimatedTime - second.estimatedTime);

  // A zone lookup is a native Intl call on Hermes, so only the soonest candidates get one.
  const notifications: ReminderNotification[] = [];
  for (const candidate of candidates) {
    if (notifications.length === MAX_SCHEDULED_COUNT) break;
    const { id, reminder } = candidate.occurrence;
    const pushAt = resolvePushAt(candidate);
    if (pushAt > now)
      notifications.push({ id, title: reminder.title, body: reminder.body, pushAt });
  }
  return notifications;
}

function getPushCandidates(occurrence: ReminderOccurrence): PushCandidate[] {
  const { pushAt, dueDate } = occurrence.reminder;
  if (pushAt === null || occurrence.isDone) return [];
  const firstPushTime = Date.parse(pushAt);
  // Date-only strings parse as UTC, so the difference is a whole number of days.
  const estimatedTime = firstPushTime + Date.parse(occurrence.date) - Date.parse(dueDate);
  return [{ occurrence, firstPushTime, estimatedTime }];
}

/** The instant with the first push's wall-clock time in the reminder's region. */
function resolvePushAt({ occurrence, firstPushTime, estimatedTime }: PushCandidate): Date {
  const { timeZone } = REGIONS[occurrence.reminder.region];
  const getOffset = (time: number): number =>
    tzOffset(timeZone, new Date(time)) * millisecondsInMinute;
  const wallClockTime = estimatedTime + getOffset(firstPushTime);
  // The offset depends on the result, so it is read twice. A time that daylight saving skips
  // moves forward.
  const approximateTime = wallClockTime - getOffset(wallClockTime);
  return new Date(wallClockTime - getOffset(approximateTime));
}
