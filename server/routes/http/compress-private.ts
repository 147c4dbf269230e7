import { brotliCompress, constants } from 'node:zlib';
import type { onSendHookHandler } from 'fastify';
import { ACCEPTS_BROTLI } from './send-encoded';

/** Above a household's replies, for which the work would outweigh the bytes. */
const WORTHWHILE_LENGTH = 4096;
const QUICKLY = { params: { [constants.BROTLI_PARAM_QUALITY]: 4 } };

/** Compresses a long private reply, such as a business's services. Public ones arrive here as compressed bytes. */
export const compressPrivate: onSendHookHandler = (request, reply, payload, done) => {
  const isLong = typeof payload === 'string' && payload.length > WORTHWHILE_LENGTH;
  // A write's reply is stored as text, to answer a repeat.
  if (!isLong || request.method !== 'GET' || !ACCEPTS_BROTLI.test(request.headers['accept-encoding'] ?? ''))
    return done(null, payload);
  reply.headers({ 'content-encoding': 'br', vary: 'Origin, Accept-Encoding' });
  brotliCompress(payload, QUICKLY, done);
};
