import { once } from 'node:events';
import { Agent, createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export type NetworkMode = 'online' | 'offline' | 'hanging' | 'captive';

// The most misleading portal: it answers anything with 200, and lets scripts read the answer.
const PORTAL_HEADERS = {
  'content-type': 'text/html',
  'cache-control': 'no-store',
  'access-control-allow-origin': '*',
  'access-control-allow-methods': '*',
  'access-control-allow-headers': '*, authorization',
  'access-control-max-age': '0',
};
const PORTAL_PAGE = '<!doctype html><html lang="en"><title>Wi-Fi</title><h1>Log in to use this Wi-Fi</h1>';

export function isLoopback(url: URL) {
  return /^(localhost|127(\.\d+){3}|\[::1\])$/.test(url.hostname);
}

/**
 * One device's way to the outside: a proxy that reaches loopback and nothing else.
 * Playwright's own interception would answer CORS preflights itself and turn the HTTP cache off.
 */
export class Network {
  mode: NetworkMode = 'online';
  /** The loopback address that the server sees this device come from. */
  address?: string;
  /** Every request that left the device, as `POST /v1/session`. */
  readonly requests: string[] = [];

  private readonly agent = new Agent({ keepAlive: true });
  private readonly hanging = new Set<ServerResponse>();
  private readonly proxy = createServer({ keepAliveTimeout: 0 }, (incoming, reply) =>
    this.handle(incoming, reply),
  );

  async listen() {
    await once(this.proxy.listen(0, '127.0.0.1'), 'listening');
    return this;
  }

  get proxyUrl() {
    return `http://127.0.0.1:${(this.proxy.address() as AddressInfo).port}`;
  }

  switchTo(mode: NetworkMode) {
    this.mode = mode;
    for (const reply of this.hanging) reply.destroy();
    this.hanging.clear();
  }

  close() {
    this.proxy.close();
    this.proxy.closeAllConnections();
    this.agent.destroy();
  }

  private handle(incoming: IncomingMessage, reply: ServerResponse) {
    const url = new URL(incoming.url!);
    if (!isLoopback(url) || this.mode === 'offline') return void reply.destroy();
    if (incoming.method !== 'OPTIONS') this.requests.push(`${incoming.method} ${url.pathname}${url.search}`);
    if (this.mode === 'hanging') return void this.hanging.add(reply);
    if (this.mode === 'captive') return void reply.writeHead(200, PORTAL_HEADERS).end(PORTAL_PAGE);

    const { method, headers } = incoming;
    const outgoing = request(url, { method, headers, agent: this.agent, localAddress: this.address });
    outgoing.on('response', (answer) => {
      answer.on('error', () => reply.destroy());
      answer.pipe(reply.writeHead(answer.statusCode!, answer.headers));
    });
    outgoing.on('error', () => reply.destroy());
    incoming.pipe(outgoing);
  }
}
