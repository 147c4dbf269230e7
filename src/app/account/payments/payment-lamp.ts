import type { Payment } from '../../../shared/contract/payments';
import type { Tone } from '../../../shared/ui/tone';

/** `text` is a key. */
export function paymentLamp(payment: Payment): { tone: Tone; text: string } {
  const { status, amount, refunded, chargedBack, underReview } = payment;
  if (underReview) return { tone: 'waiting', text: 'bills.payment.underReview' };
  if (chargedBack) return { tone: 'bad', text: 'bills.payment.chargedBack' };
  if (refunded) {
    return {
      tone: 'neutral',
      text: refunded === amount ? 'bills.payment.refunded' : 'bills.payment.partlyRefunded',
    };
  }
  const tone = (
    { open: 'waiting', paid: 'good', failed: 'bad', canceled: 'neutral', expired: 'neutral' } as const
  )[status];
  return { tone, text: `bills.payment.${status}` };
}
