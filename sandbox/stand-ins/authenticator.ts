import { escapeText } from 'entities';
import Fastify from 'fastify';
import { URI, type TOTP } from 'otpauth';
import type { StandIn, StandInOptions } from './stand-in';

export interface Authenticator extends StandIn {
  /** A page that shows each account's present code. */
  readonly url: string;
  add(account: string, uri: string): void;
  /** The code that the app shows now, or showed `steps` of 30 seconds from now. */
  codeOf(account: string, steps?: number): string;
}

const STEP_MS = 30_000;

/** The authenticator apps of the demo's staff, so that a newcomer needs no phone. It follows the demo's clock. */
export async function startAuthenticator({ now }: Pick<StandInOptions, 'now'>): Promise<Authenticator> {
  const keys = new Map<string, TOTP>();
  const codeOf = (account: string, steps = 0): string =>
    keys.get(account)?.generate({ timestamp: now().getTime() + steps * STEP_MS }) ?? '';

  const server = Fastify({ forceCloseConnections: true });
  server.get('/', (_request, reply) => {
    const rows = [...keys.keys()].map((name) => `<dt>${escapeText(name)}<dd>${codeOf(name)}`);
    const secondsLeft = Math.ceil((STEP_MS - (now().getTime() % STEP_MS)) / 1000);
    return reply.type('text/html; charset=utf-8').header('refresh', secondsLeft).send(`<!doctype html>
      <html lang="en"><title>Demo authenticator</title>
      <style>
        :root { color-scheme: light dark; font: 1rem/1.5 system-ui; max-width: 26rem; margin: 3rem auto }
        dd { margin: 0 0 1rem; font: 2rem monospace; user-select: all }
      </style>
      <h1>Demo authenticator</h1>
      <p>This stands in for the phones of the made-up staff. A code works once, and changes every 30 seconds.
      <dl>${rows.join('')}</dl>`);
  });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    codeOf,
    add: (account, uri) => void keys.set(account, URI.parse(uri) as TOTP),
    settings: {},
    close: () => server.close(),
  };
}
