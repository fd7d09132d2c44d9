import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ConfirmationRequest } from '../../hooks/useFeedback';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Column } from './Flex';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';

interface AppDialogProps extends ConfirmationRequest {
  onConfirm: () => void;
  onCancel: () => void;
  /** A tap outside the dialog, or Android's back button. */
  onDismiss: () => void;
}

export function AppDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
  onDismiss,
}: AppDialogProps): ReactNode {
  return (
    <Overlay label={title} onDismiss={onDismiss} position="floating">
      <ScrollView contentContainerStyle={styles.content}>
        {icon && (
          <IconTile
            icon={icon}
            size={44}
            tone={isDestructive ? 'error' : 'primary'}
          />
        )}
        <Column gap="sm">
          <AppText role="heading" variant="subtitle">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </Column>
        <ButtonRow>
          <Button label={cancelLabel} variant="outlined" onPress={onCancel} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={onConfirm}
          />
        </ButtonRow>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.lg + SPACING.xs },
});
