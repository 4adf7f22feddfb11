import { LIMITS, STATES } from '@/shared/generated/reference';
import { formatCount } from '@/shared/utils/text';

import type { Assessment, Decision, Plan } from './plan';
import type { AustralianState } from './regions';

type EligibilityInputs = Pick<Plan, 'household' | 'assessment'>;

function getSpecialNeedsBlocker(specialNeeds: number | null): string | null {
  if (specialNeeds === null) return 'You haven’t said if anyone needs extra help';
  if (specialNeeds === 0) return null;
  return `${formatCount(specialNeeds, 'person needs', 'people need')} extra help`;
}

function getMobilityBlocker({ mobilityOk }: Assessment): string | null {
  if (mobilityOk === null) return 'You haven’t said if everyone can move quickly';
  return mobilityOk ? null : 'Not everyone can move quickly without help';
}

function getDefenderBlocker({ trainedDefender }: Assessment): string | null {
  if (trainedDefender === null) return 'You haven’t said if someone can defend';
  return trainedDefender ? null : 'No one is fit, trained and equipped to defend';
}

function getPrepItemsBlocker({ prepItems }: Assessment): string | null {
  const unansweredCount = prepItems.filter((answer) => answer === null).length;
  if (unansweredCount > 0) {
    return `${formatCount(unansweredCount, 'property check isn’t', 'property checks aren’t')} answered`;
  }
  const doneCount = prepItems.filter(Boolean).length;
  const requiredCount = LIMITS.count.prepItemsToDefend;
  if (doneCount >= requiredCount) return null;
  return `You’ve done ${doneCount} of ${prepItems.length} property checks. You need at least ${requiredCount}.`;
}

/** Returns every reason why the household cannot defend. An unanswered input is a reason. */
export function getDefendBlockers({ household, assessment }: EligibilityInputs): string[] {
  return [
    getSpecialNeedsBlocker(household.specialNeeds),
    getMobilityBlocker(assessment),
    getDefenderBlocker(assessment),
    getPrepItemsBlocker(assessment),
  ].filter((blocker) => blocker !== null);
}

export function isEligibleToDefend(plan: EligibilityInputs): boolean {
  return getDefendBlockers(plan).length === 0;
}

/** Returns the decision to display and act on: never StayAndDefend for an ineligible household. */
export function getEffectiveDecision(plan: EligibilityInputs & Pick<Plan, 'decision'>): Decision {
  return plan.decision === 'StayAndDefend' && !isEligibleToDefend(plan)
    ? 'Undecided'
    : plan.decision;
}

/** Returns what a Yes to the defender question means. Without a state, the larger WA volume applies. */
export function getDefenderRequirements(state: AustralianState | null): string[] {
  const litres = STATES[state ?? 'WA'].defendWaterLitres.toLocaleString('en-AU');
  return [
    'Two fit adults, physically and mentally ready',
    `${litres} L of water that isn’t from the mains`,
    'A pump that needs no mains power',
    'Hoses, a ladder and hand tools',
    'Protective clothing',
  ];
}
