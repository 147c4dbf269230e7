import { InvalidArgumentError, type Command } from 'commander';
import type { MobileSession } from '../../src/shared/contract/usage';
import { after, MINUTE } from '../utils/durations';
import { AdminClient } from './admin-client';

type Ports = Pick<MobileSession, 'portFrom' | 'portTo'>;

function parsePorts(text: string): Ports {
  const [, from, to] = /^(\d+)-(\d+)$/.exec(text) ?? [];
  if (!from || !to) throw new InvalidArgumentError('Give a range such as 1024-2047.');
  return { portFrom: Number(from), portTo: Number(to) };
}

function parseMinutes(text: string): number {
  if (!/^\d{1,7}$/.test(text)) throw new InvalidArgumentError('Give a whole number of minutes.');
  return Number(text);
}

export function usageCommands(program: Command): void {
  program
    .command('mobile-session <number> <address>')
    .description('say which mobile line holds an address, to try the data usage check')
    .option('--ports <from-to>', 'the ports that the line holds, behind carrier NAT', parsePorts)
    .option('--minutes <number>', 'for how long; 0 ends the session', parseMinutes, 60)
    .action(
      async (number: string, address: string, { ports, minutes }: { ports?: Ports; minutes: number }) => {
        // Long ago and not now, since the server's clock may be behind this machine's.
        const expiresAt = after(new Date(), (minutes || -60) * MINUTE).toISOString();
        await AdminClient.fromEnvironment().post('/mobile-sessions', {
          number,
          address,
          ...ports,
          expiresAt,
        });
        console.log(
          minutes ? `${address} is ${number} until ${expiresAt}.` : `${address} is no longer any line.`,
        );
      },
    );
}
