import { formatDistance } from './formatDistance';

it.each([
  [123, 'metric', 'en-GB', '120 m'],
  [996, 'metric', 'en-GB', '1 km'],
  [1240, 'metric', 'de-DE', '1,2 km'],
  [1_234_500, 'metric', 'en-GB', '1,235 km'],
  [122, 'imperial', 'en-US', '400 ft'],
  [1000, 'imperial', 'en-US', '0.6 mi'],
  [20_000, 'imperial', 'en-US', '12 mi'],
])(
  'formats %i m as %s in %s: %s',
  (distanceM, unitSystem, languageTag, expectedText) => {
    const { format } = new Intl.NumberFormat(languageTag);

    expect(formatDistance(distanceM, unitSystem, format)).toBe(expectedText);
  },
);
