import {
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import type { Receipt } from '../../../src/domain/products';
import type { Server } from '../server';
import { cached } from '../store/cached';
import { hashId } from '../store/documents';
import type { Statement } from './purchase';
import { storeClosed, storeUnreachable, unconfirmed } from './stores';

/** Apple's other two environments skip the signature check. */
const SIGNED_ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

const verifiersOf = cached(Infinity, async ({ stores }) => {
  if (!stores?.apple) {
    throw storeClosed('apple');
  }
  const { roots, checksOnline, bundleId, appAppleId } = await stores.apple();
  return SIGNED_ENVIRONMENTS.map(
    environment =>
      new SignedDataVerifier(
        roots,
        checksOnline,
        environment,
        bundleId,
        appAppleId,
      ),
  );
});

/** App Review buys in the sandbox against the production server, so both are tried. */
async function verified<Result>(
  server: Server,
  read: (verifier: SignedDataVerifier) => Promise<Result>,
): Promise<Result> {
  for (const verifier of await verifiersOf(server)) {
    try {
      return await read(verifier);
    } catch (error) {
      if (!(error instanceof VerificationException)) {
        throw error;
      }
      if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
        throw storeUnreachable('apple');
      }
    }
  }
  throw unconfirmed('apple');
}

function statementOf(
  transaction: JWSTransactionDecodedPayload,
  renewal?: JWSRenewalInfoDecodedPayload,
): Statement {
  const {
    environment,
    originalTransactionId,
    transactionId,
    productId,
    purchaseDate,
    signedDate,
  } = transaction;
  if (
    !environment ||
    !originalTransactionId ||
    !transactionId ||
    !productId ||
    !purchaseDate ||
    !signedDate
  ) {
    throw unconfirmed('apple');
  }
  return {
    purchaseId: hashId('apple', environment, originalTransactionId),
    store: 'apple',
    isTest: environment !== Environment.PRODUCTION,
    accountToken: transaction.appAccountToken?.toLowerCase(),
    payment: {
      id: transactionId,
      productId,
      sequence: purchaseDate,
      statedAt: signedDate,
      expiresAt: transaction.expiresDate ?? null,
      // The library accepts refunded transactions.
      isVoid: !!transaction.revocationDate || !!transaction.isUpgraded,
    },
    renewal: renewal && {
      statedAt: renewal.signedDate ?? signedDate,
      willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
      graceUntil: renewal.gracePeriodExpiresDate,
      nextProductId: renewal.autoRenewProductId,
    },
  };
}

export function readReceipt(
  server: Server,
  { token }: Receipt,
): Promise<Statement> {
  return verified(server, async verifier =>
    statementOf(await verifier.verifyAndDecodeTransaction(token)),
  );
}

/** Every type of notification carries the purchase's whole state, so the type is not needed. */
export function readNotification(
  server: Server,
  signedPayload: string,
): Promise<Statement | undefined> {
  return verified(server, async verifier => {
    const { signedTransactionInfo, signedRenewalInfo } =
      (await verifier.verifyAndDecodeNotification(signedPayload)).data ?? {};
    return signedTransactionInfo
      ? statementOf(
          await verifier.verifyAndDecodeTransaction(signedTransactionInfo),
          signedRenewalInfo
            ? await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)
            : undefined,
        )
      : undefined;
  });
}
