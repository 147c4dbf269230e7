import cors from '@fastify/cors';
import { ACCOUNT_HEADER } from '../../../src/shared/limits';
import type { Context } from '../../services/plumbing/context';
import type { Api } from './api';

/** The origins of the app inside Capacitor on iOS and on Android. */
const APP_ORIGINS = ['capacitor://localhost', 'https://localhost'];

/**
 * Replies are private and cannot be framed, unless a route says otherwise. Of other origins, only the app
 * may read them. Sending the same security headers, @fastify/helmet added a quarter to a short reply's time.
 */
export async function setCommonHeaders(api: Api, context: Context): Promise<void> {
  const forAll = {
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': "frame-ancestors 'none'",
    // Map tile servers ask for the origin, and get no more.
    'referrer-policy': 'strict-origin',
    ...(context.settings.TELECARE_PUBLIC_URL?.startsWith('https:') && {
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
    }),
    vary: 'Origin',
  };
  const byOrigin = new Map<string | undefined, typeof forAll>(
    APP_ORIGINS.map((origin) => [
      origin,
      {
        ...forAll,
        'access-control-allow-origin': origin,
        'access-control-expose-headers': 'etag, retry-after, content-disposition, date',
      },
    ]),
  );
  api.addHook('onRequest', (request, reply, done) => {
    reply.headers(byOrigin.get(request.headers.origin) ?? forAll);
    done();
  });

  // In a scope of its own it sees only preflights. On every request, it took a tenth of a short reply's time.
  await api.register((preflights) =>
    preflights.register(cors, {
      origin: APP_ORIGINS,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
      allowedHeaders: [
        'authorization',
        'content-type',
        'idempotency-key',
        ACCOUNT_HEADER,
        'accept-language',
        'if-none-match',
      ],
      maxAge: 7200,
    }),
  );
}
