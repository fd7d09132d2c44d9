import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { format } from 'date-fns';
import { useCallback, type ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { PreviewEnvironment } from './createPreviewEnvironment';
import { usePolledValue } from './panel/usePolledValue';

const INSETS = { top: 40, right: 0, bottom: 20, left: 0 };

interface PhoneFrameProps {
  device: PreviewEnvironment['device'];
  children: ReactNode;
}

/** Draws the system's bars over the app and gives it their safe-area insets. */
export function PhoneFrame({
  device: { clock, lifecycle, network },
  children,
}: PhoneFrameProps): ReactNode {
  const lifecycleState = useStore(lifecycle.store);
  const { isOnline } = useStore(network.store);
  const timeText = usePolledValue(
    useCallback(async () => format(clock.getNow(), 'h:mm'), [clock]),
  );
  return (
    <div
      className="phone"
      data-testid="phone"
      inert={lifecycleState !== 'active'}
    >
      <SafeAreaProvider>
        <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      </SafeAreaProvider>
      <div className="status-bar" style={{ height: INSETS.top }} aria-hidden>
        <time>{timeText}</time>
        <Ionicons
          name={isOnline ? 'wifi' : 'airplane'}
          size={17}
          color="white"
        />
        <Ionicons name="battery-full" size={24} color="white" />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
