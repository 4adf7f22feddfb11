import { LABELS } from '@/shared/generated/reference';

import { getNamedDestinations, type Plan } from './plan';
import {
  describeAddress,
  describeDecision,
  describeHousehold,
  describeSetting,
  getListedContacts,
  hasKitLabel,
  joinParts,
} from './plan-summary';

export interface PlanDifference {
  label: string;
  /** The lines of this field that the other plan lacks. Empty when this plan only lacks lines. */
  lines: string[];
  /** True when this plan has nothing at all in the field. */
  isBlank: boolean;
}

type LineReader = (plan: Plan) => (string | null)[];

function describeAnswer(question: string, answer: boolean | null | undefined): string | null {
  return typeof answer === 'boolean' ? `${question}: ${answer ? 'Yes' : 'No'}` : null;
}

/** Every field that the user enters, by its heading, in the wizard's order. */
const LINE_READERS: Record<string, LineReader> = {
  Name: ({ name }) => [name],
  Scenario: ({ scenario }) => [scenario && LABELS.scenario[scenario]],
  Property: ({ property }) => [property.label, describeSetting(property)],
  Address: ({ property }) => [describeAddress(property)],
  Household: ({ household }) => [describeHousehold(household)],
  Notes: ({ household }) => [household.notes],
  Animals: ({ household }) => [household.animalPlan],
  'Safety answers': ({ assessment }) => [
    describeAnswer('Everyone can move quickly', assessment.mobilityOk),
    describeAnswer('Fit and trained to defend', assessment.trainedDefender),
    ...LABELS.prepItems.map(({ title }, index) =>
      describeAnswer(title, assessment.prepItems[index]),
    ),
  ],
  Decision: (plan) => [describeDecision(plan)],
  'When to leave': ({ trigger }) => [trigger.leaveWhen],
  'Places to go': (plan) =>
    getNamedDestinations(plan).map(({ name, route }, index) =>
      joinParts([`${index + 1}. ${name}`, route]),
    ),
  'How everyone leaves': ({ trigger }) => [trigger.transportPlan],
  'If it’s too late to leave': ({ trigger }) => [trigger.backupShelter],
  'Emergency kit': ({ trigger }) =>
    trigger.kitItems
      .filter(hasKitLabel)
      .map(({ label, packed }) => joinParts([label, packed ? 'Packed' : 'Not packed'])),
  Contacts: (plan) =>
    getListedContacts(plan).map(({ name, role, phone }) => joinParts([name, role, phone])),
};

function getLines(plan: Plan, readLines: LineReader): string[] {
  return readLines(plan).flatMap((line) => line?.trim() || []);
}

/** Describes `plan`'s side of each field that differs. Swap the arguments for the other side. */
export function getPlanDifferences(plan: Plan, otherPlan: Plan): PlanDifference[] {
  return Object.entries(LINE_READERS).flatMap(([label, readLines]) => {
    const ownLines = getLines(plan, readLines);
    const otherLines = getLines(otherPlan, readLines);
    const lines = ownLines.filter((line) => !otherLines.includes(line));
    const isEqual = lines.length === 0 && otherLines.every((line) => ownLines.includes(line));
    return isEqual ? [] : [{ label, lines, isBlank: ownLines.length === 0 }];
  });
}
