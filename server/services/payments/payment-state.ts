import type { Standing } from '../../../src/utils/ledger/balance';
import { parseMinor } from '../../../src/utils/money';
import type { AttemptStatus } from '../../storage/payments/payments.tables';
import type { PaymentChanges, PaymentPart, PaymentRow } from '../../storage/payments/payments.queries';
import { after, HOUR, MINUTE } from '../../utils/durations';
import type { MolliePayment } from './mollie';

/** Well within both the hour for which Mollie remembers a key and its shortest expiry, of 15 minutes. */
export const ATTEMPT_LIFE_MS = 5 * MINUTE;
const FINAL: readonly AttemptStatus[] = ['paid', 'failed', 'canceled', 'expired'];

export function isLive(status: AttemptStatus): boolean {
  return status === 'starting' || status === 'open';
}

export function isFinal(status: AttemptStatus): boolean {
  return FINAL.includes(status);
}

/** What the operator has kept of it. */
export function netOf({ status, amount, refunded, chargedBack }: PaymentRow): number {
  return status === 'paid' ? Math.max(0, amount - refunded - chargedBack) : 0;
}

function asMollieHasIt(payment: PaymentRow, remote: MolliePayment, now: Date): PaymentChanges {
  const { currency, value } = remote.amount;
  const status = FINAL.find((each) => each === remote.status);
  // `pending`, `authorized` and any status that Mollie may add can all still end as paid.
  if (!status) {
    if (isFinal(payment.status)) return {};
    return {
      checkoutUrl: remote._links.checkout?.href ?? payment.checkoutUrl,
      isPending: payment.isDebit || remote.status !== 'open',
    };
  }
  const ended = { checkoutUrl: null, isPending: false, method: remote.method ?? null };
  const failureCode = payment.isDebit
    ? (remote.details?.bankReasonCode ?? remote.details?.failureReason ?? null)
    : null;
  if (status !== 'paid') return payment.status === 'paid' ? {} : { ...ended, status, failureCode };
  if (currency !== payment.currency || parseMinor(value, currency) !== payment.amount) {
    return { ...ended, status: 'failed', wrongAmount: `${currency} ${value}` };
  }
  return {
    ...ended,
    status,
    wrongAmount: null,
    paidAt: payment.paidAt ?? remote.paidAt ?? now,
  };
}

/** What must change in our record to match Mollie's, if anything. A payment that has ended never reopens. */
export function differences(
  payment: PaymentRow,
  remote: MolliePayment,
  now: Date,
): PaymentChanges | undefined {
  const wanted = { providerPaymentId: remote.id, ...asMollieHasIt(payment, remote, now) };
  const changed = Object.entries(wanted).filter(
    ([name, value]) => payment[name as keyof PaymentRow] !== value,
  );
  return changed.length > 0 ? Object.fromEntries(changed) : undefined;
}

/** When the sweep should next ask: most checkouts end within minutes, and a bank transfer after days. */
export function nextCheckOf(
  { status, createdAt, isDebit }: Pick<PaymentRow, 'status' | 'createdAt' | 'isDebit'>,
  now: Date,
): Date | null {
  if (isFinal(status)) return null;
  // A debit takes days, and a hundred thousand of them must not crowd out the checkouts.
  if (isDebit) return status === 'open' ? after(now, 12 * HOUR) : null;
  const age = now.getTime() - createdAt.getTime();
  return after(now, Math.min(Math.max(age / 4, MINUTE / 2), HOUR));
}

/** What a payment's bills still lack together, after credit; negative when they are in credit themselves. */
export function balanceOfBills(
  standings: ReadonlyMap<number, Standing>,
  parts: readonly PaymentPart[],
): number {
  return parts.reduce((sum, { billId }) => {
    const { balance = 0, covered = 0 } = standings.get(billId) ?? {};
    return sum + balance - covered;
  }, 0);
}
