import { z } from 'zod';
import type { Language, List, PageQuery } from '../../../src/shared/contract/common';
import type { TimelineItem } from '../../../src/shared/contract/customers';
import { startOfDay } from '../../../src/utils/dates';
import { toDecimal } from '../../../src/utils/money';
import { selectTimeline, type TimelineRow } from '../../storage/customers/timeline.queries';
import { CursorTime, readCursor, toPage } from '../../utils/paging';
import { readBooks } from '../ledger/ledger';
import { statementRowsOf } from '../ledger/statement';
import { word } from '../notifications/kind';
import { kindNamed } from '../notifications/kinds';
import type { Context } from '../plumbing/context';

const Position = z.tuple([CursorTime, z.string()]);

function toItem(context: Context, row: TimelineRow, language: Language): TimelineItem {
  const told = row.data && word(kindNamed(row.kind), row.data, language, context.operator);
  return {
    id: row.id,
    at: row.at.toISOString(),
    type: row.type,
    kind: row.kind,
    title: told?.title ?? row.title ?? undefined,
    detail: told?.body ?? row.detail ?? undefined,
    by: row.by ?? undefined,
    amount: row.amount !== null && row.currency ? toDecimal(row.amount, row.currency) : undefined,
    currency: row.currency ?? undefined,
    reportId: row.reportId?.toString(),
    read: row.read ?? undefined,
  };
}

async function moneyItems(context: Context, accountId: number): Promise<TimelineItem[]> {
  const rows = await statementRowsOf(context, await readBooks(context, context.db, accountId, 'all'));
  return rows.map(({ date, kind, amount, currency, bill, reference }, index) => ({
    // Counted from the oldest, so that the rows of one day keep the statement's order.
    id: `money ${String(rows.length - index).padStart(6, '0')}`,
    at: new Date(startOfDay(date, context.operator.timeZone)).toISOString(),
    wholeDay: true,
    type: 'money',
    kind,
    detail: reference ?? bill?.number,
    amount,
    currency,
  }));
}

const orderOf = ({ at, id }: Pick<TimelineItem, 'at' | 'id'>): string => `${at} ${id}`;

/** All that happened on an account, and all that we told its people, newest first. */
export async function listTimeline(
  context: Context,
  accountId: number,
  { cursor, limit }: PageQuery,
  language: Language,
): Promise<List<TimelineItem>> {
  const before = readCursor(cursor, Position);
  const [rows, money] = await Promise.all([
    selectTimeline(context.db, accountId, before, limit + 1),
    moneyItems(context, accountId),
  ]);
  const last = before && orderOf({ at: before[0].toISOString(), id: before[1] });
  const items = [
    ...rows.map((row) => toItem(context, row, language)),
    ...money.filter((item) => !last || orderOf(item) < last),
  ].sort((a, b) => (orderOf(a) < orderOf(b) ? 1 : -1));
  return toPage(
    items,
    limit,
    ({ at, id }) => [at, id],
    (item) => item,
  );
}
