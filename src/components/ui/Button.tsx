import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import {
  getContentColor,
  RADIUS,
  SIZE,
  SPACING,
  type AppTheme,
  type ContentColor,
} from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import type { IconName } from '../../types/IconName';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';

type ButtonVariant = 'primary' | 'tonal' | 'outlined' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

function getAppearance(
  { colors, tones }: AppTheme,
  variant: ButtonVariant | 'disabled',
): { container: ViewStyle; content: ContentColor } {
  switch (variant) {
    case 'primary':
      return {
        container: { backgroundColor: tones.primary.accent },
        content: 'onPrimary',
      };
    case 'tonal':
      return {
        container: { backgroundColor: tones.primary.tint },
        content: 'primary',
      };
    case 'outlined':
      return {
        container: { borderWidth: 1, borderColor: colors.inputBorder },
        content: 'text',
      };
    case 'destructive':
      return {
        container: {
          borderWidth: 1,
          borderColor: tones.error.border,
          backgroundColor: tones.error.tint,
        },
        content: 'error',
      };
    case 'disabled':
      return {
        container: { backgroundColor: colors.border },
        content: 'textMuted',
      };
  }
}

// Paper's own Button cuts its label to one line, which loses text at large font sizes.
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const theme = useAppTheme();
  const { container, content } = getAppearance(
    theme,
    isDisabled ? 'disabled' : variant,
  );
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      borderless
      style={[styles.button, container]}
    >
      <Row gap="sm" style={styles.content}>
        {isLoading ? (
          <ActivityIndicator
            size={18}
            color={getContentColor(theme, content)}
          />
        ) : (
          icon && <Icon name={icon} size={20} color={content} />
        )}
        <AppText
          variant="button"
          color={content}
          textAlign="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    borderRadius: RADIUS.md,
    justifyContent: 'center',
  },
  content: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
