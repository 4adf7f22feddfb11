/**
 * Only for the graphics that explain fire danger ratings and warning levels. They approximate the
 * national signs, and are the same in both colour schemes.
 */
export const HAZARD_COLORS = {
  green: '#64BF30',
  yellow: '#FEDD3A',
  orange: '#F78100',
  red: '#C8201A',
  darkSymbol: '#17211E',
  lightSymbol: '#FFFFFF',
} as const;
