import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { LRUCache } from 'lru-cache';
import { MEGABYTE } from '../../../src/shared/limits';
import { readContentVersions } from '../../storage/content-versions.queries';
import { sha256 } from '../../utils/tokens';
import { perServer, type Context } from './context';

/** How long another process's change can go unseen. This process's own changes show at once. */
const VERSION_CHECK_MS = 200;
const MAX_CACHE_BYTES = 96 * MEGABYTE;
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

export interface EncodedBody {
  readonly etag: string;
  readonly identity: Buffer;
  readonly gzip: Buffer;
  readonly br: Buffer;
}

export async function encodeBody(identity: Buffer): Promise<EncodedBody> {
  const [gzipped, br] = await Promise.all([
    promisify(gzip)(identity),
    promisify(brotliCompress)(identity, BROTLI),
  ]);
  return { etag: `W/"${sha256(identity).slice(0, 22)}"`, identity, gzip: gzipped, br };
}

interface PublicCache {
  bodies: LRUCache<string, EncodedBody, () => Promise<unknown>>;
  versions?: Promise<Map<string, number>>;
  checkedAt: number;
}

const cacheOf = perServer<PublicCache>(() => ({
  bodies: new LRUCache<string, EncodedBody, () => Promise<unknown>>({
    max: 20_000,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (body) => body.identity.length + body.gzip.length + body.br.length,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: build }) =>
      encodeBody(Buffer.from(JSON.stringify(await build()))),
  }),
  checkedAt: 0,
}));

/**
 * A reply that is the same for everyone, built and compressed once for each version of `content`.
 * `variant` holds everything else that it depends on: the route, its parameters, perhaps the day.
 */
export async function publicBody(
  context: Context,
  content: string,
  variant: string,
  build: () => Promise<unknown>,
): Promise<EncodedBody> {
  const cache = cacheOf(context);
  const now = performance.now();
  if (!cache.versions || now - cache.checkedAt > VERSION_CHECK_MS) {
    cache.checkedAt = now;
    cache.versions = readContentVersions(context.db);
  }
  const key = `${content} ${(await cache.versions).get(content) ?? 0} ${variant}`;
  return cache.bodies.get(key) ?? cache.bodies.forceFetch(key, { context: build });
}

export function recheckPublicContent(context: Context): void {
  cacheOf(context).versions = undefined;
}
