import { UserError } from '../../domain/UserError';
import type { Unsubscribe } from '../../types/Unsubscribe';
import type { AppDependencies } from '../AppDependencies';

/** Sends the purchases that no screen waits for: those that were interrupted, approved later or made in the store's app. */
export function startPurchaseDelivery({
  authStore,
  billing,
  lifecycle,
  network,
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

  function retryDelivery(): void {
    if (authStore.getState().account?.entitlement.state !== 'active') {
      deliverPurchases();
    }
  }

  const unsubscribeFunctions = [
    storeBilling.subscribeToPurchases(deliverPurchases),
    authStore.subscribe(({ token }, previous) => {
      if (token !== previous.token) {
        deliverPurchases();
      }
    }),
    lifecycle.subscribe(state => {
      if (state === 'active') {
        retryDelivery();
      }
    }),
    network.subscribe(isOnline => {
      if (isOnline) {
        retryDelivery();
      }
    }),
  ];
  deliverPurchases();

  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
