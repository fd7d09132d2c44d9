import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { OverlayCountContext } from './OverlayHost';

// Within reach of the thumb, but above the footer button whose double tap would answer a dialog.
const FLOATING_OFFSET = SIZE.button + SPACING.xxl;

interface OverlayProps {
  children: ReactNode;
  label: string;
  position: 'floating' | 'bottom' | 'fullScreen';
  onDismiss: () => void;
  style?: StyleProp<ViewStyle>;
}

function OpenOverlay({
  children,
  label,
  position,
  onDismiss,
  style,
}: OverlayProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight =
    useSafeAreaFrame().height - insets.top - insets.bottom - SPACING.xl;
  // A portal renders its children outside the screen, where this context is missing.
  const navigation = useContext(NavigationContext);
  const changeOverlayCount = useContext(OverlayCountContext);
  useEffect(() => {
    Keyboard.dismiss();
    changeOverlayCount(1);
    return () => changeOverlayCount(-1);
  }, [changeOverlayCount]);

  // On iOS, Paper splits the surface into two views, which breaks `flex` and a percentage `maxHeight` on it.
  const layouts = {
    floating: {
      surface: { marginBottom: insets.bottom + FLOATING_OFFSET },
      content: { maxHeight: maxHeight - FLOATING_OFFSET },
    },
    bottom: {
      surface: { paddingBottom: insets.bottom },
      content: { maxHeight },
    },
    fullScreen: { surface: { height: '100%' }, content: { flex: 1 } },
  } as const;
  const { surface, content } = layouts[position];

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss"
        style={styles.container}
        contentContainerStyle={[styles[position], surface]}
      >
        <View role="dialog" aria-label={label} style={[content, style]}>
          <NavigationContext value={navigation}>{children}</NavigationContext>
        </View>
      </Modal>
    </Portal>
  );
}

/** A surface over the dimmed screen. It is open while it is mounted and no other screen covers its own. */
export function Overlay(props: OverlayProps): ReactNode {
  return useIsFocused() && <OpenOverlay {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { justifyContent: 'flex-end', marginTop: 0, marginBottom: 0 },
  floating: {
    marginHorizontal: SPACING.xl,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surfaceRaised,
  },
  bottom: {
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.surfaceRaised,
  },
  fullScreen: { backgroundColor: colors.background },
}));
