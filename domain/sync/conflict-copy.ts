import type { Plan } from '../plan';
import { appendNameSuffix } from '../plan-status';

const NAME_SUFFIX = ' (conflict copy)';

/** Returns the document that preserves the losing side of a conflict on plan `sourcePlanId`. */
export function createConflictCopy(loser: Plan, sourcePlanId: string): Plan {
  const copy = {
    ...loser,
    name: appendNameSuffix(loser, NAME_SUFFIX),
    conflictSourcePlanId: sourcePlanId,
  };
  if (loser.status === 'Draft') return copy;
  const reviewReasons = [...new Set([...loser.reviewReasons, 'ConflictCopy' as const])];
  return { ...copy, status: 'NeedsReview', reviewReasons };
}

/** Returns the name for a copy that replaces `source`, which no longer needs the suffix. */
export function getReplacementName(copy: Plan, source: Plan | undefined): string {
  // The source still has the part of a long name that was truncated to fit the suffix.
  if (source && appendNameSuffix(source, NAME_SUFFIX) === copy.name) return source.name;
  return copy.name.endsWith(NAME_SUFFIX) ? copy.name.slice(0, -NAME_SUFFIX.length) : copy.name;
}
