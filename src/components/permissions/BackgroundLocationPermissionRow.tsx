import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { usePermission } from '../../hooks/usePermission';
import { useUserSettings } from '../../hooks/useUserSettings';
import { SPACING } from '../../theme/tokens';
import { enableBackgroundLocation } from '../../usecases/visits/enableBackgroundLocation';
import { Notice } from '../ui/Notice';
import { PERMISSION_DESCRIPTIONS } from './permissionDescriptions';
import { PermissionStateRow } from './PermissionStateRow';

/** Allowing this row also turns the setting on, and it shows as allowed only while both are. */
export function BackgroundLocationPermissionRow(): ReactNode {
  const dependencies = useDependencies();
  const state = usePermission('backgroundLocation');
  const { bgLocation } = useUserSettings();
  const enable = useAction(() => enableBackgroundLocation(dependencies));
  const { icon, title, reason } = PERMISSION_DESCRIPTIONS.backgroundLocation;
  return (
    <>
      <PermissionStateRow
        icon={icon}
        title={title}
        description={reason}
        state={state === 'granted' && !bgLocation ? 'denied' : state}
        onRequest={enable.run}
      />
      <View style={styles.warning}>
        <Notice
          icon="battery-half-outline"
          text="Collects your location in work hours, even when the app is closed. This can drain your battery heavily."
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  warning: {
    marginLeft: SPACING.xxl,
    marginRight: SPACING.lg,
    marginBottom: SPACING.md,
  },
});
