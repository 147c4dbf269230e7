import type { IncomingHttpHeaders } from 'node:http';

/** The body of a request that opens a session, with the key by which a repeat of it is known. */
export function attemptOf<Body>(request: {
  body: Body;
  headers: IncomingHttpHeaders;
}): Body & { idempotencyKey: string | undefined } {
  return { ...request.body, idempotencyKey: request.headers['idempotency-key']?.toString() };
}
