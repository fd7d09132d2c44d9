import { formatDistance } from '../domain/formatDistance';
import { useDependencies } from './useDependencies';
import { useFormatter } from './useFormatter';

/** Returns a function that formats a distance in the units of the device's locale. */
export function useDistanceFormatter(): (distanceM: number) => string {
  const { locale } = useDependencies();
  const { formatNumber } = useFormatter();
  const unitSystem = locale.usesMetricSystem() ? 'metric' : 'imperial';
  return distanceM => formatDistance(distanceM, unitSystem, formatNumber);
}
