import type { FastifyRequest } from 'fastify';
import {
  MAX_PORT,
  MobileSession,
  MobileSessionBatch,
  RecordedSessions,
  UsageReply,
} from '../../src/shared/contract/usage';
import { MEGABYTE } from '../../src/shared/limits';
import type { Settings } from '../services/plumbing/settings';
import { recordSessions, type NetworkCaller } from '../services/usage/mobile-sessions';
import { usageOfCaller } from '../services/usage/usage';
import { isInRanges } from '../utils/ip-address';
import type { Routes } from './http/api';

const BATCH_BYTES = MEGABYTE;

/** A header that came twice arrives joined by a comma, and so is neither a port nor a known line. */
function headerOf(request: FastifyRequest, name: string | undefined): string | undefined {
  const value = name === undefined ? undefined : request.headers[name];
  return value === undefined ? undefined : String(value);
}

function networkCallerOf(request: FastifyRequest, settings: Settings): NetworkCaller {
  // The peer, then each address that a trusted proxy vouches for.
  const hops = request.ips ?? [request.ip];
  const forwarded = headerOf(request, 'x-forwarded-source-port') ?? '';
  const forwardedPort =
    /^\d{1,5}$/.test(forwarded) && Number(forwarded) <= MAX_PORT ? Number(forwarded) : undefined;
  const viaGateway = hops.some((hop) => isInRanges(hop, settings.TELECARE_GATEWAY_ADDRESSES ?? []));
  return {
    address: request.ip,
    port: hops.length > 1 ? forwardedPort : request.socket.remotePort,
    gatewayNumber: viaGateway ? headerOf(request, settings.TELECARE_GATEWAY_HEADER) : undefined,
  };
}

export const usageRoutes: Routes = (api, context) => {
  api.get(
    '/v1/usage',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Data usage of the mobile line that this request came over',
        response: { 200: UsageReply },
      },
    },
    (request) => usageOfCaller(context, networkCallerOf(request, context.settings)),
  );

  api.post(
    '/admin/v1/mobile-sessions',
    {
      config: { access: { admin: ['network'] } },
      schema: {
        summary: 'Say which line holds an address',
        body: MobileSession,
        response: { 201: RecordedSessions },
      },
    },
    async (request, reply) => reply.code(201).send(await recordSessions(context, [request.body])),
  );

  api.post(
    '/admin/v1/mobile-sessions/batch',
    {
      bodyLimit: BATCH_BYTES,
      config: { access: { admin: ['network'] } },
      schema: {
        summary: 'Report many mobile sessions, oldest first',
        body: MobileSessionBatch,
        response: { 201: RecordedSessions },
      },
    },
    async (request, reply) => reply.code(201).send(await recordSessions(context, request.body.items)),
  );
};
