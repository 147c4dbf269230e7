import type { DestinationStream } from 'pino';
import { AdminClient } from '../server/cli/admin-client';
import { demoRoutes } from '../server/routes/demo.routes';
import { startServer, type RunningServer } from '../server/server';
import { findOperatorFile, loadOperator } from '../server/services/plumbing/operator-file';
import { readSettings, type SettingValues } from '../server/services/plumbing/settings';
import { claimDataFolder } from '../server/storage/data-folder';
import { after } from '../server/utils/durations';
import { newToken } from '../server/utils/tokens';
import { openDemoClock } from './demo-clock';
import { loadDemoContent } from './demo/content';
import { DEMO_CUSTOMERS, DEMO_MEMBER, DEMO_PASSWORD } from './demo/people';
import { DEMO_STAFF } from './demo/staff';
import { startSandbox, type Sandbox } from './sandbox';

export interface DemoOptions {
  port: number;
  /** Without it, data lives in memory. */
  dataDir?: string | undefined;
  operatorFile?: string | undefined;
  empty?: boolean | undefined;
  mailDir?: string | undefined;
  adminToken?: string | undefined;
  clock?: () => Date;
  print?: (line: string) => void;
  /** For tests and benchmarks. The environment is never read, so the demo cannot reach anything real. */
  settings?: SettingValues;
  logDestination?: DestinationStream;
}

export interface Demo extends RunningServer {
  readonly admin: AdminClient;
  readonly sandbox: Sandbox;
  readonly empty: boolean;
}

/** The production server, on loopback, with every outside service played by a stand-in. */
export async function startDemo(options: DemoOptions): Promise<Demo> {
  const { dataDir, mailDir, empty = false } = options;
  let isLoaded = false;
  // The made-up past has dozens of e-mails and events, which would bury the sign-ins.
  const print = (line: string): void => (isLoaded ? options.print?.(line) : undefined);
  const operator = await loadOperator(findOperatorFile(options.operatorFile));
  const databaseFolder = dataDir && (await claimDataFolder(dataDir, 'demo'));
  const demoClock = await openDemoClock(options.clock ?? (() => new Date()), dataDir);
  let behindMs = 0;
  const clock = (): Date => after(demoClock.now(), -behindMs);
  const adminToken = options.adminToken ?? newToken('tca');
  let server: RunningServer | undefined;
  const admin = (): AdminClient => new AdminClient(server?.url ?? '', adminToken);
  const sandbox = await startSandbox({ admin, now: clock, print, dataDir, mailDir, empty });
  async function close(): Promise<void> {
    await server?.close();
    await sandbox.close();
  }

  try {
    const given = { TELECARE_ADMIN_TOKEN: adminToken, TELECARE_LOG_LEVEL: 'warn', ...sandbox.settings };
    const settings = readSettings({ ...given, ...options.settings });
    const { port, logDestination } = options;
    server = await startServer({
      settings,
      operator,
      port,
      databaseFolder,
      clock,
      logDestination,
      isLoading: () => !isLoaded,
      extraRoutes: [demoRoutes(demoClock)],
    });
    if (!empty)
      await loadDemoContent({
        admin: admin(),
        url: server.url,
        operator,
        now: clock(),
        authenticator: sandbox.authenticator,
        relay: sandbox.relay,
        mollie: sandbox.mollie,
        turnBack: (milliseconds) => void (behindMs = milliseconds),
        staff: {},
      });
    isLoaded = true;
    return { ...server, admin: admin(), sandbox, empty, close };
  } catch (error) {
    await close();
    throw error;
  }
}

export function describeDemo({ url, admin, context, sandbox, empty }: Demo): string {
  const signIns = [...DEMO_CUSTOMERS, { ...DEMO_MEMBER, username: DEMO_MEMBER.email }].map(
    ({ username, story }) => `  Sign in   ${username} / ${DEMO_PASSWORD}   (${story})`,
  );
  const staff = [
    '',
    `The staff app is at ${url}/staff`,
    ...DEMO_STAFF.map(({ email, role }) => `  Sign in   ${email} / ${DEMO_PASSWORD}   (${role})`),
    `  Code      ${sandbox.authenticator.url}   (stands in for their authenticator apps)`,
  ];
  return [
    `${context.operator.name} is running at ${url}`,
    'Everything in it is made up. No money moves, and nothing leaves this machine.',
    '',
    ...(empty ? [] : signIns),
    '  Mailbox   demo@example.test / demo',
    ...(empty ? [] : staff),
    '',
    'For staff commands, in another terminal:',
    `  export TELECARE_URL=${url} TELECARE_ADMIN_TOKEN=${admin.token}`,
    '  telecare demo-clock 30    (watch a month go by)',
  ].join('\n');
}
