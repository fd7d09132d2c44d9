import { formatCount } from '../domain/formatting/formatText';
import { prepareSignOut, signOut } from '../usecases/account/signOut';
import { useAction, type Action } from './useAction';
import { useDependencies } from './useDependencies';
import { useFeedback } from './useFeedback';

/** Sends what it can, says what would be lost, and signs out once the user confirms. */
export function useSignOut(): Action<[]> {
  const dependencies = useDependencies();
  const { askConfirmation } = useFeedback();

  return useAction(async () => {
    const unsentCount = await prepareSignOut(dependencies);
    const isConfirmed = await askConfirmation({
      icon: 'log-out-outline',
      title: 'Sign out?',
      message:
        unsentCount > 0
          ? `${formatCount(unsentCount, 'unsent item')} on this phone will be deleted for good.`
          : 'Calls stop logging, and Afterdial’s data is removed from this phone.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut(dependencies);
    }
  });
}
