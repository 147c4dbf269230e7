import type { z } from 'zod';
import { Instant, type List } from '../../src/shared/contract/common';
import { Refusal } from './refusal';

/** A time in a cursor. */
export const CursorTime = Instant.transform((instant) => new Date(instant));

/** The sort position that a cursor carries, or undefined on the first page. */
export function readCursor<T>(cursor: string | undefined, position: z.ZodType<T>): T | undefined {
  if (cursor === undefined) return undefined;
  try {
    return position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch (cause) {
    throw new Refusal('invalid', 'bad-cursor', "Pass a page's `next` unchanged.", { field: 'cursor', cause });
  }
}

export function writeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Makes a page of rows that were fetched with `limit + 1`; the extra row only says that there is more. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
  toItem: (row: Row) => Item,
): List<Item> {
  const items = rows.slice(0, limit).map(toItem);
  const last = rows[limit - 1];
  if (rows.length <= limit || last === undefined) return { items };
  return { items, next: writeCursor(positionOf(last)) };
}
