import type { FastifyReply, FastifyRequest, HookHandlerDoneFunction } from 'fastify';
import { z } from 'zod';
import { Check } from '../../src/shared/contract/admin';
import { Id, listOf } from '../../src/shared/contract/common';
import { createBackup } from '../services/operations/backup';
import { runChecks } from '../services/operations/doctor';
import { metricsOf } from '../services/operations/metrics';
import { eraseCustomer, exportCustomer } from '../services/operations/privacy';
import { requireScope } from '../services/staff/staff';
import { Refusal } from '../utils/refusal';
import { sha256 } from '../utils/tokens';
import { bearerToken, staffOf } from './http/access';
import type { Routes } from './http/api';

const params = z.object({ username: Id });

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

  // A backup and an export are POSTs so that the audit log has them.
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

  api.post(
    '/admin/v1/customers/:username/export',
    {
      config: { access: { admin: ['customers'] }, replay: false },
      schema: {
        summary: 'Everything held about a customer, by table',
        params,
        response: { 200: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))) },
      },
    },
    (request) => exportCustomer(context, request.params.username),
  );

  api.post(
    '/admin/v1/customers/:username/erasure',
    {
      config: { access: { admin: ['customers'] } },
      schema: {
        summary: 'Erase a customer, keeping bills, payments and orders',
        params,
        response: { 200: z.object({ keptAs: z.string() }) },
      },
    },
    (request) => eraseCustomer(context, request.params.username),
  );
};
