import { getCheckInWarning } from './getCheckInWarning';

const SITE = { lat: 0, lng: 0 };
const DEGREES_PER_METER = 1 / 111_195;

const buildFix = (distanceM, accuracyM) => ({
  lat: distanceM * DEGREES_PER_METER,
  lng: 0,
  accuracyM,
});

it.each([
  [0, 10, undefined],
  [299, 300, undefined],
  [301, 10, 'tooFar'],
  [0, 301, 'poorFix'],
  [1000, 1500, 'poorFix'],
])(
  'at %i m with an accuracy of %i m gives the reason %s',
  (distanceM, accuracyM, expectedReason) => {
    expect(
      getCheckInWarning(buildFix(distanceM, accuracyM), SITE)?.reason,
    ).toBe(expectedReason);
  },
);

it('warns without a fix', () => {
  expect(getCheckInWarning(null, SITE)).toEqual({ reason: 'noFix' });
});

it('warns when the site has no coordinates', () => {
  expect(getCheckInWarning(buildFix(0, 10), null)).toEqual({
    reason: 'noSiteCoordinates',
  });
});

it('measures across the 180th meridian', () => {
  const fix = { lat: -16.8, lng: 179.999, accuracyM: 10 };

  expect(getCheckInWarning(fix, { lat: -16.8, lng: -179.999 })).toBeNull();
});
