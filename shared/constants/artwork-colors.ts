import type { ColorScheme } from './colors';

/** Foliage colours, from shadow to highlight. */
type Foliage = readonly [string, string, string];

const LIGHT_ARTWORK = {
  skyTop: '#CFE4E6',
  skyHorizon: '#F4EFDF',
  skyDetail: '#FFFFFF',
  farHills: '#B4CCCB',
  nearHills: '#93B5A8',
  paddock: '#C9CF9F',
  road: '#EFE3C8',
  wall: '#FFFBF2',
  roof: '#55686A',
  window: '#A9CBD0',
  tank: '#AAB8B6',
  trunk: '#F6EFE2',
  shrub: '#8FB09E',
  shrubHighlight: '#AAC3B2',
  paint: '#286655',
  nearFoliage: ['#3F7463', '#58907A', '#76A78D'] as Foliage,
  farFoliage: ['#6E9A8A', '#7BA595', '#86AE9D'] as Foliage,
};

export type ArtworkColors = typeof LIGHT_ARTWORK;

export const ARTWORK_COLORS: Record<ColorScheme, ArtworkColors> = {
  light: LIGHT_ARTWORK,
  dark: {
    skyTop: '#101F2B',
    skyHorizon: '#23403F',
    skyDetail: '#DCE8E4',
    farHills: '#28454A',
    nearHills: '#1F3B3A',
    paddock: '#24392F',
    road: '#39493D',
    wall: '#5B6A66',
    roof: '#16242A',
    window: '#F3DFA2',
    tank: '#455654',
    trunk: '#8C9A92',
    shrub: '#2B4A3F',
    shrubHighlight: '#365749',
    paint: '#6CC3A5',
    nearFoliage: ['#15302A', '#24483D', '#305A4B'],
    farFoliage: ['#18312F', '#1B3633', '#1E3A36'],
  },
};

export const MARK_COLORS = { ground: '#286655', house: '#F9F7F2', leaf: '#58907A' } as const;
