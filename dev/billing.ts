import type { BillingPart } from '../src/device/billing';
import type { Ports } from './ports';

export function devBilling(
  _ports: Ports,
  _store: 'apple' | 'google',
): BillingPart {
  return {};
}
