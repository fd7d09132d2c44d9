import { useEffect, useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { Notice } from '../ui/Notice';

export function BatteryNotice(): ReactNode {
  const { batterySettings, lifecycle, reportError } = useDependencies();
  const [isRestricted, setIsRestricted] = useState(false);
  const openSettings = useAction(() => batterySettings.openSettings());

  useEffect(() => {
    function checkRestriction(): void {
      batterySettings.isRestricted().then(setIsRestricted).catch(reportError);
    }
    checkRestriction();
    return lifecycle.subscribe(checkRestriction);
  }, [batterySettings, lifecycle, reportError]);

  return (
    isRestricted && (
      <Notice
        icon="battery-half-outline"
        text="Battery optimization can delay call logging. Turn it off for Afterdial."
        action={{ label: 'Settings', onPress: openSettings.run }}
      />
    )
  );
}
