import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getTickedTaskIds, toggleTick } from '@/domain/action-ticks';
import {
  EMPTY_ACTION_MODE_STATE,
  loadActionModeState,
  saveActionModeState,
  type ActionModeState,
} from '@/repositories/action-mode-repository';
import { showErrorMessage } from '@/shared/utils/messages';

import { useServices } from '../services-context';
import { useNow } from '../useNow';

export interface TaskTicks {
  tickedTaskIds: string[];
  toggleTask: (taskId: string) => void;
}

interface PracticeRecord {
  practisedAt: string | undefined;
  recordPractice: () => void;
}

type StateUpdate = (state: ActionModeState) => ActionModeState;

/** Never suspends: action mode must not wait for storage. A failed save is shown to the user. */
function useActionModeState(): [ActionModeState, (update: StateUpdate) => Promise<void>] {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();
  const query = {
    queryKey: ['actionMode'],
    queryFn: () => loadActionModeState(keyValueStore),
    staleTime: Infinity,
    gcTime: Infinity,
  };
  const { data: state = EMPTY_ACTION_MODE_STATE } = useQuery(query);

  async function updateState(update: StateUpdate): Promise<void> {
    const loadedState = await queryClient.ensureQueryData(query);
    // Read again after the await, so that two updates in one tick both apply.
    const nextState = update(queryClient.getQueryData(query.queryKey) ?? loadedState);
    queryClient.setQueryData(query.queryKey, nextState);
    await saveActionModeState(keyValueStore, nextState).catch(() =>
      showErrorMessage('Couldn’t save that. It will last until you close Saltbush.'),
    );
  }

  return [state, updateState];
}

export function useStoredTicks(planId: string): TaskTicks {
  const { clock } = useServices();
  const now = useNow();
  const [{ ticks }, updateState] = useActionModeState();
  return {
    tickedTaskIds: getTickedTaskIds(ticks, planId, now),
    toggleTask: (taskId) =>
      void updateState((state) => ({
        ...state,
        ticks: toggleTick(state.ticks, planId, taskId, clock.now()),
      })),
  };
}

export function usePracticeRecord(planId: string): PracticeRecord {
  const { clock } = useServices();
  const [{ practisedAtByPlanId }, updateState] = useActionModeState();
  return {
    practisedAt: practisedAtByPlanId[planId],
    recordPractice: () =>
      void updateState((state) => ({
        ...state,
        practisedAtByPlanId: { ...state.practisedAtByPlanId, [planId]: clock.now().toISOString() },
      })),
  };
}
