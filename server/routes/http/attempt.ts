import type { FastifyRequest } from 'fastify';
import type { Context } from '../../services/plumbing/context';
import type { Attempt } from '../../services/sign-in/open-session';
import { languageOf } from './language';

/** The body of a request that opens a session, with what its headers add. */
export function attemptOf<Body>(context: Context, request: FastifyRequest & { body: Body }): Body & Attempt {
  const idempotencyKey = request.headers['idempotency-key']?.toString();
  return { ...request.body, idempotencyKey, language: languageOf(context, request) };
}
