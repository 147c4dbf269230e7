import type { FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import type { AdminScope } from '../../../src/shared/contract/admin';
import { ACCOUNT_HEADER } from '../../../src/shared/limits';
import { isPermission, type Permission } from '../../../src/utils/permissions';
import { requirePermission, type Caller } from '../../services/accounts/caller';
import { identifyCaller } from '../../services/sign-in/sessions';
import type { Context } from '../../services/plumbing/context';
import { identifyStaff, requireScope, type Staff } from '../../services/staff/staff';
import { Refusal } from '../../utils/refusal';
import { REQUEST_TEXTS } from '../../utils/texts/request.texts';

/**
 * Who may call a route; the server does not start with a route that lacks one. `optional` takes a
 * guest or a valid account token. `customer` takes anyone who is signed in, and a `Permission` those
 * whose role and account allow it. `admin` takes a token or a member of staff with any of the scopes.
 * A route for another
 * kind of token (`mailbox`, `metrics`) checks it in an `onRequest` hook of its own.
 */
export type Access =
  'public' | 'optional' | 'customer' | Permission | 'mailbox' | 'metrics' | { admin: AdminScope[] };

/** Looking up one customer, and acting for them. */
export const CARE: Access = { admin: ['care', 'customers'] };

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller | undefined;
    /** Whose request it is, also when a mailbox's token says so. */
    personId: number | undefined;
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

/** The one part of the admin API that takes no token. It is under /admin so that a proxy restricts it too. */
const STAFF_SIGN_IN = '/admin/v1/sign-in';

type Guard = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

function guardFor(context: Context, access: Access): Guard | undefined {
  if (typeof access === 'object') {
    return async (request) => {
      const token = bearerToken(request);
      request.staff = token ? await identifyStaff(context, token) : undefined;
      requireScope(staffOf(request), ...access.admin);
    };
  }
  const permission = isPermission(access) ? access : undefined;
  if (!permission && access !== 'customer' && access !== 'optional') return undefined;
  return async (request) => {
    const token = bearerToken(request);
    if (token)
      request.caller = await identifyCaller(context, token, request.headers[ACCOUNT_HEADER]?.toString());
    request.personId = request.caller?.personId;
    if (token === undefined && access === 'optional') return;
    const caller = callerOf(request);
    if (permission) requirePermission(caller, permission);
  };
}

/** Puts the route's guard before everything else, so a stranger's body is never even read. */
export function guardRoute(context: Context, route: RouteOptions): Access {
  const access = route.config?.access;
  const name = `${String(route.method)} ${route.url}`;
  if (!access) throw new Error(`${name} does not say who may call it: set config.access`);
  const isAdminRoute = route.url.startsWith('/admin/') && !route.url.startsWith(STAFF_SIGN_IN);
  if (isAdminRoute !== (typeof access === 'object')) {
    throw new Error(`${name}: routes under /admin, and only those, take admin tokens`);
  }
  if ((access === 'mailbox' || access === 'metrics') && !route.onRequest) {
    throw new Error(`${name} must check its ${access} token in onRequest`);
  }
  const guard = guardFor(context, access);
  if (guard) route.onRequest = [guard, route.onRequest ?? []].flat();
  return access;
}
