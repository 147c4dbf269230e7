import type { Bill, BillStatus } from '../../../shared/contract/bills';
import type { Tone } from '../../../shared/ui/tone';

const TONES: Record<BillStatus, Tone> = {
  unpaid: 'neutral',
  processing: 'waiting',
  paid: 'good',
  overdue: 'bad',
};

/** `text` is a key. */
export function billLamp({ status, amount }: Bill): { tone: Tone; text: string } {
  return {
    tone: TONES[status],
    text: amount.startsWith('-') ? 'account.credit' : `account.status.${status}`,
  };
}
