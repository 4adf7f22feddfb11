import { useState } from 'react';

import { useStoredTicks, type TaskTicks } from '@/services/action-mode';

import { toggleId } from '../toggle-id';

/** A practice run starts with no ticks and stores none. */
export function useTaskTicks(planId: string, isPractice: boolean): TaskTicks {
  const storedTicks = useStoredTicks(planId);
  const [practiceTaskIds, setPracticeTaskIds] = useState<string[]>([]);
  if (!isPractice) return storedTicks;
  return {
    tickedTaskIds: practiceTaskIds,
    toggleTask: (taskId) => setPracticeTaskIds((taskIds) => toggleId(taskIds, taskId)),
  };
}
