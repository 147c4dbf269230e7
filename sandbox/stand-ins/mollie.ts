import { setTimeout as sleep } from 'node:timers/promises';
import formbody from '@fastify/formbody';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { failure, MollieApi, type Reply } from './mollie/api';
import { checkoutPage, OUTCOMES } from './mollie/checkout-page';
import { Customers } from './mollie/customers';
import { Ledger, type RefundStatus, type Status, type StoredPayment } from './mollie/ledger';
import { Webhooks } from './mollie/webhooks';
import type { StandIn, StandInOptions } from './stand-in';

const API_KEY = 'test_standInKeyThatOpensNothingReal';

export type Operation = 'create' | 'get' | 'update' | 'list' | 'refund' | 'customer' | 'mandate' | 'revoke';

export interface Fault {
  /** A status, no answer at all, or a dropped connection. Without it, the true answer. */
  answer?: number | 'hang' | 'reset';
  /** The request takes effect first, as when only its answer is lost. */
  afterEffect?: boolean;
  /** Holds the answer back, for milliseconds or until the promise resolves. */
  wait?: number | Promise<unknown>;
}

export interface Mollie extends StandIn {
  /** Oldest first. */
  payments(): StoredPayment[];
  /** Each of these resolves once its webhook, if Mollie sends one, has been tried. */
  setStatus(id: string, status: Status): Promise<void>;
  /** These two give the id of what they made. */
  refund(id: string, value?: string, status?: RefundStatus): Promise<string>;
  chargeBack(id: string, value?: string, reasonCode?: string): Promise<string>;
  /** Fails a recurring payment with a bank's code, such as AM04, or a card's, such as card_expired. */
  failDebit(id: string, code: string): Promise<void>;
  /** Expires checkouts and ends debits now, where the clock has jumped. */
  passTime(): Promise<void>;
  readonly customers: Customers;
  setRefundStatus(refundId: string, status: RefundStatus): Promise<void>;
  reverseChargeback(chargebackId: string): Promise<void>;
  /** Changes a payment as Mollie never should, and tells nobody. */
  tamper(id: string, changes: Partial<StoredPayment>): void;
  readonly webhooks: Webhooks;
  /** Asked about every API request. */
  fault: (operation: Operation) => Fault | undefined;
  /** Strikes the next request of this kind, before `fault` is asked. */
  failNext(operation: Operation, fault: Fault): void;
  readonly calls: Record<Operation, number>;
  /** Ends all faults. */
  heal(): void;
}

type IdRequest = FastifyRequest<{
  Params: { id: string };
  Querystring: { from?: string; limit?: string; declined?: string };
  Body: { status?: string; method?: string } | undefined;
}>;

function addCheckout(app: FastifyInstance, ledger: Ledger): void {
  app.get('/checkout/:id', (request: IdRequest, reply) => {
    const payment = ledger.find(request.params.id);
    return payment
      ? reply
          .type('text/html; charset=utf-8')
          .send(checkoutPage(payment, request.query.declined !== undefined))
      : reply.callNotFound();
  });
  app.post('/checkout/:id', async (request: IdRequest, reply) => {
    const payment = ledger.find(request.params.id);
    if (!payment) return reply.callNotFound();
    if (payment.status === 'open') {
      const status = request.body?.status ?? '';
      if (!Object.hasOwn(OUTCOMES, status)) {
        return reply.code(422).send(`status must be one of ${Object.keys(OUTCOMES).join(', ')}`);
      }
      // With several methods on offer, a failed attempt leads back to them, and the payment stays open.
      if (status === 'declined' && payment.methods.length > 1)
        return reply.redirect(`/checkout/${payment.id}?declined`, 303);
      const method = payment.methods.find((each) => each === request.body?.method);
      if (method && status === 'paid') ledger.update(payment.id, { method });
      // The customer's return races the webhook, as it does at Mollie.
      void ledger.setStatus(payment.id, status === 'declined' ? 'failed' : (status as Status));
    }
    return reply.redirect(payment.redirectUrl ?? `/checkout/${payment.id}`, 303);
  });
}

function addApi(app: FastifyInstance, api: MollieApi, faultFor: (operation: Operation) => Fault): void {
  const keysInFlight = new Set<string>();

  async function serve(
    operation: Operation,
    request: FastifyRequest,
    reply: FastifyReply,
    act: () => Reply,
  ): Promise<void> {
    const send = ({ status, body, headers }: Reply): void =>
      void reply
        .code(status)
        .headers({ ...headers })
        .type('application/hal+json')
        .send(JSON.stringify(body));
    if (request.headers.authorization !== `Bearer ${API_KEY}`) {
      return send(failure(401, 'Missing authentication, or failed to authenticate'));
    }
    const key = request.method === 'POST' ? keyOf(request) : undefined;
    if (key && keysInFlight.has(key))
      return send(failure(409, 'A request with this key is still being processed.'));

    const { answer, afterEffect, wait } = faultFor(operation);
    const result = answer === undefined || afterEffect ? act() : undefined;
    if (key) keysInFlight.add(key);
    await (typeof wait === 'number' ? sleep(wait, undefined, { ref: false }) : wait);
    if (key) keysInFlight.delete(key);

    if (typeof answer === 'number') send(failure(answer, 'The stand-in was told to fail.'));
    else if (answer === undefined && result) send(result);
    else reply.hijack();
    if (answer === 'reset') request.socket.destroy();
  }
  const keyOf = (request: FastifyRequest): string | undefined =>
    request.headers['idempotency-key']?.toString();

  app.post('/v2/payments', (request, reply) =>
    serve('create', request, reply, () => api.create(request.body, keyOf(request))),
  );
  app.get('/v2/payments/:id', (request: IdRequest, reply) =>
    serve('get', request, reply, () => api.get(request.params.id)),
  );
  app.patch('/v2/payments/:id', (request: IdRequest, reply) =>
    serve('update', request, reply, () => api.update(request.params.id, request.body)),
  );
  app.post('/v2/payments/:id/refunds', (request: IdRequest, reply) =>
    serve('refund', request, reply, () => api.refund(request.params.id, request.body, keyOf(request))),
  );
  app.post('/v2/customers', (request, reply) =>
    serve('customer', request, reply, () => api.createCustomer()),
  );
  app.route<{ Params: { customerId: string; id: string } }>({
    method: ['GET', 'DELETE'],
    url: '/v2/customers/:customerId/mandates/:id',
    handler(request, reply) {
      const { customerId, id } = request.params;
      const isRevoking = request.method === 'DELETE';
      return serve(isRevoking ? 'revoke' : 'mandate', request, reply, () =>
        api.mandate(customerId, id, isRevoking ? 'revoke' : 'get'),
      );
    },
  });
  for (const name of ['refunds', 'chargebacks'] as const) {
    app.get(`/v2/payments/:id/${name}`, (request: IdRequest, reply) =>
      serve('list', request, reply, () => api.list(name, request.query, request.params.id)),
    );
  }
  for (const name of ['payments', 'refunds', 'chargebacks'] as const) {
    app.get<{ Querystring: { from?: string; limit?: string } }>(`/v2/${name}`, (request, reply) =>
      serve('list', request, reply, () => api.list(name, request.query)),
    );
  }
}

/** Mollie's API, checkout and webhooks, after its documentation. Unlike Mollie, it calls webhooks on loopback. */
export async function startMollie({
  now,
  dataDir,
}: Pick<StandInOptions, 'now' | 'dataDir'>): Promise<Mollie> {
  const closed = new AbortController();
  const webhooks = new Webhooks(closed.signal);
  const customers = new Customers(dataDir, now);
  const ledger = new Ledger(
    dataDir,
    now,
    (payment) => webhooks.announce(payment),
    (payment) => customers.addMandate(payment),
  );
  const api = new MollieApi(ledger, customers, now);
  let queued: { operation: Operation; fault: Fault }[] = [];

  const app = Fastify({ forceCloseConnections: true });
  await app.register(formbody);
  addCheckout(app, ledger);
  addApi(app, api, (operation) => {
    mollie.calls[operation]++;
    const next = queued.find((each) => each.operation === operation);
    queued = queued.filter((each) => each !== next);
    return next?.fault ?? mollie.fault(operation) ?? {};
  });
  api.origin = await app.listen({ host: '127.0.0.1', port: 0 });
  const expiry = setInterval(() => void ledger.passTime(), 1000).unref();

  const mollie: Mollie = {
    settings: { MOLLIE_API_KEY: API_KEY, MOLLIE_API_URL: api.origin },
    payments: () => ledger.all(),
    setStatus: (id, status) => ledger.setStatus(id, status),
    refund: (id, value, status = 'refunded') => ledger.reverse('refunds', id, value, { status }),
    setRefundStatus: (id, status) => ledger.changeReversal('refunds', id, { status }),
    reverseChargeback: (id) => ledger.changeReversal('chargebacks', id, { reversedAt: now().toISOString() }),
    chargeBack: (id, value, code) =>
      ledger.reverse(
        'chargebacks',
        id,
        value,
        code ? { reason: { code, description: `Returned with ${code}` } } : {},
      ),
    failDebit(id, code) {
      const isBank = ledger.find(id)?.method === 'directdebit';
      ledger.update(id, { details: isBank ? { bankReasonCode: code } : { failureReason: code } });
      return ledger.setStatus(id, 'failed');
    },
    passTime: () => ledger.passTime(),
    customers,
    tamper: (id, changes) => void ledger.update(id, changes),
    webhooks,
    fault: () => undefined,
    failNext: (operation, fault) => void queued.push({ operation, fault }),
    calls: { create: 0, get: 0, update: 0, list: 0, refund: 0, customer: 0, mandate: 0, revoke: 0 },
    heal() {
      queued = [];
      mollie.fault = () => undefined;
      webhooks.fate = 'deliver';
    },
    async close() {
      closed.abort();
      clearInterval(expiry);
      await app.close();
    },
  };
  return mollie;
}
