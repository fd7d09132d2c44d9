import { startOfMinute } from 'date-fns';
import { useEffect } from 'react';
import type { Coordinates } from '../../domain/visits/geography';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDependencies } from '../../hooks/useDependencies';
import { useNow } from '../../hooks/useNow';
import { getRouteSince } from '../../repositories/locationPointRepository';
import { updateLocationTracking } from '../../usecases/visits/updateLocationTracking';

/** Returns the route since `startTime`. It imports the tracker's new points every minute, without waiting for a sync. */
export function useRecordedRoute(startTime: string): Coordinates[] {
  const dependencies = useDependencies();
  const minuteStartMs = startOfMinute(useNow()).getTime();
  useEffect(() => {
    dependencies
      .runWithIntegrationLock(() => updateLocationTracking(dependencies))
      .catch(dependencies.reportError);
  }, [dependencies, minuteStartMs]);
  return useDatabaseQuery(getRouteSince, startTime).data ?? [];
}
