import type { Entitlement } from '@afterdial/contracts';
import { hasBackendErrorKind } from '../../api/BackendError';
import { STORE_TITLES } from '../../domain/account/storeTitles';
import { UserError } from '../../domain/UserError';
import type { Billing } from '../../services/Billing';
import type { DeviceServices } from '../../services/DeviceServices';
import type { StorePurchase } from '../../services/StoreBilling';
import { storeAccount } from '../../sync/storeAccount';
import type { SyncDependencies } from '../../sync/SyncDependencies';

type BillingDependencies = DeviceServices & SyncDependencies;

const UNCONFIRMED_PURCHASE_TEXT =
  'Afterdial can’t confirm your purchase right now. You won’t be charged twice: check your connection, then try Restore purchase.';

function getCachedEntitlement({ authStore }: BillingDependencies): Entitlement {
  const { account } = authStore.getState();
  if (!account) {
    throw new UserError('Your session has ended. Sign in again.');
  }
  return account.entitlement;
}

/** Finishes the purchase only after the server has stored it, so a failure leaves it for the next start. */
async function submitPurchase(
  dependencies: BillingDependencies,
  purchase: StorePurchase,
): Promise<void> {
  const { backend, platform } = dependencies;
  await dependencies.runWithSyncLock(async () => {
    const account = await backend.submitPurchase({
      store: platform === 'ios' ? 'apple' : 'google',
      receipt: purchase.receipt,
    });
    await storeAccount(dependencies, account);
  });
  await purchase.finish().catch(dependencies.reportError);
}

export function createBilling(dependencies: BillingDependencies): Billing {
  const { platform, reportError, storeBilling } = dependencies;
  const storeTitle = STORE_TITLES[platform];
  const purchaseFailureText = `The purchase didn’t go through. Check your connection and your payment method in ${storeTitle}, then try again.`;
  const readFailureText = `Afterdial couldn’t read your purchases. Check that you’re online and signed in to ${storeTitle}.`;

  function throwStoreFailure(error: unknown, text: string): never {
    reportError(error);
    throw new UserError(text);
  }

  async function getEntitlement(): Promise<Entitlement> {
    const purchases = await storeBilling
      .listPurchases()
      .catch((error: unknown) => throwStoreFailure(error, readFailureText));
    const results = await Promise.allSettled(
      purchases.map(purchase => submitPurchase(dependencies, purchase)),
    );
    const entitlement = getCachedEntitlement(dependencies);
    const failure = results.find(result => result.status === 'rejected');
    if (failure && entitlement.state !== 'active') {
      throw hasBackendErrorKind(failure.reason, ['unreachable', 'transient'])
        ? new UserError(UNCONFIRMED_PURCHASE_TEXT)
        : failure.reason;
    }
    return entitlement;
  }

  return {
    getEntitlement,
    async purchase(planId) {
      const result = await storeBilling
        .requestPurchase(planId, getCachedEntitlement(dependencies).userId)
        .catch((error: unknown) =>
          throwStoreFailure(error, purchaseFailureText),
        );
      if (
        result === 'purchased' &&
        (await getEntitlement()).state !== 'active'
      ) {
        throw new UserError(purchaseFailureText);
      }
      return result;
    },
    async restore() {
      await storeBilling
        .refreshPurchases()
        .catch((error: unknown) => throwStoreFailure(error, readFailureText));
      return (await getEntitlement()).state === 'active'
        ? 'restored'
        : 'nothingToRestore';
    },
  };
}
