import { notePayments, selectPaymentsBy } from '../../storage/payments/payments.queries';
import { MINUTE } from '../../utils/durations';
import { busy } from '../../utils/refusal';
import type { Context } from '../plumbing/context';
import { spend, type Throttle } from '../plumbing/throttle';
import { MollieError } from './mollie';
import { settlePayment } from './settle';

export const WEBHOOK_PATH = '/v1/webhooks/mollie';
const WEBHOOKS: Throttle = { name: 'mollie-webhook', limit: 30, windowMs: MINUTE };

/**
 * Mollie's webhook is unsigned, so it is only a hint to go and ask. An unknown id costs no call: a
 * checkout is sent out only after its id is stored, and the sweep finds those whose id was lost.
 */
export async function hearWebhook(context: Context, providerId: string): Promise<void> {
  const [payment] = await selectPaymentsBy(context.db, 'providerPaymentId', [providerId]);
  if (!payment) return;
  await spend(context, WEBHOOKS, payment.id);
  try {
    await settlePayment(context, payment, providerId);
  } catch (error) {
    if (!(error instanceof MollieError)) throw error;
    await notePayments(context.db, [payment.id], { nextCheckAt: context.now() });
    throw busy(error);
  }
}
