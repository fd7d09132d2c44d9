import { createContext, useReducer, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { Column } from './Flex';

/** Adds its argument to the count of open overlays. */
export const OverlayCountContext = createContext<(change: number) => void>(
  () => {},
);

/** Shows overlays above `children`, which screen readers skip while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [overlayCount, changeOverlayCount] = useReducer(
    (count, change: number) => count + change,
    0,
  );
  return (
    <OverlayCountContext value={changeOverlayCount}>
      <Portal.Host>
        {/* A collapsable view is created natively when it becomes hidden, which would re-parent every screen. */}
        <Column isFlexible collapsable={false} aria-hidden={overlayCount > 0}>
          {children}
        </Column>
      </Portal.Host>
    </OverlayCountContext>
  );
}
