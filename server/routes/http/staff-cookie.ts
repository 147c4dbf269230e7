import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../services/plumbing/context';

// The customers' web app has the same origin, so its scripts could read any storage of the staff app and
// send any cookie. The staff app therefore keeps its token in memory, and no API route takes a cookie.
// To outlive a reload, the token waits in a cookie that only a navigation to /staff turns back into a token.

export const STAFF_COOKIE = 'telecare-staff';

export function staffCookieOptions(context: Context): CookieSerializeOptions {
  return {
    path: '/staff',
    httpOnly: true,
    sameSite: 'strict',
    secure: context.publicUrl().startsWith('https:'),
  };
}

/** A script cannot set these headers, and cannot read a page that it navigated to: see `pageHeaders`. */
export function tokenForPage({ headers, cookies }: FastifyRequest): string | undefined {
  // Chromium says `empty` for a navigation that passed through the customer app's service worker.
  const isWindow = headers['sec-fetch-dest'] === 'document' || headers['sec-fetch-dest'] === 'empty';
  return headers['sec-fetch-mode'] === 'navigate' && isWindow ? cookies[STAFF_COOKIE] : undefined;
}
