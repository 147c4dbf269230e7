import type { Language } from '../../../src/shared/contract/common';
import type { NewPayment } from '../../../src/shared/contract/payments';
import type { Balance, Standing } from '../../../src/utils/ledger/balance';
import { parseMinor, toDecimal } from '../../../src/utils/money';
import type { PaymentWithParts } from '../../storage/payments/payments.queries';
import type { CheckoutRequest } from '../../storage/payments/payments.tables';
import { isLoopback } from '../../utils/loopback';
import { Refusal } from '../../utils/refusal';
import type { Books } from '../ledger/ledger';
import type { Context } from '../plumbing/context';
import * as refuse from './checkout-refusals';
import { WEBHOOK_PATH } from './webhook';

const MOLLIE_LOCALES: Record<Language, string> = { en: 'en_US', de: 'de_DE' };
const BILLS_NAMED = 3;

export interface PayOrder extends NewPayment {
  accountId: number;
  /** Without it, all that is due. */
  billId?: number | undefined;
  currency?: string | undefined;
  language: Language;
}

export interface Debt extends Pick<PaymentWithParts, 'parts'> {
  amount: number;
  currency: string;
}

function balanceToPay({ balances }: Books, { currency, amount = '' }: PayOrder): Balance | undefined {
  const owing = balances.filter((each) => each.due > 0 && each.currency === (currency ?? each.currency));
  if (owing.length <= 1) return owing[0];
  const [meant, ...others] = owing.filter((each) => parseMinor(amount, each.currency) === each.due);
  if (meant && others.length === 0) return meant;
  throw new Refusal('invalid', 'currency-needed', 'Bills are due in several currencies. Name one.', {
    field: 'currency',
  });
}

/** What the order would pay now. The customer's own figure never sets it. */
export function debtOf(books: Books, order: PayOrder): Debt {
  const { billId } = order;
  const standings =
    billId === undefined ? (balanceToPay(books, order)?.bills ?? []) : [books.standings.get(billId)];
  const owing = standings.filter((each): each is Standing => each !== undefined && each.owed > 0);
  const [first, ...others] = owing.map(({ bill: { id, number, period }, owed }) => ({
    billId: id,
    number,
    period,
    amount: owed,
  }));
  if (!first || !owing[0]) throw billId === undefined ? refuse.nothingDue() : refuse.nothingOwed();
  return {
    parts: [first, ...others],
    amount: owing.reduce((sum, { owed }) => sum + owed, 0),
    currency: owing[0].bill.currency,
  };
}

export function requireShownAmount({ amount: shown }: PayOrder, { amount, currency }: Debt): void {
  if (shown !== undefined && parseMinor(shown, currency) !== amount)
    throw refuse.amountChanged(toDecimal(amount, currency));
}

export function returnUrl(context: Context, { billId, returnTo }: PayOrder): string {
  const base = returnTo === 'app' ? `${context.operator.app.urlScheme}://app` : context.publicUrl();
  return billId === undefined ? `${base}/account` : `${base}/account/bills/${billId}`;
}

export function requestFor(
  context: Context,
  order: PayOrder,
  { parts, amount, currency }: Debt,
  attempt: string,
): CheckoutRequest {
  const webhookUrl = context.publicUrl() + WEBHOOK_PATH;
  // Mollie refuses a webhook that it cannot reach. Polls and the sweep then do its work.
  const reachable = !isLoopback(webhookUrl) || isLoopback(context.settings.MOLLIE_API_URL);
  const named = parts.slice(0, BILLS_NAMED).map(({ number }) => number);
  const more = parts.length > BILLS_NAMED ? ` +${parts.length - BILLS_NAMED}` : '';
  return {
    amount: { currency, value: toDecimal(amount, currency) },
    // Bank statements cut this short, so the numbers come first.
    description: `${named.join(', ')}${more} ${context.operator.name}${parts.length === 1 ? ` ${parts[0].period}` : ''}`,
    redirectUrl: returnUrl(context, order),
    ...(reachable && { webhookUrl }),
    method: context.operator.payments.methods,
    locale: MOLLIE_LOCALES[order.language],
    metadata: { attempt, bill: parts[0].number },
  };
}
