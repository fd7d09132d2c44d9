import { useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import {
  FeedbackContext,
  type ConfirmationRequest,
  type Feedback,
  type MessageAction,
} from '../../hooks/useFeedback';
import { FONTS, RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { AppDialog } from '../ui/AppDialog';
import { FLOATING_BUTTON_INSET } from '../ui/FloatingButton';
import { OverlayHost } from '../ui/OverlayHost';

const MESSAGE_DURATION_MS = 5000;

interface OpenConfirmation {
  request: ConfirmationRequest;
  resolve: (isConfirmed: boolean) => void;
}

/** Hosts the confirmation dialog, the snackbar and every overlay. */
export function FeedbackProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const [confirmations, setConfirmations] = useState<OpenConfirmation[]>([]);
  const [message, setMessage] = useState<{
    text: string;
    action?: MessageAction;
  } | null>(null);
  const [confirmation] = confirmations;

  const feedback = useMemo<Feedback>(
    () => ({
      askConfirmation: request =>
        new Promise(resolve =>
          setConfirmations(queue => [...queue, { request, resolve }]),
        ),
      showMessage(text, action) {
        // The keyboard would cover the snackbar, and iOS has no live regions.
        Keyboard.dismiss();
        AccessibilityInfo.announceForAccessibilityWithOptions(text, {
          queue: true,
        });
        setMessage({ text, action });
      },
    }),
    [],
  );

  function answerConfirmation(isConfirmed: boolean): void {
    confirmation?.resolve(isConfirmed);
    setConfirmations(queue => queue.filter(entry => entry !== confirmation));
  }

  return (
    <FeedbackContext value={feedback}>
      <OverlayHost>
        {children}
        {confirmation && (
          <AppDialog
            {...confirmation.request}
            onConfirm={() => answerConfirmation(true)}
            onCancel={() => answerConfirmation(false)}
            onDismiss={() => answerConfirmation(false)}
          />
        )}
        {message && (
          <Snackbar
            key={message.text}
            visible
            duration={MESSAGE_DURATION_MS}
            onDismiss={() => setMessage(null)}
            action={
              message.action && {
                ...message.action,
                labelStyle: styles.actionLabel,
              }
            }
            wrapperStyle={styles.snackbarWrapper}
            style={styles.snackbar}
          >
            {message.text}
          </Snackbar>
        )}
      </OverlayHost>
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  // Above the tab bar, the floating button and any screen's footer.
  snackbarWrapper: { bottom: SIZE.button + FLOATING_BUTTON_INSET },
  snackbar: { marginHorizontal: SPACING.lg, borderRadius: RADIUS.md },
  actionLabel: { fontFamily: FONTS.bold },
});
