import { round } from 'es-toolkit';

const UNIT_SYSTEMS = {
  metric: {
    short: { symbol: 'm', lengthM: 1 },
    long: { symbol: 'km', lengthM: 1000 },
  },
  imperial: {
    short: { symbol: 'ft', lengthM: 0.3048 },
    long: { symbol: 'mi', lengthM: 1609.344 },
  },
};

export type UnitSystem = keyof typeof UNIT_SYSTEMS;

/** "120 m", "1.2 km", "400 ft" or "12 mi" */
export function formatDistance(
  distanceM: number,
  unitSystem: UnitSystem,
  formatNumber: (value: number) => string,
): string {
  const { short, long } = UNIT_SYSTEMS[unitSystem];
  const shortValue = Math.round(distanceM / short.lengthM / 10) * 10;
  if (shortValue < 1000) {
    return `${formatNumber(shortValue)} ${short.symbol}`;
  }
  const longValue = distanceM / long.lengthM;
  return `${formatNumber(round(longValue, longValue < 10 ? 1 : 0))} ${long.symbol}`;
}
