import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useAppTheme } from '../../theme/useAppTheme';
import { runSyncCycle } from '../../usecases/sync/runSyncCycle';

/** Returns the `refreshControl` of a scrolling view that syncs when it is pulled down. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const dependencies = useDependencies();
  const { colors, tones } = useAppTheme();
  const refresh = useAction(() => runSyncCycle(dependencies));
  return (
    <RefreshControl
      refreshing={refresh.isRunning}
      onRefresh={refresh.run}
      tintColor={colors.textMuted}
      colors={[tones.primary.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
