import { REGIONS } from '@/shared/generated/reference';

import { getDaylightSavingMs } from '../daylight-saving';
import type { Region } from '../regions';

const MINUTE_MS = 60_000;

/** Each half hour from 15:00 to 17:00 UTC, on the days around both transitions. */
function listTimesNearTransitions(year: number) {
  return [3, 9].flatMap((monthIndex) =>
    Array.from({ length: 8 * 5 }, (_, index) =>
      Date.UTC(year, monthIndex, Math.floor(index / 5), 15, (index % 5) * 30),
    ),
  );
}

test.each(Object.keys(REGIONS) as Region[])('%s agrees with the time zone database', (region) => {
  const { format } = new Intl.DateTimeFormat('en-US', {
    timeZone: REGIONS[region].timeZone,
    timeZoneName: 'longOffset',
  });
  const getOffsetMs = (time: number) => {
    const [hours, minutes] = format(time).split('GMT+')[1]!.split(':').map(Number);
    return (hours! * 60 + minutes!) * MINUTE_MS;
  };
  const standardOffsetMs = getOffsetMs(Date.UTC(2027, 6, 1));
  const times = Array.from({ length: 12 }, (_, index) => 2025 + index).flatMap(
    listTimesNearTransitions,
  );

  expect(times.map((time) => getDaylightSavingMs(region, time))).toEqual(
    times.map((time) => getOffsetMs(time) - standardOffsetMs),
  );
});
