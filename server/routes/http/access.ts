import type { FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import type { AdminScope } from '../../../src/shared/contract/admin';
import { identifyCustomer, type Caller } from '../../services/accounts/sessions';
import type { Context } from '../../services/plumbing/context';
import { identifyStaff, requireScope, type Staff } from '../../services/staff/admin-tokens';
import { Refusal } from '../../utils/refusal';
import { REQUEST_TEXTS } from '../../utils/texts/request.texts';

/**
 * Who may call a route; the server does not start with a route that lacks one. `optional` takes a
 * guest or a valid account token. `admin` takes a token with any of the scopes. A route for another
 * kind of token (`mailbox`, `metrics`) checks it in an `onRequest` hook of its own.
 */
export type Access = 'public' | 'optional' | 'customer' | 'mailbox' | 'metrics' | { admin: AdminScope[] };

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller | undefined;
    staff: Staff | undefined;
  }
}

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

function signInAgain(): Refusal {
  return new Refusal('unauthenticated', 'session-ended', REQUEST_TEXTS.signInAgain);
}

function unknownAdminToken(): Refusal {
  return new Refusal(
    'unauthenticated',
    'bad-admin-token',
    'The admin token is missing, wrong, expired or revoked.',
  );
}

export function callerOf(request: FastifyRequest): Caller {
  if (!request.caller) throw signInAgain();
  return request.caller;
}

export function staffOf(request: FastifyRequest): Staff {
  if (!request.staff) throw unknownAdminToken();
  return request.staff;
}

type Guard = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

function guardFor(context: Context, access: Access): Guard | undefined {
  if (typeof access === 'object') {
    return async (request) => {
      const token = bearerToken(request);
      request.staff = token ? await identifyStaff(context, token) : undefined;
      requireScope(staffOf(request), ...access.admin);
    };
  }
  if (access !== 'customer' && access !== 'optional') return undefined;
  return async (request) => {
    const token = bearerToken(request);
    if (token) request.caller = await identifyCustomer(context, token);
    if (token !== undefined || access === 'customer') callerOf(request);
  };
}

/** Puts the route's guard before everything else, so a stranger's body is never even read. */
export function guardRoute(context: Context, route: RouteOptions): Access {
  const access = route.config?.access;
  const name = `${String(route.method)} ${route.url}`;
  if (!access) throw new Error(`${name} does not say who may call it: set config.access`);
  if (route.url.startsWith('/admin/') !== (typeof access === 'object')) {
    throw new Error(`${name}: routes under /admin, and only those, take admin tokens`);
  }
  if ((access === 'mailbox' || access === 'metrics') && !route.onRequest) {
    throw new Error(`${name} must check its ${access} token in onRequest`);
  }
  const guard = guardFor(context, access);
  if (guard) route.onRequest = [guard, route.onRequest ?? []].flat();
  return access;
}
