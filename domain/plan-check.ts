import { getEffectiveDecision } from './eligibility';
import { isValidPhone } from './phone';
import { getNamedDestinations, type Plan, type WizardStep } from './plan';
import type { StepSection } from './progress';
import { classifyTrigger, isCatastrophicOnly, type TriggerTiming } from './trigger-check';

interface PlanAdvice {
  id: string;
  step: WizardStep;
  section?: StepSection;
  /** A `risk` is an unsafe answer; a `gap` is a missing one. */
  severity: 'risk' | 'gap';
  title: string;
  detail: string;
}

interface PlanCheckRule extends PlanAdvice {
  appliesTo(plan: Plan): boolean;
}

/** South Australia's "Bushfire Safer Place" is a valid destination, so it must not match. */
const LAST_RESORT_PATTERN =
  /\b((neighbou?rhood|nearby)\s+safer?\s+place|nsp|last[\s-]+resort|fire\s+refuge|bunker|(the|our|back|ploughed)\s+(dam|paddock))\b/i;

function isDefending(plan: Plan): boolean {
  return getEffectiveDecision(plan) === 'StayAndDefend';
}

function hasTriggerTiming({ trigger }: Plan, timing: TriggerTiming): boolean {
  return trigger.leaveWhen !== null && classifyTrigger(trigger.leaveWhen) === timing;
}

/** In display order: risks first, then gaps. */
const RULES: PlanCheckRule[] = [
  {
    id: 'lateTrigger',
    step: 6,
    severity: 'risk',
    title: 'Your trigger may be too late',
    detail: 'Don’t wait to see a fire or to be told. Go by the fire danger rating.',
    appliesTo: (plan) => hasTriggerTiming(plan, 'late'),
  },
  {
    id: 'vagueTrigger',
    step: 6,
    severity: 'risk',
    title: 'Check that your trigger is early enough',
    detail: 'A fire danger rating tells you the day before, while there’s still time.',
    appliesTo: (plan) => hasTriggerTiming(plan, 'vague'),
  },
  {
    id: 'catastrophicOnlyTrigger',
    step: 6,
    severity: 'risk',
    title: 'Leave on Extreme days too',
    detail: 'Your trigger only covers Catastrophic days.',
    appliesTo: (plan) => !isDefending(plan) && isCatastrophicOnly(plan.trigger.leaveWhen ?? ''),
  },
  {
    id: 'lastResortDestination',
    step: 6,
    section: 'destinations',
    severity: 'risk',
    title: 'One of your places is a last resort',
    detail: 'Keep it as your backup. Plan to go to family, friends or a large town.',
    appliesTo: (plan) =>
      getNamedDestinations(plan).some(({ name }) => LAST_RESORT_PATTERN.test(name)),
  },
  {
    id: 'loneDefender',
    step: 5,
    severity: 'risk',
    title: 'One person can’t defend alone',
    detail: 'It takes at least two fit adults. Plan to leave early.',
    appliesTo: (plan) => isDefending(plan) && plan.household.people === 1,
  },
  {
    id: 'defendingWhileTravelling',
    step: 5,
    severity: 'risk',
    title: 'Don’t plan to defend while travelling',
    detail: 'You may not have the water or equipment. Plan to leave early.',
    appliesTo: (plan) => isDefending(plan) && plan.scenario === 'Travelling',
  },
  {
    id: 'singleDestination',
    step: 6,
    section: 'destinations',
    severity: 'gap',
    title: 'Add a second place to go',
    detail: 'The way to your first may be closed.',
    appliesTo: (plan) => getNamedDestinations(plan).length === 1,
  },
  {
    id: 'missingRoute',
    step: 6,
    section: 'destinations',
    severity: 'gap',
    title: 'Add a route for each place',
    detail: 'Write down the roads, in case maps don’t load.',
    appliesTo: (plan) => getNamedDestinations(plan).some(({ route }) => route.trim() === ''),
  },
  {
    id: 'missingTransport',
    step: 6,
    section: 'transport',
    severity: 'gap',
    title: 'Say how everyone will leave',
    detail: 'Arrange a lift for anyone without a car.',
    appliesTo: ({ trigger }) => !trigger.transportPlan,
  },
  {
    id: 'missingBackupShelter',
    step: 6,
    section: 'shelter',
    severity: 'gap',
    title: 'Choose a backup shelter',
    detail: 'Know where you’d go if it’s too late to leave.',
    appliesTo: ({ trigger }) => !trigger.backupShelter,
  },
  {
    id: 'missingAnimalPlan',
    step: 3,
    severity: 'gap',
    title: 'Make a plan for your animals',
    detail: 'Arrange now where they will go.',
    appliesTo: ({ household }) =>
      Boolean(household.pets || household.livestock) && !household.animalPlan,
  },
  {
    id: 'missingContact',
    step: 6,
    section: 'contacts',
    severity: 'gap',
    title: 'Add someone to call',
    detail: 'Someone should know where you’re going.',
    appliesTo: ({ contacts }) => !contacts.some(({ phone }) => isValidPhone(phone)),
  },
];

/** Returns advice on the weak points of `plan`. It never affects the plan's status. */
export function checkPlan(plan: Plan): PlanAdvice[] {
  return RULES.filter((rule) => rule.appliesTo(plan));
}
