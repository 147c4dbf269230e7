import { randomBytes } from 'node:crypto';
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR, MINUTE } from '../../../server/utils/durations';
import { toDecimal, toMinor } from '../../../src/utils/money';

const EXPIRY_MS = 15 * MINUTE;
/** Mollie waits this long before it pays a refund out, so that it can be cancelled. */
const REFUND_WAIT_MS = 2 * HOUR;

/** A direct debit stays pending until a business day after its debit date. A card answers soon. */
const DEBIT_WAIT_MS = 60 * HOUR;
const CARD_WAIT_MS = 10 * MINUTE;

export interface Amount {
  currency: string;
  value: string;
}

export type Status = 'open' | 'pending' | 'authorized' | 'paid' | 'failed' | 'canceled' | 'expired';
export type ReversalKind = 'refunds' | 'chargebacks';

export type RefundStatus = 'queued' | 'pending' | 'processing' | 'refunded' | 'failed' | 'canceled';

export interface Reversal {
  id: string;
  paymentId: string;
  amount: Amount;
  createdAt: string;
  /** Of a refund. One without it is `refunded`. */
  status?: RefundStatus;
  description?: string | undefined;
  metadata?: unknown;
  idempotency?: { key: string; request: string } | undefined;
  /** Of a chargeback. */
  reversedAt?: string;
  reason?: { code: string; description: string };
}

export interface StoredPayment extends Record<ReversalKind, Reversal[]> {
  id: string;
  status: Status;
  amount: Amount;
  description: string;
  /** A recurring payment has none. */
  redirectUrl?: string | undefined;
  sequenceType?: 'oneoff' | 'first' | 'recurring' | undefined;
  customerId?: string | undefined;
  mandateId?: string | undefined;
  details?: { bankReasonCode: string } | { failureReason: string };
  webhookUrl?: string | undefined;
  methods: string[];
  /** The one that the customer chose at the checkout. */
  method?: string;
  locale?: string | undefined;
  metadata: unknown;
  createdAt: string;
  expiresAt: string;
  endedAt?: string;
  /** The Idempotency-Key that made it, and the request that came with that key. */
  idempotency?: { key: string; request: string } | undefined;
}

type NewPayment = Omit<StoredPayment, 'id' | 'status' | 'createdAt' | 'expiresAt' | ReversalKind>;

export function isLive({ status }: StoredPayment): boolean {
  return ['open', 'pending', 'authorized'].includes(status);
}

/** Of those that were not undone. */
export function totalOf(reversals: Reversal[], currency: string): Amount {
  const standing = reversals.filter(
    ({ status, reversedAt }) => !reversedAt && status !== 'failed' && status !== 'canceled',
  );
  const minor = standing.reduce((sum, { amount }) => sum + toMinor(amount.value, currency), 0);
  return { currency, value: toDecimal(minor, currency) };
}

export const newId = (prefix: string): string => `${prefix}_${randomBytes(8).toString('hex')}`;

/** Mollie's side of every payment. With a folder, each new state is appended to a file there. */
export class Ledger {
  private readonly payments = new Map<string, StoredPayment>();
  private readonly idsByKey = new Map<string, string>();
  private readonly file: string | undefined;

  constructor(
    folder: string | undefined,
    private readonly now: () => Date,
    private readonly announce: (payment: StoredPayment) => Promise<void>,
    /** Makes the mandate of a first payment, and gives its id. */
    private readonly mandateFor: (payment: StoredPayment) => string,
  ) {
    this.file = folder && join(folder, 'mollie.jsonl');
    if (!this.file || !existsSync(this.file)) return;
    const lines = readFileSync(this.file, 'utf8').split('\n').slice(0, -1);
    for (const line of lines) this.remember(JSON.parse(line) as StoredPayment);
  }

  /** Oldest first. */
  all(): StoredPayment[] {
    return [...this.payments.values()];
  }

  find(id: string): StoredPayment | undefined {
    return this.payments.get(id);
  }

  findByKey(key: string): StoredPayment | undefined {
    return this.find(this.idsByKey.get(key) ?? '');
  }

  create(details: NewPayment, status: Status = 'open'): StoredPayment {
    const now = this.now();
    return this.save({
      ...details,
      id: newId('tr'),
      status,
      createdAt: now.toISOString(),
      expiresAt: new Date(now.getTime() + EXPIRY_MS).toISOString(),
      refunds: [],
      chargebacks: [],
    });
  }

  update(id: string, changes: Partial<StoredPayment>): StoredPayment {
    return this.save({ ...this.get(id), ...changes });
  }

  /** Resolves once the webhook has been tried. Mollie sends none for `open` and `pending`. */
  async setStatus(id: string, status: Status): Promise<void> {
    const before = this.get(id);
    const givesMandate = status === 'paid' && before.sequenceType === 'first' && !before.mandateId;
    const mandateId = givesMandate ? this.mandateFor(before) : before.mandateId;
    const payment = this.update(id, { status, mandateId, endedAt: this.now().toISOString() });
    if (status !== 'open' && status !== 'pending') await this.announce(payment);
  }

  /** The payment stays `paid`. Without an amount, all of it goes back. Sends no webhook. */
  addReversal(kind: ReversalKind, id: string, details: Partial<Reversal>): Reversal {
    const payment = this.get(id);
    if (payment.status !== 'paid') throw new Error(`${id} is ${payment.status}, not paid`);
    const reversal = {
      id: newId(kind === 'refunds' ? 're' : 'chb'),
      paymentId: id,
      amount: payment.amount,
      createdAt: this.now().toISOString(),
      ...details,
    };
    this.update(id, { [kind]: [...payment[kind], reversal] });
    return reversal;
  }

  /** As from Mollie's dashboard or the customer's bank. Gives its id, once its webhook has been tried. */
  async reverse(
    kind: ReversalKind,
    id: string,
    value?: string,
    details: Partial<Reversal> = {},
  ): Promise<string> {
    const amount = { ...this.get(id).amount, ...(value && { value }) };
    const reversal = this.addReversal(kind, id, { amount, ...details });
    await this.announceReversal(reversal);
    return reversal.id;
  }

  async changeReversal(kind: ReversalKind, reversalId: string, changes: Partial<Reversal>): Promise<void> {
    const reversal = this.all()
      .flatMap((payment) => payment[kind])
      .find(({ id }) => id === reversalId);
    if (!reversal) throw new Error(`The Mollie stand-in has no ${reversalId}`);
    const changed = { ...reversal, ...changes };
    const all = this.get(reversal.paymentId)[kind].map((each) => (each === reversal ? changed : each));
    this.update(reversal.paymentId, { [kind]: all });
    await this.announceReversal(changed);
  }

  /** Expires checkouts and pays refunds out, when their time has come. */
  async passTime(): Promise<void> {
    const now = this.now();
    const overdue = this.all().filter(
      ({ status, expiresAt }) => status === 'open' && expiresAt <= now.toISOString(),
    );
    const waited = this.all()
      .flatMap(({ refunds }) => refunds)
      .filter(
        ({ status, createdAt }) =>
          status === 'pending' && Date.parse(createdAt) + REFUND_WAIT_MS <= now.getTime(),
      );
    const debited = this.all().filter(
      ({ status, sequenceType, createdAt, method }) =>
        status === 'pending' &&
        sequenceType === 'recurring' &&
        Date.parse(createdAt) + (method === 'directdebit' ? DEBIT_WAIT_MS : CARD_WAIT_MS) <= now.getTime(),
    );
    await Promise.all([
      ...debited.map(({ id }) => this.setStatus(id, 'paid')),
      ...overdue.map(({ id }) => this.setStatus(id, 'expired')),
      ...waited.map(({ id }) => this.changeReversal('refunds', id, { status: 'refunded' })),
    ]);
  }

  /** Mollie sends no webhook for a refund that waits or is cancelled, nor for a chargeback that is reversed. */
  private async announceReversal({ paymentId, status = 'refunded', reversedAt }: Reversal): Promise<void> {
    if (!reversedAt && ['processing', 'refunded', 'failed'].includes(status))
      await this.announce(this.get(paymentId));
  }

  private get(id: string): StoredPayment {
    const payment = this.find(id);
    if (!payment) throw new Error(`The Mollie stand-in has no payment ${id}`);
    return payment;
  }

  private remember(payment: StoredPayment): void {
    this.payments.set(payment.id, payment);
    if (payment.idempotency) this.idsByKey.set(payment.idempotency.key, payment.id);
  }

  private save(payment: StoredPayment): StoredPayment {
    if (this.file) appendFileSync(this.file, `${JSON.stringify(payment)}\n`);
    this.remember(payment);
    return payment;
  }
}
