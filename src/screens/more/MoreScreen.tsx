import type { UserSettings } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AddressBookCopyRow } from '../../components/addressBook/AddressBookCopyRow';
import { TabScreen } from '../../components/app/TabScreen';
import { SubscriptionRow } from '../../components/billing/SubscriptionRow';
import { CalendarCopyRow } from '../../components/calendar/CalendarCopyRow';
import { CallerIdRow } from '../../components/callerId/CallerIdRow';
import { ConnectionCard } from '../../components/connection/ConnectionCard';
import { ExcludedNumbersRow } from '../../components/excludedNumbers/ExcludedNumbersRow';
import { MissingPermissions } from '../../components/permissions/MissingPermissions';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Flex';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { TextButton } from '../../components/ui/TextButton';
import { BackgroundLocationRow } from '../../components/visits/BackgroundLocationRow';
import { VisitsMapRow } from '../../components/visits/VisitsMapRow';
import { WorkHoursRow } from '../../components/visits/WorkHoursRow';
import { APP_VERSION } from '../../config/appConfig';
import { useAccount } from '../../hooks/useAccount';
import { useAccountDeletion } from '../../hooks/useAccountDeletion';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDependencies } from '../../hooks/useDependencies';
import { useSignOut } from '../../hooks/useSignOut';
import { useUserSettings } from '../../hooks/useUserSettings';
import { SPACING } from '../../theme/tokens';
import { updateUserSettings } from '../../usecases/settings/updateUserSettings';

export function MoreScreen(): ReactNode {
  const dependencies = useDependencies();
  const navigation = useAppNavigation();
  const account = useAccount();
  const settings = useUserSettings();
  const changeSettings = useAction((changes: Partial<UserSettings>) =>
    updateUserSettings(dependencies, changes),
  );
  const signOut = useSignOut();
  const deleteAccount = useAccountDeletion();
  if (!account?.connection) {
    return null;
  }

  const { user, connection, entitlement } = account;
  return (
    <TabScreen title="More" contentStyle={styles.content}>
      <Row gap="md">
        <Avatar name={connection.crmUserName} size="large" />
        <Column isFlexible>
          <AppText variant="subtitle">{connection.crmUserName}</AppText>
          <AppText variant="detail" color="textMuted">
            {user.authProviderId}
          </AppText>
        </Column>
      </Row>
      <ConnectionCard connection={connection} />
      <RowGroup>
        <SubscriptionRow entitlement={entitlement} />
      </RowGroup>
      <RowGroup>
        <SwitchRow
          icon="call-outline"
          title="Log calls automatically"
          isOn={settings.autoLogCalls}
          onChange={autoLogCalls => changeSettings.run({ autoLogCalls })}
        />
        <SwitchRow
          icon="mail-outline"
          title="Log emails automatically"
          isOn={settings.autoLogEmails}
          onChange={autoLogEmails => changeSettings.run({ autoLogEmails })}
        />
        <SwitchRow
          icon="person-circle-outline"
          title="Caller ID"
          isOn={settings.callerId}
          onChange={callerId => changeSettings.run({ callerId })}
        />
        <BackgroundLocationRow />
      </RowGroup>
      <RowGroup>
        <AddressBookCopyRow />
        <CalendarCopyRow />
      </RowGroup>
      <RowGroup>
        <ExcludedNumbersRow />
        <WorkHoursRow />
        <VisitsMapRow />
      </RowGroup>
      <MissingPermissions />
      <RowGroup>
        <CallerIdRow />
        <ListRow
          icon="sync-outline"
          title="Sync status"
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </RowGroup>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="destructive"
        onPress={signOut.run}
        isLoading={signOut.isRunning}
      />
      <TextButton
        label="Delete account"
        color="error"
        onPress={deleteAccount.run}
        isDisabled={deleteAccount.isRunning}
      />
      <AppText variant="caption" color="textMuted" textAlign="center">
        Afterdial {APP_VERSION}
      </AppText>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingBottom: SPACING.lg },
});
