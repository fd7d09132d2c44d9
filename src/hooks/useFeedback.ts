import { createContext } from 'react';
import type { IconName } from '../types/IconName';
import { useRequiredContext } from './useRequiredContext';

export interface ConfirmationRequest {
  icon?: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MessageAction {
  label: string;
  onPress: () => void;
}

export interface Feedback {
  /** Shows a dialog and resolves whether the user confirmed. */
  askConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  /** Shows a snackbar, which stays when the screen closes. */
  showMessage: (text: string, action?: MessageAction) => void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackContext');
}
