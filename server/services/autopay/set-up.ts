import { randomUUID } from 'node:crypto';
import type { AutopayChange, MethodKind } from '../../../src/shared/contract/autopay';
import type { Language } from '../../../src/shared/contract/common';
import { toDecimal } from '../../../src/utils/money';
import { findAccount } from '../../storage/accounts/accounts.queries';
import {
  findAutopay,
  insertMandate,
  readMandate,
  releaseFirstPayment,
  saveAutopay,
  selectWantedMandates,
  updateMandate,
  type MandateRow,
} from '../../storage/autopay/mandates.queries';
import type { Db } from '../../storage/database';
import { readPayment } from '../../storage/payments/payments.queries';
import type { PaymentRequest } from '../../storage/payments/payments.tables';
import { after, HOUR, SECOND } from '../../utils/durations';
import { rowId } from '../../utils/ids';
import { Refusal } from '../../utils/refusal';
import { ACCOUNT_TEXTS } from '../../utils/texts/account.texts';
import { AUTOPAY_TEXTS } from '../../utils/texts/autopay.texts';
import type { Caller } from '../accounts/caller';
import { withLockedLedger } from '../ledger/ledger';
import { startPayment } from '../payments/checkout';
import * as refuse from '../payments/checkout-refusals';
import { appUrl, MOLLIE_LOCALES, webhookOf } from '../payments/checkout-request';
import { createAtMollie, MollieError } from '../payments/mollie';
import { ATTEMPT_LIFE_MS } from '../payments/payment-state';
import type { Context } from '../plumbing/context';
import { spend, type Throttle } from '../plumbing/throttle';
import { createMollieCustomer } from './mollie-mandates';

const TIMEOUT_MS = 8 * SECOND;
const SETTING_UP: Throttle = { name: 'autopay-set-up', limit: 20, windowMs: HOUR };

/** The methods whose first payment gives a mandate. A bank's gives one for SEPA direct debit. */
const METHODS: Record<MethodKind, string[]> = {
  card: ['creditcard', 'paypal'],
  bank: ['ideal', 'bancontact', 'belfius', 'eps', 'kbc', 'mybank', 'trustly'],
};

export interface SetUpOrder extends AutopayChange, Pick<Caller, 'accountId' | 'personId'> {
  language: Language;
}

function methodsOf({ operator }: Context, kind: MethodKind): string[] {
  if (kind === 'bank' && operator.currency !== 'EUR') return [];
  return operator.payments.methods.filter((method) => METHODS[kind].includes(method));
}

export function methodKindsOf(context: Context): MethodKind[] {
  return (['card', 'bank'] as const).filter((kind) => methodsOf(context, kind).length > 0);
}

export function termsOf({ operator }: Context, language: Language): string {
  return AUTOPAY_TEXTS.terms(operator.name, operator.autopay.noticeDays)[language];
}

function requestFor(
  context: Context,
  { returnTo, language }: SetUpOrder,
  kind: MethodKind,
  { customerId, attemptKey }: Pick<MandateRow, 'customerId' | 'attemptKey'>,
): PaymentRequest {
  const { currency, name } = context.operator;
  return {
    amount: { currency, value: toDecimal(kind === 'card' ? 0 : 1, currency) },
    description: `${name}: ${AUTOPAY_TEXTS.setUp[language]}`,
    redirectUrl: `${appUrl(context, returnTo)}/account/autopay`,
    ...webhookOf(context),
    method: methodsOf(context, kind),
    locale: MOLLIE_LOCALES[language],
    sequenceType: 'first',
    customerId,
    metadata: { attempt: attemptKey, bill: '' },
  };
}

/** The set-up whose checkout is now to be made, with its consent stored; or nothing, if one is further on. */
async function takeTurn(
  context: Context,
  trx: Db,
  order: SetUpOrder,
  kind: MethodKind,
  newCustomerId: string,
): Promise<MandateRow | undefined> {
  const { accountId, personId, language, billId, newMethod } = order;
  const wanted = await selectWantedMandates(trx, accountId);
  const begun = wanted.find(({ state }) => state !== 'valid');
  if (begun ? begun.state !== 'starting' : wanted.length > 0 && !newMethod) return undefined;
  // Nobody was sent the checkout of one that is still starting, so it can simply be dropped.
  if (begun) await updateMandate(trx, begun.id, { state: 'ended', nextCheckAt: null });
  const customerId = (await findAutopay(trx, accountId))?.customerId ?? newCustomerId;
  await saveAutopay(trx, accountId, { customerId });
  const now = context.now();
  const ids = { customerId, attemptKey: randomUUID() };
  return insertMandate(trx, {
    ...{ ...ids, accountId, personId, state: 'starting', nextCheckAt: after(now, ATTEMPT_LIFE_MS) },
    ...{ acceptedTerms: termsOf(context, language), acceptedAt: now },
    request: billId === undefined ? requestFor(context, order, kind, ids) : null,
  });
}

async function createFirstPayment(
  context: Context,
  order: SetUpOrder,
  { request, attemptKey, customerId }: MandateRow,
): Promise<Pick<MandateRow, 'providerPaymentId' | 'checkoutUrl'>> {
  if (request) {
    const { id, _links } = await createAtMollie(
      context,
      request,
      attemptKey,
      AbortSignal.timeout(TIMEOUT_MS),
    );
    return { providerPaymentId: id, checkoutUrl: _links.checkout?.href ?? null };
  }
  const method = methodKindsOf(context).flatMap((kind) => methodsOf(context, kind));
  const billId = rowId(order.billId ?? '');
  const payment = await startPayment(context, { ...order, billId, first: { customerId, method } });
  // A checkout that was open already gives no mandate.
  if ((await readPayment(context.db, Number(payment.id))).request.sequenceType !== 'first')
    throw refuse.otherCheckout(Number(payment.id));
  return { providerPaymentId: payment.providerPaymentId, checkoutUrl: payment.checkoutUrl ?? null };
}

/** Opens the one checkout that gives a mandate, unless a set-up is under way already. */
export async function beginSetUp(context: Context, order: SetUpOrder): Promise<void> {
  const { accountId } = order;
  if ((await findAccount(context.db, accountId))?.state === 'closed')
    throw new Refusal('forbidden', 'account-closed', ACCOUNT_TEXTS.closed);
  const kinds = methodKindsOf(context);
  const kind = kinds.find((each) => each === (order.methodKind ?? each));
  if (!kind) throw new Refusal('invalid', 'no-method', AUTOPAY_TEXTS.noMethod, { field: 'methodKind' });
  await spend(context, SETTING_UP, accountId);
  let mandate: MandateRow | undefined;
  try {
    const customerId =
      (await findAutopay(context.db, accountId))?.customerId ?? (await createMollieCustomer(context));
    mandate = await withLockedLedger(context, accountId, (trx) =>
      takeTurn(context, trx, order, kind, customerId),
    );
    if (!mandate) return;
    const { id } = mandate;
    const checkout = await createFirstPayment(context, order, mandate);
    await withLockedLedger(context, accountId, async (trx) => {
      if ((await readMandate(trx, id)).state !== 'starting') return;
      await releaseFirstPayment(trx, checkout.providerPaymentId ?? '');
      await updateMandate(trx, id, { ...checkout, state: 'unfinished', nextCheckAt: context.now() });
    });
  } catch (error) {
    if (mandate) await updateMandate(context.db, mandate.id, { state: 'ended', nextCheckAt: null });
    if (!(error instanceof MollieError)) throw error;
    throw error.isFinal ? refuse.providerRefused(error) : refuse.providerUnreachable(error);
  }
}
