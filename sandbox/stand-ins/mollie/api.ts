import { STATUS_CODES } from 'node:http';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { HOUR } from '../../../server/utils/durations';
import { CARD_LIKE, type Customers, type StoredMandate } from './customers';
import { isLive, type Ledger, type ReversalKind, type StoredPayment } from './ledger';
import {
  DOCUMENTATION,
  inSeconds,
  link,
  presentMandate,
  presentPayment,
  presentReversal,
  remainingOf,
} from './resources';

const KEY_LIFE_MS = HOUR;
const WITHOUT_DECIMALS = ['JPY', 'ISK'];
const MAXIMUM_EUROS = 10_000;
const MAXIMUM_DEBIT_EUROS = 1000;

export interface Reply {
  status: number;
  body: object;
  headers?: Record<string, string>;
}

export function failure(status: number, detail: string, field?: string): Reply {
  const documentation = { href: 'https://docs.mollie.com/overview/handling-errors', type: 'text/html' };
  return { status, body: { status, title: STATUS_CODES[status], detail, field, _links: { documentation } } };
}

const CreateRequest = z.strictObject({
  amount: z
    .strictObject({ currency: z.string().regex(/^[A-Z]{3}$/), value: z.string() })
    .refine(
      ({ currency, value }) => (WITHOUT_DECIMALS.includes(currency) ? /^\d+$/ : /^\d+\.\d\d$/).test(value),
      "The amount does not have its currency's decimals",
    )
    .refine(
      ({ currency, value }) => currency !== 'EUR' || Number(value) <= MAXIMUM_EUROS,
      'The amount is higher than the maximum',
    ),
  description: z.string().min(1),
  redirectUrl: z.url().optional(),
  sequenceType: z.enum(['oneoff', 'first', 'recurring']).optional(),
  customerId: z.string().optional(),
  mandateId: z.string().optional(),
  webhookUrl: z.url({ protocol: /^https?$/ }).optional(),
  method: z.union([z.string(), z.array(z.string())]).optional(),
  locale: z
    .string()
    .regex(/^[a-z]{2}_[A-Z]{2}$/)
    .optional(),
  metadata: z
    .unknown()
    .refine((data) => JSON.stringify(data ?? null).length <= 1024, 'The metadata is too large')
    .optional(),
});

function invalid({ issues: [issue] }: z.ZodError): Reply {
  return failure(422, issue?.message ?? 'Invalid request', issue?.path.join('.'));
}

const RefundRequest = CreateRequest.pick({ amount: true, metadata: true }).extend({
  description: z.string().max(255).optional(),
});

/** A replay is the first reply again, however things have moved on since. */
function replay({ request }: { request: string }, body: unknown, first: object): Reply {
  if (!isDeepStrictEqual(JSON.parse(request), body))
    return failure(400, 'This Idempotency-Key was used with other parameters.');
  return { status: 201, body: first, headers: { 'idempotent-replayed': 'true' } };
}

/** The endpoints of Mollie's Payments, Refunds and Chargebacks APIs that the server uses. */
export class MollieApi {
  origin = '';

  constructor(
    private readonly ledger: Ledger,
    private readonly customers: Customers,
    private readonly now: () => Date,
  ) {}

  create(body: unknown, key: string | undefined): Reply {
    const earlier = key ? this.ledger.findByKey(key) : undefined;
    if (earlier?.idempotency && this.now().getTime() - Date.parse(earlier.createdAt) < KEY_LIFE_MS) {
      return replay(
        earlier.idempotency,
        body,
        this.present({ ...earlier, status: earlier.sequenceType === 'recurring' ? 'pending' : 'open' }),
      );
    }
    const { data, error } = CreateRequest.safeParse(body);
    if (error) return invalid(error);
    const { method = ['creditcard'], metadata = null, description, ...rest } = data;
    const mandate = this.customers.findMandate(rest.customerId, rest.mandateId);
    const refusal = this.refusalOf(data, [method].flat(), mandate);
    if (refusal) return refusal;
    const isRecurring = rest.sequenceType === 'recurring';
    const payment = this.ledger.create(
      {
        ...rest,
        ...(isRecurring && mandate && { method: mandate.method }),
        description: description.slice(0, 255),
        methods: [method].flat(),
        metadata,
        idempotency: key ? { key, request: JSON.stringify(body) } : undefined,
      },
      isRecurring ? 'pending' : 'open',
    );
    return { status: 201, body: this.present(payment) };
  }

  get(id: string): Reply {
    const payment = this.ledger.find(id);
    return payment
      ? { status: 200, body: this.present(payment) }
      : failure(404, `No payment exists with token ${id}.`);
  }

  update(id: string, body: unknown): Reply {
    const payment = this.ledger.find(id);
    if (!payment) return this.get(id);
    const { data, error } = z.strictObject({ redirectUrl: z.url() }).safeParse(body);
    if (error) return invalid(error);
    if (!isLive(payment)) return failure(422, 'The payment is finalized.', 'redirectUrl');
    return { status: 200, body: this.present(this.ledger.update(id, data)) };
  }

  refund(id: string, body: unknown, key: string | undefined): Reply {
    const payment = this.ledger.find(id);
    if (!payment) return this.get(id);
    const recent = payment.refunds.filter(
      ({ createdAt }) => this.now().getTime() - Date.parse(createdAt) < KEY_LIFE_MS,
    );
    const earlier = recent.find(({ idempotency }) => key !== undefined && idempotency?.key === key);
    if (earlier?.idempotency)
      return replay(
        earlier.idempotency,
        body,
        presentReversal(this.origin, 'refunds', { ...earlier, status: 'pending' }),
      );
    const { data, error } = RefundRequest.safeParse(body);
    if (error) return invalid(error);
    const { currency, value } = data.amount;
    if (payment.status !== 'paid')
      return failure(422, `The payment is ${payment.status}, and cannot be refunded.`);
    if (
      currency !== payment.amount.currency ||
      Number(value) === 0 ||
      Number(value) > Number(remainingOf(payment).value)
    ) {
      return failure(422, 'The specified amount cannot be refunded.', 'amount.value');
    }
    if (recent.some((each) => each.amount.value === value))
      return failure(409, 'A duplicate refund has been detected.');
    const idempotency = key ? { key, request: JSON.stringify(body) } : undefined;
    const refund = this.ledger.addReversal('refunds', id, { ...data, status: 'pending', idempotency });
    return { status: 201, body: presentReversal(this.origin, 'refunds', refund) };
  }

  createCustomer(): Reply {
    const id = this.customers.create();
    const _links = { self: link(`${this.origin}/v2/customers/${id}`), documentation: DOCUMENTATION };
    const createdAt = inSeconds(this.now().toISOString());
    const blank = { name: null, email: null, locale: null, metadata: null };
    return { status: 201, body: { resource: 'customer', mode: 'test', id, ...blank, createdAt, _links } };
  }

  mandate(customerId: string, id: string, action: 'get' | 'revoke'): Reply {
    const mandate = this.customers.findMandate(customerId, id);
    if (!mandate) return failure(404, `No mandate exists with token ${id}.`);
    if (mandate.status === 'revoked') return failure(410, 'The mandate is no longer available.');
    if (action === 'get') return { status: 200, body: presentMandate(this.origin, mandate) };
    this.customers.changeMandate(id, { status: 'revoked' });
    return { status: 204, body: {} };
  }

  /** With `paymentId`, that payment's refunds or chargebacks. */
  list(name: 'payments' | ReversalKind, query: { from?: string; limit?: string }, paymentId?: string): Reply {
    const own = paymentId === undefined ? undefined : this.ledger.find(paymentId);
    if (paymentId !== undefined && !own) return this.get(paymentId);
    const payments = own ? [own] : this.ledger.all();
    const all: { id: string; present: () => object }[] =
      name === 'payments'
        ? payments.map((payment) => ({ id: payment.id, present: () => this.present(payment) }))
        : payments
            .flatMap((payment) => payment[name])
            .sort((one, other) => one.createdAt.localeCompare(other.createdAt))
            .map((reversal) => ({
              id: reversal.id,
              present: () => presentReversal(this.origin, name, reversal),
            }));
    all.reverse();
    const limit = Number(query.limit ?? 50);
    if (!(limit >= 1 && limit <= 250)) return failure(400, 'The limit must be from 1 to 250.', 'limit');
    const start = query.from ? all.findIndex(({ id }) => id === query.from) : 0;
    if (start < 0) return failure(400, 'Invalid cursor value', 'from');
    const items = all.slice(start, start + limit).map(({ present }) => present());
    const address = `${this.origin}/v2${own ? `/payments/${own.id}` : ''}/${name}`;
    const pageAt = (index: number): object | null =>
      all[index] ? link(`${address}?from=${all[index].id}&limit=${limit}`) : null;
    const previous = start > 0 ? pageAt(Math.max(0, start - limit)) : null;
    const _links = {
      self: link(address),
      previous,
      next: pageAt(start + limit),
      documentation: DOCUMENTATION,
    };
    return { status: 200, body: { count: items.length, _embedded: { [name]: items }, _links } };
  }

  private refusalOf(
    { amount, sequenceType = 'oneoff', customerId, redirectUrl }: z.infer<typeof CreateRequest>,
    methods: string[],
    mandate: StoredMandate | undefined,
  ): Reply | undefined {
    const mayBeZero = sequenceType === 'first' && methods.every((each) => CARD_LIKE.includes(each));
    if (Number(amount.value) === 0 && !mayBeZero)
      return failure(422, 'The amount is lower than the minimum', 'amount');
    if (sequenceType !== 'oneoff' && !this.customers.has(customerId))
      return failure(422, 'The customer id is invalid', 'customerId');
    if (sequenceType !== 'recurring')
      return redirectUrl ? undefined : failure(422, 'The redirect URL is missing', 'redirectUrl');
    if (mandate?.status !== 'valid')
      return failure(422, 'No suitable mandates found for customer', 'customerId');
    const isTooMuch = amount.currency !== 'EUR' || Number(amount.value) > MAXIMUM_DEBIT_EUROS;
    return mandate.method === 'directdebit' && isTooMuch
      ? failure(422, 'The amount is higher than the maximum', 'amount')
      : undefined;
  }

  private present(payment: StoredPayment): object {
    return presentPayment(this.origin, payment);
  }
}
