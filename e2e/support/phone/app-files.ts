import type { CDPSession } from '@playwright/test';
import { extname } from 'node:path';
import { APP_ORIGIN } from './bridge';

const TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.json': 'application/json',
  '.svg': 'image/svg+xml',
};

/** Serves the app from the phone itself, as Capacitor does: with no network, and `index.html` for a path that ends without a dot. */
export async function serveAppFiles(
  cdp: CDPSession,
  read: (file: string) => Promise<string | Buffer | undefined>,
) {
  cdp.on('Fetch.requestPaused', async ({ requestId, request }) => {
    const { pathname } = new URL(request.url);
    const file = /\.[^/]*\/?$/.test(decodeURIComponent(pathname)) ? pathname.slice(1) : 'index.html';
    const body = await read(file);
    const answer = cdp.send('Fetch.fulfillRequest', {
      requestId,
      responseCode: body === undefined ? 404 : 200,
      responseHeaders: [{ name: 'content-type', value: TYPES[extname(file)] ?? 'application/octet-stream' }],
      body: Buffer.from(body ?? '').toString('base64'),
    });
    // The page may have gone while the file was read.
    await answer.catch(() => undefined);
  });
  await cdp.send('Fetch.enable', { patterns: [{ urlPattern: `${APP_ORIGIN}/*` }] });
}
