import { getDistanceM, type Coordinates, type LocationFix } from './geography';

export const CHECK_IN_RADIUS_M = 300;

export type CheckInWarning =
  | { reason: 'noFix' }
  | { reason: 'noSiteCoordinates' }
  | { reason: 'poorFix'; accuracyM: number }
  | { reason: 'tooFar'; distanceM: number };

/** Returns why a check-in needs the user's confirmation, or null when `fix` shows the user at `site`. */
export function getCheckInWarning(
  fix: LocationFix | null,
  site: Coordinates | null,
): CheckInWarning | null {
  if (!fix) {
    return { reason: 'noFix' };
  }
  if (!site) {
    return { reason: 'noSiteCoordinates' };
  }
  if (fix.accuracyM > CHECK_IN_RADIUS_M) {
    return { reason: 'poorFix', accuracyM: fix.accuracyM };
  }
  const distanceM = getDistanceM(fix, site);
  return distanceM > CHECK_IN_RADIUS_M ? { reason: 'tooFar', distanceM } : null;
}
