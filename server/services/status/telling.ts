import { addDays, dayOf, startOfDay } from '../../../src/utils/dates';
import { noticeText } from '../../../src/utils/notices';
import type { Db } from '../../storage/database';
import { findPerson } from '../../storage/people/people.queries';
import { lockOpenReportsOfNotice } from '../../storage/reports/reports.queries';
import { deleteFollowers, lockNotice, type NoticeRow } from '../../storage/status/notices.queries';
import {
  causesForFollowers,
  causesForLines,
  type Touched,
  type Word,
} from '../../storage/status/reach.queries';
import { REPORT_TEXTS } from '../../utils/texts/report.texts';
import { notifyAll } from '../notifications/notify';
import type { Context } from '../plumbing/context';
import { answer } from '../reports/answering';
import { isOver, toNotice } from './open-notice';
import { outage, type OutageNews } from './status.notifications';

const REPORTS_PER_TRANSACTION = 50;

const later = (a: Date, b: Date): Date => (a > b ? a : b);

/** An outage is told when it begins, and planned work on the day before. */
function announcementTime({ operator: { timeZone } }: Context, { kind, startsAt }: NoticeRow): Date {
  return kind === 'outage'
    ? startsAt
    : new Date(startOfDay(addDays(dayOf(startsAt.getTime(), timeZone), -1), timeZone));
}

/** What customers should have heard of a notice by now. */
export function dueTelling(context: Context, notice: NoticeRow): NoticeRow['told'] {
  if (isOver(context, notice)) return 'over';
  return announcementTime(context, notice) <= context.now() ? 'announced' : null;
}

function wordOf(notice: NoticeRow, news: OutageNews['news'], at: Date): Word & { data: OutageNews } {
  const { id: noticeId, kind, title, startsAt, endsAt, resolvedAt, updatedAt } = toNotice(notice);
  const { episode } = notice;
  // Work that is moved is announced again, and so is each new estimate.
  const detail = { outage: '', planned: startsAt, estimate: updatedAt, over: '' }[news];
  return {
    key: `${episode} ${news} ${detail}`,
    at,
    data: { news, noticeId, episode, kind, title, startsAt, endsAt, resolvedAt },
  };
}

/** Tells the lines that a notice touches whatever they have not heard yet. `earlier` is the notice before a change. */
export async function tellOfNotice(
  context: Context,
  trx: Db,
  { notice, earlier }: { notice: NoticeRow; earlier: NoticeRow | undefined },
  touched: Touched,
): Promise<void> {
  const due = dueTelling(context, notice);
  const wasAnnounced = earlier?.episode === notice.episode && earlier.told === 'announced';
  const announcement = wordOf(
    notice,
    notice.kind,
    later(announcementTime(context, notice), notice.updatedAt),
  );
  if (due === 'over') {
    const over = wordOf(notice, 'over', notice.resolvedAt ?? notice.endsAt ?? notice.updatedAt);
    const toFollowers = causesForFollowers(notice.id, { ...over, data: { ...over.data, isFollower: true } });
    await notifyAll(context, trx, { ...outage, audience: 'person' }, toFollowers);
    await deleteFollowers(trx, notice.id);
    // Work that ends as planned is no news.
    const isNews =
      notice.kind === 'outage' || (notice.resolvedAt !== null && notice.resolvedAt < notice.startsAt);
    if (wasAnnounced && isNews) await notifyAll(context, trx, outage, causesForLines(touched, over));
    return;
  }
  if (due === null) {
    // Those who were told of one date hear of another at once, even if it is weeks away.
    const moved = { ...announcement, key: `${announcement.key} moved` };
    if (wasAnnounced && notice.kind === 'planned')
      await notifyAll(context, trx, outage, causesForLines(touched, moved));
    return;
  }
  if (
    wasAnnounced &&
    earlier.endsAt?.getTime() !== notice.endsAt?.getTime() &&
    notice.startsAt <= context.now()
  ) {
    const estimate = wordOf(notice, 'estimate', notice.updatedAt);
    await notifyAll(context, trx, outage, causesForLines(touched, estimate, announcement.key));
  }
  await notifyAll(context, trx, outage, causesForLines(touched, announcement));
}

/** Resolves the next of the reports that wait for a notice to end. False when none was left. */
export function answerLinkedReports(context: Context, id: string): Promise<boolean> {
  return context.db.transaction().execute(async (trx) => {
    const notice = await lockNotice(trx, id);
    if (!notice || !isOver(context, notice)) return false;
    const reports = await lockOpenReportsOfNotice(trx, id, REPORTS_PER_TRANSACTION);
    for (const report of reports) {
      const language = (await findPerson(trx, report.personId))?.language ?? context.operator.languages[0];
      const body = noticeText(
        notice.reply ?? REPORT_TEXTS.outageIsOver(noticeText(notice.title, language)),
        language,
      );
      const reply = { by: { staffName: null }, writeId: null, body, files: [] };
      await answer(context, trx, report, { reply, state: 'resolved' });
    }
    return reports.length > 0;
  });
}
