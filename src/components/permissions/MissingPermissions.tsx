import { getFieldNames } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useUserSettings } from '../../hooks/useUserSettings';
import type { PermissionName } from '../../services/Permissions';
import { requestPermission } from '../../usecases/permissions/requestPermission';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { PERMISSION_DESCRIPTIONS } from './permissionDescriptions';

/** A row for each permission that is off. It asks where it still can, because iOS's settings list only permissions that were requested. */
export function MissingPermissions(): ReactNode {
  const dependencies = useDependencies();
  const states = useStore(dependencies.permissionStore);
  const { bgLocation } = useUserSettings();
  const request = useAction((name: PermissionName) =>
    requestPermission(dependencies, name),
  );
  const needsBackgroundLocation = bgLocation && states.location === 'granted';
  const missingNames = getFieldNames(PERMISSION_DESCRIPTIONS)
    .filter(name => states[name] === 'denied' || states[name] === 'blocked')
    .filter(name => name !== 'backgroundLocation' || needsBackgroundLocation);

  return (
    <RowGroup>
      {missingNames.map(name => (
        <ListRow
          key={name}
          icon={PERMISSION_DESCRIPTIONS[name].icon}
          title={PERMISSION_DESCRIPTIONS[name].offTitle}
          value={states[name] === 'blocked' ? 'Open settings' : 'Allow'}
          valueColor="primary"
          onPress={() => request.run(name)}
        />
      ))}
    </RowGroup>
  );
}
