import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { newId, type StoredPayment } from './ledger';

/** These give a mandate of their own kind, and allow a first payment of nothing. Others give `directdebit`. */
export const CARD_LIKE = ['creditcard', 'paypal'];

export interface StoredMandate {
  id: string;
  customerId: string;
  /** The API never shows `revoked`, but answers 410. */
  status: 'pending' | 'valid' | 'invalid' | 'revoked';
  method: string;
  details: Record<string, string>;
  createdAt: string;
}

function detailsOf(method: string, now: Date): Record<string, string> {
  if (method === 'paypal') return { consumerName: 'Test Person', consumerAccount: 'payer@example.test' };
  if (method === 'directdebit')
    return { consumerName: 'Test Person', consumerAccount: 'NL55INGB0000000000', consumerBic: 'INGBNL2A' };
  const cardExpiryDate = `${now.getUTCFullYear() + 3}-12-31`;
  return { cardHolder: 'Test Person', cardNumber: '4242', cardLabel: 'Visa', cardExpiryDate };
}

/** Mollie's customers and their mandates. With a folder, each new state is appended to a file there. */
export class Customers {
  /** A mandate stays `pending` after its first payment while Mollie waits for the IBAN. */
  newMandateStatus: 'pending' | 'valid' = 'valid';
  private readonly records = new Map<string, StoredMandate | { id: string }>();
  private readonly file: string | undefined;

  constructor(
    folder: string | undefined,
    private readonly now: () => Date,
  ) {
    this.file = folder && join(folder, 'mollie-customers.jsonl');
    if (!this.file || !existsSync(this.file)) return;
    for (const line of readFileSync(this.file, 'utf8').split('\n').slice(0, -1)) {
      const record = JSON.parse(line) as { id: string };
      this.records.set(record.id, record);
    }
  }

  create(): string {
    return this.save({ id: newId('cst') });
  }

  has(customerId: string | undefined): boolean {
    return this.records.has(customerId ?? '');
  }

  addMandate({
    customerId = '',
    method: chosen,
    methods,
  }: Pick<StoredPayment, 'customerId' | 'method' | 'methods'>): string {
    const method = CARD_LIKE.find((each) => each === (chosen ?? methods[0])) ?? 'directdebit';
    const now = this.now();
    const mandate = { id: newId('mdt'), customerId, method, details: detailsOf(method, now) };
    return this.save({ ...mandate, status: this.newMandateStatus, createdAt: now.toISOString() });
  }

  mandate(id: string | undefined): StoredMandate | undefined {
    const record = this.records.get(id ?? '');
    return record && 'customerId' in record ? record : undefined;
  }

  findMandate(customerId: string | undefined, id: string | undefined): StoredMandate | undefined {
    const mandate = this.mandate(id);
    return mandate?.customerId === customerId ? mandate : undefined;
  }

  /** As at Mollie, no webhook tells of it. */
  changeMandate(id: string, changes: Partial<StoredMandate>): void {
    const mandate = this.mandate(id);
    if (!mandate) throw new Error(`The Mollie stand-in has no mandate ${id}`);
    this.save({ ...mandate, ...changes });
  }

  private save(record: StoredMandate | { id: string }): string {
    if (this.file) appendFileSync(this.file, `${JSON.stringify(record)}\n`);
    this.records.set(record.id, record);
    return record.id;
  }
}
