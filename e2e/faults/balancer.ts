import { EventEmitter, once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import type { AddressInfo } from 'node:net';

/** The operator's reverse proxy: it takes its servers in turn, and answers 502 for one that dies. */
export async function startBalancer() {
  const upstreams = new Set<string>();
  const statuses: Record<number, number> = {};
  const traffic = new EventEmitter();
  let turn = 0;

  const server = createServer((request, response) => {
    response.on('finish', () => (statuses[response.statusCode] = (statuses[response.statusCode] ?? 0) + 1));
    const fail = () => (response.headersSent ? response.destroy() : response.writeHead(502).end());
    const upstream = [...upstreams][turn++ % upstreams.size];
    if (!upstream) return fail();
    const { method, headers } = request;
    const outgoing = forward(upstream + request.url, { method, headers }, (answer) => {
      response.writeHead(answer.statusCode!, answer.headers);
      answer.on('error', fail).pipe(response);
    });
    request.pipe(outgoing.on('error', fail));
    traffic.emit('request');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    upstreams,
    statuses,
    afterRequests: (count: number) =>
      new Promise<void>((resolve) => {
        traffic.on('request', function countDown() {
          if (--count > 0) return;
          traffic.off('request', countDown);
          resolve();
        });
      }),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
