import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { usePermission } from '../../hooks/usePermission';
import type { PermissionName } from '../../services/Permissions';
import { requestPermission } from '../../usecases/permissions/requestPermission';
import { Notice } from '../ui/Notice';
import { PERMISSION_DESCRIPTIONS } from './permissionDescriptions';

/** Says what is off for lack of a permission and offers to turn it on. Renders nothing otherwise. */
export function PermissionNotice({
  name,
}: {
  name: PermissionName;
}): ReactNode {
  const dependencies = useDependencies();
  const state = usePermission(name);
  const request = useAction(() => requestPermission(dependencies, name));
  if (state === 'granted' || state === 'unavailable') {
    return null;
  }
  const { icon, offMessage } = PERMISSION_DESCRIPTIONS[name];
  return (
    <Notice
      icon={icon}
      text={offMessage}
      action={{
        label: state === 'blocked' ? 'Open settings' : 'Allow',
        onPress: request.run,
      }}
    />
  );
}
