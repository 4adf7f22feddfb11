import { COLORS, TONES, type ColorName } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const GROUNDS: ColorName[] = ['background', 'surface', 'surfaceMuted'];
const TEXT_COLORS: ColorName[] = ['text', 'textSecondary', 'accent', 'caution', 'info', 'danger'];

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ...GROUNDS.flatMap((ground) => TEXT_COLORS.map((text): [ColorName, ColorName] => [text, ground])),
  ...Object.values(TONES).map((tone): [ColorName, ColorName] => [tone.foreground, tone.container]),
  ['onAccent', 'accent'],
  ['onEmergency', 'emergency'],
  ['accentContainer', 'text'],
];

/** WCAG 2.2's relative luminance. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('the %s scheme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s text is readable on %s', (text, ground) => {
    expect(getContrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(GROUNDS)('a control border is visible on %s', (ground) => {
    expect(getContrast(colors.controlBorder, colors[ground])).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});
