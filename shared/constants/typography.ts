export const FONT_FAMILIES = {
  regular: 'Outfit_400Regular',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TypeStyle {
  weight: FontWeight;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
  /** Caps the user's text scale for type that is already large, so that words stay whole. */
  maxScale?: number;
}

const VARIANTS = {
  display: { weight: 'bold', fontSize: 32, lineHeight: 38, letterSpacing: -0.6, maxScale: 1.4 },
  title: { weight: 'bold', fontSize: 24, lineHeight: 30, letterSpacing: -0.3, maxScale: 1.6 },
  heading: { weight: 'semibold', fontSize: 18, lineHeight: 24 },
  /** Reading text in action mode. */
  large: { weight: 'regular', fontSize: 20, lineHeight: 27, maxScale: 1.8 },
  lead: { weight: 'regular', fontSize: 18, lineHeight: 26 },
  body: { weight: 'regular', fontSize: 16, lineHeight: 22 },
  caption: { weight: 'regular', fontSize: 14, lineHeight: 19 },
  label: {
    weight: 'semibold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  /** Text inside a fixed shape, such as a tab or a progress ring. */
  micro: { weight: 'medium', fontSize: 12, lineHeight: 16, maxScale: 1.2 },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof VARIANTS;

export const TYPE_STYLES: Record<TextVariant, TypeStyle> = VARIANTS;
