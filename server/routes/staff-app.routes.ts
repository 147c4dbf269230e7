import cookies from '@fastify/cookie';
import staticFiles from '@fastify/static';
import type { Operator } from '../../src/shared/contract/operator';
import { staffPolicy } from '../services/branding/content-policy';
import { STAFF_DIR, staffPage } from '../services/branding/staff-page';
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

  // The build names each of these files after its content.
  for (const pattern of [':file(^(?:main|chunk|styles)-[\\w-]+[.](?:js|css)$)', 'media/:file']) {
    api.get<{ Params: { file: string } }>(`/staff/${pattern}`, options, (request, reply) =>
      reply.sendFile(
        pattern.replace(/:file.*/, () => request.params.file),
        { maxAge: '1y', immutable: true },
      ),
    );
  }

  for (const path of ['/staff', '/staff/*']) {
    api.get(path, options, async (request, reply) =>
      reply
        .headers(pageHeaders(context.operator))
        .type('text/html; charset=utf-8')
        .send(await staffPage(context.operator, tokenForPage(request))),
    );
  }
};
