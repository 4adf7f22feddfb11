const TICK_LIFETIME_MS = 24 * 60 * 60 * 1000;

export interface ActionTick {
  planId: string;
  taskId: string;
  tickedAt: string;
}

/** The absolute difference also expires a tick that a wrong clock dated in the future. */
function dropExpiredTicks(ticks: ActionTick[], now: Date): ActionTick[] {
  return ticks.filter(
    ({ tickedAt }) => Math.abs(now.getTime() - Date.parse(tickedAt)) < TICK_LIFETIME_MS,
  );
}

export function getTickedTaskIds(ticks: ActionTick[], planId: string, now: Date): string[] {
  return dropExpiredTicks(ticks, now)
    .filter((tick) => tick.planId === planId)
    .map((tick) => tick.taskId);
}

export function toggleTick(
  ticks: ActionTick[],
  planId: string,
  taskId: string,
  now: Date,
): ActionTick[] {
  const currentTicks = dropExpiredTicks(ticks, now);
  const otherTicks = currentTicks.filter(
    (tick) => tick.planId !== planId || tick.taskId !== taskId,
  );
  const wasTicked = otherTicks.length < currentTicks.length;
  return wasTicked ? otherTicks : [...otherTicks, { planId, taskId, tickedAt: now.toISOString() }];
}
