import * as v from 'valibot';
import { ReceiptSchema } from '../products';
import { EntitlementSchema, STORES } from '../records/account';
import type { Route } from './route';

export const billingRoutes = {
  /** Asked before any money moves. The token ties the purchase to this user. */
  'billing.prepare': {
    access: 'user',
    input: v.object({ store: v.picklist(STORES) }),
    output: v.object({ accountToken: v.string() }),
  },
  'billing.verify': {
    access: 'user',
    input: ReceiptSchema,
    output: v.object({ plan: EntitlementSchema }),
  },
} as const satisfies Record<string, Route>;
