import fc from 'fast-check';

import { DEVICE_COUNT, runSchedule, scheduleArbitrary } from '@/test/data-layer/sync-simulation';
import { installFakeTimers } from '@/test/data-layer/timers';
import { openSqlJsDatabase } from '@/test/sql-js-database';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 200);
const SEED = Number(process.env.SYNC_SCHEDULE_SEED ?? 2027);
const TIMEOUT_MS = Math.max(SCHEDULE_COUNT, 200) * 1000;

installFakeTimers();

test(
  `three engines converge, lose no edit and give a lone editor no conflict copy in ${SCHEDULE_COUNT} random schedules`,
  async () => {
    const databases = await Promise.all(
      Array.from({ length: DEVICE_COUNT }, () => openSqlJsDatabase()),
    );
    // Fixes the retry jitter. It must follow the opening: sql.js names its files with Math.random.
    jest.spyOn(Math, 'random').mockReturnValue(0.5);

    await fc.assert(
      fc.asyncProperty(scheduleArbitrary, async (schedule) => {
        const result = await runSchedule(schedule, databases);

        expect(result.lostEditIds).toEqual([]);
        expect(result.loneEditorConflictIds).toEqual([]);
        expect(result.unsyncedPlanIds).toEqual([]);
        result.plansByDevice.forEach((plans) => expect(plans).toEqual(result.serverPlans));
      }),
      { numRuns: SCHEDULE_COUNT, seed: SEED },
    );
  },
  TIMEOUT_MS,
);
