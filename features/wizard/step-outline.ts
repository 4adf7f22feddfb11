import type { WizardStep } from '@/domain/plan';
import { STEP_SECTIONS, WIZARD_STEPS, type StepSection } from '@/domain/progress';

/** `minutesLeft` estimates the time from the start of the step to a finished plan. */
export const STEP_OUTLINE: Record<WizardStep, { name: string; minutesLeft: number }> = {
  1: { name: 'Name', minutesLeft: 15 },
  2: { name: 'Property', minutesLeft: 13 },
  3: { name: 'Household', minutesLeft: 11 },
  4: { name: 'Safety check', minutesLeft: 8 },
  5: { name: 'Decision', minutesLeft: 6 },
  6: { name: 'When and where', minutesLeft: 5 },
  7: { name: 'Review', minutesLeft: 1 },
};

/** Returns undefined when `value` is not a step, as a typed address may hold. */
export function parseStep(value: number | undefined): WizardStep | undefined {
  return WIZARD_STEPS.find((step) => step === value);
}

export function parseSection(value: string | undefined): StepSection | undefined {
  return STEP_SECTIONS.find((section) => section === value);
}

export function describeStep(step: WizardStep): string {
  return `Step ${step} of ${WIZARD_STEPS.length}`;
}
