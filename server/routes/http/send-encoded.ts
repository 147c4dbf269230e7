import type { FastifyReply, onSendHookHandler } from 'fastify';
import type { Context } from '../../services/plumbing/context';
import { publicBody, type EncodedBody } from '../../services/plumbing/public-content';

const ACCEPTS_BROTLI = /\bbr\b(?!;\s*q=0(\.0*)?(?![.\d]))/;
const ACCEPTS_GZIP = /\bgzip\b(?!;\s*q=0(\.0*)?(?![.\d]))/;

/**
 * Holds ready-made bytes until every request that has already arrived is read. Handling many requests
 * and then writing many replies takes far less CPU than changing between the two for each.
 */
export const sendInBursts: onSendHookHandler = (_request, _reply, payload, done) => {
  if (Buffer.isBuffer(payload)) setImmediate(done, null, payload);
  else done(null, payload);
};

/** What the handler returns: nothing, with 304, if the client has the body, else the smallest encoding that it accepts. */
export function chooseEncoded(reply: FastifyReply, type: string, body: EncodedBody): Buffer | undefined {
  const { headers } = reply.request;
  reply.headers({ etag: body.etag, vary: 'Origin, Accept-Encoding', 'cache-control': 'public, no-cache' });
  if (headers['if-none-match']?.includes(body.etag)) {
    reply.code(304);
    return undefined;
  }
  const accepted = headers['accept-encoding'] ?? '';
  const encoding = ACCEPTS_BROTLI.test(accepted) ? 'br' : ACCEPTS_GZIP.test(accepted) ? 'gzip' : undefined;
  reply.header('content-type', type);
  if (encoding) reply.header('content-encoding', encoding);
  return body[encoding ?? 'identity'];
}

/**
 * Answers with JSON that is the same for everyone. It is built again only after `touchContent(content)`,
 * so `variant` must hold whatever else it depends on besides the route.
 */
export async function sendPublic<Body>(
  context: Context,
  reply: FastifyReply,
  { content, variant = '' }: { content: string; variant?: string },
  build: () => Promise<Body>,
): Promise<Body> {
  const body = await publicBody(
    context,
    content,
    `${reply.request.routeOptions.url ?? ''} ${variant}`,
    build,
  );
  // Fastify sends bytes as they are; the type checks `build` against the schema.
  return chooseEncoded(reply, 'application/json; charset=utf-8', body) as unknown as Body;
}
