import { differenceInDays } from 'date-fns/differenceInDays';

import { LABELS, LIMITS } from '@/shared/generated/reference';
import { formatTimeAgo } from '@/shared/utils/dates';
import { formatCount } from '@/shared/utils/text';

import { getEffectiveDecision } from './eligibility';
import {
  getPlanName,
  type Assessment,
  type Contact,
  type Household,
  type KitItem,
  type Plan,
  type Property,
} from './plan';

type OptionalText = string | null | false;

/** Joins the non-blank `parts`. Returns null when there are none. */
export function joinParts(parts: OptionalText[], separator = ' · '): string | null {
  const presentParts = parts.filter((part) => part && part.trim() !== '');
  return presentParts.length > 0 ? presentParts.join(separator) : null;
}

/** "Home on a workday · Kinglake" */
export function describePlanPlace(plan: Plan): string {
  const place = plan.property.locality ?? plan.property.label;
  return place ? `${getPlanName(plan)} · ${place}` : getPlanName(plan);
}

/** "4 people · 1 needs extra help · 2 pets · Livestock" */
export function describeHousehold({
  people,
  specialNeeds,
  pets,
  livestock,
}: Household): string | null {
  return joinParts([
    people ? formatCount(people, 'person', 'people') : null,
    specialNeeds ? formatCount(specialNeeds, 'needs extra help', 'need extra help') : null,
    pets ? formatCount(pets, 'pet') : null,
    livestock ? 'Livestock' : null,
  ]);
}

/** "12 Example Road, Kinglake VIC" */
export function describeAddress({ address, locality, state }: Property): string | null {
  return joinParts([address, joinParts([locality, state], ' ')], ', ');
}

/** "House · Under 100 m from bush, scrub or grassland" */
export function describeSetting({ type, bushDistance }: Property): string | null {
  return joinParts([
    type && LABELS.propertyType[type],
    bushDistance && `${LABELS.bushDistance[bushDistance]} from bush, scrub or grassland`,
  ]);
}

/** One sentence for each answered part of the safety assessment. */
export function describeAssessment({
  mobilityOk,
  trainedDefender,
  prepItems,
}: Assessment): string[] {
  const sentences: string[] = [];
  if (mobilityOk !== null) {
    sentences.push(
      mobilityOk
        ? 'Everyone can move quickly without help.'
        : 'Someone needs help to move quickly.',
    );
  }
  if (trainedDefender !== null) {
    sentences.push(`${trainedDefender ? 'Someone' : 'No one'} is fit and trained to defend.`);
  }
  if (prepItems.some((answer) => answer !== null)) {
    const doneCount = prepItems.filter(Boolean).length;
    sentences.push(`${doneCount} of ${LIMITS.count.prepItems} property checks done.`);
  }
  return sentences;
}

export function hasKitLabel(kitItem: KitItem): boolean {
  return kitItem.label.trim() !== '';
}

/** "9 of 12 packed". Items with a blank label are not counted. */
export function describeKit(kitItems: KitItem[]): string | null {
  const labelledItems = kitItems.filter(hasKitLabel);
  const packedCount = labelledItems.filter((kitItem) => kitItem.packed).length;
  return labelledItems.length > 0 ? `${packedCount} of ${labelledItems.length} packed` : null;
}

/** Omits the blank rows that a draft may hold. */
export function getListedContacts(plan: Plan): Contact[] {
  return plan.contacts.filter((contact) => joinParts([contact.name, contact.phone]) !== null);
}

export function getContactName(contact: Contact): string {
  return contact.name.trim() || contact.role.trim() || 'Contact';
}

/** The decision's label. Never "Stay and defend" for an ineligible household. */
export function describeDecision(plan: Plan): string {
  return LABELS.decision[getEffectiveDecision(plan)];
}

/** The heading above `trigger.leaveWhen`. */
export function getTriggerHeading(plan: Plan): string {
  return getEffectiveDecision(plan) === 'LeaveEarly' ? 'We leave early when' : 'We leave when';
}

/** "Deleted 2 days ago · 28 days left" */
export function describeRetention(deletedAt: string, now: Date): string {
  const remainingDays = LIMITS.deletedPlanRetentionDays - differenceInDays(now, deletedAt);
  return `Deleted ${formatTimeAgo(deletedAt, now)} · ${formatCount(remainingDays, 'day')} left`;
}
