import type { BillDetail } from '../../../shared/contract/bills';
import type { Payment } from '../../../shared/contract/payments';
import type { Tone } from '../../../shared/ui/tone';
import { openPaymentOf } from '../../../utils/checkouts';
import { DAY_MS } from '../../../utils/dates';

export interface BillNotice {
  tone: Tone;
  /** A key, whose parameters are this `amount` and the due `day`. */
  text: string;
  amount?: string | undefined;
  /** It is about how the latest attempt ended, and goes after a day. */
  isPassing?: true;
}

function notice(tone: Tone, name: string, amount?: string): BillNotice {
  return { tone, text: `bills.notice.${name}`, amount };
}

/** Undefined while it is being confirmed, which the console says in its own way. */
function noticeOfOpen({ checkout, checkoutUrl, amount }: Payment, isOwed: boolean): BillNotice | undefined {
  if (checkout === 'confirming') return undefined;
  if (!isOwed) return notice('waiting', 'paidMeanwhile', amount);
  return notice('waiting', checkoutUrl ? 'unfinished' : 'outdated', amount);
}

/** The one thing that the customer must know of a bill beyond its amount and status. */
export function billNotice(bill: BillDetail, now: number): BillNotice | undefined {
  const isOwed = Number(bill.owed) > 0;
  const open = openPaymentOf(bill);
  const [latest] = bill.payments;
  if (open) return noticeOfOpen(open, isOwed);
  if (latest?.underReview) return notice('bad', 'underReview');
  if (bill.void) return notice('neutral', 'void');
  if (bill.autopay === 'on-its-way') return notice('waiting', 'onItsWay');
  if (bill.collecting) return notice('neutral', 'collecting', bill.collecting);
  if (bill.overpaid && !bill.amount.startsWith('-')) return notice('neutral', 'overpaid', bill.overpaid);
  if (latest && now - Date.parse(latest.createdAt) <= DAY_MS) {
    if (latest.status !== 'paid' && isOwed && !latest.autopay)
      return { ...notice('neutral', latest.status), isPassing: true };
    if (latest.status === 'paid' && !isOwed && !latest.refunded)
      return { tone: 'good', text: 'bills.received' };
  }
  if (isOwed && bill.payments.some(({ chargedBack }) => chargedBack)) return notice('waiting', 'returned');
  if (isOwed && bill.debit === 'returned') return notice('waiting', 'debitReturned');
  return undefined;
}
