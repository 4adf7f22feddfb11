import { LIMITS } from '@/shared/generated/reference';

import { getEffectiveDecision } from './eligibility';
import { getNamedDestinations, type Plan, type WizardStep } from './plan';

/** The parts of the long triggers step that it can open at. */
export const STEP_SECTIONS = ['destinations', 'transport', 'shelter', 'kit', 'contacts'] as const;
export type StepSection = (typeof STEP_SECTIONS)[number];

interface MissingRequirement {
  step: WizardStep;
  section?: StepSection;
  message: string;
}

interface Requirement extends MissingRequirement {
  isMet: (plan: Plan) => boolean;
}

export const WIZARD_STEPS: readonly WizardStep[] = [1, 2, 3, 4, 5, 6, 7];
export const REVIEW_STEP = 7;

function hasText(text: string | null): boolean {
  return Boolean(text?.trim());
}

const REQUIREMENTS: Requirement[] = [
  { step: 1, message: 'Choose what this plan is for', isMet: (plan) => plan.scenario !== null },
  { step: 1, message: 'Give the plan a name', isMet: (plan) => hasText(plan.name) },
  {
    step: 2,
    message: 'Add a town or a name for the property',
    isMet: ({ property }) => hasText(property.label),
  },
  {
    step: 2,
    message: 'Choose the state or territory',
    isMet: ({ property }) => property.state !== null,
  },
  {
    step: 2,
    message: 'Choose the type of property',
    isMet: ({ property }) => property.type !== null,
  },
  {
    step: 2,
    message: 'Choose the distance to bush, scrub or grassland',
    isMet: ({ property }) => property.bushDistance !== null,
  },
  {
    step: 3,
    message: 'Say how many people will be there',
    isMet: ({ household }) => household.people !== null,
  },
  {
    step: 3,
    message: 'Say if anyone needs extra help',
    isMet: ({ household }) => household.specialNeeds !== null,
  },
  {
    step: 4,
    message: 'Answer all ten safety questions',
    isMet: ({ assessment: { mobilityOk, trainedDefender, prepItems } }) =>
      ![mobilityOk, trainedDefender, ...prepItems].includes(null),
  },
  {
    step: 5,
    message: 'Confirm your decision',
    isMet: (plan) => getEffectiveDecision(plan) !== 'Undecided',
  },
  {
    step: 6,
    message: 'Choose when you will leave',
    isMet: ({ trigger }) => hasText(trigger.leaveWhen),
  },
  {
    step: 6,
    section: 'destinations',
    message: 'Add at least one place to go',
    isMet: (plan) => getNamedDestinations(plan).length > 0,
  },
];

/** Returns what blocks Mark ready, in step order. */
export function getMissingRequirements(plan: Plan): MissingRequirement[] {
  return REQUIREMENTS.filter(({ isMet }) => !isMet(plan));
}

export function isPlanComplete(plan: Plan): boolean {
  return REQUIREMENTS.every(({ isMet }) => isMet(plan));
}

/** The review step is complete only when every other step is. */
export function getIncompleteSteps(plan: Plan): Set<WizardStep> {
  const steps = new Set(getMissingRequirements(plan).map(({ step }) => step));
  return steps.size > 0 ? steps.add(REVIEW_STEP) : steps;
}

/** Returns the completed steps as a rounded percentage of all steps. */
export function getProgress(plan: Plan): number {
  const stepCount = LIMITS.count.wizardSteps;
  return Math.round(((stepCount - getIncompleteSteps(plan).size) / stepCount) * 100);
}
