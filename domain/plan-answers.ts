import { LIMITS } from '@/shared/generated/reference';
import { truncateCodePoints } from '@/shared/utils/text';

import type { Contact, Destination, Household, Plan, Property, Trigger } from './plan';

/** The fields of a plan that the user enters. The others are derived. */
export type PlanAnswers = Pick<
  Plan,
  | 'name'
  | 'scenario'
  | 'decision'
  | 'property'
  | 'household'
  | 'assessment'
  | 'trigger'
  | 'destinations'
  | 'contacts'
>;

/** The maximum length of each text field, in code points. */
export const TEXT_LIMITS = {
  name: LIMITS.length.planName,
  propertyLabel: LIMITS.length.shortText,
  address: LIMITS.length.address,
  locality: LIMITS.length.shortText,
  notes: LIMITS.length.notes,
  animalPlan: LIMITS.length.longAnswer,
  leaveWhen: LIMITS.length.leaveWhen,
  transportPlan: LIMITS.length.longAnswer,
  backupShelter: LIMITS.length.longAnswer,
  kitLabel: LIMITS.length.shortText,
  destinationName: LIMITS.length.shortText,
  route: LIMITS.length.route,
  contactName: LIMITS.length.shortText,
  phone: LIMITS.length.phone,
  role: LIMITS.length.shortText,
} as const;

/**
 * Matches unpaired surrogates and control characters other than tab and line feed. Group 1 matches
 * a valid pair, to keep it: Babel's rewrite of the `u` flag mishandles unpaired low surrogates.
 */
const UNSTORABLE_PATTERN =
  /([\ud800-\udbff][\udc00-\udfff])|[\u0000-\u0008\u000b-\u001f\u007f-\u009f\ud800-\udfff]/g;

export function getAnswers(plan: Plan): PlanAnswers {
  const { name, scenario, decision, property, household, assessment, trigger } = plan;
  const { destinations, contacts } = plan;
  return {
    name,
    scenario,
    decision,
    property,
    household,
    assessment,
    trigger,
    destinations,
    contacts,
  };
}

/** Returns `text` trimmed, without the characters that the server refuses. */
export function sanitiseText(text: string): string {
  return text.replace(UNSTORABLE_PATTERN, '$1').trim();
}

function normaliseText(text: string, maxLength: number): string {
  return truncateCodePoints(sanitiseText(text), maxLength).trimEnd();
}

function normaliseOptionalText(text: string | null, maxLength: number): string | null {
  return normaliseText(text ?? '', maxLength) || null;
}

function normaliseProperty(property: Property): Property {
  return {
    ...property,
    label: normaliseOptionalText(property.label, TEXT_LIMITS.propertyLabel),
    address: normaliseOptionalText(property.address, TEXT_LIMITS.address),
    locality: normaliseOptionalText(property.locality, TEXT_LIMITS.locality),
  };
}

function normaliseHousehold(household: Household): Household {
  const { people, specialNeeds } = household;
  return {
    ...household,
    specialNeeds:
      people === null || specialNeeds === null ? specialNeeds : Math.min(specialNeeds, people),
    notes: normaliseOptionalText(household.notes, TEXT_LIMITS.notes),
    animalPlan: normaliseOptionalText(household.animalPlan, TEXT_LIMITS.animalPlan),
  };
}

function normaliseTrigger(trigger: Trigger): Trigger {
  return {
    leaveWhen: normaliseOptionalText(trigger.leaveWhen, TEXT_LIMITS.leaveWhen),
    transportPlan: normaliseOptionalText(trigger.transportPlan, TEXT_LIMITS.transportPlan),
    backupShelter: normaliseOptionalText(trigger.backupShelter, TEXT_LIMITS.backupShelter),
    kitItems: trigger.kitItems
      .map((item) => ({ ...item, label: normaliseText(item.label, TEXT_LIMITS.kitLabel) }))
      .filter(({ label }) => label)
      .slice(0, LIMITS.count.kitItems),
  };
}

function normaliseDestinations(destinations: Destination[]): Destination[] {
  return destinations
    .map(({ id, name, route }) => ({
      id,
      name: normaliseText(name, TEXT_LIMITS.destinationName),
      route: normaliseText(route, TEXT_LIMITS.route),
    }))
    .filter(({ name, route }) => name || route)
    .slice(0, LIMITS.count.destinations)
    .map((destination, index) => ({ ...destination, order: index + 1 }));
}

function normaliseContacts(contacts: Contact[]): Contact[] {
  return contacts
    .map(({ id, name, phone, role }) => ({
      id,
      name: normaliseText(name, TEXT_LIMITS.contactName),
      phone: normaliseText(phone, TEXT_LIMITS.phone),
      role: normaliseText(role, TEXT_LIMITS.role),
    }))
    .filter(({ name, phone, role }) => name || phone || role)
    .slice(0, LIMITS.count.contacts);
}

/**
 * Converts answers as typed to answers that the server always accepts: text is sanitised and
 * truncated to its limit, blank optional text becomes null, and blank rows are dropped.
 */
export function normaliseAnswers(answers: PlanAnswers): PlanAnswers {
  return {
    name: normaliseText(answers.name, TEXT_LIMITS.name),
    scenario: answers.scenario,
    decision: answers.decision,
    property: normaliseProperty(answers.property),
    household: normaliseHousehold(answers.household),
    assessment: answers.assessment,
    trigger: normaliseTrigger(answers.trigger),
    destinations: normaliseDestinations(answers.destinations),
    contacts: normaliseContacts(answers.contacts),
  };
}
