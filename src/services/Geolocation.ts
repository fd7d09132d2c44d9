import type { LocationFix } from '../domain/visits/geography';

export interface Geolocation {
  /** Resolves null when location services are off or find no recent position in time. */
  getCurrentFix(): Promise<LocationFix | null>;
}
