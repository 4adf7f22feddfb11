import { LABELS, LIMITS } from '@/shared/generated/reference';

import type { KitItem, Property, Scenario } from './plan';
import type { PlanAnswers } from './plan-answers';
import type { AustralianState } from './regions';

type Location = Pick<Property, 'locality' | 'state' | 'lat' | 'lng'>;

function getDefaultName(scenario: Scenario): string {
  return scenario === 'Other' ? 'Our bushfire plan' : LABELS.scenario[scenario];
}

/** Also names the plan, unless the user has typed a name of their own. */
export function setScenario(answers: PlanAnswers, scenario: Scenario): PlanAnswers {
  const name = answers.name.trim();
  const isDefaultName =
    !name || (answers.scenario !== null && name === getDefaultName(answers.scenario));
  return { ...answers, scenario, name: isDefaultName ? getDefaultName(scenario) : answers.name };
}

/** The label follows the town, unless the user has typed a label of their own. */
export function setLocation(answers: PlanAnswers, location: Location): PlanAnswers {
  const { property } = answers;
  const label = property.label?.trim();
  const isDefaultLabel = !label || label === property.locality?.trim();
  return {
    ...answers,
    property: {
      ...property,
      ...location,
      label: isDefaultLabel ? location.locality : property.label,
    },
  };
}

/** Clears the coordinates, which belong to the place that was picked from search. */
export function setLocality(answers: PlanAnswers, locality: string): PlanAnswers {
  return setLocation(answers, { locality, state: answers.property.state, lat: null, lng: null });
}

/** Clears the coordinates when the state changes, since they lie in the previous one. */
export function setState(answers: PlanAnswers, state: AustralianState): PlanAnswers {
  if (state === answers.property.state) return answers;
  return { ...answers, property: { ...answers.property, state, lat: null, lng: null } };
}

/** Lowers `specialNeeds` when it would exceed `people`. */
export function setPeople(answers: PlanAnswers, people: number): PlanAnswers {
  const { specialNeeds } = answers.household;
  const household = {
    ...answers.household,
    people,
    specialNeeds: specialNeeds === null ? null : Math.min(specialNeeds, people),
  };
  return { ...answers, household };
}

/** Answers No to the defender question and to every property check. */
export function setNotOurProperty(answers: PlanAnswers): PlanAnswers {
  const { assessment } = answers;
  const prepItems = assessment.prepItems.map(() => false);
  return { ...answers, assessment: { ...assessment, trainedDefender: false, prepItems } };
}

export function addDestination(answers: PlanAnswers, id: string): PlanAnswers {
  const destination = { id, name: '', route: '', order: answers.destinations.length + 1 };
  return { ...answers, destinations: [...answers.destinations, destination] };
}

export function moveDestinationFirst(answers: PlanAnswers, id: string): PlanAnswers {
  const moved = answers.destinations.filter((row) => row.id === id);
  const others = answers.destinations.filter((row) => row.id !== id);
  return { ...answers, destinations: [...moved, ...others] };
}

export function addContact(answers: PlanAnswers, id: string): PlanAnswers {
  return { ...answers, contacts: [...answers.contacts, { id, name: '', phone: '', role: '' }] };
}

export function addKitItems(answers: PlanAnswers, items: KitItem[]): PlanAnswers {
  const kitItems = [...answers.trigger.kitItems, ...items].slice(0, LIMITS.count.kitItems);
  return { ...answers, trigger: { ...answers.trigger, kitItems } };
}
