import type { OrderAction, OrderResult } from '../shared/contract/orders';
import { HOUR_MS } from './dates';

/** Provisioning usually answers within minutes. */
const LATE_AFTER_MS = 2 * HOUR_MS;

export function isOrderLate(placedAt: string, now: number): boolean {
  return now - Date.parse(placedAt) > LATE_AFTER_MS;
}

/** The result with which the operator's systems say that an order was carried out. */
export function confirmationOf(action: OrderAction): OrderResult['state'] {
  if (action === 'activate') return 'active';
  return action === 'deactivate' ? 'ended' : 'done';
}
