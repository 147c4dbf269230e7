import type { Language } from '../../../src/shared/contract/common';
import type { NewPayment } from '../../../src/shared/contract/payments';
import { nextInstalmentOf } from '../../../src/utils/instalments';
import type { Balance, Standing } from '../../../src/utils/ledger/balance';
import { parseMinor, toDecimal } from '../../../src/utils/money';
import type { PaymentWithParts } from '../../storage/payments/payments.queries';
import type { PaymentRequest } from '../../storage/payments/payments.tables';
import { isLoopback } from '../../utils/loopback';
import { Refusal } from '../../utils/refusal';
import type { Books } from '../ledger/ledger';
import type { Context } from '../plumbing/context';
import * as refuse from './checkout-refusals';
import { WEBHOOK_PATH } from './webhook';

export const MOLLIE_LOCALES: Record<Language, string> = { en: 'en_US', de: 'de_DE' };
const BILLS_NAMED = 3;

export interface PayOrder extends NewPayment {
  accountId: number;
  /** Without it, all that is due. */
  billId?: number | undefined;
  currency?: string | undefined;
  instalment?: boolean | undefined;
  /** Makes it the first payment of a mandate. */
  first?: { customerId: string; method: string[] };
  language: Language;
}

export interface Debt extends Pick<PaymentWithParts, 'parts'> {
  amount: number;
  currency: string;
}

function balanceToPay({ balances }: Books, { currency, amount = '' }: PayOrder): Balance | undefined {
  const owing = balances.filter(
    (each) => each.bills.some(({ owed }) => owed > 0) && each.currency === (currency ?? each.currency),
  );
  if (owing.length <= 1) return owing[0];
  const [meant, ...others] = owing.filter((each) => parseMinor(amount, each.currency) === each.due);
  if (meant && others.length === 0) return meant;
  throw new Refusal('invalid', 'currency-needed', 'Bills are due in several currencies. Name one.', {
    field: 'currency',
  });
}

function standingsToPay(books: Books, order: PayOrder): Standing[] {
  if (order.billId !== undefined) {
    const standing = books.standings.get(order.billId);
    if (standing?.bill.checkout?.isDebit) throw refuse.debitOnItsWay();
    return standing && standing.owed > 0 ? [standing] : [];
  }
  const open = balanceToPay(books, order)?.bills.filter(({ owed }) => owed > 0) ?? [];
  if (order.instalment) return nextInstalmentOf(open)?.bills ?? [];
  const due = open.filter(({ awaitsCollection }) => !awaitsCollection);
  // With nothing else to pay, the customer means to get ahead of autopay.
  return due.length > 0 ? due : open;
}

/** What the order would pay now. The customer's own figure never sets it. */
export function debtOf(books: Books, order: PayOrder): Debt {
  const { billId } = order;
  const owing = standingsToPay(books, order);
  const [first, ...others] = owing.map(({ bill: { id, number, period }, owed, parts }) => ({
    billId: id,
    number,
    period,
    amount: order.instalment ? (parts[0]?.amount ?? owed) : owed,
  }));
  if (!first || !owing[0]) throw billId === undefined ? refuse.nothingDue() : refuse.nothingOwed();
  return {
    parts: [first, ...others],
    amount: [first, ...others].reduce((sum, { amount }) => sum + amount, 0),
    currency: owing[0].bill.currency,
  };
}

export function requireShownAmount({ amount: shown }: PayOrder, { amount, currency }: Debt): void {
  if (shown !== undefined && parseMinor(shown, currency) !== amount)
    throw refuse.amountChanged(toDecimal(amount, currency));
}

export function appUrl(context: Context, returnTo: NewPayment['returnTo']): string {
  return returnTo === 'app' ? `${context.operator.app.urlScheme}://app` : context.publicUrl();
}

/** Mollie refuses a webhook that it cannot reach. Polls and the sweep then do its work. */
export function webhookOf(context: Context): { webhookUrl?: string } {
  const webhookUrl = context.publicUrl() + WEBHOOK_PATH;
  return !isLoopback(webhookUrl) || isLoopback(context.settings.MOLLIE_API_URL) ? { webhookUrl } : {};
}

export function returnUrl(context: Context, { billId, returnTo }: PayOrder): string {
  const base = appUrl(context, returnTo);
  return billId === undefined ? `${base}/account` : `${base}/account/bills/${billId}`;
}

export function requestFor(
  context: Context,
  order: PayOrder,
  { parts, amount, currency }: Debt,
  attempt: string,
): PaymentRequest {
  const named = parts.slice(0, BILLS_NAMED).map(({ number }) => number);
  const more = parts.length > BILLS_NAMED ? ` +${parts.length - BILLS_NAMED}` : '';
  return {
    amount: { currency, value: toDecimal(amount, currency) },
    // Bank statements cut this short, so the numbers come first.
    description: `${named.join(', ')}${more} ${context.operator.name}${parts.length === 1 ? ` ${parts[0].period}` : ''}`,
    redirectUrl: returnUrl(context, order),
    ...webhookOf(context),
    method: context.operator.payments.methods,
    locale: MOLLIE_LOCALES[order.language],
    ...(order.first && { ...order.first, sequenceType: 'first' }),
    metadata: { attempt, bill: parts[0].number },
  };
}
