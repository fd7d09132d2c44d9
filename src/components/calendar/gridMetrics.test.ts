import { countDetailLines } from './gridMetrics';

it.each([
  [0, 32, 1],
  [0, 32, 2],
  [2, 64, 1],
  [1, 64, 2],
])(
  'fits %i detail lines when tileHeight is %i and fontScale is %i',
  (expectedCount, tileHeight, fontScale) => {
    expect(countDetailLines(tileHeight, fontScale)).toBe(expectedCount);
  },
);
