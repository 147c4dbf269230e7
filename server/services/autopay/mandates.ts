import { isWaiting } from '../../../src/utils/autopay/collections';
import { selectCollections } from '../../storage/autopay/collections.queries';
import {
  findMandateOfPayment,
  readMandate,
  saveAutopay,
  selectMandatesToCheck,
  selectUnbackedMandates,
  selectValidMandates,
  updateMandate,
  withdrawMandates,
  type MandateChanges,
  type MandateRow,
} from '../../storage/autopay/mandates.queries';
import { readBillHolder } from '../../storage/bills/bills.queries';
import type { Db } from '../../storage/database';
import { after, MINUTE } from '../../utils/durations';
import { emitEvent } from '../events/events';
import { withLockedLedger } from '../ledger/ledger';
import { notify } from '../notifications/notify';
import {
  fetchFromMollie,
  fetchMollieReversals,
  isMollieBusy,
  MollieError,
  refundAtMollie,
  type MolliePayment,
} from '../payments/mollie';
import { ATTEMPT_LIFE_MS, nextCheckOf } from '../payments/payment-state';
import type { Context } from '../plumbing/context';
import { spend, type Throttle } from '../plumbing/throttle';
import { autopayOff } from './autopay.notifications';
import { fetchMandate, revokeMandate, type MollieMandate } from './mollie-mandates';
import { endDeadMandate } from './outcomes';
import { announce, replan } from './planning';

const MANDATES_PER_RUN = 2000;
const WEBHOOKS: Throttle = { name: 'mandate-webhook', limit: 30, windowMs: MINUTE };
const ENDED = { state: 'ended', checkoutUrl: null } as const;

/** A bank's checkout cannot be for nothing, so its cent goes back. */
async function returnTheCent(
  context: Context,
  mandate: MandateRow,
  { id, amount }: MolliePayment,
): Promise<void> {
  if (!mandate.request || Number(amount.value) === 0) return;
  if ((await fetchMollieReversals(context, 'refund', id)).length > 0) return;
  const request = {
    amount,
    description: mandate.request.description,
    metadata: { attempt: mandate.attemptKey },
  };
  await refundAtMollie(context, id, request, `refund-${mandate.attemptKey}`).catch((err: unknown) => {
    if (!(err instanceof MollieError && err.isFinal)) throw err;
    context.log.warn({ err }, "could not refund a set-up's cent");
  });
}

function detailsOf({ id, method, mandateReference, details }: MollieMandate): MandateChanges {
  const number = method === 'paypal' ? undefined : (details?.cardNumber ?? details?.consumerAccount);
  return {
    ...{ providerId: id, method, reference: mandateReference ?? id, checkoutUrl: null },
    ...{ lastDigits: number?.slice(-4) ?? null, expiresOn: details?.cardExpiryDate ?? null },
  };
}

/** Where the mandate stands at Mollie. One that is no longer wanted is revoked on the way. */
async function askMollie(context: Context, mandate: MandateRow): Promise<MandateChanges> {
  const { customerId, providerPaymentId, acceptedAt } = mandate;
  if (!providerPaymentId) return after(acceptedAt, ATTEMPT_LIFE_MS) <= context.now() ? ENDED : {};
  let { providerId } = mandate;
  if (!providerId) {
    const first = await fetchFromMollie(context, providerPaymentId);
    if (first.status === 'open') return {};
    if (['failed', 'canceled', 'expired'].includes(first.status)) return ENDED;
    if (first.status !== 'paid') return { state: 'confirming', checkoutUrl: null };
    await returnTheCent(context, mandate, first);
    if (!first.mandateId) return ENDED;
    providerId = first.mandateId;
  }
  if (!mandate.isWanted) {
    await revokeMandate(context, customerId, providerId);
    return { ...ENDED, providerId };
  }
  const remote = await fetchMandate(context, customerId, providerId);
  if (!remote || remote.status === 'invalid') return { ...ENDED, providerId };
  return { ...detailsOf(remote), state: remote.status === 'valid' ? 'valid' : 'confirming' };
}

/** Collections that were announced keep their dates, and are announced again under the new mandate. */
async function start(context: Context, trx: Db, accountId: number): Promise<void> {
  await saveAutopay(trx, accountId, { failure: null });
  const [mandate] = await selectValidMandates(trx, [accountId]);
  if (!mandate) return;
  for (const collection of (await selectCollections(trx, [accountId], [])).filter(isWaiting))
    await announce(context, trx, collection, mandate);
  await replan(context, trx, accountId);
  await emitEvent(context, trx, 'autopay.started', {
    username: (await readBillHolder(trx, accountId)).username,
    mandateReference: mandate.reference,
    method: mandate.method ?? '',
    acceptedAt: mandate.acceptedAt.toISOString(),
  });
}

async function record(context: Context, trx: Db, asked: MandateRow, changes: MandateChanges): Promise<void> {
  const { id, accountId, state, isWanted, acceptedAt, attemptKey } = await readMandate(trx, asked.id);
  // Something overtook the answer. Whatever that was has set the next check.
  if (state !== asked.state || isWanted !== asked.isWanted) return;
  const now = context.now();
  const isStarting = changes.state === 'valid' && state !== 'valid';
  const isAtRest = changes.state === 'valid' || changes.state === 'ended';
  const nextCheckAt = isAtRest
    ? null
    : nextCheckOf({ status: 'open', createdAt: acceptedAt, isDebit: false }, now);
  if (isStarting) await withdrawMandates(trx, accountId, 'valid', now);
  await updateMandate(trx, id, { ...changes, nextCheckAt });
  if (isStarting) await start(context, trx, accountId);
  const wasRefused = isWanted && changes.state === 'ended' && (changes.providerId ?? state === 'confirming');
  if (wasRefused && (await selectValidMandates(trx, [accountId])).length === 0) {
    const data = { failure: 'no-mandate' } as const;
    await saveAutopay(trx, accountId, data);
    await notify(context, trx, autopayOff, { to: { accountId }, key: attemptKey, data });
  }
}

/** Takes a set-up, or a revocation, one step on. If Mollie does not answer, the job tries again. */
export async function followMandate(context: Context, mandate: MandateRow): Promise<void> {
  if (mandate.state === 'ended' || (mandate.state === 'valid' && mandate.isWanted)) return;
  try {
    const changes = await askMollie(context, mandate);
    await withLockedLedger(context, mandate.accountId, (trx) => record(context, trx, mandate, changes));
  } catch (err) {
    if (!(err instanceof MollieError)) throw err;
    context.log.warn({ err, mandateId: mandate.id }, 'could not follow a mandate');
    await updateMandate(context.db, mandate.id, { nextCheckAt: after(context.now(), MINUTE) });
  }
}

export async function hearOfFirstPayment(context: Context, providerPaymentId: string): Promise<void> {
  const mandate = await findMandateOfPayment(context.db, providerPaymentId);
  if (!mandate) return;
  await spend(context, WEBHOOKS, mandate.id);
  await followMandate(context, mandate);
}

export async function followMandates(context: Context): Promise<void> {
  for (const mandate of await selectMandatesToCheck(context.db, context.now(), MANDATES_PER_RUN)) {
    if (isMollieBusy(context)) return;
    await followMandate(context, mandate);
  }
}

/** Someone who has left the household could no longer turn it off, and the others need time to pay by hand. */
export async function endUnbackedMandates(context: Context): Promise<void> {
  for (const { id, accountId } of await selectUnbackedMandates(context.db, MANDATES_PER_RUN))
    await withLockedLedger(context, accountId, (trx) => endDeadMandate(context, trx, id, 'no-mandate'));
}
