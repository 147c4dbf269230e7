import type { FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import { MINUTE, SECOND } from '../../utils/durations';
import { exceededJsonLimit } from '../../utils/json-shape';
import { busy, Refusal } from '../../utils/refusal';
import { REQUEST_TEXTS } from '../../utils/texts/request.texts';
import type { Api } from './api';

/** A route that takes more states its own `bodyLimit`. */
export const BODY_LIMIT_BYTES = 256 * 1024;
const BODY_TIME_MS = 20 * SECOND;
const LARGE_BODY_TIME_MS = 5 * MINUTE;
/** Of one route that takes large bodies, in one process. */
const HELD_BYTES = 96 * 1024 * 1024;
const JSON_LIMITS = { depth: 32, values: 50_000 };
const OVER_JSON_LIMIT = {
  depth: `The JSON is nested more than ${JSON_LIMITS.depth} levels deep.`,
  values: `The JSON has more than ${JSON_LIMITS.values} values.`,
};

export function parseJsonBodies(api: Api): void {
  const parse = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    const exceeded = exceededJsonLimit(body, JSON_LIMITS);
    if (exceeded) done(new Refusal('too-large', 'too-large', OVER_JSON_LIMIT[exceeded]));
    // Many clients send `Content-Type: application/json` on a request that has no body.
    else if (body === '') done(null, undefined);
    else void parse(request, body, done);
  });
}

function tooSlow(): Refusal {
  return new Refusal('too-slow', 'too-slow', REQUEST_TEXTS.tooSlow);
}

/**
 * Bounds how long a body may take to arrive, and how much memory large ones may hold together. A
 * route that reads its own body, as an import does, has only the server's `requestTimeout`.
 */
export function boundBodies(route: RouteOptions): void {
  const limit = route.bodyLimit ?? BODY_LIMIT_BYTES;
  const isLarge = limit > BODY_LIMIT_BYTES;
  const timers = new WeakMap<FastifyRequest, NodeJS.Timeout>();
  let held = 0;

  function begin(request: FastifyRequest, reply: FastifyReply, done: () => void): void {
    // A client that left while its token was checked has closed already, and would never give its share back.
    if (reply.raw.closed) return;
    const declared = Math.min(Number(request.headers['content-length'] ?? limit), limit);
    const bytes = declared > BODY_LIMIT_BYTES ? declared : 0;
    if (held + bytes > HELD_BYTES) throw busy();
    held += bytes;
    const refuse = (): void => {
      if (!request.raw.complete && !reply.sent) void reply.header('connection', 'close').send(tooSlow());
    };
    const timer = setTimeout(refuse, isLarge ? LARGE_BODY_TIME_MS : BODY_TIME_MS);
    timers.set(request, timer);
    reply.raw.once('close', () => {
      held -= bytes;
      clearTimeout(timer);
    });
    done();
  }

  function end(request: FastifyRequest, _reply: FastifyReply, done: () => void): void {
    clearTimeout(timers.get(request));
    done();
  }

  route.onRequest = [route.onRequest ?? [], begin].flat();
  route.preValidation = [end, route.preValidation ?? []].flat();
}
