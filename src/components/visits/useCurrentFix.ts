import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { LocationFix } from '../../domain/visits/geography';
import { useDependencies } from '../../hooks/useDependencies';
import { usePermission } from '../../hooks/usePermission';
import { waitForDelay } from '../../usecases/app/waitForDelay';

const REFRESH_INTERVAL_MS = 5000;

/** Follows the user's position while the screen is visible. Undefined until the first result, null without a fix. */
export function useCurrentFix(): LocationFix | null | undefined {
  const { clock, geolocation, lifecycle, reportError } = useDependencies();
  const isGranted = usePermission('location') === 'granted';
  const [fix, setFix] = useState<LocationFix | null>();

  useFocusEffect(
    useCallback(() => {
      let isPolling = isGranted;
      async function pollFix(): Promise<void> {
        while (isPolling) {
          if (lifecycle.getState() !== 'background') {
            setFix(await geolocation.getCurrentFix());
          }
          await waitForDelay(clock, REFRESH_INTERVAL_MS);
        }
      }
      pollFix().catch(reportError);
      return () => {
        isPolling = false;
      };
    }, [clock, geolocation, isGranted, lifecycle, reportError]),
  );

  return isGranted ? fix : null;
}
