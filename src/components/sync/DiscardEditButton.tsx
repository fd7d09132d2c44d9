import type { ReactNode } from 'react';
import { useCrmName } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { useFeedback } from '../../hooks/useFeedback';
import { discardEdit } from '../../usecases/sync/discardEdit';
import { InlineButton } from '../ui/InlineButton';

export function DiscardEditButton({
  recordId,
}: {
  recordId: string;
}): ReactNode {
  const dependencies = useDependencies();
  const crmName = useCrmName();
  const { askConfirmation } = useFeedback();
  const discard = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Discard your change?',
      message: `What you changed will be lost. Nothing is deleted in ${crmName}.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardEdit(dependencies, recordId);
    }
  });
  return (
    <InlineButton
      label="Discard change"
      onPress={discard.run}
      isDisabled={discard.isRunning}
    />
  );
}
