import { startSandbox } from '../../sandbox/sandbox';
import { AdminClient } from '../../server/cli/admin-client';
import { createLogger } from '../../server/services/plumbing/logger';
import { openDatabase } from '../../server/storage/database';
import { createTestClock } from '../../server/testing/test-clock';
import { startBalancer } from './balancer';
import { startCluster } from '../../server/testing/cluster';
import { ADMIN_TOKEN, startServe, type Serve, type ServeOptions } from './serve';

const PROCESSES = 3;

/** An operator's installation: three server processes behind a proxy, their PostgreSQL, and the stand-ins. */
export async function startSite(options: ServeOptions = {}) {
  const closers: (() => unknown)[] = [];
  async function close() {
    for (const closeOne of closers.toReversed()) await closeOne();
  }

  try {
    const cluster = await startCluster();
    closers.push(cluster.close);
    const balancer = await startBalancer();
    closers.push(balancer.close);
    const admin = new AdminClient(balancer.url, ADMIN_TOKEN);
    const clock = createTestClock();
    const sandbox = await startSandbox({ admin: () => admin, now: clock.now, print() {}, empty: true });
    closers.push(sandbox.close);
    const settings = {
      ...sandbox.settings,
      DATABASE_URL: cluster.url,
      TELECARE_PUBLIC_URL: balancer.url,
      TELECARE_ADMIN_TOKEN: ADMIN_TOKEN,
      ...options.settings,
    };

    /** Every process there has been. */
    const history: Serve[] = [];
    const servers: Serve[] = [];
    async function start(place: number) {
      const server = await startServe({ ...options, settings });
      history.push((servers[place] = server));
      balancer.upstreams.add(server.url);
    }
    async function kill(place: number) {
      // First, so that no request can reach whatever takes the port next.
      balancer.upstreams.delete(servers[place].url);
      await servers[place].kill();
    }
    const killAll = () => Promise.all(servers.map((_, place) => kill(place)));
    closers.push(killAll);
    // All at once, so that they race to migrate the empty database.
    const starts = Array.from({ length: PROCESSES }, (_, place) => start(place));
    await Promise.allSettled(starts);
    await Promise.all(starts);

    const { db } = await openDatabase({ url: cluster.url, poolSize: 2 }, createLogger('silent'));
    closers.push(() => db.destroy());
    const parts = { cluster, balancer, admin, clock, sandbox, settings, db };
    return { ...parts, servers, history, start, kill, killAll, close };
  } catch (error) {
    await close();
    throw error;
  }
}

export type Site = Awaited<ReturnType<typeof startSite>>;
