import isEqual from 'fast-deep-equal';

import { LIMITS } from '@/shared/generated/reference';
import { countCodePoints, truncateCodePoints } from '@/shared/utils/text';

import { getEffectiveDecision, isEligibleToDefend } from './eligibility';
import { getPlanName, type Plan, type ReviewReason } from './plan';
import { getProgress, isPlanComplete } from './progress';

function deriveFields(plan: Plan): Plan {
  return {
    ...plan,
    eligibleToDefend: isEligibleToDefend(plan),
    decision: getEffectiveDecision(plan),
    progress: getProgress(plan),
  };
}

function getReviewReasons(previous: Plan, next: Plan): ReviewReason[] {
  const reasons = new Set(next.reviewReasons);
  if (!isEqual(previous.household, next.household)) reasons.add('HouseholdChanged');
  if (!isEqual(previous.assessment, next.assessment)) reasons.add('AssessmentChanged');
  if (previous.decision !== next.decision) reasons.add('DecisionChanged');
  if (isPlanComplete(next)) reasons.delete('Incomplete');
  else reasons.add('Incomplete');
  return [...reasons];
}

/** Returns `next` with every derived field recomputed, except `updatedAt`. */
export function applyPlanEdit(previous: Plan, next: Plan): Plan {
  const plan = deriveFields(next);
  if (plan.status === 'Draft') return plan;

  const reviewReasons = getReviewReasons(previous, plan);
  if (reviewReasons.length > 0) return { ...plan, status: 'NeedsReview', reviewReasons };

  // Autosave stores a field while it is cleared for retyping. Filling it again must give the same
  // status as replacing its text in one edit.
  const wasOnlyIncomplete = plan.reviewReasons.includes('Incomplete');
  return wasOnlyIncomplete ? { ...plan, status: 'Ready', reviewReasons } : plan;
}

/** @throws Error when `plan` has missing requirements. */
export function markReady(plan: Plan, now: Date): Plan {
  if (!isPlanComplete(plan)) {
    throw new Error(`Cannot mark a plan Ready: progress is ${getProgress(plan)}, expected 100.`);
  }
  return {
    ...deriveFields(plan),
    status: 'Ready',
    reviewedAt: now.toISOString(),
    reviewReasons: [],
  };
}

/** Returns the plan's name followed by `suffix`, with the name truncated to fit the length limit. */
export function appendNameSuffix(plan: Plan, suffix: string): string {
  const maxLength = LIMITS.length.planName - countCodePoints(suffix);
  return truncateCodePoints(getPlanName(plan), maxLength).trimEnd() + suffix;
}

export function createDuplicate(plan: Plan): Plan {
  return deriveFields({
    ...plan,
    name: appendNameSuffix(plan, ' (copy)'),
    status: 'Draft',
    reviewedAt: null,
    reviewReasons: [],
    conflictSourcePlanId: null,
  });
}
