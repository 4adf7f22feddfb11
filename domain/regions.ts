import { REGIONS, type STATES } from '@/shared/generated/reference';

export type Region = keyof typeof REGIONS;
export type AustralianState = keyof typeof STATES;

export function getRegionState(region: Region): AustralianState {
  return REGIONS[region].state;
}
