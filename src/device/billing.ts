/** The phone's store. */
export type Billing = {
  getProducts(): Promise<unknown>;
  purchase(productId: string): Promise<unknown>;
  restore(): Promise<unknown>;
  currentEntitlement(): Promise<unknown>;
};

export type BillingPart = { billing?: Billing };
