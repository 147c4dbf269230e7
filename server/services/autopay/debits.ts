import { findCollectionByKey, updateCollection } from '../../storage/autopay/collections.queries';
import { selectValidMandates } from '../../storage/autopay/mandates.queries';
import { deleteAttempt } from '../../storage/autopay/strays.queries';
import type { Db } from '../../storage/database';
import type { PaymentRow } from '../../storage/payments/payments.queries';
import type { MolliePayment } from '../payments/mollie';
import { differences } from '../payments/payment-state';
import { recordChange, withLockedPayment } from '../payments/settle';
import type { Context } from '../plumbing/context';

/** Mollie has made the debit that this attempt asked for. */
export function recordDebit(context: Context, attempt: PaymentRow, remote: MolliePayment): Promise<void> {
  return withLockedPayment(context, attempt, async (trx, current) => {
    if (current.status !== 'starting') return;
    const changes = differences(current, remote, context.now());
    await recordChange(context, trx, current, { status: 'open', leasedUntil: null, ...changes });
  });
}

/**
 * Mollie certainly has not made it. The collection waits again, so that the next try is decided anew,
 * on what is owed by then. The ledger must be locked.
 */
export async function takeBackAttempt(context: Context, trx: Db, attempt: PaymentRow): Promise<void> {
  await recordChange(context, trx, attempt, { status: 'abandoned' });
  await deleteAttempt(trx, attempt.id);
  const collection = await findCollectionByKey(trx, attempt.attemptKey);
  const isOn = (await selectValidMandates(trx, [attempt.accountId])).length > 0;
  if (collection) await updateCollection(trx, collection.id, { state: isOn ? 'announced' : 'cancelled' });
}
