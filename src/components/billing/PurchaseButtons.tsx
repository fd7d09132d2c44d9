import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';
import type { PlanPurchase } from './usePlanPurchase';

export function PurchaseButtons({
  notice,
  plans,
  reloadPlans,
  restore,
  selectedPlan,
  subscribe,
}: PlanPurchase): ReactNode {
  return (
    <>
      <Column gap="md">
        {notice && <Notice {...notice} />}
        {selectedPlan ? (
          <Button
            label={`Subscribe for ${selectedPlan.displayPrice} a month`}
            onPress={() => subscribe.run(selectedPlan)}
            isLoading={subscribe.isRunning}
            isDisabled={restore.isRunning}
          />
        ) : (
          <Button
            label={plans ? 'Try again' : 'Loading prices'}
            onPress={reloadPlans}
            isLoading={!plans}
          />
        )}
      </Column>
      <TextButton
        label={restore.isRunning ? 'Restoring…' : 'Restore purchase'}
        onPress={() => restore.run()}
        isDisabled={subscribe.isRunning || restore.isRunning}
      />
    </>
  );
}
