import { compact } from 'es-toolkit';
import { formatCount } from '../domain/formatting/formatText';
import { countUnsentItems } from '../repositories/unsentItemRepository';
import { deleteAccount } from '../usecases/account/deleteAccount';
import { useAccount, useCrmName } from './useAccount';
import { useAction, type Action } from './useAction';
import { useDependencies } from './useDependencies';
import { useFeedback } from './useFeedback';

/** Says what is lost and what happens to billing, and deletes the account once the user confirms. */
export function useAccountDeletion(): Action<[]> {
  const dependencies = useDependencies();
  const { askConfirmation, showMessage } = useFeedback();
  const crmName = useCrmName();
  const willRenew = useAccount()?.entitlement.willRenew;

  return useAction(async () => {
    const { unsentCount, pendingCount } = await countUnsentItems(
      dependencies.database,
    );
    const discardedCount = unsentCount + pendingCount;
    const isConfirmed = await askConfirmation({
      icon: 'trash-outline',
      title: 'Delete your account?',
      message: compact([
        `Your data is deleted from Afterdial for good, and there is no second free trial. What is already in ${crmName} stays there.`,
        discardedCount > 0 &&
          `${formatCount(discardedCount, 'unsent item')} will be deleted.`,
        willRenew &&
          'You keep paying until you cancel your subscription in the store where you bought it.',
      ]).join('\n\n'),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount(dependencies);
      showMessage('Your account was deleted.');
    }
  });
}
