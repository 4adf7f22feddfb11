import { STATES } from '@/shared/generated/reference';

import type { Scenario } from './plan';
import type { AustralianState } from './regions';

export interface ShelterGuide {
  id: 'house' | 'car' | 'open';
  title: string;
  caution: string;
  steps: string[];
}

const HOUSE_GUIDE: ShelterGuide = {
  id: 'house',
  title: 'In a house',
  caution: 'Get inside before the fire arrives. Heat kills ahead of the flames.',
  steps: [
    'Close doors, windows and vents. Turn off the cooling.',
    'Use a room with a door to the outside. Not the bathroom.',
    'Cover up in cotton or wool. Drink water.',
    'Keep watching outside, and check for embers.',
    'If the house catches fire, leave the burning rooms and close the doors. Get out to burnt ground when you can.',
  ],
};

const CAR_GUIDE: ShelterGuide = {
  id: 'car',
  title: 'Caught in a car',
  caution: 'A car is a last resort. Don’t try to outrun the fire.',
  steps: [
    'Turn back only if the way is clear.',
    'If not, park off the road in a clearing, behind a barrier if you can. Face the fire, with hazard lights on.',
    'Stay in the car. Shut the windows and doors.',
    'Get below the windows, under woollen blankets. Drink water.',
    'As the fire nears, shut the vents. Turn off the air conditioning and engine.',
  ],
};

const TRAVELLING_CAR_GUIDE: ShelterGuide = {
  ...CAR_GUIDE,
  caution: `A caravan is not shelter. ${CAR_GUIDE.caution}`,
};

function buildOpenGroundGuide(state: AustralianState | null): ShelterGuide {
  const lastResortPlace = state ? STATES[state].lastResortPlace : 'place of last resort';
  return {
    id: 'open',
    title: 'If you can’t get inside',
    caution: 'These are last resorts. They may not protect you.',
    steps: [
      `A ${lastResortPlace}, if one is close.`,
      'A ploughed paddock or reserve.',
      'A body of water. Not a water tank.',
    ],
  };
}

/** Returns the guides in reading order: the car comes first for a Travelling plan. */
export function getShelterGuides(
  scenario: Scenario | null,
  state: AustralianState | null,
): ShelterGuide[] {
  const mainGuides =
    scenario === 'Travelling' ? [TRAVELLING_CAR_GUIDE, HOUSE_GUIDE] : [HOUSE_GUIDE, CAR_GUIDE];
  return [...mainGuides, buildOpenGroundGuide(state)];
}
