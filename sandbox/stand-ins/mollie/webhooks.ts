import { setTimeout as sleep } from 'node:timers/promises';
import { isLoopback } from '../../../server/utils/loopback';
import type { StoredPayment } from './ledger';

const TIMEOUT_MS = 15_000;
const ATTEMPTS = 10;

/** What becomes of one webhook. `hold` keeps it until `release`; a delay lets others overtake it. */
export type WebhookFate = 'deliver' | 'drop' | 'hold' | { delayMs?: number; times?: number };

export class Webhooks {
  /** For every webhook from now on, or asked for each. */
  fate: WebhookFate | ((paymentId: string) => WebhookFate) = 'deliver';
  private held: StoredPayment[] = [];

  constructor(private readonly closed: AbortSignal) {}

  /** Resolves after the first attempt, unless that is delayed. */
  async announce(payment: StoredPayment): Promise<void> {
    const fate = typeof this.fate === 'function' ? this.fate(payment.id) : this.fate;
    if (fate === 'hold') this.held.push(payment);
    if (fate === 'hold' || fate === 'drop') return;
    const { delayMs, times = 1 } = fate === 'deliver' ? {} : fate;
    const deliver = (): Promise<unknown> =>
      Promise.all(Array.from({ length: times }, () => this.deliver(payment)));
    if (delayMs) this.later(delayMs, deliver);
    else await deliver();
  }

  /** Sends the held webhooks one after another. */
  async release(order: 'oldest-first' | 'newest-first' = 'oldest-first'): Promise<void> {
    const held = order === 'oldest-first' ? this.held : this.held.toReversed();
    this.held = [];
    for (const payment of held) await this.deliver(payment);
  }

  /** Like Mollie, tries ten times for a 200, though over minutes and not 26 hours. */
  private async deliver(payment: StoredPayment, attempt = 1): Promise<void> {
    if (!payment.webhookUrl || !isLoopback(payment.webhookUrl) || this.closed.aborted) return;
    const status = await fetch(payment.webhookUrl, {
      method: 'POST',
      body: new URLSearchParams({ id: payment.id }),
      redirect: 'manual',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    })
      .then(async (response) => response.body?.cancel().then(() => response.status) ?? response.status)
      .catch(() => undefined);
    if (status === 200 || attempt === ATTEMPTS) return;
    this.later(500 * 2 ** attempt, () => this.deliver(payment, attempt + 1));
  }

  private later(delayMs: number, work: () => Promise<unknown>): void {
    void sleep(delayMs, undefined, { ref: false }).then(work);
  }
}
