import { z } from 'zod';
import type { Language, PageQuery } from '../../../src/shared/contract/common';
import type { Inbox, InboxItem, ReadMarks } from '../../../src/shared/contract/notifications';
import {
  countUnread,
  findInboxItem,
  markRead,
  selectInbox,
  type InboxRow,
} from '../../storage/notifications/inbox.queries';
import { rowId } from '../../utils/ids';
import { CursorTime, readCursor, toPage } from '../../utils/paging';
import { found } from '../../utils/refusal';
import type { Context } from '../plumbing/context';
import { word } from './kind';
import { kindNamed } from './kinds';

const Position = z.tuple([CursorTime, z.int()]);

function toItem(context: Context, row: InboxRow, language: Language): InboxItem {
  const kind = kindNamed(row.kind);
  return {
    id: String(row.id),
    kind: kind.name,
    subject: kind.subject,
    accountId: row.accountId?.toString(),
    ...word(kind, row.data, language, context.operator),
    createdAt: row.createdAt.toISOString(),
    read: row.readAt !== null,
  };
}

export async function listInbox(
  context: Context,
  personId: number,
  { cursor, limit }: PageQuery,
  language: Language,
): Promise<Inbox> {
  const rows = await selectInbox(context.db, personId, {
    before: readCursor(cursor, Position),
    limit: limit + 1,
  });
  const page = toPage(
    rows,
    limit,
    (row) => [row.createdAt, row.id],
    (row) => toItem(context, row, language),
  );
  const isWhole = cursor === undefined && page.next === undefined;
  const unread = isWhole
    ? page.items.filter(({ read }) => !read).length
    : await countUnread(context.db, personId);
  return { ...page, unread };
}

export async function readInboxItem(
  context: Context,
  personId: number,
  id: number,
  language: Language,
): Promise<InboxItem> {
  return toItem(context, found(await findInboxItem(context.db, personId, id)), language);
}

/** An id that is unknown, or someone else's, is passed over: the app may send marks that it has kept for days. */
export function markInboxRead(context: Context, personId: number, { ids, upTo }: ReadMarks): Promise<void> {
  const marks = { ids: ids.map(rowId), upTo: upTo === undefined ? undefined : rowId(upTo) };
  return markRead(context.db, personId, marks, context.now());
}
