import { setTimeout as sleep } from 'node:timers/promises';
import { startSandbox } from '../../sandbox/sandbox';
import type { AdminClient } from '../../server/cli/admin-client';
import { importRecords } from '../../server/cli/import-client';
import type { Finding } from './audit';
import { startServe, type Serve, type ServeOptions } from './serve';

const PASSWORD = 'a made-up password of some length';
const PATIENCE_MS = 120_000;

export const billsOf = (customers: number, period: string, amount = '19.99') =>
  Array.from({ length: customers }, (_, n) => ({
    username: `k${n}`,
    bill: `${period}-${n}`,
    period,
    dueDate: `${period}-28`,
    currency: 'EUR',
    description: `Fibre for customer ${n}`,
    amount,
  }));

/** One server and its stand-ins. Its customers have a bill each, and the first of them is signed in. */
export async function startSmallOperator(customers: number, options: ServeOptions) {
  let admin: AdminClient;
  const sandbox = await startSandbox({ admin: () => admin, now: () => new Date(), print() {}, empty: true });
  // The server's port is not known in advance, so it learns of payments by asking.
  sandbox.mollie.webhooks.fate = () => 'drop';
  const settings = {
    ...sandbox.settings,
    TELECARE_PUBLIC_URL: sandbox.settings.MOLLIE_API_URL,
    ...options.settings,
  };
  const site = {
    sandbox,
    server: undefined as unknown as Serve,
    token: '',
    async start() {
      admin = (site.server = await startServe({ ...options, settings })).admin;
    },
    get: (path: string) => site.server.call('GET', path, { token: site.token }),
    async pay() {
      const { body } = await site.get('/v1/bills');
      const { id, amount } = body.items?.at(-1) ?? {};
      return site.server.call('POST', `/v1/bills/${id}/payments`, { token: site.token, body: { amount } });
    },
    async close() {
      await site.server?.kill();
      await sandbox.close();
    },
  };
  try {
    await site.start();
    const people = billsOf(customers, '2026-01').map(({ username }) => ({ username, name: username }));
    await importRecords(admin, 'customers', people);
    await importRecords(admin, 'bills', billsOf(customers, '2026-01'));
    await admin.put('/customers/k0/password', { password: PASSWORD });
    const body = { username: 'k0', password: PASSWORD };
    site.token = (await site.server.call('POST', '/v1/session', { body })).body.accessToken;
    return site;
  } catch (error) {
    await site.close();
    throw error;
  }
}

/** Collects what did not go as it should. */
export class Findings {
  readonly list: Finding[] = [];

  expect(kind: string, holds: boolean, seen: unknown) {
    if (!holds) this.list.push({ kind, detail: JSON.stringify(seen) });
  }

  /** Gives the seconds until `holds` did. */
  async eventually(kind: string, holds: () => Promise<boolean> | boolean) {
    const started = Date.now();
    while (!(await holds())) {
      if (Date.now() - started > PATIENCE_MS) return void this.expect(kind, false, 'not in two minutes');
      await sleep(250);
    }
    return secondsSince(started);
  }
}

export const secondsSince = (started: number) => Math.round((Date.now() - started) / 100) / 10;

export const failureOf = (work: Promise<unknown>) =>
  work.then(
    () => 'It did not fail.',
    (error: Error) => error.message,
  );
