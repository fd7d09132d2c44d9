import { formatCount } from '../../domain/formatting/formatText';
import { useCrmName } from '../../hooks/useAccount';
import { useDependencies } from '../../hooks/useDependencies';
import { useFeedback } from '../../hooks/useFeedback';
import { countUnsentItems } from '../../repositories/unsentItemRepository';

/** Returns a function that says what ending the current CRM connection discards, and asks to confirm. */
export function useConnectionLossConfirmation(): (
  title: string,
  confirmLabel: string,
) => Promise<boolean> {
  const { database } = useDependencies();
  const { askConfirmation } = useFeedback();
  const crmName = useCrmName();

  return async (title, confirmLabel) => {
    const { unsentCount, pendingCount } = await countUnsentItems(database);
    const discardedCount = unsentCount + pendingCount;
    const consequence =
      discardedCount > 0
        ? `${formatCount(discardedCount, 'unsent item')} will be deleted.`
        : 'Its records are removed from this phone.';
    return askConfirmation({
      icon: 'unlink-outline',
      title,
      message: `${consequence} What is already in ${crmName} stays there.`,
      confirmLabel,
      isDestructive: true,
    });
  };
}
