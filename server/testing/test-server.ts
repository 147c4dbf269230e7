import { execFile } from 'node:child_process';
import { afterAll, beforeAll } from 'vitest';
import { startDemo, type DemoOptions } from '../../sandbox/demo-server';
import type { ConnectionKind } from '../../src/shared/contract/common';
import { runDueWork } from '../services/demo/demo-clock';
import { deliverDueNotifications } from '../services/notifications/notifications.jobs';
import { packagePath } from '../utils/package';
import { callAt, type CallOptions } from './call';
import { createTestClock } from './test-clock';
import { addCustomer } from './test-customers';
import { createTestDatabase, onPostgres } from './test-database';

/** Node's arguments for running `telecare` from source. */
export const TELECARE = ['--import', import.meta.resolve('tsx'), packagePath('server/telecare.ts')];

export function runTelecare(args: string[], env: Record<string, string> = {}, input = '') {
  return new Promise<{ code: number | null; stdout: string; stderr: string }>((resolve) => {
    const options = { env: { PATH: process.env.PATH, ...env }, maxBuffer: 1 << 26 };
    const child = execFile(process.execPath, [...TELECARE, ...args], options, (_error, stdout, stderr) =>
      resolve({ code: child.exitCode, stdout, stderr }),
    );
    child.stdin!.end(input);
  });
}

/** An empty server with all stand-ins, on this test project's database. */
export async function startTestServer(options: Partial<DemoOptions> = {}) {
  const database = onPostgres && !options.settings?.DATABASE_URL ? await createTestDatabase() : undefined;
  const clock = createTestClock();
  const logs: string[] = [];
  const demo = await startDemo({
    port: 0,
    empty: true,
    clock: clock.now,
    logDestination: {
      write(line: string) {
        logs.push(line);
        if (line.startsWith('{"level":50')) console.error(line);
      },
    },
    ...options,
    settings: { DATABASE_URL: database?.url, TELECARE_LOG_LEVEL: 'debug', ...options.settings },
  });
  return {
    ...demo,
    clock,
    logs,
    call: (method: string, path: string, call?: CallOptions) => callAt(demo.url, method, path, call),
    addCustomer: (kinds?: ConnectionKind[]) => addCustomer(demo.context, kinds),
    /** Runs every scheduled job, then releases and sends the notifications that are due. */
    runDueWork: () => runDueWork(demo.context),
    /** Only releases and sends. */
    deliver: () => deliverDueNotifications(demo.context),
    inbox: async (customer: { token: string }) =>
      (await callAt(demo.url, 'GET', '/v1/notifications?limit=200', { token: customer.token })).body.items,
    telecare: (args: string[], input?: string) =>
      runTelecare(args, { TELECARE_URL: demo.url, TELECARE_ADMIN_TOKEN: demo.admin.token }, input),
    async close() {
      await demo.close();
      await database?.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for the whole test file. The object is filled in before the first test. */
export function useTestServer(options: Partial<DemoOptions> = {}) {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterAll(() => server.close?.());
  return server;
}
