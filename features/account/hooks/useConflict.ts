import { usePlans, type StoredPlan } from '@/services/plans';

export interface Conflict {
  copy: StoredPlan;
  /** Undefined when the plan from which the copy was made has since been deleted. */
  source: StoredPlan | undefined;
}

/** Returns the unresolved conflict in which `planId` is the copy or, failing that, the source. */
export function useConflict(planId: string): Conflict | undefined {
  const plans = usePlans();
  const copies = plans.filter(({ syncState }) => syncState === 'Conflict');
  const copy =
    copies.find(({ id }) => id === planId) ??
    copies.find(({ plan }) => plan.conflictSourcePlanId === planId);
  return copy && { copy, source: plans.find(({ id }) => id === copy.plan.conflictSourcePlanId) };
}
