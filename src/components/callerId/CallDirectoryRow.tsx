import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useSystemSetting } from '../../hooks/useSystemSetting';
import { PermissionStateRow } from '../permissions/PermissionStateRow';

/** iOS has no dialog for this permission: only its settings can grant it. */
export function CallDirectoryRow(): ReactNode {
  const { callDirectory } = useDependencies();
  const isEnabled = useSystemSetting(callDirectory.isEnabled);
  const openSettings = useAction(() => callDirectory.openSettings());
  return (
    <PermissionStateRow
      icon="call-outline"
      title="Call directory"
      description={
        isEnabled
          ? 'See who is calling'
          : 'To see who is calling, turn on Afterdial in Call Blocking & Identification.'
      }
      state={isEnabled ? 'granted' : 'blocked'}
      onRequest={openSettings.run}
    />
  );
}
