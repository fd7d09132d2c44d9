import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface OverlayProps {
  children: ReactNode;
  label: string;
  position: 'center' | 'bottom';
  onDismiss: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A surface over the dimmed screen. It is open while it is mounted. */
export function Overlay({
  children,
  label,
  position,
  onDismiss,
  style,
}: OverlayProps): ReactNode {
  const styles = useStyles();
  // A portal renders its children outside the screen, where this context is missing.
  const navigation = useContext(NavigationContext);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={[
          styles.container,
          position === 'bottom' && styles.bottomContainer,
        ]}
        contentContainerStyle={[styles.surface, style]}
      >
        <View role="dialog" aria-label={label} style={styles.content}>
          <NavigationContext value={navigation}>{children}</NavigationContext>
        </View>
      </Modal>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { marginTop: 0, marginBottom: 0 },
  bottomContainer: { justifyContent: 'flex-end' },
  surface: { backgroundColor: colors.surfaceRaised },
  content: { flexGrow: 1, flexShrink: 1 },
}));
