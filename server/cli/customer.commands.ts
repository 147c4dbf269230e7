import { text } from 'node:stream/consumers';
import type { Command } from 'commander';
import { AdminClient } from './admin-client';
import { printJson } from './output';

export function customerCommands(program: Command): void {
  const customer = program.command('customer').description('look after customer accounts');

  customer
    .command('set-password <username>')
    .description("set a password, read from standard input, and end the customer's sessions")
    .action(async (username: string) => {
      const admin = AdminClient.fromEnvironment();
      if (process.stdin.isTTY) console.error('Type the password, then Enter and Ctrl-D.');
      const password = (await text(process.stdin)).replace(/\r?\n$/, '');
      await admin.put(`/customers/${encodeURIComponent(username)}/password`, { password });
      console.log('The password is set.');
    });

  customer
    .command('sign-out <username>')
    .description("end all the customer's sessions, as after a lost phone")
    .action(async (username: string) => {
      await AdminClient.fromEnvironment().delete(`/customers/${encodeURIComponent(username)}/sessions`);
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
      await AdminClient.fromEnvironment().delete(`/customers/${encodeURIComponent(username)}/second-factor`);
      console.log('Two-step sign-in is off.');
    });

  customer
    .command('export <username>')
    .description('print everything held about the customer, as JSON')
    .action(async (username: string) => {
      printJson(
        await AdminClient.fromEnvironment().post(`/customers/${encodeURIComponent(username)}/export`),
      );
    });

  customer
    .command('erase <username>')
    .description('erase the customer for good, keeping bills, payments and orders under a pseudonym')
    .action(async (username: string) => {
      const path = `/customers/${encodeURIComponent(username)}/erasure`;
      const { keptAs } = await AdminClient.fromEnvironment().post<{ keptAs: string }>(path);
      console.log(`Erased. The financial records remain under ${keptAs}.`);
    });
}
