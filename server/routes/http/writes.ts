import { randomUUID } from 'node:crypto';
import type { FastifyRequest, RouteOptions } from 'fastify';
import { v5 as uuidFromName } from 'uuid';
import type { Context } from '../../services/plumbing/context';
import { beginWrite, finishWrite } from '../../services/plumbing/idempotency';
import { Refusal } from '../../utils/refusal';
import { sha256 } from '../../utils/tokens';
import { bearerToken, type Access } from './access';
import { around } from './around';

declare module 'fastify' {
  interface FastifyContextConfig {
    /**
     * False keeps a write's body and reply out of the Idempotency-Key table: for those that hold a
     * secret or a stream, and for those that are safe to repeat and whose answer must be current.
     */
    replay?: false;
  }
}

const MAX_KEY_LENGTH = 255;
const KEY_NAMESPACE = '5b0f4f0e-7c0b-4d59-9c5e-6f1f6a1d2c3b';

/**
 * A UUID that is the same for every retry of one write, and random without an Idempotency-Key. As a
 * unique column of the new row, it makes the write happen once even if the server dies before replying.
 */
export function writeIdOf(request: FastifyRequest): string {
  const key = request.headers['idempotency-key'];
  return typeof key === 'string'
    ? writeIdFor(request, { method: request.method, url: request.url, key })
    : randomUUID();
}

/** The id of another write by the same caller. */
export function writeIdFor(
  request: FastifyRequest,
  { method, url, key }: { method: string; url: string; key: string },
): string {
  if (key.length === 0 || key.length > MAX_KEY_LENGTH) {
    throw new Refusal(
      'invalid',
      'bad-idempotency-key',
      `An Idempotency-Key has 1 to ${MAX_KEY_LENGTH} characters.`,
    );
  }
  const owner = request.personId ?? request.staff?.name ?? bearerToken(request);
  const { caller } = request;
  // A key is for one account. In a person's own, the id is the one that 1.0.0 gave.
  const elsewhere = caller && caller.accountId !== caller.personId ? [caller.accountId] : [];
  return uuidFromName(JSON.stringify([owner, method, url, key, ...elsewhere]), KEY_NAMESPACE);
}

/** Answers a write that is repeated with its Idempotency-Key from the first reply. */
export function replayWrites(context: Context, route: RouteOptions, access: Access): void {
  if (access === 'public' || route.config?.replay === false) return;
  around(route, async (request, reply) => {
    if (request.headers['idempotency-key'] === undefined || !bearerToken(request)) return undefined;
    const id = writeIdOf(request);
    const fingerprint = sha256(JSON.stringify(request.body ?? null));
    const earlier = await beginWrite(context, id, fingerprint, request.personId);
    if (!earlier?.status) return (status, body) => finishWrite(context, id, status, body);
    await reply
      .code(earlier.status)
      .header('idempotent-replayed', 'true')
      .type('application/json')
      .send(earlier.body ?? undefined);
    return undefined;
  });
}
