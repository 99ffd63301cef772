import { AppError } from '../../../src/domain/errors';
import { STORE_NAMES } from '../../../src/domain/products';
import type { Store } from '../../../src/domain/records/account';

export type AppStoreSettings = {
  bundleId: string;
  appAppleId: number;
  /** Root certificates in DER. */
  roots: Buffer[];
  /** Whether to ask Apple if a signing certificate has been revoked. */
  checksOnline: boolean;
};

export type PlaySettings = {
  packageName: string;
  /** The service account that reads purchases, and in whose name Pub/Sub pushes notifications. */
  clientEmail: string;
  privateKey: string;
};

export type BillingSettings = {
  /** A store that is left out sells nothing. */
  stores?: {
    apple?(): Promise<AppStoreSettings>;
    google?(): Promise<PlaySettings>;
  };
  /** Users whose sandbox and test purchases count. */
  reviewerIds?: string[];
};

export function storeClosed(store: Store): AppError {
  return new AppError(
    'refused',
    `Purchases through ${STORE_NAMES[store]} are unavailable.`,
  );
}

export function unconfirmed(store: Store): AppError {
  return new AppError(
    'refused',
    `That purchase was not confirmed by ${STORE_NAMES[store]}.`,
  );
}

export function storeUnreachable(store: Store): AppError {
  return new AppError(
    'unavailable',
    `We could not reach ${STORE_NAMES[store]}.`,
  );
}
