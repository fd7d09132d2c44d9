import type { ReactNode } from 'react';
import { CallerIdStatusCard } from '../../components/callerId/CallerIdStatusCard';
import {
  useCallerIdStatus,
  type CallerIdStatus,
} from '../../components/callerId/useCallerIdStatus';
import { PermissionRow } from '../../components/permissions/PermissionRow';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ListRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { MAX_CALLER_ID_ENTRY_COUNT } from '../../domain/contacts/buildCallerIdEntries';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useFormatter } from '../../hooks/useFormatter';
import { useUserSettings } from '../../hooks/useUserSettings';
import { updateDeviceIntegrations } from '../../usecases/app/updateDeviceIntegrations';
import { updateUserSettings } from '../../usecases/settings/updateUserSettings';

function IosInstructions(): ReactNode {
  return (
    <Section title="In Settings">
      <RowGroup>
        <ListRow
          icon="apps-outline"
          label="Step 1"
          title="Open Apps, then Phone"
          description="Before iOS 18, Phone is in the main list."
        />
        <ListRow
          icon="call-outline"
          label="Step 2"
          title="Tap Call Blocking & Identification"
        />
        <ListRow
          icon="toggle-outline"
          label="Step 3"
          title="Turn on Afterdial"
        />
      </RowGroup>
    </Section>
  );
}

function AndroidInstructions(): ReactNode {
  return (
    <Section title="Where names appear">
      <AppText variant="detail" color="textSecondary">
        Google’s Phone app shows the name on its call screen. For other phone
        apps, Afterdial shows it in a notification while the phone rings, which
        needs these permissions.
      </AppText>
      <RowGroup>
        <PermissionRow name="callLog" />
        <PermissionRow name="notifications" />
      </RowGroup>
    </Section>
  );
}

export function CallerIdScreen(): ReactNode {
  const dependencies = useDependencies();
  const formatter = useFormatter();
  const { callerId: isOn } = useUserSettings();
  const state = useCallerIdStatus();
  const changeSetting = useAction((callerId: boolean) =>
    updateUserSettings(dependencies, { callerId }),
  );
  const retry = useAction(() => updateDeviceIntegrations(dependencies));
  const openSettings = useAction(() =>
    dependencies.callDirectory.openSettings(),
  );
  const footerByStatus: Partial<Record<CallerIdStatus, ReactNode>> = {
    needsSetup: <Button label="Open Settings" onPress={openSettings.run} />,
    failed: (
      <Button
        label="Try again"
        onPress={retry.run}
        isLoading={retry.isRunning}
      />
    ),
  };

  return (
    <PushedScreen
      title="Caller ID"
      footer={state && footerByStatus[state.status]}
    >
      <RowGroup>
        <SwitchRow
          icon="id-card-outline"
          title="Identify callers"
          description="See the name and company before you answer"
          isOn={isOn}
          onChange={changeSetting.run}
        />
      </RowGroup>
      {state && <CallerIdStatusCard {...state} />}
      {state && state.omittedCount > 0 && (
        <Notice
          text={`Caller ID holds ${formatter.formatNumber(MAX_CALLER_ID_ENTRY_COUNT)} numbers. It keeps the most recently updated and leaves out ${formatter.formatNumber(state.omittedCount)}.`}
        />
      )}
      {state?.status === 'needsSetup' && <IosInstructions />}
      {isOn && dependencies.platform === 'android' && <AndroidInstructions />}
      <AppText variant="detail" color="textMuted">
        A name in your phone’s own contacts always comes first. Caller ID adds
        nothing to them.
      </AppText>
    </PushedScreen>
  );
}
