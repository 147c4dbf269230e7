import { randomUUID } from 'node:crypto';
import type { DebitFailure } from '../../../src/shared/contract/autopay';
import { endsMandate, failureOf } from '../../../src/utils/autopay/failures';
import {
  cancelWaitingCollections,
  findCollectionByKey,
  updateCollection,
  type CollectionRow,
} from '../../storage/autopay/collections.queries';
import { readMandate, saveAutopay, withdrawMandates } from '../../storage/autopay/mandates.queries';
import { readBillHolder } from '../../storage/bills/bills.queries';
import type { Db } from '../../storage/database';
import type { PaymentRow } from '../../storage/payments/payments.queries';
import { emitEvent } from '../events/events';
import { readBooks } from '../ledger/ledger';
import { notify } from '../notifications/notify';
import { isCounted, type Reversal } from '../payments/reversal-state';
import type { Context } from '../plumbing/context';
import { autopayFailed, autopayOff } from './autopay.notifications';
import { replan } from './planning';

// Everything here needs the account's ledger locked.

export async function announceEnd(
  context: Context,
  trx: Db,
  accountId: number,
  failure?: DebitFailure,
): Promise<void> {
  const { username } = await readBillHolder(trx, accountId);
  await emitEvent(context, trx, 'autopay.ended', { username, failure });
}

/** Turns autopay off and says so, unless the customer has already replaced this mandate. */
export async function endDeadMandate(
  context: Context,
  trx: Db,
  mandateId: number,
  failure: DebitFailure,
): Promise<void> {
  const { accountId, isWanted, state, attemptKey } = await readMandate(trx, mandateId);
  if (!isWanted || state !== 'valid') return;
  await withdrawMandates(trx, accountId, 'valid', context.now());
  await cancelWaitingCollections(trx, accountId);
  await saveAutopay(trx, accountId, { failure });
  await notify(context, trx, autopayOff, { to: { accountId }, key: attemptKey, data: { failure } });
  await announceEnd(context, trx, accountId, failure);
}

export async function failCollection(
  context: Context,
  trx: Db,
  { id, accountId, billId, period, currency, mandateId }: CollectionRow,
  amount: number,
  failure: DebitFailure,
): Promise<void> {
  await updateCollection(trx, id, { state: 'failed', failure });
  if (endsMandate(failure) && mandateId) await endDeadMandate(context, trx, mandateId, failure);
  const plan = await replan(context, trx, accountId);
  // The bill may have been paid another way meanwhile.
  if (!(await readBooks(context, trx, accountId)).standings.get(billId)?.owed) return;
  const willRetry =
    plan?.steps.some((step) => step.action === 'add' && step.planned.billId === billId) ?? false;
  const data = { collectionId: id, billId, period, amount, currency, failure, willRetry };
  await notify(context, trx, autopayFailed, { to: { accountId }, key: randomUUID(), data });
}

/** Brings a debit's collection in line with it, in the transaction that settles it. */
export async function followDebit(
  context: Context,
  trx: Db,
  payment: PaymentRow,
  reversals: readonly Reversal[],
): Promise<void> {
  const { status, attemptKey, amount, chargedBack, failureCode } = payment;
  if (status === 'starting' || status === 'open' || status === 'abandoned') return;
  const collection = await findCollectionByKey(trx, attemptKey);
  if (!collection) return;
  const returned = reversals.find((each) => each.kind === 'chargeback' && isCounted(each));
  if (status === 'paid' && !returned) {
    if (collection.state !== 'collected')
      await updateCollection(trx, collection.id, { state: 'collected', failure: null, amount });
  } else if (collection.state !== 'failed') {
    const failure = returned ? failureOf(returned.reason, 'taken-back') : failureOf(failureCode, 'refused');
    await failCollection(context, trx, collection, returned ? chargedBack : amount, failure);
  }
}
