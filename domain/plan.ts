import type { components } from '@/shared/generated/api';
import { LABELS, LIMITS } from '@/shared/generated/reference';

type Schemas = components['schemas'];

export type Plan = Schemas['Plan'];
export type Property = Schemas['Property'];
export type Household = Schemas['Household'];
export type Assessment = Schemas['Assessment'];
export type Trigger = Schemas['Trigger'];
export type KitItem = Schemas['KitItem'];
export type Destination = Schemas['Destination'];
export type Contact = Schemas['Contact'];
export type Scenario = Schemas['Scenario'];
export type PlanStatus = Schemas['PlanStatus'];
export type Decision = Schemas['Decision'];
export type ReviewReason = Schemas['ReviewReason'];
export type WizardStep = 1 | 2 | 3 | 4 | 5 | 6 | 7;

/** Returns a draft in which every question is unanswered. */
export function createEmptyPlan(now: Date): Plan {
  return {
    name: '',
    scenario: null,
    status: 'Draft',
    decision: 'Undecided',
    eligibleToDefend: false,
    currentStep: 1,
    progress: 0,
    updatedAt: now.toISOString(),
    reviewedAt: null,
    reviewReasons: [],
    conflictSourcePlanId: null,
    property: {
      label: null,
      address: null,
      locality: null,
      state: null,
      lat: null,
      lng: null,
      type: null,
      bushDistance: null,
    },
    household: {
      people: null,
      specialNeeds: null,
      pets: null,
      livestock: null,
      notes: null,
      animalPlan: null,
    },
    assessment: {
      mobilityOk: null,
      trainedDefender: null,
      prepItems: Array.from({ length: LIMITS.count.prepItems }, () => null),
    },
    trigger: { leaveWhen: null, transportPlan: null, backupShelter: null, kitItems: [] },
    destinations: [],
    contacts: [],
  };
}

/** Returns the name to display, which a draft may not have yet. */
export function getPlanName(plan: Plan): string {
  return plan.name.trim() || LABELS.untitledPlan;
}

/** Returns the destinations that count, in order. A draft may also hold unnamed ones. */
export function getNamedDestinations(plan: Plan): Destination[] {
  return plan.destinations
    .filter((destination) => destination.name.trim() !== '')
    .sort((first, second) => first.order - second.order);
}
