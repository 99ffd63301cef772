import type { Store } from '../../../src/domain/records/account';

/** When the store said it. Of two statements about one thing, the later stands. */
type Stated = { statedAt: number };

/** An unlock, or one period of a subscription. */
export type Payment = Stated & {
  id: string;
  productId: string;
  /** Orders a subscription's periods. Only the last one gives access. */
  sequence: number;
  expiresAt: number | null;
  /** Refunded, superseded, on hold or not paid yet. */
  isVoid: boolean;
};

export type Renewal = Stated & {
  willRenew: boolean;
  graceUntil?: number;
  nextProductId?: string;
};

/** What a store has vouched for, in terms common to both. */
export type Statement = {
  purchaseId: string;
  store: Store;
  isTest: boolean;
  accountToken?: string;
  payment: Payment;
  renewal?: Renewal;
  /** The purchase that this one took over from. */
  replacesId?: string;
  /** Google's receipt, encrypted, for asking about it again. */
  sealedReceipt?: string;
};

/** One entry of the ledger: an unlock, or a subscription with all its periods. */
export type Purchase = Pick<
  Statement,
  'store' | 'isTest' | 'renewal' | 'sealedReceipt'
> & {
  userId: string | null;
  payments: Payment[];
  /** Payments that Google refunded, although it may go on listing them. */
  refundedIds?: string[];
  isReplaced?: boolean;
  /** Its buyer deleted their account, so whoever holds the receipt may claim it. */
  isReleased?: boolean;
};

function later<Fact extends Stated>(
  known: Fact | undefined,
  stated: Fact,
): Fact {
  return known && known.statedAt > stated.statedAt ? known : stated;
}

/** Gives the same result whatever the order of statements, and however often each is repeated. */
export function withStatement(
  known: Partial<Purchase>,
  { store, isTest, payment, renewal, sealedReceipt }: Statement,
  userId: string | null,
): Purchase {
  const { payments = [] } = known;
  return {
    ...known,
    store,
    isTest,
    userId,
    sealedReceipt,
    payments: [
      ...payments.filter(({ id }) => id !== payment.id),
      later(
        payments.find(({ id }) => id === payment.id),
        payment,
      ),
    ].sort((a, b) => a.sequence - b.sequence),
    renewal: renewal ? later(known.renewal, renewal) : known.renewal,
  };
}
