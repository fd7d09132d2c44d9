import { resolveRegionCode } from './resolveRegionCode';

it.each([
  ['in', 'US', 'IN'],
  ['', 'DE', 'DE'],
  [undefined, 'DE', 'DE'],
  [undefined, '001', 'US'],
])(
  'resolves the SIM country %j and the locale country %j to %s',
  (simCountryCode, localeCountryCode, expectedRegionCode) => {
    expect(resolveRegionCode(simCountryCode, localeCountryCode)).toBe(
      expectedRegionCode,
    );
  },
);
