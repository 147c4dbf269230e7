import type { Bill, BillStatus } from '../../../shared/contract/bills';
import type { Tone } from '../../../shared/ui/tone';

const TONES: Record<BillStatus, Tone> = {
  unpaid: 'neutral',
  processing: 'waiting',
  paid: 'good',
  overdue: 'bad',
};

/** `text` is a key. */
export function billLamp(bill: Bill): { tone: Tone; text: string } {
  if (bill.void) return { tone: 'neutral', text: 'account.void' };
  if (bill.amount.startsWith('-')) return { tone: 'good', text: 'account.credit' };
  if (bill.autopay) return { tone: TONES[bill.status], text: 'account.autopay.lamp' };
  if (bill.collecting) return { tone: 'neutral', text: 'account.byDebit' };
  const status = bill.overdue ? 'overdue' : bill.status;
  return { tone: TONES[status], text: `account.status.${status}` };
}
