import { extname } from 'node:path';
import staticFiles from '@fastify/static';
import { contentPolicy, workerPolicy } from '../services/branding/content-policy';
import { APP_DIR, webAppFile } from '../services/branding/web-app';
import { HASHED_FILE } from '../utils/hashed-file';
import { packagePath } from '../utils/package';
import { notFound } from '../utils/refusal';
import type { Routes } from './http/api';
import { chooseEncoded } from './http/send-encoded';

const TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.json': 'application/json; charset=utf-8',
  '.webmanifest': 'application/manifest+json; charset=utf-8',
  '.txt': 'text/plain; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.png': 'image/png',
};
const API_PATH = /^(v1|admin)(\/|$)/;
/** A screen's address may hold a dot, as an id can. */
const SCREEN_PATH = /^(account|find|tv|help|more)\//;
/** The build's compressed copies, which are smaller than any that a request could wait for. */
const COMPRESSED_DIR = packagePath('dist/app-compressed');

export const webAppRoutes: Routes = async (api, context) => {
  const root = [COMPRESSED_DIR, APP_DIR];
  await api.register(staticFiles, { root, serve: false, preCompressed: true, suppressWarning: true });
  const pagePolicy = `${contentPolicy(context.operator)}; frame-ancestors 'none'`;

  api.get<{ Params: { '*': string } }>(
    '/*',
    { config: { access: 'public' }, schema: { hide: true } },
    async (request, reply) => {
      const path = request.params['*'];
      if (API_PATH.test(path)) throw notFound();
      if (HASHED_FILE.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
      const name = extname(path) && !SCREEN_PATH.test(path) ? path : 'index.html';
      const body = await webAppFile(context, name);
      if (!body) throw notFound();

      if (name === 'ngsw-worker.js') reply.header('content-security-policy', workerPolicy(context.operator));
      else if (/\.(html|svg)$/.test(name)) reply.header('content-security-policy', pagePolicy);
      return chooseEncoded(reply, TYPES[extname(name)] ?? 'application/octet-stream', body);
    },
  );
};
