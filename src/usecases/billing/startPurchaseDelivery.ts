import { UserError } from '../../domain/UserError';
import type { Unsubscribe } from '../../types/Unsubscribe';
import type { AppDependencies } from '../AppDependencies';

/** Sends the purchases that no screen waits for: those that were interrupted, approved later or made in the store's app. */
export function startPurchaseDelivery({
  authStore,
  billing,
  lifecycle,
  reportError,
  storeBilling,
}: AppDependencies): Unsubscribe {
  function deliverPurchases(): void {
    if (!authStore.getState().token) {
      return;
    }
    billing.getEntitlement().catch((error: unknown) => {
      // The purchase stays unfinished, and Restore purchase shows the same message.
      if (!(error instanceof UserError)) {
        reportError(error);
      }
    });
  }

  const unsubscribeFromStore =
    storeBilling.subscribeToPurchases(deliverPurchases);
  const unsubscribeFromLifecycle = lifecycle.subscribe(state => {
    const isSubscribed =
      authStore.getState().account?.entitlement.state === 'active';
    if (state === 'active' && !isSubscribed) {
      deliverPurchases();
    }
  });
  deliverPurchases();

  return () => {
    unsubscribeFromStore();
    unsubscribeFromLifecycle();
  };
}
