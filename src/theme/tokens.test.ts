import { sum } from 'es-toolkit';
import { DARK_THEME, LIGHT_THEME } from './tokens';

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

const parseChannels = color =>
  color.match(/\w\w/g).map(digits => parseInt(digits, 16) / 255);

/** WCAG's relative luminance of `color` drawn over the opaque `baseColor`. */
function getLuminance(color, baseColor) {
  const channels = parseChannels(color);
  const alpha = channels[3] ?? 1;
  return sum(
    parseChannels(baseColor).map((baseChannel, index) => {
      const value = channels[index] * alpha + baseChannel * (1 - alpha);
      const linearValue =
        value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
      return LUMINANCE_WEIGHTS[index] * linearValue;
    }),
  );
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_themeName, { colors, tones }) => {
  it.each([
    ...Object.entries(tones).map(([name, { text, tint }]) => [
      `${name} text on its tint`,
      text,
      tint,
    ]),
    ['muted text on a selected row', colors.textMuted, tones.primary.tint],
    ['a primary button', colors.onPrimary, tones.primary.accent],
  ])('gives %s a contrast of at least 4.5', (_description, ...colorPair) => {
    const luminances = colorPair.map(
      color => getLuminance(color, colors.surface) + 0.05,
    );

    expect(
      Math.max(...luminances) / Math.min(...luminances),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
