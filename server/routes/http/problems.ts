import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Language, Problem } from '../../../src/shared/contract/common';
import type { Context } from '../../services/plumbing/context';
import { outageOf } from '../../utils/outage';
import { inLanguage, Refusal, type RefusalKind } from '../../utils/refusal';
import { REQUEST_TEXTS } from '../../utils/texts/request.texts';
import { toFieldErrors } from './field-errors';
import { languageOf } from './language';

const STATUS: Record<RefusalKind, number> = {
  unauthenticated: 401,
  forbidden: 403,
  'not-found': 404,
  'too-slow': 408,
  conflict: 409,
  outdated: 412,
  'too-large': 413,
  invalid: 422,
  unconditional: 428,
  'too-many': 429,
  unavailable: 503,
};

type ProblemParts = Pick<Problem, 'status' | 'code' | 'detail' | 'errors'>;

function describe(error: FastifyError | Refusal, request: FastifyRequest, language: Language): ProblemParts {
  if (error instanceof Refusal) {
    const { code, details } = error;
    const detail = inLanguage(error.text, language);
    const errors =
      details.field === undefined ? undefined : [{ field: details.field, code, message: detail }];
    return { ...details.extra, status: STATUS[error.kind], code, detail, errors };
  }
  if (error.validationContext && error.cause instanceof z.ZodError) {
    const errors = toFieldErrors(error.cause, language);
    return { status: 422, code: 'invalid', detail: REQUEST_TEXTS.checkInput[language], errors };
  }
  if (error.statusCode === 413) {
    const limit = request.routeOptions.bodyLimit;
    const text = REQUEST_TEXTS.tooLarge(limit);
    return { status: 413, code: 'too-large', detail: text[language] };
  }
  if (error.statusCode && error.statusCode < 500) {
    return { status: error.statusCode, code: 'bad-request', detail: error.message };
  }
  return { status: 500, code: 'unexpected', detail: REQUEST_TEXTS.unexpected[language] };
}

export function sendProblem(
  context: Context,
  thrown: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const error = outageOf(thrown, { forStaff: Boolean(request.staff) }) ?? thrown;
  const problem = describe(error, request, languageOf(context, request));
  if (problem.status === 500) request.log.error({ err: error }, 'request failed');
  else if (problem.status > 500 && error.cause) request.log.warn({ err: error }, 'request refused');

  const retryAfter = error instanceof Refusal ? error.details.retryAfterSeconds : undefined;
  if (retryAfter) reply.header('retry-after', retryAfter);
  if (problem.status === 401) reply.header('www-authenticate', 'Bearer');
  void reply
    .code(problem.status)
    .header('cache-control', 'no-store')
    .type('application/problem+json')
    .send(JSON.stringify({ title: STATUS_CODES[problem.status], ...problem }));
}
