export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F9F7F2',
  surface: '#FFFFFF',
  surfaceMuted: '#F0EDE5',
  border: '#E4E0D6',
  controlBorder: '#7C8782',
  text: '#17211E',
  textSecondary: '#56625D',
  accent: '#286655',
  onAccent: '#FFFFFF',
  accentContainer: '#E2EFE9',
  caution: '#8A4B08',
  cautionContainer: '#FBEFD9',
  info: '#2C566E',
  infoContainer: '#E5EEF3',
  danger: '#B3261E',
  dangerContainer: '#F9E6E3',
  /** Only for Call 000, so that nothing else looks like a live warning. */
  emergency: '#C62F25',
  onEmergency: '#FFFFFF',
  scrim: '#0A0F0D8C',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: '#111514',
  surface: '#1A201E',
  surfaceMuted: '#242C29',
  border: '#2D3633',
  controlBorder: '#6F7C76',
  text: '#E9EEEB',
  textSecondary: '#A3B0AA',
  accent: '#6CC3A5',
  onAccent: '#0C1F19',
  accentContainer: '#1B332B',
  caution: '#F0BC6E',
  cautionContainer: '#35290F',
  info: '#9CC7DF',
  infoContainer: '#172831',
  danger: '#FF9A90',
  dangerContainer: '#3A1F1C',
  emergency: '#C62F25',
  onEmergency: '#FFFFFF',
  scrim: '#000000A6',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The foreground and container colours of tinted elements: badges, banners and icon tiles. */
export const TONES = {
  accent: { foreground: 'accent', container: 'accentContainer' },
  caution: { foreground: 'caution', container: 'cautionContainer' },
  danger: { foreground: 'danger', container: 'dangerContainer' },
  info: { foreground: 'info', container: 'infoContainer' },
  neutral: { foreground: 'textSecondary', container: 'surfaceMuted' },
} as const satisfies Record<string, { foreground: ColorName; container: ColorName }>;

export type Tone = keyof typeof TONES;
