import type { RouteOptions } from 'fastify';
import { busy } from '../../utils/refusal';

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
