import { useEffect, useState } from 'react';
import { useDependencies } from './useDependencies';

/** Calls `readSetting` on mount and whenever the app becomes active. Undefined until the first result. */
export function useSystemSetting(
  readSetting: () => Promise<boolean>,
): boolean | undefined {
  const { lifecycle, reportError } = useDependencies();
  const [isEnabled, setIsEnabled] = useState<boolean>();

  useEffect(() => {
    function refreshSetting(): void {
      readSetting().then(setIsEnabled, (error: unknown) => {
        reportError(error);
        setIsEnabled(false);
      });
    }
    refreshSetting();
    return lifecycle.subscribe(state => state === 'active' && refreshSetting());
  }, [lifecycle, readSetting, reportError]);

  return isEnabled;
}
