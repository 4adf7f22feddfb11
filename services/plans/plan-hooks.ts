import { useQuery } from '@tanstack/react-query';
import { compareDesc } from 'date-fns/compareDesc';

import { areAnswersBlank } from '@/domain/step-defaults';
import { getNewPlanOwner, isAtPlanLimit } from '@/domain/sync/row-selection';

import { useDataLayer, useLocalState } from '../data-layer-context';
import { useServices } from '../services-context';
import type { PlanCommands } from './plan-commands';
import { getVisiblePlans, type StoredPlan } from './stored-plan';

export const PLANS_QUERY_KEY = ['plans'];

/** Structural sharing keeps a result's identity, so an edit re-renders only its own readers. */
export function useVisiblePlans<Result>(select: (plans: StoredPlan[]) => Result): Result {
  const { clock } = useServices();
  const { store } = useDataLayer();
  const readPlans = (): StoredPlan[] => getVisiblePlans(store.getState(), clock.now());

  return useQuery({
    queryKey: PLANS_QUERY_KEY,
    queryFn: readPlans,
    initialData: readPlans,
    // `DataProvider` sets the data after every commit.
    staleTime: 'static',
    select,
  }).data;
}

function selectLivePlans(plans: StoredPlan[]): StoredPlan[] {
  return plans.filter(({ deletedAt }) => deletedAt === null);
}

/** The wizard deletes a new plan that the user has emptied, and there is nothing to restore. */
function selectDeletedPlans(plans: StoredPlan[]): StoredPlan[] {
  return plans
    .filter(({ deletedAt, plan }) => deletedAt !== null && !areAnswersBlank(plan))
    .sort((first, second) => compareDesc(first.deletedAt ?? 0, second.deletedAt ?? 0));
}

/** Returns the live plans, in creation order. */
export function usePlans(): StoredPlan[] {
  return useVisiblePlans(selectLivePlans);
}

/** Returns the plans that can be restored, the most recently deleted first. */
export function useDeletedPlans(): StoredPlan[] {
  return useVisiblePlans(selectDeletedPlans);
}

/** Returns undefined for a plan that is unknown, deleted or another account's. */
export function usePlan(id: string | undefined): StoredPlan | undefined {
  return useVisiblePlans((plans) => selectLivePlans(plans).find((plan) => plan.id === id));
}

/** Returns whether `createPlan` would reject with `PlanLimitError`. */
export function useIsAtPlanLimit(): boolean {
  return useLocalState(({ rows, session }) => isAtPlanLimit(rows, getNewPlanOwner(session)));
}

export function usePlanCommands(): PlanCommands {
  return useDataLayer().planCommands;
}
