import { z } from 'zod';
import { Instant, type List } from '../../../src/shared/contract/common';
import type { Programme, SpanQuery } from '../../../src/shared/contract/tv';
import { addDays, startOfDay } from '../../../src/utils/dates';
import { channelExists } from '../../storage/tv/catalogue.queries';
import {
  selectChannelProgrammes,
  selectGuide,
  selectProgrammes,
  selectSports,
  type ProgrammeRow,
  type Span,
} from '../../storage/tv/programmes.queries';
import { after, DAY, MINUTE } from '../../utils/durations';
import { readCursor, toPage } from '../../utils/paging';
import { notFound } from '../../utils/refusal';
import type { Context } from '../plumbing/context';

const DEFAULT_SPAN_MS = 31 * DAY;
/** The app keeps the whole list for offline use, so pages are large. */
const SPORTS_PAGE_SIZE = 2000;
const SportsPosition = z.tuple([Instant.regex(/^(19|2\d)/), z.int()]);

function toProgramme(row: ProgrammeRow): Programme {
  return {
    id: String(row.id),
    channelId: row.channelId,
    title: row.title,
    subtitle: row.subtitle ?? undefined,
    start: row.startsAt.toISOString(),
    end: row.endsAt.toISOString(),
    isSport: row.isSport,
    category: row.category ?? undefined,
    description: row.description ?? undefined,
  };
}

/** Without `from` a span starts at the current minute, so that one cached reply serves that minute. */
export function spanOf(context: Context, query: SpanQuery): Span {
  const from = new Date(query.from ?? Math.floor(context.now().getTime() / MINUTE) * MINUTE);
  return { from, to: query.to ? new Date(query.to) : after(from, DEFAULT_SPAN_MS) };
}

export async function listChannelProgrammes(
  { db }: Context,
  channelId: string,
  span: Span,
): Promise<Programme[]> {
  const rows = await selectChannelProgrammes(db, channelId, span);
  if (rows.length === 0 && !(await channelExists(db, channelId))) throw notFound();
  return rows.map(toProgramme);
}

export async function listGuide({ db, operator }: Context, day: string): Promise<Programme[]> {
  const from = new Date(startOfDay(day, operator.timeZone));
  const to = new Date(startOfDay(addDays(day, 1), operator.timeZone));
  return (await selectGuide(db, { from, to })).map(toProgramme);
}

export async function listSports({ db }: Context, span: Span, cursor?: string): Promise<List<Programme>> {
  const rows = await selectSports(db, span, readCursor(cursor, SportsPosition), SPORTS_PAGE_SIZE + 1);
  return toPage(rows, SPORTS_PAGE_SIZE, ({ startsAt, id }) => [startsAt, id], toProgramme);
}

/** An id that is missing from the answer names a programme that is no longer in the guide. */
export async function findProgrammes({ db }: Context, ids: readonly number[]): Promise<Programme[]> {
  return (await selectProgrammes(db, ids)).map(toProgramme);
}
