import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { REGIONS } from '@/shared/generated/reference';

import type { Region } from './regions';

/** The standard UTC offset, in hours, of each zone that observes daylight saving. */
const STANDARD_OFFSET_HOURS: Record<string, number | undefined> = {
  'Australia/Adelaide': 9.5,
  'Australia/Hobart': 10,
  'Australia/Melbourne': 10,
  'Australia/Sydney': 10,
};
const APRIL = 3;
const OCTOBER = 9;

/** Returns 2 am on the first Sunday of the month, as a timestamp read in UTC. */
function getTransitionTime(year: number, monthIndex: number): number {
  const firstDay = new Date(Date.UTC(year, monthIndex, 1, 2));
  return firstDay.getTime() + ((7 - firstDay.getUTCDay()) % 7) * millisecondsInDay;
}

/**
 * Returns how far the clocks of `region` are ahead of standard time at `time`. The rule is written
 * out because `Intl` time zone offsets are unreliable on Hermes without large polyfills.
 */
export function getDaylightSavingMs(region: Region, time: number): number {
  const offsetHours = STANDARD_OFFSET_HOURS[REGIONS[region].timeZone];
  if (offsetHours === undefined) return 0;

  const standardTime = time + offsetHours * millisecondsInHour;
  const year = new Date(standardTime).getUTCFullYear();
  const isSummer =
    standardTime < getTransitionTime(year, APRIL) ||
    standardTime >= getTransitionTime(year, OCTOBER);
  return isSummer ? millisecondsInHour : 0;
}
