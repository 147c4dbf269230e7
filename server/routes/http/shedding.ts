import type { onRequestHookHandler, RouteOptions } from 'fastify';
import type { Context } from '../../services/plumbing/context';
import { refusalUnderLoad, type Priority } from '../../services/plumbing/shedding';
import { busy } from '../../utils/refusal';

/** By address, so that a new route is covered without asking. The first match counts. */
const PRIORITIES: [RegExp, Priority][] = [
  [/\/pdf$/, 'low'],
  [/^\/v1\/(session$|password|second-factor)|\/payments\b/, 'vital'],
  [/^\/v1\//, 'usual'],
];

/** Refuses before the token is looked up, since that too would queue. Staff, providers and checks are never refused so. */
export function shedByPriority(context: Context, route: RouteOptions): void {
  const [, priority = 'vital'] = PRIORITIES.find(([address]) => address.test(route.url)) ?? [];
  const shed: onRequestHookHandler = (_request, _reply, done) => done(refusalUnderLoad(context, priority));
  route.onRequest = [shed, route.onRequest ?? []].flat();
}

/**
 * Refuses at once when a route already has `limit` requests under way. Each route counts for itself,
 * so one that waits on a dead provider cannot use up the places of the others.
 */
export function shedOverload(route: RouteOptions, limit: number): void {
  const { handler } = route;
  let underWay = 0;
  const release = (): void => {
    underWay--;
  };
  route.handler = function (request, reply) {
    if (underWay >= limit) throw busy();
    const result: unknown = handler.call(this, request, reply);
    if (!(result instanceof Promise)) return result;
    underWay++;
    result.then(release, release);
    return result;
  };
}
