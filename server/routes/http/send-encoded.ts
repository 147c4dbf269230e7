import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../services/context';
import { publicBody, type EncodedBody } from '../../services/public-content';

export const ACCEPTS_BROTLI = /\bbr\b(?!;\s*q=0(\.0*)?(?![.\d]))/;
const ACCEPTS_GZIP = /\bgzip\b(?!;\s*q=0(\.0*)?(?![.\d]))/;

/** Sends 304 if the client has the body, else the smallest encoding that it accepts. */
export function sendEncoded(
  request: FastifyRequest,
  reply: FastifyReply,
  type: string,
  body: EncodedBody,
  caching = 'public, no-cache',
): FastifyReply {
  reply.headers({ etag: body.etag, vary: 'Origin, Accept-Encoding', 'cache-control': caching });
  if (request.headers['if-none-match']?.includes(body.etag)) return reply.code(304).send();
  const accepted = request.headers['accept-encoding'] ?? '';
  reply.header('content-type', type);
  if (ACCEPTS_BROTLI.test(accepted)) return reply.header('content-encoding', 'br').send(body.br);
  if (ACCEPTS_GZIP.test(accepted)) return reply.header('content-encoding', 'gzip').send(body.gzip);
  return reply.send(body.identity);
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
  const { request } = reply;
  const body = await publicBody(context, content, `${request.routeOptions.url ?? ''} ${variant}`, build);
  // Fastify ignores what a handler returns once it has replied; the type checks `build` against the schema.
  return sendEncoded(request, reply, 'application/json; charset=utf-8', body) as unknown as Body;
}
