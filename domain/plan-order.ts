import { getPlanName, type Plan } from './plan';

const nameCollator = new Intl.Collator('en-AU', { numeric: true });

/**
 * Sorts finished plans before drafts, then by name and id. `updatedAt` is not a key, so a plan
 * keeps its position when it is edited and has the same position on every device.
 */
export function sortPlans<Entry extends { id: string; plan: Plan }>(entries: Entry[]): Entry[] {
  return [...entries].sort(
    (first, second) =>
      Number(first.plan.status === 'Draft') - Number(second.plan.status === 'Draft') ||
      nameCollator.compare(getPlanName(first.plan), getPlanName(second.plan)) ||
      nameCollator.compare(first.id, second.id),
  );
}
