import { darkTheme, lightTheme } from './theme';

const TONES = [
  'textPrimary',
  'textSecondary',
  'accent',
  'success',
  'warning',
  'danger',
  'cadence',
  'wind',
  'heartRate',
  'personalBest',
];

const parseHexColor = (color) => color.match(/\w\w/g).map((digits) => parseInt(digits, 16));
const blendColors = (top, bottom, opacity) =>
  top.map((value, index) => value * opacity + bottom[index] * (1 - opacity));

/** Relative luminance and contrast ratio as WCAG 2 defines them. */
function computeLuminance(color) {
  const [red, green, blue] = color
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first, second) {
  const luminances = [first, second].map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([darkTheme, lightTheme])('the $scheme theme', ({ colors, tintOpacity }) => {
  const control = parseHexColor(colors.control);

  it.each([
    ['the background', () => parseHexColor(colors.background)],
    ['its own tint', (tone) => blendColors(tone, control, tintOpacity)],
    ['textOnAccent', () => parseHexColor(colors.textOnAccent)],
  ])('gives every tone a contrast of 4.5 against %s', (_, getOtherColor) => {
    const lowContrastTones = TONES.filter((name) => {
      const tone = parseHexColor(colors[name]);
      return computeContrast(tone, getOtherColor(tone)) < 4.5;
    });
    expect(lowContrastTones).toEqual([]);
  });
});
