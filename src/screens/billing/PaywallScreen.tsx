import { TRIAL_PLAN_ID } from '@afterdial/contracts';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { PaywallLayout } from '../../components/billing/PaywallLayout';
import { PhoneOnlyItemsCard } from '../../components/billing/PhoneOnlyItemsCard';
import { PlanList } from '../../components/billing/PlanList';
import { PurchaseButtons } from '../../components/billing/PurchaseButtons';
import { usePlanPurchase } from '../../components/billing/usePlanPurchase';
import { useServerNow } from '../../components/billing/useServerNow';
import { Button } from '../../components/ui/Button';
import { LogoHeading } from '../../components/ui/LogoHeading';
import { Notice } from '../../components/ui/Notice';
import {
  ENTITLEMENT_CACHE_HOURS,
  hasEntitlementEnded,
} from '../../domain/account/getAccessState';
import { useAccount, useCrmName } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDependencies } from '../../hooks/useDependencies';
import { syncWithServer } from '../../usecases/sync/runSyncCycle';

function ExpiredPaywall({ planId }: { planId: string }): ReactNode {
  const planPurchase = usePlanPurchase();
  const crmName = useCrmName();
  return (
    <PaywallLayout actions={<PurchaseButtons {...planPurchase} />}>
      <LogoHeading
        title={
          planId === TRIAL_PLAN_ID
            ? 'Your free trial has expired'
            : 'Your subscription has expired'
        }
      >
        Subscribe to keep your calls and emails logging themselves to {crmName}.
      </LogoHeading>
      <PhoneOnlyItemsCard description="Logging resumes once you subscribe." />
      <PlanList {...planPurchase} />
    </PaywallLayout>
  );
}

/** The cached entitlement has expired. The subscription can still be active, so no plan is offered. */
function OfflinePaywall(): ReactNode {
  const dependencies = useDependencies();
  const { isOnline, runningSyncCount } = useStore(dependencies.syncStore);
  const retry = useAction(() => syncWithServer(dependencies));
  const isChecking = runningSyncCount > 0;
  return (
    <PaywallLayout
      actions={
        <Button label="Try again" onPress={retry.run} isLoading={isChecking} />
      }
    >
      <LogoHeading title="Connect to continue">
        Afterdial works offline for {ENTITLEMENT_CACHE_HOURS} hours. Now it
        needs a moment online to check your subscription.
      </LogoHeading>
      <PhoneOnlyItemsCard description="Logging resumes once you’re online." />
      {!isChecking && (
        <Notice
          icon="cloud-offline-outline"
          text={
            isOnline
              ? 'Afterdial can’t be reached. Try another network, or try again later.'
              : 'This phone is offline. Turn on Wi-Fi or mobile data.'
          }
        />
      )}
    </PaywallLayout>
  );
}

export function PaywallScreen(): ReactNode {
  const entitlement = useAccount()?.entitlement;
  const serverNow = useServerNow();
  if (!entitlement) {
    return null;
  }
  return hasEntitlementEnded(entitlement, serverNow) ? (
    <ExpiredPaywall planId={entitlement.planId} />
  ) : (
    <OfflinePaywall />
  );
}
