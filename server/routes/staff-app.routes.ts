import cookies from '@fastify/cookie';
import staticFiles from '@fastify/static';
import type { Operator } from '../../src/shared/contract/operator';
import { staffPolicy } from '../services/branding/content-policy';
import { STAFF_DIR, staffPage } from '../services/branding/staff-page';
import { HASHED_FILE } from '../utils/hashed-file';
import type { Routes } from './http/api';
import { tokenForPage } from './http/staff-cookie';

const options = { config: { access: 'public' }, schema: { hide: true } } as const;

function pageHeaders(operator: Operator): Record<string, string> {
  return {
    'content-security-policy': staffPolicy(operator),
    // No page of the customers' app has this, so one that opens the staff app gets no handle on it.
    'cross-origin-opener-policy': 'same-origin',
  };
}

export const staffAppRoutes: Routes = async (api, context) => {
  await api.register(cookies);
  await api.register(staticFiles, { root: STAFF_DIR, serve: false, suppressWarning: true });

  for (const url of ['/staff', '/staff/*']) {
    api.get<{ Params: { '*'?: string } }>(url, options, async (request, reply) => {
      const path = request.params['*'] ?? '';
      if (HASHED_FILE.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
      const page = await staffPage(context.operator, tokenForPage(request));
      return reply.headers(pageHeaders(context.operator)).type('text/html; charset=utf-8').send(page);
    });
  }
};
