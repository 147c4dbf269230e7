import type { FetchMessageObject, ImapFlow, SearchObject } from 'imapflow';
import { z } from 'zod';
import type { List } from '../../../src/shared/contract/common';
import type { MailQuery, MailSummary } from '../../../src/shared/contract/mail';
import { readCursor, toPage } from '../../utils/paging';
import { Refusal } from '../../utils/refusal';
import type { Context } from '../context';
import { MAX_UID, refreshFolder } from './folders';
import { oneLine, parseHeaders, summarise, SUMMARY_HEADERS } from './headers';
import { withMailbox, type Mailbox } from './mail-sessions';

const MAX_SEARCH_WORDS = 8;
const SUMMARY = { uid: true, flags: true, internalDate: true, headers: SUMMARY_HEADERS };
/** The folder's UIDVALIDITY, and the UID of the last message shown. */
const Position = z.tuple([z.string(), z.int().min(2).max(MAX_UID)]);

function folderRebuilt(): Refusal {
  return new Refusal('conflict', 'folder-changed', {
    en: 'This folder has changed. Please load it again.',
    de: 'Dieser Ordner hat sich geändert. Bitte laden Sie ihn neu.',
  });
}

async function countBelow(client: ImapFlow, uid: number): Promise<number> {
  const found = await client.search({ uid: `1:${uid - 1}` }, { returnOptions: ['COUNT'] });
  if (!found) throw new Error('search failed');
  return Array.isArray(found) ? found.length : (found.count ?? 0);
}

/** Fetches by position, so the work is the same in a folder of any size. */
function fetchUpTo(client: ImapFlow, last: number, count: number): Promise<FetchMessageObject[]> {
  if (last === 0) return Promise.resolve([]);
  return client.fetchAll(`${Math.max(1, last - count + 1)}:${last}`, SUMMARY);
}

async function fetchMatches(
  client: ImapFlow,
  words: string[],
  below: number | undefined,
  count: number,
): Promise<FetchMessageObject[]> {
  const lacks = (word: string): SearchObject => ({
    not: { or: [{ from: word }, { to: word }, { cc: word }, { subject: word }, { body: word }] },
  });
  // imapflow cannot repeat a key, so "has every word" is put as "lacks none".
  const query = { not: { or: words.map(lacks) }, deleted: false, ...(below && { uid: `1:${below - 1}` }) };
  const uids = await client.search(query, { uid: true });
  if (!uids) throw new Error('search failed');
  const newest = uids.sort((a, b) => a - b).slice(-count);
  return newest.length > 0 ? client.fetchAll(newest, SUMMARY, { uid: true }) : [];
}

/** Newest first, in order of arrival. */
export function listMessages(
  context: Context,
  mailbox: Mailbox,
  query: MailQuery,
): Promise<List<MailSummary>> {
  const { folder, limit } = query;
  const [cursorValidity, below] = readCursor(query.cursor, Position) ?? [];
  const words = (oneLine(query.search ?? '').match(/\S+/g) ?? []).slice(0, MAX_SEARCH_WORDS);

  return withMailbox(context, mailbox, async (client) => {
    const selected = await refreshFolder(client, context.settings, folder);
    if (!selected) return { items: [] };
    const validity = String(selected.uidValidity);
    if (cursorValidity !== undefined && cursorValidity !== validity) throw folderRebuilt();

    const fetched = await (words.length > 0
      ? fetchMatches(client, words, below, limit + 1)
      : fetchUpTo(client, below ? await countBelow(client, below) : selected.exists, limit + 1));
    // A server may slip in other messages' flag changes, which come without headers.
    const rows = fetched.filter(({ headers }) => headers).sort((a, b) => b.uid - a.uid);
    const page = toPage(
      rows,
      limit,
      ({ uid }) => [validity, uid],
      (row) => row,
    );
    const items = page.items
      .filter(({ flags }) => !flags?.has('\\Deleted'))
      .map(async (row) =>
        summarise({ folder, validity, uid: row.uid }, await parseHeaders(row.headers), row),
      );
    return { ...page, items: await Promise.all(items) };
  });
}
