import { createInterface } from 'node:readline/promises';
import { text } from 'node:stream/consumers';
import type { Command } from 'commander';
import type { WelcomeRun } from '../../src/shared/contract/details';
import { SetupError } from '../utils/setup-error';
import { AdminClient } from './admin-client';
import { printJson } from './output';

const pathOf = (username: string): string => `/customers/${encodeURIComponent(username)}`;

async function confirmErasure(username: string): Promise<void> {
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  const answer = await terminal
    .question(`Erasing ${username} cannot be undone. Type the username again to go on: `)
    .catch(() => '')
    .finally(() => terminal.close());
  if (answer.trim() !== username) throw new SetupError('That was not the username. Nothing was erased.');
}

export function customerCommands(program: Command): void {
  const customer = program.command('customer').description('look after customer accounts');

  customer
    .command('set-password <username>')
    .description("set a password, read from standard input, and end the customer's sessions")
    .action(async (username: string) => {
      const admin = AdminClient.fromEnvironment();
      if (process.stdin.isTTY) console.error('Type the password, then Enter and Ctrl-D.');
      const password = (await text(process.stdin)).replace(/\r?\n$/, '');
      await admin.put(`${pathOf(username)}/password`, { password });
      console.log('The password is set.');
    });

  customer
    .command('sign-out <username>')
    .description("end all the customer's sessions, as after a lost phone")
    .action(async (username: string) => {
      await AdminClient.fromEnvironment().delete(`${pathOf(username)}/sessions`);
      console.log('Signed out of every device.');
    });

  customer
    .command('sign-out-everyone')
    .description("end every customer's sessions, as after a breach")
    .action(async () => {
      const { ended } = await AdminClient.fromEnvironment().post<{ ended: number }>('/sessions/removal', {
        everyone: true,
      });
      console.log(`Sessions ended: ${ended}.`);
    });

  customer
    .command('clear-two-step <username>')
    .description("turn two-step sign-in off and end the customer's sessions, once you know who is asking")
    .action(async (username: string) => {
      await AdminClient.fromEnvironment().delete(`${pathOf(username)}/second-factor`);
      console.log('Two-step sign-in is off.');
    });

  customer
    .command('invite <username>')
    .description('mail the customer how to sign in for the first time')
    .action(async (username: string) => {
      await AdminClient.fromEnvironment().post(`${pathOf(username)}/invitation`);
      console.log('The invitation is sent.');
    });

  customer
    .command('invite-all')
    .description('invite all who have never signed in, at a steady rate')
    .option('--per-hour <count>', 'how many e-mails go out in an hour (600 unless given)', Number)
    .option('--status', 'only say how far it has come')
    .option('--stop', 'stop inviting')
    .action(async ({ perHour, status, stop }: { perHour?: number; status?: boolean; stop?: boolean }) => {
      const admin = AdminClient.fromEnvironment();
      const path = '/welcome-run';
      if (stop) await admin.delete(path);
      else if (!status) await admin.put(path, { perHour });
      const run = await admin.get<WelcomeRun>(path);
      const state = run.running ? `Inviting ${run.perHour} an hour` : 'Not inviting';
      console.log(`${state}. Sent: ${run.sent}. Waiting: ${run.waiting}.`);
    });

  customer
    .command('export <username>')
    .description('print everything held about the customer, as JSON')
    .action(async (username: string) => {
      printJson(await AdminClient.fromEnvironment().post(`${pathOf(username)}/export`));
    });

  customer
    .command('erase <username>')
    .description('erase the customer for good, keeping bills, payments and orders under a pseudonym')
    .option('--yes', 'do not ask first at a terminal')
    .action(async (username: string, { yes }: { yes?: boolean }) => {
      const admin = AdminClient.fromEnvironment();
      if (process.stdin.isTTY && !yes) await confirmErasure(username);
      const { keptAs } = await admin.post<{ keptAs: string }>(`${pathOf(username)}/erasure`);
      console.log(`Erased. The financial records remain under ${keptAs}.`);
    });

  customer
    .command('readmit <username>')
    .description('let imports use an erased username again, for a new account')
    .action(async (username: string) => {
      await AdminClient.fromEnvironment().delete(`${pathOf(username)}/erasure`);
      console.log('Imports take this username again.');
    });
}
