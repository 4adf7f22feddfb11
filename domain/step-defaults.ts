import isEqual from 'fast-deep-equal';

import { addDestination, addKitItems, setState } from './answer-edits';
import { createSuggestedKit } from './emergency-kit';
import { createEmptyPlan, type WizardStep } from './plan';
import { getAnswers, normaliseAnswers, type PlanAnswers } from './plan-answers';
import { getRegionState, type Region } from './regions';

export interface DefaultsContext {
  region: Region | null;
  generateId: () => string;
}

const PROPERTY_STEP = 2;
const TRIGGERS_STEP = 6;

function applyDefaultState(answers: PlanAnswers, region: Region | null): PlanAnswers {
  if (answers.property.state !== null || region === null) return answers;
  return setState(answers, getRegionState(region));
}

/** An empty kit beside a trigger or a destination was emptied by the user, and stays empty. */
function applyDefaultKit(answers: PlanAnswers): PlanAnswers {
  const { trigger, destinations } = answers;
  if (trigger.kitItems.length > 0 || trigger.leaveWhen || destinations.length > 0) return answers;
  return addKitItems(answers, createSuggestedKit(answers));
}

/** Fills what `step` opens with: the region's state, or the suggested kit and a blank destination. */
export function applyStepDefaults(
  answers: PlanAnswers,
  step: WizardStep,
  { region, generateId }: DefaultsContext,
): PlanAnswers {
  if (step === PROPERTY_STEP) return applyDefaultState(answers, region);
  if (step !== TRIGGERS_STEP || answers.destinations.length > 0) return answers;
  return addDestination(applyDefaultKit(answers), generateId());
}

/** False when `answers` holds nothing beyond what `applyStepDefaults` fills in for `region`. */
export function hasUserInput(answers: PlanAnswers, region: Region | null): boolean {
  const applyDefaults = (input: PlanAnswers): PlanAnswers =>
    applyDefaultKit(applyDefaultState(input, region));
  const emptyAnswers = getAnswers(createEmptyPlan(new Date(0)));
  return !isEqual(applyDefaults(normaliseAnswers(answers)), applyDefaults(emptyAnswers));
}

/** True when `answers` holds at most the defaults of some region. */
export function areAnswersBlank(answers: PlanAnswers): boolean {
  return !hasUserInput({ ...answers, property: { ...answers.property, state: null } }, null);
}
