import { InvalidArgumentError, type Command } from 'commander';
import { SECOND } from '../utils/durations';
import { DEFAULT_PORT } from './admin-client';
import type { ServeFlags } from './serve';

const LONGEST_SHUTDOWN_MS = 40 * SECOND;

function parsePort(value: string): number {
  if (!/^\d+$/.test(value) || Number(value) > 65_535) throw new InvalidArgumentError('Expected 0 to 65535.');
  return Number(value);
}

function serverCommand(program: Command, name: string, dataFolder: string): Command {
  return program
    .command(name)
    .option('--port <number>', 'the port to listen on', parsePort, DEFAULT_PORT)
    .option('--data <folder>', "the embedded database's folder", dataFolder)
    .option('--operator <file>', 'the operator file (default: ./operator.json)');
}

function closeOnSignal(server: { close: () => Promise<void> }): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      // Closing waits for the database, which may never answer.
      setTimeout(() => process.exit(1), LONGEST_SHUTDOWN_MS);
      void server.close().then(() => process.exit(0));
    });
  }
}

// The servers are loaded on demand, so that staff commands start quickly and `serve` loads no stand-in.
export function serverCommands(program: Command): void {
  serverCommand(program, 'serve', 'data')
    .description('run the API, the web app and the background jobs')
    .action(async (flags: ServeFlags) => {
      const { serve } = await import('./serve');
      closeOnSignal(await serve(flags));
    });

  serverCommand(program, 'rehearse', 'rehearsal-data')
    .description(
      'serve your own brand, data and DATABASE_URL on this machine, with stand-ins for payments, mail and push',
    )
    .action(async (flags: ServeFlags) => {
      const { startRehearsal } = await import('../../sandbox/rehearsal');
      closeOnSignal(await startRehearsal(flags, process.env));
    });

  serverCommand(program, 'demo', 'demo-data')
    .description('run on this machine only, with stand-ins and a made-up operator')
    .option('--empty', 'load no content')
    .option('--mail <folder>', 'fill the demo mailbox from .eml files')
    .action(async (flags: ServeFlags & { empty?: boolean; mail?: string }) => {
      const { describeDemo, startDemo } = await import('../../sandbox/demo-server');
      const demo = await startDemo({
        port: flags.port,
        dataDir: flags.data,
        operatorFile: flags.operator,
        empty: flags.empty,
        mailDir: flags.mail,
        adminToken: process.env['TELECARE_ADMIN_TOKEN'],
        print: console.log,
      });
      closeOnSignal(demo);
      console.log(describeDemo(demo));
    });
}
