import { z } from 'zod';
import type { PaymentRequest } from '../../storage/payments/payments.tables';
import { SECOND } from '../../utils/durations';
import { notConfigured } from '../../utils/refusal';
import { perServer, type Context } from '../plumbing/context';

const TIMEOUT_MS = 8 * SECOND;
const PAGE_SIZE = 250;
const DEFAULT_PAUSE_SECONDS = 5;
const MAX_PAUSE_SECONDS = 60;

const Amount = z.object({ currency: z.string(), value: z.string() });
const Link = z.object({ href: z.url({ protocol: /^https?$/ }) }).nullish();

const MolliePayment = z.object({
  id: z.string(),
  status: z.string(),
  createdAt: z.coerce.date(),
  paidAt: z.coerce.date().nullish(),
  amount: Amount,
  amountRefunded: Amount.nullish(),
  amountChargedBack: Amount.nullish(),
  method: z.string().nullish(),
  // Other systems on the same Mollie profile may put anything here.
  metadata: z
    .object({
      attempt: z.uuid(),
      bill: z.string(),
      due: z.iso.date().optional(),
      retry: z.boolean().optional(),
    })
    .optional()
    .catch(undefined),
  mandateId: z.string().nullish(),
  details: z
    .object({ bankReasonCode: z.string().nullish(), failureReason: z.string().nullish() })
    .nullish()
    .catch(null),
  _links: z.object({ checkout: Link, refunds: Link, chargebacks: Link }),
});
export type MolliePayment = z.infer<typeof MolliePayment>;

/** A refund, which has a `status`, or a chargeback, which may have `reversedAt` and a `reason`. */
const MollieReversal = z.object({
  id: z.string(),
  paymentId: z.string(),
  amount: Amount,
  createdAt: z.coerce.date(),
  status: z.string().optional(),
  description: z.string().nullish(),
  metadata: z.object({ attempt: z.uuid() }).optional().catch(undefined),
  reversedAt: z.coerce.date().nullish(),
  reason: z.object({ code: z.string() }).nullish(),
});
export type MollieReversal = z.infer<typeof MollieReversal>;
export type ReversalKind = 'refund' | 'chargeback';

export interface RefundRequest {
  amount: z.infer<typeof Amount>;
  description: string;
  metadata: { attempt: string };
}

export interface MolliePage<T> {
  items: T[];
  /** The id at which the next, older page begins. */
  next: string | undefined;
}

/** Without a status, no usable answer came, and Mollie may or may not have acted. */
export class MollieError extends Error {
  constructor(
    message: string,
    readonly status?: number,
    cause?: unknown,
  ) {
    super(message, { cause });
  }

  /** Mollie understood the request and will never carry it out. */
  get isFinal(): boolean {
    return this.status !== undefined && this.status < 500 && ![408, 409, 429].includes(this.status);
  }
}

const pauseOf = perServer(() => ({ until: 0 }));

/** After a 429, work that no customer is waiting for leaves Mollie alone for a while. */
export function isMollieBusy(context: Context): boolean {
  return context.now().getTime() < pauseOf(context).until;
}

export function requireMollie(context: Context): string {
  const key = context.settings.MOLLIE_API_KEY;
  if (!key) throw notConfigured('MOLLIE_API_KEY');
  return key;
}

interface Call {
  method?: string;
  body?: object;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export async function callMollie<T>(
  context: Context,
  path: string,
  reply: z.ZodType<T>,
  options: Call = {},
): Promise<T> {
  const { method = 'GET', body, headers, signal = AbortSignal.timeout(TIMEOUT_MS) } = options;
  const authorization = `Bearer ${requireMollie(context)}`;
  try {
    const response = await fetch(`${context.settings.MOLLIE_API_URL}/v2${path}`, {
      method,
      headers: { authorization, ...(body && { 'content-type': 'application/json' }), ...headers },
      body: body ? JSON.stringify(body) : null,
      redirect: 'error',
      signal,
    });
    if (response.ok) return reply.parse(response.status === 204 ? undefined : await response.json());
    if (response.status === 429) {
      const seconds = Number(response.headers.get('retry-after')) || DEFAULT_PAUSE_SECONDS;
      pauseOf(context).until = context.now().getTime() + Math.min(seconds, MAX_PAUSE_SECONDS) * SECOND;
    }
    const reason = (await response.text()).slice(0, 300);
    throw new MollieError(`Mollie answered ${response.status}: ${reason}`, response.status);
  } catch (error) {
    throw error instanceof MollieError ? error : new MollieError('No answer from Mollie', undefined, error);
  }
}

const pathOf = (id: string): string => `/payments/${encodeURIComponent(id)}`;

export function createAtMollie(
  context: Context,
  request: PaymentRequest,
  idempotencyKey: string,
  signal: AbortSignal,
): Promise<MolliePayment> {
  const headers = { 'idempotency-key': idempotencyKey };
  return callMollie(context, '/payments', MolliePayment, { method: 'POST', body: request, headers, signal });
}

export function fetchFromMollie(context: Context, id: string): Promise<MolliePayment> {
  return callMollie(context, pathOf(id), MolliePayment);
}

export async function redirectAtMollie(
  context: Context,
  id: string,
  redirectUrl: string,
  signal: AbortSignal,
): Promise<void> {
  await callMollie(context, pathOf(id), z.unknown(), { method: 'PATCH', body: { redirectUrl }, signal });
}

async function list<T>(
  context: Context,
  name: string,
  item: z.ZodType<T>,
  from: string | undefined,
  parent = '',
): Promise<MolliePage<T>> {
  const page = z.object({ _embedded: z.record(z.string(), z.array(item)), _links: z.object({ next: Link }) });
  const query = new URLSearchParams({ limit: String(PAGE_SIZE), ...(from && { from }) });
  const { _embedded, _links } = await callMollie(context, `${parent}/${name}?${query.toString()}`, page);
  // Only the id is taken from the link, so that the API key never follows an address in a reply.
  const next = _links.next && new URL(_links.next.href).searchParams.get('from');
  return { items: _embedded[name] ?? [], next: next ?? undefined };
}

/** Newest first. */
export function listMolliePayments(context: Context, from?: string): Promise<MolliePage<MolliePayment>> {
  return list(context, 'payments', MolliePayment, from);
}

/** Those of all payments, newest first. */
export function listMollieReversals(
  context: Context,
  kind: ReversalKind,
  from?: string,
): Promise<MolliePage<MollieReversal>> {
  return list(context, `${kind}s`, MollieReversal, from);
}

/** All of one payment's, oldest first. */
export async function fetchMollieReversals(
  context: Context,
  kind: ReversalKind,
  paymentId: string,
): Promise<MollieReversal[]> {
  const all: MollieReversal[] = [];
  let from: string | undefined;
  do {
    const page = await list(context, `${kind}s`, MollieReversal, from, pathOf(paymentId));
    all.push(...page.items);
    from = page.next;
  } while (from);
  return all.reverse();
}

export function refundAtMollie(
  context: Context,
  paymentId: string,
  request: RefundRequest,
  idempotencyKey = request.metadata.attempt,
): Promise<MollieReversal> {
  const headers = { 'idempotency-key': idempotencyKey };
  return callMollie(context, `${pathOf(paymentId)}/refunds`, MollieReversal, {
    method: 'POST',
    body: request,
    headers,
  });
}
