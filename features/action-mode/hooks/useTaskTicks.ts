import { useState } from 'react';

import { usePracticeRecord, useStoredTicks, type TaskTicks } from '@/services/action-mode';

import { toggleId } from '../toggle-id';

/** A practice run stores no ticks. A tick records the practice, however the run is then closed. */
export function useTaskTicks(planId: string, isPractice: boolean): TaskTicks {
  const storedTicks = useStoredTicks(planId);
  const { recordPractice } = usePracticeRecord(planId);
  const [practiceTaskIds, setPracticeTaskIds] = useState<string[]>([]);
  if (!isPractice) return storedTicks;
  return {
    tickedTaskIds: practiceTaskIds,
    toggleTask(taskId) {
      setPracticeTaskIds((taskIds) => toggleId(taskIds, taskId));
      recordPractice();
    },
  };
}
