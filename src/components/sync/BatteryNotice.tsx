import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useSystemSetting } from '../../hooks/useSystemSetting';
import { Notice } from '../ui/Notice';

export function BatteryNotice(): ReactNode {
  const { batterySettings } = useDependencies();
  const isRestricted = useSystemSetting(batterySettings.isRestricted);
  const openSettings = useAction(() => batterySettings.openSettings());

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
