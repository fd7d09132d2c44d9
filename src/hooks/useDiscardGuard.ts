import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppNavigation } from './useAppNavigation';
import { useDependencies } from './useDependencies';
import { useFeedback } from './useFeedback';

/** Asks before the screen closes with unsaved changes. Call `allowLeaving` once they are saved. */
export function useDiscardGuard(hasUnsavedChanges: boolean): {
  allowLeaving: () => void;
} {
  const navigation = useAppNavigation();
  const { askConfirmation } = useFeedback();
  const { reportError } = useDependencies();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) {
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

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
