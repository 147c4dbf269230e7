import { extname } from 'node:path';
import { contentPolicy, workerPolicy } from '../services/branding/content-policy';
import { webAppFile } from '../services/branding/web-app';
import { notFound } from '../utils/refusal';
import type { Routes } from './http/api';
import { chooseEncoded } from './http/send-encoded';

const TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
  '.json': 'application/json; charset=utf-8',
  '.webmanifest': 'application/manifest+json; charset=utf-8',
  '.txt': 'text/plain; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.png': 'image/png',
  '.woff2': 'font/woff2',
};
const API_PATH = /^(v1|admin)(\/|$)/;
/** A screen's address may hold a dot, as an id can. */
const SCREEN_PATH = /^(account|find|tv|help|more)\//;
/** The build names these files after their content. */
const HASHED_FILE = /^((main|chunk|styles|worker)-|media\/)/;

export const webAppRoutes: Routes = (api, context) => {
  const pagePolicy = `${contentPolicy(context.operator)}; frame-ancestors 'none'`;

  api.get<{ Params: { '*': string } }>(
    '/*',
    { config: { access: 'public' }, schema: { hide: true } },
    async (request, reply) => {
      const path = request.params['*'];
      if (API_PATH.test(path)) throw notFound();
      const name = extname(path) && !SCREEN_PATH.test(path) ? path : 'index.html';
      const body = await webAppFile(context, name);
      if (!body) throw notFound();

      if (name === 'ngsw-worker.js') reply.header('content-security-policy', workerPolicy(context.operator));
      else if (/\.(html|svg)$/.test(name)) reply.header('content-security-policy', pagePolicy);
      const caching = HASHED_FILE.test(name) ? 'public, max-age=31536000, immutable' : undefined;
      return chooseEncoded(reply, TYPES[extname(name)] ?? 'application/octet-stream', body, caching);
    },
  );
};
