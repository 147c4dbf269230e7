import compress from '@fastify/compress';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyError,
  type RouteOptions,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../../services/plumbing/context';
import { metricsOf } from '../../services/operations/metrics';
import { HOUR, SECOND } from '../../utils/durations';
import { notFound } from '../../utils/refusal';
import { guardRoute } from './access';
import type { Api, Routes } from './api';
import { BODY_LIMIT_BYTES, boundBodies, parseJsonBodies } from './bodies';
import { setCommonHeaders } from './common-headers';
import { collectOpenApi } from './openapi';
import { sendProblem } from './problems';
import { sendInBursts } from './send-encoded';
import { shedByPriority, shedOverload } from './shedding';
import { auditStaffWrites, guardEdits, refuseUnknownParameters, trackStaffReads } from './staff-requests';
import { replayWrites } from './writes';

const SLOW_REQUEST_MS = SECOND;
/** The threshold is above a household's replies, for which the work would outweigh the bytes. */
const COMPRESSION = { threshold: 4096, globalDecompression: false };
const DENIALS = new Set([401, 403, 429]);
const READS = new Set(['GET', 'HEAD', 'OPTIONS']);

function useZod(api: Api): void {
  api.setValidatorCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined;
    return (data) => {
      const result = (compiled ??= z.compile(schema)).safeParse(data, { reportInput: true });
      return result.success
        ? { value: result.data }
        : { error: new Error('Invalid input', { cause: result.error }) };
    };
  });
  // Parsing drops whatever the contract does not name, so a stray column never reaches a client.
  api.setSerializerCompiler<z.ZodType>(({ schema }) => {
    let compiled: z.ZodType | undefined;
    return (data) => JSON.stringify((compiled ??= z.compile(schema)).parse(data));
  });
}

function observeRequests(api: Api, context: Context): void {
  const timings = context.settings.TELECARE_METRICS_TOKEN ? metricsOf(context).requests : undefined;
  api.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    const { method } = request;
    timings?.observe({ method, route: request.routeOptions.url ?? 'none', status }, elapsedTime / SECOND);
    const routine =
      READS.has(method) && status < 500 && !DENIALS.has(status) && elapsedTime < SLOW_REQUEST_MS;
    const level = routine ? 'debug' : 'info';
    if (!context.log.isLevelEnabled(level)) return done();
    const entry = {
      req: request,
      status,
      ms: Math.round(elapsedTime),
      staff: request.staff?.name,
      customer: request.personId,
    };
    request.log[level](entry, 'request');
    done();
  });
}

/** Behind a proxy that is not trusted, all customers share one address and its limits. Nothing else would say so. */
function noticeUntrustedProxy(api: Api, { log }: Context): void {
  let isSaid = false;
  api.addHook('onRequest', (request, _reply, done) => {
    const forwarded = !isSaid && request.headers['x-forwarded-for'];
    if (forwarded && request.ip === request.socket.remoteAddress && !forwarded.includes(request.ip)) {
      isSaid = true;
      log.warn(`${request.ip} forwards requests. If it is your proxy, add it to TELECARE_TRUSTED_PROXIES.`);
    }
    done();
  });
}

export async function createApi(context: Context, features: readonly Routes[]): Promise<Api> {
  const loggerInstance: FastifyBaseLogger = context.log;
  const api = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: HOUR,
    routerOptions: { maxParamLength: 1000 },
    trustProxy: context.settings.TELECARE_TRUSTED_PROXIES ?? false,
    frameworkErrors: (error, request, reply) => sendProblem(context, error, request, reply),
  }).withTypeProvider<ZodTypeProvider>();

  useZod(api);
  parseJsonBodies(api);
  api.decorateRequest('caller');
  api.decorateRequest('personId');
  api.decorateRequest('staff');
  api.setErrorHandler<FastifyError>((error, request, reply) => sendProblem(context, error, request, reply));
  api.setNotFoundHandler((request, reply) => sendProblem(context, notFound(), request, reply));

  await setCommonHeaders(api, context);
  observeRequests(api, context);
  noticeUntrustedProxy(api, context);
  api.addHook('onSend', sendInBursts);
  await collectOpenApi(api);

  api.addHook('onRoute', (options) => {
    const route = options as RouteOptions;
    const access = guardRoute(context, route);
    shedByPriority(context, route);
    shedOverload(route, context.settings.TELECARE_MAX_REQUESTS);
    const isStaff = typeof access === 'object';
    if (isStaff) refuseUnknownParameters(route);
    if ([route.method].flat().every((method) => READS.has(method))) {
      if (isStaff) trackStaffReads(context, route);
      return;
    }
    // A write's reply is stored as text to answer a repeat, or reports progress line by line.
    route.compress = false;
    boundBodies(route);
    if (isStaff) auditStaffWrites(context, route);
    replayWrites(context, route, access);
    // After the replay, or a repeat of an edit would be refused because of that very edit.
    if (isStaff) guardEdits(context, route);
  });
  await api.register(compress, COMPRESSION);
  for (const routes of features) await api.register(async (scope: Api) => routes(scope, context));
  return api;
}
