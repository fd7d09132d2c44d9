import { getFieldNames } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { PERMISSION_DESCRIPTIONS } from '../../../src/components/permissions/permissionDescriptions';
import type {
  PermissionName,
  PermissionState,
} from '../../../src/services/Permissions';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelCheckbox, PanelSection, PanelSelect } from './controls';

export function PermissionSection({
  device: { lifecycle, permissions },
}: PreviewEnvironment): ReactNode {
  const { grantsRequests } = useStore(permissions.store);
  const names = getFieldNames(PERMISSION_DESCRIPTIONS).filter(
    name => permissions.getPermission(name) !== 'unavailable',
  );

  function changeSystemSetting(
    name: PermissionName,
    state: PermissionState,
  ): void {
    lifecycle.setState('background');
    permissions.setPermission(name, state);
    lifecycle.setState('active');
  }

  return (
    <PanelSection title="System permissions">
      <PanelCheckbox
        label="Grant when asked"
        isChecked={grantsRequests}
        onChange={isChecked =>
          permissions.store.setState({ grantsRequests: isChecked })
        }
      />
      {names.map(name => (
        <PanelSelect<PermissionState>
          key={name}
          label={`${PERMISSION_DESCRIPTIONS[name].title} access`}
          values={['granted', 'denied', 'blocked']}
          selectedValue={permissions.getPermission(name)}
          onChange={state => changeSystemSetting(name, state)}
        />
      ))}
    </PanelSection>
  );
}
