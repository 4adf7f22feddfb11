import { HttpError } from './errors';

interface RateLimit {
  maxCount: number;
  windowMs: number;
}

/** Throws `rate_limited` if `addedCount` events at `now`, after `eventTimes`, pass the limit. */
export function enforceRateLimit(
  { maxCount, windowMs }: RateLimit,
  eventTimes: number[],
  now: number,
  addedCount = 1,
): void {
  const recentTimes = eventTimes.filter((time) => time > now - windowMs);
  const lastTimeToExpire = recentTimes[recentTimes.length + addedCount - maxCount - 1];
  if (lastTimeToExpire === undefined) return;
  const retryAfterSeconds = Math.ceil((lastTimeToExpire + windowMs - now) / 1000);
  throw new HttpError('rate_limited', {}, { 'retry-after': String(retryAfterSeconds) });
}
