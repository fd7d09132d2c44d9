import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppNavigation } from './useAppNavigation';
import { useDependencies } from './useDependencies';
import { useFeedback } from './useFeedback';

interface DiscardGuard {
  /** Lets the next navigation leave the screen without a confirmation. */
  allowLeaving: () => void;
  /** Goes back without a confirmation. */
  closeForm: () => void;
}

/** Asks for a confirmation before the screen closes with unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useAppNavigation();
  const { askConfirmation } = useFeedback();
  const { reportError } = useDependencies();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(action);
      return;
    }
    askConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    })
      .then(isConfirmed => isConfirmed && navigation.dispatch(action))
      .catch(reportError);
  });

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true;
  }

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  return { allowLeaving, closeForm };
}
