import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { countBacklog } from '../../storage/operations/backlog.queries';
import { perServer } from '../plumbing/context';

export interface Metrics {
  readonly registry: Registry;
  /** Labelled by the route's pattern, never its URL, so that no id or token becomes a label. */
  readonly requests: Histogram<'method' | 'route' | 'status'>;
}

export const metricsOf = perServer((context): Metrics => {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  new Gauge({
    name: 'telecare_backlog',
    help: 'Work that is waiting, across all processes',
    labelNames: ['kind'],
    registers: [registry],
    async collect() {
      // The process's own figures matter most while the database is down.
      const backlog = await countBacklog(context.db).catch(() => ({}));
      this.reset();
      for (const [kind, count] of Object.entries<number>(backlog)) this.set({ kind }, count);
    },
  });
  const requests = new Histogram({
    name: 'telecare_request_seconds',
    help: 'The time to answer a request',
    labelNames: ['method', 'route', 'status'] as const,
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [registry],
  });
  return { registry, requests };
});
