import type { Receipt } from '../domain/products';
import type { Store } from '../domain/records/account';

export type Product = {
  id: string;
  store: Store;
  /** As the store words it for this user. */
  displayPrice: string;
  price: number;
  /** An ISO 4217 code. */
  currency: string;
};

/** Something paid for. The store offers it again at every start until it is finished. */
export type StorePurchase = {
  receipt: Receipt;
  isFinished: boolean;
  finish(): Promise<void>;
};

/** The phone's store. It only gathers receipts: the server decides what they are worth. See docs/billing.md. */
export type Billing = {
  getProducts(): Promise<Product[]>;
  /** `accountToken` must reach the store with the purchase. */
  purchase(
    productId: string,
    accountToken: string,
  ): Promise<StorePurchase | 'cancelled' | 'pending'>;
  /** What the store account owns. It may ask the user to sign in to the store. */
  restore(): Promise<StorePurchase[]>;
  /** What the store account owns, without ever asking the user anything. */
  currentEntitlement(): Promise<StorePurchase[]>;
};

/** Without one, the Paywall says that purchases are unavailable. */
export type BillingPart = { billing?: Billing };
