import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { TextButton } from '../ui/TextButton';
import type { Checkout } from './useCheckout';

export function CheckoutButtons({
  notice,
  restore,
  selectedPlan,
  subscribe,
}: Checkout): ReactNode {
  return (
    <>
      <Column gap="md">
        {notice && <Notice {...notice} />}
        <Button
          label={
            selectedPlan
              ? `Subscribe for ${selectedPlan.displayPrice} a month`
              : 'Subscribe'
          }
          onPress={() => selectedPlan && subscribe.run(selectedPlan)}
          isLoading={subscribe.isRunning}
          isDisabled={!selectedPlan || restore.isRunning}
        />
      </Column>
      <TextButton
        label={restore.isRunning ? 'Restoring…' : 'Restore purchase'}
        onPress={() => restore.run()}
        isDisabled={subscribe.isRunning || restore.isRunning}
      />
    </>
  );
}
