import { entitlementSchema, type Entitlement } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { syncWithServer } from '../../../src/usecases/sync/runSyncCycle';
import type { PreviewEnvironment } from '../createPreviewEnvironment';
import { PanelButton, PanelSection, PanelSelect } from './controls';

export function BillingSection({
  control,
  device: { storeBilling },
  loadApp,
  userId,
}: PreviewEnvironment & { userId: string | undefined }): ReactNode {
  const { purchaseResult, statesByReceipt } = useStore(storeBilling.store);

  async function setEntitlement(state: Entitlement['state']): Promise<void> {
    storeBilling.store.setState({ statesByReceipt: {} });
    await control.post('/entitlement', { userId, state });
    await syncWithServer(await loadApp());
  }

  return (
    <PanelSection title="Subscription">
      <div className="controls">
        {entitlementSchema.shape.state.options.map(state => (
          <PanelButton
            key={state}
            label={`Set ${state}`}
            isDisabled={!userId}
            onClick={() => setEntitlement(state)}
          />
        ))}
      </div>
      <PanelSelect
        label="Purchase result"
        values={['purchased', 'pending', 'cancelled', 'failed']}
        selectedValue={purchaseResult}
        onChange={result =>
          storeBilling.store.setState({ purchaseResult: result })
        }
      />
      <div className="controls">
        <PanelButton
          label="Add purchase to restore"
          onClick={() => storeBilling.addPurchase('remote')}
        />
        {Object.values(statesByReceipt).includes('pending') && (
          <PanelButton
            label="Approve payment"
            onClick={() => storeBilling.approvePendingPurchases()}
          />
        )}
      </div>
    </PanelSection>
  );
}
