import type { Notice } from '../../../src/shared/contract/status';
import { phaseOf } from '../../../src/utils/notices';
import type { Db } from '../../storage/database';
import { findNotice, type NoticeRow } from '../../storage/status/notices.queries';
import { found, Refusal } from '../../utils/refusal';
import { STATUS_TEXTS } from '../../utils/texts/status.texts';
import type { Context } from '../plumbing/context';

export function toNotice(row: NoticeRow): Notice {
  const { id, kind, title, services, areas } = row;
  return {
    id,
    kind,
    title,
    body: row.body ?? undefined,
    services,
    areas,
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt?.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    resolvedAt: row.resolvedAt?.toISOString(),
  };
}

export function isOver(context: Context, notice: NoticeRow): boolean {
  return phaseOf(toNotice(notice), context.now().getTime()) === 'over';
}

export async function requireOpenNotice(context: Context, db: Db, id: string): Promise<void> {
  if (isOver(context, found(await findNotice(db, id))))
    throw new Refusal('conflict', 'notice-over', STATUS_TEXTS.alreadyOver);
}
