import { Option, type Command } from 'commander';
import type { ReportBunch } from '../../src/shared/contract/reports';
import type { Notice, NoticeReach, PublishedNotice } from '../../src/shared/contract/status';
import { noticeText, phaseOf } from '../../src/utils/notices';
import { SetupError } from '../utils/setup-error';
import { counted } from '../utils/wording';
import { AdminClient } from './admin-client';
import { printable, printJson, printList } from './output';

interface NoticeFlags {
  title?: string;
  service?: string[];
  area?: string[];
  everywhere?: boolean;
  body?: string;
  planned?: boolean;
  from?: string;
  until?: string;
  dryRun?: boolean;
}

const noticePath = (id: string): string => `/notices/${encodeURIComponent(id)}`;

function withNoticeFlags(command: Command): Command {
  return command
    .option('--service <kinds...>', 'mobile, fixed, internet or tv')
    .option('--area <places...>', 'towns or postcodes; a new notice without any applies everywhere')
    .addOption(new Option('--everywhere', 'drop the areas').conflicts('area'))
    .option('--body <text>', 'what customers should know; "" clears it')
    .option('--planned', 'planned work, not an outage')
    .option('--from <time>', 'the start, such as "2027-03-01 02:00" in the operator\'s time zone')
    .option('--until <time>', 'the end, or the expected end; "" clears it')
    .option('--dry-run', 'only say who would be affected');
}

function printReach({ services, areas }: Pick<Notice, 'services' | 'areas'>, reach: NoticeReach): void {
  const where = areas.length > 0 ? `in ${printable(areas.join(', '))}` : 'everywhere';
  const lines = counted(reach.connections, ['connection', 'connections']);
  console.log(
    `Affected: ${counted(reach.customers, ['customer', 'customers'])} with ${lines} (${services.join(', ')}) ${where}.`,
  );
  if (reach.uncertain > 0) {
    console.log(
      `Not told, since the address is missing or too vague: ${counted(reach.uncertain, ['connection', 'connections'])}.`,
    );
  }
  if (reach.unmatchedAreas.length > 0)
    console.log(`No such connection is in: ${printable(reach.unmatchedAreas.join(', '))}.`);
}

/** A notice that is not over keeps every field that the flags leave out. */
async function saveNotice(
  id: string,
  flags: NoticeFlags,
  { mustExist }: { mustExist: boolean },
): Promise<void> {
  const admin = AdminClient.fromEnvironment();
  const earlier = mustExist
    ? await admin.get<Notice>(noticePath(id))
    : (await admin.all<Notice>('/notices')).find((notice) => notice.id === id);
  const isChange = mustExist || (earlier !== undefined && phaseOf(earlier, Date.now()) !== 'over');
  const services = flags.service ?? earlier?.services;
  if (!services) throw new SetupError('Name the services with --service: mobile, fixed, internet or tv.');
  const areas = flags.everywhere ? [] : flags.area;
  if (flags.dryRun) {
    const scope = { services, areas: areas ?? earlier?.areas ?? [] } as Pick<Notice, 'services' | 'areas'>;
    return printReach(scope, await admin.post<NoticeReach>('/notice-previews', scope));
  }
  const orCleared = (value: string | undefined): string | null | undefined =>
    value !== '' ? value : isChange ? null : undefined;
  const notice = await admin.send<PublishedNotice>(isChange ? 'PATCH' : 'PUT', noticePath(id), {
    kind: flags.planned ? 'planned' : undefined,
    title: flags.title,
    body: orCleared(flags.body),
    services,
    areas,
    startsAt: flags.from,
    endsAt: orCleared(flags.until),
  });
  console.log(`${mustExist ? 'Changed' : 'Published'} ${id}.`);
  printReach(notice, notice.reach);
}

export function statusCommands(program: Command): void {
  const status = program.command('status').description('publish outages and planned work');
  withNoticeFlags(status.command('publish <id> <title>'))
    .description('publish a notice, or update the one with this id')
    .action((id: string, title: string, flags: NoticeFlags) =>
      saveNotice(id, { ...flags, title }, { mustExist: false }),
    );
  withNoticeFlags(status.command('change <id>').option('--title <text>', 'a new title'))
    .description('change some fields of a notice')
    .action((id: string, flags: NoticeFlags) => saveNotice(id, flags, { mustExist: true }));
  status
    .command('list')
    .description('list the notices that customers see')
    .option('--json', 'print JSON')
    .action(async (flags: { json?: boolean }) => {
      const notices = await AdminClient.fromEnvironment().all<Notice>('/notices');
      if (flags.json) return printJson(notices);
      const rows = notices.map((notice) => ({
        ...notice,
        phase: phaseOf(notice, Date.now()),
        title: noticeText(notice.title, 'en'),
      }));
      printList(rows, ['id', 'kind', 'phase', 'services', 'areas', 'startsAt', 'title'], flags);
    });
  status
    .command('bunches')
    .description('list fault reports that bunch in one area, and suggest an outage')
    .option('--json', 'print JSON')
    .action(async (flags: { json?: boolean }) => {
      const bunches = await AdminClient.fromEnvironment().all<ReportBunch>('/report-bunches');
      printList(bunches, ['area', 'services', 'postcodes', 'firstAt', 'reportIds'], flags);
    });
  status
    .command('link <id> <reports...>')
    .description('link reports to a notice, so that resolving it answers them')
    .action(async (id: string, reports: string[]) => {
      const reportIds = reports.flatMap((each) => each.split(','));
      await AdminClient.fromEnvironment().post(`${noticePath(id)}/reports`, { reportIds });
      console.log(`Linked ${counted(reportIds.length, ['report', 'reports'])} to ${id}.`);
    });
  status
    .command('resolve <id>')
    .description('mark a notice as resolved, and answer the linked reports')
    .option('--reply <text>', 'the answer to the linked reports, in place of the usual one')
    .action(async (id: string, { reply }: { reply?: string }) => {
      await AdminClient.fromEnvironment().post(`${noticePath(id)}/resolution`, { reply });
      console.log(`Resolved ${id}.`);
    });
  status
    .command('withdraw <id>')
    .description('remove a notice that was published by mistake')
    .action(async (id: string) => {
      await AdminClient.fromEnvironment().delete(noticePath(id));
      console.log(`Withdrew ${id}.`);
    });
}
