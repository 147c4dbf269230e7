import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { join } from 'node:path';

interface Link {
  ours: Socket;
  theirs: Socket;
  isBroken: boolean;
}

/** The network between a server and its PostgreSQL. A link that fails here stays open on PostgreSQL's side. */
export async function startWire(cluster: { folder: string }) {
  const links = new Set<Link>();
  let trap: { statement: RegExp; spring: (link: Link) => void } | undefined;
  const after = (statement: RegExp, act: (link: Link) => void) =>
    new Promise<void>((resolve) => {
      trap = { statement, spring: (link) => resolve(act(link)) };
    });

  const server = createServer((ours) => {
    const theirs = connect(join(cluster.folder, '.s.PGSQL.5432'));
    const link = { ours, theirs, isBroken: false };
    links.add(link);
    for (const [from, to] of [
      [ours.setNoDelay(), theirs],
      [theirs, ours],
    ]) {
      from.on('data', (bytes) => link.isBroken || to.write(bytes));
      from.on('close', () => link.isBroken || to.destroy());
      from.on('error', () => undefined);
    }
    ours.on('data', (bytes) => {
      if (!trap?.statement.test(bytes.toString())) return;
      trap.spring(link);
      trap = undefined;
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `postgres://postgres@127.0.0.1:${(server.address() as AddressInfo).port}/postgres`,
    /** After such a statement, open connections carry nothing and new ones work, as after a failover. */
    freezeAfter: (statement: RegExp) =>
      after(statement, () => links.forEach((link) => (link.isBroken = true))),
    /** Resets our end of the next connection that has sent such a statement. */
    cutAfter: (statement: RegExp) =>
      after(statement, (link) => {
        link.isBroken = true;
        link.ours.resetAndDestroy();
      }),
    close() {
      server.close();
      for (const { ours, theirs } of links) for (const socket of [ours, theirs]) socket.destroy();
    },
  };
}
