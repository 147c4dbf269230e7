import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type { Command } from 'commander';
import type { List } from '../../src/shared/contract/common';
import type { DrawRecord, StaffContest, Winner } from '../../src/shared/contract/contests';
import { faultsOfDraw } from '../utils/draw';
import { SetupError } from '../utils/setup-error';
import { AdminClient } from './admin-client';
import { fileOutput, printJson, printList } from './output';

const drawPath = (id: string): string => `/draws/${encodeURIComponent(id)}`;

async function readRecord(file: string): Promise<DrawRecord> {
  // The schema library is slow to load, and no other staff command needs it.
  const { DrawRecord } = await import('../../src/shared/contract/contests');
  try {
    return DrawRecord.parse(JSON.parse(await readFile(file, 'utf8')));
  } catch (cause) {
    throw new SetupError(
      `${file} cannot be read as the record of a draw. Save one with "telecare contest record".`,
      { cause },
    );
  }
}

export function contestsCommands(program: Command): void {
  const contest = program.command('contest').description('export entries, draw winners and check a draw');
  contest
    .command('list')
    .option('--json', 'print JSON')
    .action(async (flags: { json?: boolean }) => {
      const items = await AdminClient.fromEnvironment().all<StaffContest>('/draws');
      printList(items, ['id', 'state', 'endsAt', 'entries', 'winnerCount', 'title'], flags);
    });
  contest
    .command('entries <id>')
    .description('print the entries as CSV')
    .action(async (id: string) => {
      const { body } = await AdminClient.fromEnvironment().fetch(`${drawPath(id)}/entries`);
      await pipeline(body ?? [], fileOutput(), { end: false });
    });
  contest
    .command('draw <id>')
    .description('draw the winners of an ended contest; run again, it prints the same winners')
    .option('--json', 'print JSON')
    .action(async (id: string, flags: { json?: boolean }) => {
      const { items } = await AdminClient.fromEnvironment().post<List<Winner>>(drawPath(id));
      printList(items, ['place', 'ticket', 'username', 'name', 'email'], flags);
    });
  contest
    .command('record <id>')
    .description('print the public record of a draw')
    .action(async (id: string) => printJson(await AdminClient.fromEnvironment().get(drawPath(id))));
  contest
    .command('verify <file>')
    .description('repeat a draw from its saved record; needs no server')
    .action(async (file: string) => {
      const record = await readRecord(file);
      const faults = await faultsOfDraw(record);
      if (faults.length > 0) throw new SetupError(faults.join('\n'));
      console.log(
        `The draw is sound: ${record.winningTickets.length} of ${record.tickets.length} tickets won.`,
      );
      console.log(`Compare the commitment with the one shown before the end: ${record.commitment}`);
    });
}
