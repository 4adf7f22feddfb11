export type { SyncState } from '@/domain/sync/plan-row';

export type { ConflictResolution } from './plan-changes';
export type { PlanCommands } from './plan-commands';
export { PlanLimitError } from './plan-errors';
export {
  useDeletedPlans,
  useIsAtPlanLimit,
  usePlan,
  usePlanCommands,
  usePlans,
} from './plan-hooks';
export type { StoredPlan } from './stored-plan';
