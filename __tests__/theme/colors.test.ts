import {darkTheme, lightTheme} from '../../src/theme';

const MIN_TEXT_CONTRAST = 4.5;

// Relative luminance as defined by WCAG 2.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hexChannel => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, {colors, tones}) => {
  it.each([
    ['text', 'background'],
    ['secondaryText', 'background'],
    ['secondaryText', 'primaryTint'],
    ['primary', 'primaryTint'],
    ['onPrimary', 'primary'],
    ['onPrimary', 'danger'],
    ['onHeaderSecondary', 'header'],
  ])('has readable %s on %s', (foreground, background) => {
    expect(
      calculateContrast(colors[foreground], colors[background]),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(Object.entries(tones))(
    'has readable text in the %s tone',
    (_tone, {foreground, background}) => {
      expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});
