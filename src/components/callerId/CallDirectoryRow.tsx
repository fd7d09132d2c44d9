import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useIsCallDirectoryEnabled } from '../../hooks/useCallerIdStatus';
import { useDependencies } from '../../hooks/useDependencies';
import { IconText } from '../ui/IconText';
import { InlineButton } from '../ui/InlineButton';
import { ListRow } from '../ui/ListRow';

/** iOS has no dialog for this permission: only its settings can grant it. */
export function CallDirectoryRow(): ReactNode {
  const { callDirectory } = useDependencies();
  const isEnabled = useIsCallDirectoryEnabled();
  const openSettings = useAction(() => callDirectory.openSettings());
  return (
    <ListRow
      icon="call-outline"
      title="Call directory"
      description={
        isEnabled
          ? 'See who is calling'
          : 'To see who is calling, turn on Afterdial in Call Blocking & Identification.'
      }
      trailing={
        isEnabled ? (
          <IconText
            icon="checkmark-circle"
            text="Allowed"
            color="success"
            variant="detailStrong"
          />
        ) : (
          <InlineButton
            label="Settings"
            accessibilityLabel="Settings: Call directory"
            onPress={openSettings.run}
          />
        )
      }
    />
  );
}
