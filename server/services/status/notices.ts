import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { Instant, type List } from '../../../src/shared/contract/common';
import type {
  NewNotice,
  Notice,
  NoticeChange,
  PublishedNotice,
  Resolution,
} from '../../../src/shared/contract/status';
import { phaseOf } from '../../../src/utils/notices';
import { touchContent } from '../../storage/content-versions.queries';
import { linkReports } from '../../storage/reports/reports.queries';
import {
  deleteNotice,
  findNotice,
  lockNotice,
  saveNotice,
  selectNotices,
  type NoticeRow,
} from '../../storage/status/notices.queries';
import { deleteNotificationsOfEpisode } from '../../storage/status/reach.queries';
import { inLongTransaction } from '../../storage/transactions';
import { after, DAY } from '../../utils/durations';
import { rowId } from '../../utils/ids';
import { found, Refusal } from '../../utils/refusal';
import type { Context } from '../plumbing/context';
import { isOver, requireOpenNotice, toNotice } from './open-notice';
import { surveyReach } from './reach';
import { answerLinkedReports, dueTelling, tellOfNotice } from './telling';

export const STATUS_CONTENT = 'status';

/** What is over stays for a day, so that a customer who was cut off can read why. */
export async function listNotices(context: Context): Promise<List<Notice>> {
  return { items: (await selectNotices(context.db, after(context.now(), -DAY))).map(toNotice) };
}

/** The 1.0.0 app shows every outage as going on, so one that has yet to begin is served as planned work. */
export async function listPublicNotices(context: Context): Promise<List<Notice>> {
  const { items } = await listNotices(context);
  const now = context.now().getTime();
  return {
    items: items.map((notice) =>
      phaseOf(notice, now) === 'upcoming' ? { ...notice, kind: 'planned' } : notice,
    ),
  };
}

export async function readNotice(context: Context, id: string): Promise<Notice> {
  return toNotice(found(await findNotice(context.db, id)));
}

/** The one writer of notices: it saves the change, and tells those whom it touches in the same transaction. */
export function reviseNotice(
  context: Context,
  id: string,
  revise: (earlier: NoticeRow | undefined) => NoticeRow,
): Promise<PublishedNotice> {
  return inLongTransaction(context.db, async (trx) => {
    const earlier = await lockNotice(trx, id);
    const notice = revise(earlier);
    await saveNotice(trx, { ...notice, told: dueTelling(context, notice) });
    const { touched, reach } = await surveyReach(trx, notice);
    await tellOfNotice(context, trx, { notice, earlier }, touched);
    await touchContent(trx, STATUS_CONTENT);
    return { ...toNotice(notice), reach };
  });
}

function readTime({ operator }: Context, written: string, field: string): Date {
  const time = DateTime.fromISO(written.trim().replace(/ +/, 'T'), { zone: operator.timeZone });
  const hasTimeOfDay = /^\d{4}-\d\d-\d\d[T ]+\d/.test(written.trim());
  if (hasTimeOfDay && Instant.safeParse(time.toUTC().toISO()).success) return time.toJSDate();
  throw new Refusal(
    'invalid',
    'bad-time',
    `Write a time as "2027-01-05 16:00", which is read in ${operator.timeZone}.`,
    { field },
  );
}

function withChange(context: Context, notice: NoticeRow, change: NoticeChange): NoticeRow {
  const { kind = notice.kind, title = notice.title, body = notice.body, areas = notice.areas } = change;
  const startsAt =
    change.startsAt === undefined ? notice.startsAt : readTime(context, change.startsAt, 'startsAt');
  const givenEnd =
    typeof change.endsAt === 'string' ? readTime(context, change.endsAt, 'endsAt') : change.endsAt;
  const endsAt = givenEnd === undefined ? notice.endsAt : givenEnd;
  if (endsAt && endsAt <= startsAt) {
    throw new Refusal('invalid', 'ends-before-start', 'The end must be after the start.', {
      field: 'endsAt',
    });
  }
  const services = [...new Set(change.services ?? notice.services)];
  return { ...notice, kind, title, body, services, areas, startsAt, endsAt, updatedAt: context.now() };
}

/**
 * Publishing under an id again replaces that notice, and reopens it if it was over. Its areas stay unless
 * they are given, since a notice without any applies to everyone.
 */
export function publishNotice(context: Context, id: string, notice: NewNotice): Promise<PublishedNotice> {
  const now = context.now();
  return reviseNotice(context, id, (earlier) => {
    const ongoing = earlier && !isOver(context, earlier) ? earlier : undefined;
    if (notice.kind === 'planned' && notice.startsAt === undefined && !ongoing) {
      throw new Refusal('invalid', 'no-start', 'Planned work needs a start.', { field: 'startsAt' });
    }
    const fresh: NoticeRow = {
      ...{ id, kind: 'outage', title: notice.title, body: null, services: [], areas: earlier?.areas ?? [] },
      ...{
        startsAt: now,
        endsAt: null,
        updatedAt: now,
        resolvedAt: null,
        episode: randomUUID(),
        told: null,
        reply: null,
      },
    };
    return withChange(context, ongoing ?? fresh, { body: null, endsAt: null, ...notice });
  });
}

export function changeNotice(context: Context, id: string, change: NoticeChange): Promise<PublishedNotice> {
  return reviseNotice(context, id, (earlier) => withChange(context, found(earlier), change));
}

/** The linked reports beyond the first few are answered by the job, within a minute. */
export async function resolveNotice(
  context: Context,
  id: string,
  { reply }: Resolution,
): Promise<PublishedNotice> {
  const now = context.now();
  const resolved = await reviseNotice(context, id, (earlier) => {
    const notice = found(earlier);
    return notice.resolvedAt ? notice : { ...notice, updatedAt: now, resolvedAt: now, reply: reply ?? null };
  });
  await answerLinkedReports(context, id);
  return resolved;
}

/** For a notice that was a mistake, so what customers were told of it goes too. */
export function withdrawNotice(context: Context, id: string): Promise<void> {
  return inLongTransaction(context.db, async (trx) => {
    const { episode } = found(await lockNotice(trx, id));
    await deleteNotice(trx, id);
    await deleteNotificationsOfEpisode(trx, episode);
    await touchContent(trx, STATUS_CONTENT);
  });
}

export function linkToNotice(context: Context, id: string, reportIds: readonly string[]): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    await requireOpenNotice(context, trx, id);
    const linked = new Set(await linkReports(trx, reportIds.map(rowId), id));
    const missing = reportIds.find((each) => !linked.has(Number(each)));
    if (missing)
      throw new Refusal('not-found', 'not-found', `There is no report ${missing}.`, { field: 'reportIds' });
  });
}
