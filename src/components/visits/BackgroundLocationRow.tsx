import type { ReactNode } from 'react';
import { formatWorkHours } from '../../domain/visits/workHoursText';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { usePermission } from '../../hooks/usePermission';
import { useUserSettings } from '../../hooks/useUserSettings';
import { LOCATION_RETENTION_DAYS } from '../../services/LocationTracker';
import { updateUserSettings } from '../../usecases/settings/updateUserSettings';
import { enableBackgroundLocation } from '../../usecases/visits/enableBackgroundLocation';
import { SwitchRow } from '../ui/SwitchRow';

export function BackgroundLocationRow(): ReactNode {
  const dependencies = useDependencies();
  const { askConfirmation } = useFeedback();
  const formatter = useFormatter();
  const { bgLocation, workHours } = useUserSettings();
  const statusText =
    usePermission('backgroundLocation') === 'granted'
      ? 'Uses more battery in work hours'
      : 'Not recording: location access is off';

  const changeSetting = useAction(async (isOn: boolean) => {
    if (!isOn) {
      return updateUserSettings(dependencies, { bgLocation: false });
    }
    const isConfirmed = await askConfirmation({
      icon: 'battery-half-outline',
      title: 'Record your workday route?',
      message: `Afterdial collects your location to draw your route, even when the app is closed. This can drain your battery heavily.\n\nIt records only in your work hours, ${formatWorkHours(workHours, formatter)}. The route stays on this phone for ${LOCATION_RETENTION_DAYS} days.`,
      confirmLabel: 'Turn on',
    });
    if (isConfirmed) {
      await enableBackgroundLocation(dependencies);
    }
  });

  return (
    <SwitchRow
      icon="navigate-outline"
      title="Background location"
      description={bgLocation ? statusText : undefined}
      isOn={bgLocation}
      onChange={changeSetting.run}
    />
  );
}
