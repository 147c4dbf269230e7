import { AdminClient } from '../server/cli/admin-client';
import { serve, type ServeFlags } from '../server/cli/serve';
import type { RunningServer } from '../server/server';
import type { SettingValues } from '../server/services/plumbing/settings';
import { claimDataFolder } from '../server/storage/data-folder';
import { SetupError } from '../server/utils/setup-error';
import { newToken } from '../server/utils/tokens';
import { startSandbox } from './sandbox';

/** Settings that belong to a live installation, whose events and payments must never meet a stand-in. */
function refuseLiveSettings(environment: SettingValues, standIns: SettingValues): void {
  const names = [...Object.keys(standIns), 'TELECARE_HOST', 'TELECARE_PUBLIC_URL'] as (keyof SettingValues)[];
  const live = names.filter((name) => environment[name]);
  if (live.length === 0) return;
  throw new SetupError(
    `A rehearsal stays on this machine and reaches nothing real. Unset ${live.join(', ')}.`,
  );
}

/** `telecare serve` on the operator's own database and data, with a stand-in for each outside service. */
export async function startRehearsal(
  flags: ServeFlags,
  environment: SettingValues,
): Promise<Pick<RunningServer, 'close'>> {
  const token = environment.TELECARE_ADMIN_TOKEN ?? newToken('tca');
  let server: RunningServer | undefined;
  const admin = (): AdminClient => new AdminClient(server?.url ?? '', token);
  await claimDataFolder(flags.data, 'rehearse');
  const sandbox = await startSandbox({
    admin,
    now: () => new Date(),
    print: console.log,
    dataDir: flags.data,
  });
  async function close(): Promise<void> {
    await server?.close();
    await sandbox.close();
  }

  try {
    refuseLiveSettings(environment, sandbox.settings);
    const settings = {
      TELECARE_LOG_LEVEL: 'warn',
      ...environment,
      ...sandbox.settings,
      TELECARE_ADMIN_TOKEN: token,
    };
    server = await serve(flags, settings, 'rehearse');
  } catch (error) {
    await close();
    throw error;
  }
  console.log(`${server.context.operator.name} is rehearsing at ${server.url}
No money moves, and nothing leaves this machine. E-mails and events are printed here.

For staff commands, in another terminal:
  export TELECARE_URL=${server.url} TELECARE_ADMIN_TOKEN=${token}`);
  return { close };
}
