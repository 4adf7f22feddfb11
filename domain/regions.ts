import { REGIONS, type STATES } from '@/shared/generated/reference';

export type Region = keyof typeof REGIONS;
export type AustralianState = keyof typeof STATES;

export function getRegionState(region: Region): AustralianState {
  return REGIONS[region].state;
}

/** Returns the state whose official warnings site applies: a plan's, or else the user's. */
export function getWarningsState(
  planState: AustralianState | null | undefined,
  region: Region | null,
): AustralianState | null {
  return planState ?? (region && getRegionState(region));
}
