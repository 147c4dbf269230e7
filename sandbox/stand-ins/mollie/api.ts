import { STATUS_CODES } from 'node:http';
import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { HOUR } from '../../../server/utils/durations';
import { isLive, totalOf, type Ledger, type ReversalKind, type StoredPayment } from './ledger';

const KEY_LIFE_MS = HOUR;
const WITHOUT_DECIMALS = ['JPY', 'ISK'];
const MAXIMUM_EUROS = 10_000;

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
    .refine(({ value }) => Number(value) > 0, 'The amount is lower than the minimum')
    .refine(
      ({ currency, value }) => currency !== 'EUR' || Number(value) <= MAXIMUM_EUROS,
      'The amount is higher than the maximum',
    ),
  description: z.string().min(1),
  redirectUrl: z.url(),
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

const inSeconds = (instant: string): string => instant.replace(/\.\d+Z$/, '+00:00');

/** The endpoints of Mollie's Payments, Refunds and Chargebacks APIs that the server uses. */
export class MollieApi {
  origin = '';

  constructor(
    private readonly ledger: Ledger,
    private readonly now: () => Date,
  ) {}

  checkoutUrl(id: string): string {
    return `${this.origin}/checkout/${id}`;
  }

  create(body: unknown, key: string | undefined): Reply {
    const earlier = key ? this.ledger.findByKey(key) : undefined;
    if (earlier?.idempotency && this.now().getTime() - Date.parse(earlier.createdAt) < KEY_LIFE_MS) {
      if (!isDeepStrictEqual(JSON.parse(earlier.idempotency.request), body)) {
        return failure(400, 'This Idempotency-Key was used with other parameters.');
      }
      // A replay is the first reply again, however the payment has moved on since.
      const first = this.present({ ...earlier, status: 'open' });
      return { status: 201, body: first, headers: { 'idempotent-replayed': 'true' } };
    }
    const { data, error } = CreateRequest.safeParse(body);
    if (error) return invalid(error);
    const { method = ['creditcard'], metadata = null, description, ...rest } = data;
    const payment = this.ledger.create({
      ...rest,
      description: description.slice(0, 255),
      methods: [method].flat(),
      metadata,
      idempotency: key ? { key, request: JSON.stringify(body) } : undefined,
    });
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
    const { data, error } = CreateRequest.pick({ redirectUrl: true }).safeParse(body);
    if (error) return invalid(error);
    if (!isLive(payment)) return failure(422, 'The payment is finalized.', 'redirectUrl');
    return { status: 200, body: this.present(this.ledger.update(id, data)) };
  }

  list(name: 'payments' | ReversalKind, query: { from?: string; limit?: string }): Reply {
    const payments = this.ledger.all().toReversed();
    const all =
      name === 'payments'
        ? payments
        : payments
            .flatMap((payment) => payment[name])
            .sort((one, other) => other.createdAt.localeCompare(one.createdAt));
    const limit = Number(query.limit ?? 50);
    if (!(limit >= 1 && limit <= 250)) return failure(400, 'The limit must be from 1 to 250.', 'limit');
    const start = query.from ? all.findIndex(({ id }) => id === query.from) : 0;
    if (start < 0) return failure(400, 'Invalid cursor value', 'from');
    const items = all
      .slice(start, start + limit)
      .map((item) =>
        'status' in item
          ? this.present(item)
          : { ...item, resource: name.slice(0, -1), createdAt: inSeconds(item.createdAt) },
      );
    const following = all[start + limit];
    const next = following
      ? {
          href: `${this.origin}/v2/${name}?from=${following.id}&limit=${limit}`,
          type: 'application/hal+json',
        }
      : null;
    return { status: 200, body: { count: items.length, _embedded: { [name]: items }, _links: { next } } };
  }

  private present(payment: StoredPayment): object {
    const { id, status, amount, description, redirectUrl, webhookUrl, locale, metadata } = payment;
    const chosen = status === 'paid' || payment.methods.length === 1;
    return {
      ...{ resource: 'payment', mode: 'test', sequenceType: 'oneoff' },
      ...{ id, status, amount, description, redirectUrl, webhookUrl, locale, metadata },
      method: chosen ? payment.methods[0] : null,
      createdAt: inSeconds(payment.createdAt),
      ...(isLive(payment)
        ? { expiresAt: inSeconds(payment.expiresAt), isCancelable: false }
        : { [`${status}At`]: inSeconds(payment.endedAt ?? payment.createdAt) }),
      ...(status === 'paid' && { amountRefunded: totalOf(payment.refunds, amount.currency) }),
      ...(status === 'paid' &&
        payment.chargebacks.length > 0 && {
          amountChargedBack: totalOf(payment.chargebacks, amount.currency),
        }),
      _links: {
        self: { href: `${this.origin}/v2/payments/${id}`, type: 'application/hal+json' },
        ...(status === 'open' && { checkout: { href: this.checkoutUrl(id), type: 'text/html' } }),
      },
    };
  }
}
