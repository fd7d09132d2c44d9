import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { usePermission } from '../../hooks/usePermission';
import type { PermissionName } from '../../services/Permissions';
import { requestPermission } from '../../usecases/permissions/requestPermission';
import { PERMISSION_DESCRIPTIONS } from './permissionDescriptions';
import { PermissionStateRow } from './PermissionStateRow';

export function PermissionRow({ name }: { name: PermissionName }): ReactNode {
  const dependencies = useDependencies();
  const state = usePermission(name);
  const request = useAction(() => requestPermission(dependencies, name));
  const { icon, title, reason } = PERMISSION_DESCRIPTIONS[name];
  return (
    <PermissionStateRow
      icon={icon}
      title={title}
      description={reason}
      state={state}
      onRequest={request.run}
    />
  );
}
