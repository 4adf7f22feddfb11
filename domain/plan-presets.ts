import type { Decision, Household, Scenario } from './plan';

/** A one-tap answer: `label` names it in the list and `text` is stored, where it can be edited. */
export interface TextPreset {
  label: string;
  text: string;
}

const NIGHT_BEFORE_TRIGGER: TextPreset = {
  label: 'The night before an Extreme day',
  text: 'Tomorrow’s fire danger is Extreme or Catastrophic. We go the night before.',
};
const EARLY_MORNING_TRIGGER: TextPreset = {
  label: 'Early on an Extreme day',
  text: 'The fire danger forecast is Extreme or Catastrophic. We go early that morning.',
};
const HIGH_RATING_TRIGGER: TextPreset = {
  label: 'Sooner: on High days too',
  text: 'The fire danger forecast is High, Extreme or Catastrophic. We go the night before or early that morning.',
};
const CATASTROPHIC_TRIGGER: TextPreset = {
  label: 'The night before a Catastrophic day',
  text: 'Tomorrow’s fire danger is Catastrophic. We go the night before.',
};

/** Returns leave triggers, the recommended one first. Only defenders may wait for Catastrophic. */
export function getTriggerPresets(decision: Decision): TextPreset[] {
  const lastPreset = decision === 'StayAndDefend' ? CATASTROPHIC_TRIGGER : HIGH_RATING_TRIGGER;
  return [NIGHT_BEFORE_TRIGGER, EARLY_MORNING_TRIGGER, lastPreset];
}

export const TRANSPORT_PRESETS: TextPreset[] = [
  { label: 'Our own car', text: 'In our own car, with the tank kept full.' },
  { label: 'Family or a friend drives', text: 'Family or a friend will drive us.' },
  { label: 'A neighbour drives', text: 'A neighbour will drive us.' },
];

const HOUSE_SHELTER: TextPreset = {
  label: 'Inside the house',
  text: 'Inside, in a room with a door to the outside. Not the bathroom.',
};
const NEIGHBOUR_SHELTER: TextPreset = {
  label: 'A neighbour’s house',
  text: 'A neighbour’s well-prepared house.',
};
const LAST_RESORT_SHELTER: TextPreset = {
  label: 'Place of last resort',
  text: 'The nearest signposted bushfire place of last resort.',
};
const CAR_SHELTER: TextPreset = {
  label: 'The car, in a clearing',
  text: 'The car, parked in a clearing, below the windows under wool blankets. Not a caravan or tent.',
};

export function getShelterPresets(scenario: Scenario | null): TextPreset[] {
  return scenario === 'Travelling'
    ? [LAST_RESORT_SHELTER, CAR_SHELTER]
    : [HOUSE_SHELTER, NEIGHBOUR_SHELTER, LAST_RESORT_SHELTER];
}

type Animals = Pick<Household, 'pets' | 'livestock'>;

const PETS_COME_TEXT = 'Pets come with us, on leads or in carriers.';
const STOCK_MOVE_TEXT = 'Stock move to a large, low-fuel paddock with water the day before.';
const ANIMALS_AWAY_PRESET: TextPreset = {
  label: 'They stay elsewhere',
  text: 'The animals go somewhere out of the risk area the day before.',
};

function getMainAnimalPreset({ pets, livestock }: Animals): TextPreset {
  if (!livestock) return { label: 'They come with us', text: PETS_COME_TEXT };
  if (!pets) return { label: 'Move stock the day before', text: STOCK_MOVE_TEXT };
  return { label: 'Take pets, move stock', text: `${PETS_COME_TEXT} ${STOCK_MOVE_TEXT}` };
}

export function getAnimalPresets(animals: Animals): TextPreset[] {
  return [getMainAnimalPreset(animals), ANIMALS_AWAY_PRESET];
}

export const CONTACT_ROLE_PRESETS: TextPreset[] = ['Family', 'Friend', 'Neighbour'].map((role) => ({
  label: role,
  text: role,
}));
