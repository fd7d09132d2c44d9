import { APP_ID } from '@afterdial/contracts';
import {
  APIError,
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { z } from 'zod';
import type { StoreSubscription, StoreVerifier } from './StoreVerifier.ts';

const NOT_FOUND_ERRORS: unknown[] = [
  APIError.TRANSACTION_ID_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
];
const ACTIVE_STATUSES: unknown[] = [Status.ACTIVE, Status.BILLING_GRACE_PERIOD];

const lastTransactionSchema = z.object({
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

const transactionSchema = z.object({
  productId: z.string(),
  expiresDate: z.number(),
  appAccountToken: z.string().optional(),
});

interface AppleCredentials {
  issuerId: string;
  keyId: string;
  privateKey: string;
  appAppleId: number;
  rootCertificate: Buffer;
}

interface AppleEnvironment {
  name: string;
  apiClient: AppStoreServerAPIClient;
  dataVerifier: SignedDataVerifier;
}

/** Includes the sandbox, because App Review buys there against the production server. */
export function createAppleEnvironments({
  issuerId,
  keyId,
  privateKey,
  appAppleId,
  rootCertificate,
}: AppleCredentials): AppleEnvironment[] {
  const enableOnlineChecks = true;
  return [Environment.PRODUCTION, Environment.SANDBOX].map(name => ({
    name,
    apiClient: new AppStoreServerAPIClient(
      privateKey,
      keyId,
      issuerId,
      APP_ID,
      name,
    ),
    dataVerifier: new SignedDataVerifier(
      [rootCertificate],
      enableOnlineChecks,
      name,
      APP_ID,
      appAppleId,
    ),
  }));
}

/** Resolves undefined unless Apple signed `receipt` for this app and environment. */
async function findOriginalTransactionId(
  { dataVerifier }: AppleEnvironment,
  receipt: string,
): Promise<string | undefined> {
  try {
    const transaction = await dataVerifier.verifyAndDecodeTransaction(receipt);
    return transaction.originalTransactionId;
  } catch (error) {
    if (
      error instanceof VerificationException &&
      error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
    ) {
      return undefined;
    }
    throw new Error('The App Store certificate check failed', { cause: error });
  }
}

async function findLastTransaction(
  { apiClient }: AppleEnvironment,
  originalTransactionId: string,
): Promise<z.infer<typeof lastTransactionSchema> | undefined> {
  try {
    const { data: groups = [] } = await apiClient.getAllSubscriptionStatuses(
      originalTransactionId,
    );
    return lastTransactionSchema
      .optional()
      .parse(
        groups
          .flatMap(group => group.lastTransactions ?? [])
          .find(item => item.originalTransactionId === originalTransactionId),
      );
  } catch (error) {
    if (!(error instanceof APIException)) {
      throw error;
    }
    if (NOT_FOUND_ERRORS.includes(error.apiError)) {
      return undefined;
    }
    // An APIException has an empty message.
    throw new Error(
      `The App Store returned status ${error.httpStatusCode}, error code ${error.apiError}`,
    );
  }
}

async function readStatus(
  environment: AppleEnvironment,
  originalTransactionId: string,
): Promise<StoreSubscription | null> {
  const { name, dataVerifier } = environment;
  const item = await findLastTransaction(environment, originalTransactionId);
  if (!item) {
    return null;
  }
  const transaction = transactionSchema.parse(
    await dataVerifier.verifyAndDecodeTransaction(item.signedTransactionInfo),
  );
  const { autoRenewStatus, gracePeriodExpiresDate = 0 } =
    await dataVerifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo);
  return {
    storeId: `${name}:${originalTransactionId}`,
    planId: transaction.productId,
    buyerId: transaction.appAccountToken ?? null,
    isActive: ACTIVE_STATUSES.includes(item.status),
    expiresAt: new Date(
      Math.max(transaction.expiresDate, gracePeriodExpiresDate),
    ),
    willRenew: autoRenewStatus === AutoRenewStatus.ON,
    replacedStoreId: null,
  };
}

export function createAppleVerifier(
  environments: AppleEnvironment[],
): StoreVerifier {
  return {
    async verifyReceipt(receipt) {
      for (const environment of environments) {
        const transactionId = await findOriginalTransactionId(
          environment,
          receipt,
        );
        if (transactionId) {
          // A receipt keeps its valid signature after a refund, so only the current status counts.
          return readStatus(environment, transactionId);
        }
      }
      return null;
    },
    async readSubscription(storeId) {
      const [environmentName, transactionId] = storeId.split(':');
      const environment = environments.find(
        ({ name }) => name === environmentName,
      );
      return environment && transactionId
        ? readStatus(environment, transactionId)
        : null;
    },
  };
}
