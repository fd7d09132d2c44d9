import type { ReactNode } from 'react';
import type { PermissionState } from '../../services/Permissions';
import { AppText } from '../ui/AppText';
import { IconText } from '../ui/IconText';
import { InlineButton } from '../ui/InlineButton';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface PermissionStateRowProps extends Pick<
  ListRowProps,
  'icon' | 'title' | 'description'
> {
  state: PermissionState;
  onRequest: () => void;
}

export function PermissionStateRow({
  state,
  onRequest,
  ...rowProps
}: PermissionStateRowProps): ReactNode {
  function renderButton(label: string): ReactNode {
    return (
      <InlineButton
        label={label}
        accessibilityLabel={`${label}: ${rowProps.title}`}
        onPress={onRequest}
      />
    );
  }

  const actionsByState: Record<PermissionState, ReactNode> = {
    granted: (
      <IconText
        icon="checkmark-circle"
        text="Allowed"
        color="success"
        variant="detailStrong"
      />
    ),
    denied: renderButton('Allow'),
    blocked: renderButton('Settings'),
    unavailable: (
      <AppText variant="detail" color="textMuted">
        Not available
      </AppText>
    ),
  };
  return <ListRow {...rowProps} action={actionsByState[state]} />;
}
