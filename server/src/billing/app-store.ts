import {
  APIException,
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import type { ConfigWith } from '../config.ts';
import { isStandardProduct, STORE_TIMEOUT_MS, type Standing, type Store } from './store.ts';

export interface AppStoreReach {
  apiUrls: Record<Environment.PRODUCTION | Environment.SANDBOX, string>;
  /** Asks Apple whether a signing certificate has been revoked. */
  onlineChecks: boolean;
}

const APPLE: AppStoreReach = {
  apiUrls: {
    Production: 'https://api.storekit.apple.com',
    Sandbox: 'https://api.storekit-sandbox.apple.com',
  },
  onlineChecks: true,
};

type FetchRequest = AppStoreServerAPIClient['makeFetchRequest'];

function connect(
  config: ConfigWith<'appStore'>,
  environment: Environment,
  apiUrl: string,
): AppStoreServerAPIClient {
  // The library's own request has no time limit.
  class Client extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      ...[path, query, method, , headers]: Parameters<FetchRequest>
    ): ReturnType<FetchRequest> {
      const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
      const response = fetch(`${apiUrl}${path}?${query}`, { method, headers, signal });
      return response as unknown as ReturnType<FetchRequest>;
    }
  }
  return new Client(
    config.APP_STORE_KEY_FILE.toString(),
    config.APP_STORE_KEY_ID,
    config.APP_STORE_ISSUER_ID,
    config.APP_STORE_BUNDLE_ID,
    environment,
  );
}

function ignoreForgery(error: unknown): undefined {
  const isFinal =
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
  if (!isFinal) throw error;
}

function ignoreUnknown(error: unknown): undefined {
  if (!(error instanceof APIException && error.httpStatusCode === 404)) throw error;
}

async function standingOf(
  verifier: SignedDataVerifier,
  { status, signedTransactionInfo = '', signedRenewalInfo = '' }: LastTransactionsItem,
): Promise<Standing | undefined> {
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
  if (!isStandardProduct(transaction.productId)) return undefined;
  let until = status === Status.ACTIVE ? transaction.expiresDate : undefined;
  if (status === Status.BILLING_GRACE_PERIOD) {
    until = (await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)).gracePeriodExpiresDate;
  }
  return {
    paidUntil: until && !transaction.revocationDate ? new Date(until) : null,
    accountId: transaction.appAccountToken,
  };
}

/** A purchase's id is its environment and its original transaction, which renewals share. */
export function connectAppStore(config: ConfigWith<'appStore'>, reach = APPLE): Store {
  // Never the Xcode or LocalTesting environments, in which the library checks no signature.
  const names: (keyof AppStoreReach['apiUrls'])[] = [Environment.PRODUCTION];
  if (config.STORE_TEST_PURCHASES) names.push(Environment.SANDBOX);
  const environments = names.map((name) => ({
    name,
    client: connect(config, name, reach.apiUrls[name]),
    verifier: new SignedDataVerifier(
      [config.APP_STORE_ROOT_FILE],
      reach.onlineChecks,
      name,
      config.APP_STORE_BUNDLE_ID,
      config.APP_STORE_APP_ID,
    ),
  }));

  async function purchaseIdIn(signedTransaction: string): Promise<string | undefined> {
    for (const { name, verifier } of environments) {
      const transaction = await verifier
        .verifyAndDecodeTransaction(signedTransaction)
        .catch(ignoreForgery);
      if (transaction) return `${name}:${transaction.originalTransactionId}`;
    }
    return undefined;
  }

  return {
    purchaseIdIn,
    async purchaseIdInNotification(signedPayload) {
      for (const { verifier } of environments) {
        const notification = await verifier
          .verifyAndDecodeNotification(signedPayload)
          .catch(ignoreForgery);
        const signedTransaction = notification?.data?.signedTransactionInfo;
        if (signedTransaction) return purchaseIdIn(signedTransaction);
      }
      return undefined;
    },
    // A signed transaction stays valid after a refund, so only Apple's answer of today counts.
    async lookUp(purchaseId) {
      const [environmentName, id = ''] = purchaseId.split(':');
      const environment = environments.find(({ name }) => name === environmentName);
      const statuses = await environment?.client
        .getAllSubscriptionStatuses(id)
        .catch(ignoreUnknown);
      const latest = statuses?.data
        ?.flatMap((group) => group.lastTransactions ?? [])
        .find(({ originalTransactionId }) => originalTransactionId === id);
      return environment && latest && standingOf(environment.verifier, latest);
    },
  };
}
