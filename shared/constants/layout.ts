/** A 4-point scale. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const RADII = { badge: 8, input: 12, banner: 16, card: 20, sheet: 28, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;

/** The width of the centred column on tablets and desktops. */
export const MAX_CONTENT_WIDTH = 600;
