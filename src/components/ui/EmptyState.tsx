import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import type { IconName } from '../../types/IconName';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  isError?: boolean;
}

export function EmptyState({
  icon,
  message,
  action,
  isError,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={44} color={isError ? 'error' : 'textMuted'} />
      </View>
      <AppText
        variant="bodyMedium"
        color="textSecondary"
        textAlign="center"
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <View style={styles.action}>
          <Button {...action} variant={isError ? 'primary' : 'tonal'} />
        </View>
      )}
    </View>
  );
}

export function ErrorState({
  message = 'This couldn’t be loaded.',
  onRetry,
}: {
  message?: string;
  onRetry: () => void;
}): ReactNode {
  return (
    <EmptyState
      isError
      icon="alert-circle-outline"
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  iconCircle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  message: { maxWidth: 260 },
  action: { minWidth: 176 },
}));
