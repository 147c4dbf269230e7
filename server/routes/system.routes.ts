import { z } from 'zod';
import { AppStatus } from '../../src/shared/contract/operator';
import { checkReady } from '../services/plumbing/health';
import type { Routes } from './http/api';
import { sendPublic } from './http/send-encoded';

const Healthy = z.object({ status: z.literal('ok') });

export const systemRoutes: Routes = (api, context) => {
  const config = { access: 'public' } as const;

  api.get(
    '/healthz',
    { config, schema: { summary: 'Whether the process runs', response: { 200: Healthy } } },
    () => ({
      status: 'ok' as const,
    }),
  );

  api.get(
    '/readyz',
    { config, schema: { summary: 'Whether the database answers and has room', response: { 200: Healthy } } },
    async () => {
      await checkReady(context);
      return { status: 'ok' as const };
    },
  );

  api.get('/openapi.json', { config, schema: { summary: 'This document' } }, (_request, reply) =>
    sendPublic(context, reply, { content: 'openapi' }, () => Promise.resolve(api.swagger())),
  );

  api.get(
    '/v1/app',
    { config, schema: { summary: 'The oldest app version that may be used', response: { 200: AppStatus } } },
    () => ({ minimumVersion: context.operator.app.minimumVersion }),
  );
};
