import { claimLookup } from '../../storage/payments/payments.queries';
import { after, SECOND } from '../../utils/durations';
import { perServer, type Context } from '../plumbing/context';
import { isMollieBusy } from './mollie';
import { settlePayment } from './settle';

/** Just under the app's three seconds, so that each poll of a lone customer gets a fresh answer. */
const LOOKUP_INTERVAL_MS = 2.5 * SECOND;
export const LOOKUPS_PER_SECOND = 10;
/** A slow Mollie must not hold up a bill: the lookup goes on, and the next poll sees its result. */
const LOOKUP_WAIT_MS = 1.5 * SECOND;

const lookupsOf = perServer((context) => {
  const lookups = { second: 0, count: 0, running: new Set<Promise<void>>() };
  context.onClose(() => Promise.all(lookups.running));
  return lookups;
});

/**
 * A customer is waiting on this open payment. Webhooks bring most news; this covers for a late
 * or lost one, within a fixed budget however many are waiting. True if it may have changed.
 */
export async function checkOnPayment(context: Context, paymentId: number): Promise<boolean> {
  const lookups = lookupsOf(context);
  const now = context.now();
  const second = Math.floor(now.getTime() / SECOND);
  if (lookups.second !== second) Object.assign(lookups, { second, count: 0 });
  if (lookups.count >= LOOKUPS_PER_SECOND || isMollieBusy(context)) return false;

  lookups.count++;
  const payment = await claimLookup(context.db, paymentId, now, after(now, -LOOKUP_INTERVAL_MS));
  if (!payment?.providerPaymentId) {
    if (lookups.second === second) lookups.count--;
    return false;
  }
  const lookup: Promise<void> = settlePayment(context, payment, payment.providerPaymentId)
    .catch((err: unknown) => context.log.warn({ err }, 'could not check on a payment'))
    .finally(() => lookups.running.delete(lookup));
  lookups.running.add(lookup);
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, LOOKUP_WAIT_MS);
    void lookup.then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
  return true;
}
