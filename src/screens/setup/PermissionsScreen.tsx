import type { ReactNode } from 'react';
import { CallDirectoryRow } from '../../components/callerId/CallDirectoryRow';
import { BackgroundLocationPermissionRow } from '../../components/permissions/BackgroundLocationPermissionRow';
import { PermissionRow } from '../../components/permissions/PermissionRow';
import { FirstSyncProgress } from '../../components/setup/FirstSyncProgress';
import { SetupHeader } from '../../components/setup/SetupHeader';
import { Button } from '../../components/ui/Button';
import { RowGroup } from '../../components/ui/RowGroup';
import { Screen } from '../../components/ui/Screen';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';

export function PermissionsScreen(): ReactNode {
  const { platform, settingsStore } = useDependencies();
  const finishSetup = useAction(() =>
    settingsStore.saveSettings({ hasFinishedSetup: true }),
  );
  return (
    <Screen
      header={<SetupHeader stepNumber={2} title="Allow what you need" />}
      footer={<Button label="Continue" onPress={finishSetup.run} />}
    >
      <FirstSyncProgress />
      <RowGroup>
        <PermissionRow name="contacts" />
        <PermissionRow name="calendar" />
        {platform === 'android' ? (
          <PermissionRow name="callLog" />
        ) : (
          <CallDirectoryRow />
        )}
        <PermissionRow name="notifications" />
        <PermissionRow name="microphone" />
        <PermissionRow name="camera" />
        <PermissionRow name="location" />
        <BackgroundLocationPermissionRow />
      </RowGroup>
    </Screen>
  );
}
