import type { LocationFix } from '../domain/visits/geography';
import type { WorkHours } from '../domain/visits/isWithinWorkHours';

export const LOCATION_RETENTION_DAYS = 30;

export interface LocationPoint extends LocationFix {
  id: string;
  at: string;
}

/** Records the route into its own store, also while the app is closed. */
export interface LocationTracker {
  /** Tracks every day within `workHours`, or never when it is null. Repeating a value does nothing. */
  setTrackingHours(workHours: WorkHours | null): Promise<void>;
  /** The system can stop tracking late, so a point can be outside the tracking hours. */
  listPoints(): Promise<LocationPoint[]>;
  deletePoints(ids: string[]): Promise<void>;
  deleteAllPoints(): Promise<void>;
}
