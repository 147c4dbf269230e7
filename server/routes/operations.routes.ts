import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';
import { Check } from '../../src/shared/contract/admin';
import { listOf } from '../../src/shared/contract/common';
import { createBackup } from '../services/operations/backup';
import { runChecks } from '../services/operations/doctor';
import { metricsOf } from '../services/operations/metrics';
import { requireScope } from '../services/staff/staff';
import { Refusal } from '../utils/refusal';
import { sha256 } from '../utils/tokens';
import { bearerToken, staffOf } from './http/access';
import type { Routes } from './http/api';

export const operationsRoutes: Routes = (api, context) => {
  function checkMetricsToken(
    request: FastifyRequest,
    _reply: FastifyReply,
    done: HookHandlerDoneFunction,
  ): void {
    const expected = context.settings.TELECARE_METRICS_TOKEN;
    if (expected && sha256(bearerToken(request) ?? '') === sha256(expected)) done();
    else done(new Refusal('unauthenticated', 'bad-metrics-token', 'This needs TELECARE_METRICS_TOKEN.'));
  }

  api.get(
    '/metrics',
    {
      config: { access: 'metrics' },
      onRequest: checkMetricsToken,
      schema: { summary: "This process's Prometheus metrics" },
    },
    async (_request, reply) => {
      const { registry } = metricsOf(context);
      return reply.type(registry.contentType).send(await registry.metrics());
    },
  );

  api.get(
    '/admin/v1/checks',
    {
      config: { access: { admin: ['system'] } },
      schema: { summary: 'Try the database and each configured service', response: { 200: listOf(Check) } },
    },
    async () => ({ items: await runChecks(context) }),
  );

  // A POST, so that the audit log has it.
  api.post(
    '/admin/v1/backups',
    {
      config: { access: { admin: ['system'] }, replay: false },
      schema: { summary: 'Download all data; needs the scopes customers and billing as well' },
    },
    async (request, reply) => {
      for (const scope of ['customers', 'billing'] as const) requireScope(staffOf(request), scope);
      const { content, bytes } = await createBackup(context);
      return reply.type('application/gzip').header('content-length', bytes).send(content);
    },
  );
};
