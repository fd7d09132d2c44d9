import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../../theme/tokens';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the space that its siblings leave. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  isFlexible,
  style,
  ...viewProps
}: FlexProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        gap && { gap: SPACING[gap] },
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

export function Row({ style, ...flexProps }: FlexProps): ReactNode {
  return <Column {...flexProps} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
