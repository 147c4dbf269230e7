import type { List } from '../../../src/shared/contract/common';
import type { NewNotice, Notice } from '../../../src/shared/contract/status';
import { touchContent } from '../../storage/content-versions.queries';
import {
  deleteNotice,
  findNotice,
  saveNotice,
  selectNotices,
  type NoticeRow,
} from '../../storage/status/notices.queries';
import { after, DAY } from '../../utils/durations';
import { found, Refusal } from '../../utils/refusal';
import type { Context } from '../plumbing/context';

export const STATUS_CONTENT = 'status';

function toNotice({ body, startsAt, endsAt, updatedAt, resolvedAt, ...fields }: NoticeRow): Notice {
  return {
    ...fields,
    body: body ?? undefined,
    startsAt: startsAt.toISOString(),
    endsAt: endsAt?.toISOString(),
    updatedAt: updatedAt.toISOString(),
    resolvedAt: resolvedAt?.toISOString(),
  };
}

/** What is over stays for a day, so that a customer who was cut off can read why. */
export async function listNotices(context: Context): Promise<List<Notice>> {
  return { items: (await selectNotices(context.db, after(context.now(), -DAY))).map(toNotice) };
}

function changeNotice(
  context: Context,
  id: string,
  change: (earlier: NoticeRow | undefined) => NoticeRow,
): Promise<Notice> {
  return context.db.transaction().execute(async (trx) => {
    const notice = change(await findNotice(trx, id));
    await saveNotice(trx, notice);
    await touchContent(trx, STATUS_CONTENT);
    return toNotice(notice);
  });
}

/** Publishing under an id again replaces that notice, and reopens it if it was resolved. */
export function publishNotice(context: Context, id: string, notice: NewNotice): Promise<Notice> {
  const now = context.now();
  return changeNotice(context, id, (earlier) => {
    const ongoingSince = earlier && !earlier.resolvedAt ? earlier.startsAt : now;
    const startsAt = notice.startsAt === undefined ? ongoingSince : new Date(notice.startsAt);
    const endsAt = notice.endsAt === undefined ? null : new Date(notice.endsAt);
    if (endsAt && endsAt <= startsAt) {
      throw new Refusal('invalid', 'ends-before-start', 'The end must be after the start.', {
        field: 'endsAt',
      });
    }
    const services = [...new Set(notice.services)];
    return {
      ...notice,
      id,
      services,
      body: notice.body ?? null,
      startsAt,
      endsAt,
      updatedAt: now,
      resolvedAt: null,
    };
  });
}

export function resolveNotice(context: Context, id: string): Promise<Notice> {
  const now = context.now();
  return changeNotice(context, id, (earlier) => {
    const notice = found(earlier);
    return notice.resolvedAt ? notice : { ...notice, updatedAt: now, resolvedAt: now };
  });
}

export function withdrawNotice(context: Context, id: string): Promise<void> {
  return context.db.transaction().execute(async (trx) => {
    found(await findNotice(trx, id));
    await deleteNotice(trx, id);
    await touchContent(trx, STATUS_CONTENT);
  });
}
