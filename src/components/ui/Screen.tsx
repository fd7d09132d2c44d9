import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { SPACING } from '../../theme/tokens';

export interface ScreenLayoutProps {
  children: ReactNode;
  header?: ReactNode;
  /** The main action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Defaults to whether there is a header. */
  hasFooterBorder?: boolean;
  /** Set when `children` scrolls by itself or fills the screen, like a list or a map. */
  hasOwnLayout?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewRef?: Ref<ScrollView>;
}

/** The layout of every screen: safe areas, keyboard avoidance, and padded content that scrolls. */
export function Screen({
  children,
  header,
  footer,
  hasFooterBorder = header !== undefined,
  hasOwnLayout,
  contentStyle,
  scrollViewRef,
}: ScreenLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasHeader = header !== undefined;
  return (
    // The keyboard covers the bottom inset, so the footer needs no room for both.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View style={[hasHeader && styles.header, { paddingTop: insets.top }]}>
        {header}
      </View>
      {hasOwnLayout ? (
        <View style={styles.screen}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !footer && { paddingBottom: insets.bottom + SPACING.lg },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            hasFooterBorder && styles.borderedFooter,
            { paddingBottom: insets.bottom + SPACING.md },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  footer: {
    gap: SPACING.xs,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  borderedFooter: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
