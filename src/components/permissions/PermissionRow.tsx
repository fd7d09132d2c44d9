import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { usePermission } from '../../hooks/usePermission';
import type { PermissionName } from '../../services/Permissions';
import { requestPermission } from '../../usecases/permissions/requestPermission';
import { IconText } from '../ui/IconText';
import { InlineButton } from '../ui/InlineButton';
import { ListRow } from '../ui/ListRow';
import { PERMISSION_DESCRIPTIONS } from './permissionDescriptions';

export function PermissionRow({ name }: { name: PermissionName }): ReactNode {
  const dependencies = useDependencies();
  const state = usePermission(name);
  const request = useAction(() => requestPermission(dependencies, name));
  const { icon, title, reason } = PERMISSION_DESCRIPTIONS[name];
  const actionLabel = state === 'blocked' ? 'Settings' : 'Allow';
  return (
    <ListRow
      icon={icon}
      title={title}
      description={reason}
      trailing={
        state === 'granted' ? (
          <IconText
            icon="checkmark-circle"
            text="Allowed"
            color="success"
            variant="detailStrong"
          />
        ) : (
          <InlineButton
            label={actionLabel}
            accessibilityLabel={`${actionLabel}: ${title}`}
            onPress={request.run}
          />
        )
      }
    />
  );
}
