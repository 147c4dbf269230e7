import fastifyStatic from '@fastify/static';
import { packagePath } from '../utils/package';
import type { Routes } from './http/api';

export const webAppRoutes: Routes = async (api) => {
  await api.register(fastifyStatic, { root: packagePath('dist/app'), serve: false });
  api.get<{ Params: { '*': string } }>(
    '/*',
    { config: { access: 'public' }, schema: { hide: true } },
    (request, reply) => {
      const path = request.params['*'];
      if (/^(v1|admin)\//.test(path)) return reply.callNotFound();
      return reply.sendFile(/\.\w+$/.test(path) ? path : 'index.html');
    },
  );
};
