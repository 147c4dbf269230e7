import type { Command } from 'commander';
import type { Notice, ReportSubject, StaffReport } from '../../src/shared/contract/status';
import { noticeText, phaseOf } from '../../src/utils/notices';
import { AdminClient } from './admin-client';
import { printable, printJson, printList } from './output';

interface PublishFlags {
  service: string[];
  area?: string[];
  body?: string;
  planned?: boolean;
  from?: string;
  until?: string;
}

const noticePath = (id: string): string => `/notices/${encodeURIComponent(id)}`;
const reportPath = (id: string): string => `/reports/${encodeURIComponent(id)}`;

function noticeCommands(program: Command): void {
  const status = program.command('status').description('publish outages and planned work');
  status
    .command('publish <id> <title>')
    .description('publish a notice, or replace the one with this id')
    .requiredOption('--service <kinds...>', 'mobile, fixed, internet or tv')
    .option('--area <places...>', 'towns or postcodes; without any, everywhere')
    .option('--body <text>', 'what customers should know')
    .option('--planned', 'planned work, not an outage')
    .option('--from <time>', 'the start, such as 2027-03-01T02:00:00+01:00')
    .option('--until <time>', 'the end, or the expected end')
    .action(async (id: string, title: string, flags: PublishFlags) => {
      await AdminClient.fromEnvironment().put(noticePath(id), {
        kind: flags.planned ? 'planned' : 'outage',
        title,
        body: flags.body,
        services: flags.service,
        areas: flags.area,
        startsAt: flags.from,
        endsAt: flags.until,
      });
      console.log(`Published ${id}.`);
    });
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
    .command('resolve <id>')
    .description('mark a notice as resolved')
    .action(async (id: string) => {
      await AdminClient.fromEnvironment().post(`${noticePath(id)}/resolution`);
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

function describeSubject(subject: ReportSubject): string {
  return subject.kind === 'fault'
    ? [subject.number, subject.area].filter(Boolean).join(', ')
    : `bill ${subject.bill}: ${subject.description} ${subject.amount}`;
}

function reportCommands(program: Command): void {
  const reports = program
    .command('reports')
    .description("answer customers' fault reports and bill questions");
  reports
    .command('list')
    .description('list the reports in one state')
    .option('--state <state>', 'received, in-progress, resolved or closed', 'received')
    .option('--json', 'print JSON')
    .action(async (flags: { state: string; json?: boolean }) => {
      const path = `/reports?limit=200&state=${encodeURIComponent(flags.state)}`;
      const items = await AdminClient.fromEnvironment().all<StaffReport>(path);
      if (flags.json) return printJson(items);
      const rows = items.map((report) => ({ ...report, about: describeSubject(report.subject) }));
      printList(rows, ['id', 'createdAt', 'username', 'about'], flags);
    });
  reports
    .command('show <id>')
    .description('print a report and its replies')
    .action(async (id: string) => {
      const report = await AdminClient.fromEnvironment().get<StaffReport>(reportPath(id));
      const lines = [
        `Report ${report.id}, ${report.state}: ${describeSubject(report.subject)}`,
        `${report.createdAt} ${report.username}: ${report.description}`,
        ...report.replies.map(({ at, body }) => `${at} staff: ${body}`),
      ];
      console.log(lines.map(printable).join('\n'));
    });
  reports
    .command('answer <id> [reply]')
    .description('reply to a report, change its state, or both')
    .option('--state <state>', 'received, in-progress, resolved or closed')
    .action(async (id: string, reply: string | undefined, { state }: { state?: string }) => {
      const report = await AdminClient.fromEnvironment().post<StaffReport>(`${reportPath(id)}/updates`, {
        state,
        reply,
      });
      console.log(`Report ${report.id} is ${report.state}.`);
    });
}

export function statusCommands(program: Command): void {
  noticeCommands(program);
  reportCommands(program);
}
