import type { FetchMessageObject, ImapFlow, SearchObject } from 'imapflow';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { List } from '../../../src/shared/contract/common';
import type { MailQuery, MailSummary } from '../../../src/shared/contract/mail';
import { writtenFormsOf } from '../../../src/utils/search';
import { readCursor, toPage } from '../../utils/paging';
import { Refusal } from '../../utils/refusal';
import { MAIL_TEXTS } from '../../utils/texts/mail.texts';
import type { Context } from '../plumbing/context';
import { refreshFolder } from './folders';
import { headingOf, oneLine, parseHeaders, summarise, SUMMARY_HEADERS } from './headers';
import { withMailbox, type Mailbox } from './mail-sessions';
import { idOf, MAX_UID, type MessagePlace } from './message-id';

const MAX_SEARCH_WORDS = 8;
const FLAGS = { uid: true, flags: true };
const KEPT_SUMMARY_CHARACTERS = 100_000;
/** The folder's UIDVALIDITY, and the UID of the last message shown. */
const Position = z.tuple([z.string(), z.int().min(2).max(MAX_UID)]);

function folderRebuilt(): Refusal {
  return new Refusal('conflict', 'folder-changed', MAIL_TEXTS.folderChanged);
}

async function countBelow(client: ImapFlow, uid: number): Promise<number> {
  const found = await client.search({ uid: `1:${uid - 1}` }, { returnOptions: ['COUNT'] });
  if (!found) throw new Error('search failed');
  return Array.isArray(found) ? found.length : (found.count ?? 0);
}

/** Fetches by position, so the work is the same in a folder of any size. */
async function fetchUpTo(client: ImapFlow, last: number, count: number): Promise<FetchMessageObject[]> {
  const first = Math.max(1, last - count + 1);
  const rows = last > 0 ? await client.fetchAll(`${first}:${last}`, FLAGS) : [];
  return rows.filter(({ seq }) => seq >= first && seq <= last);
}

async function fetchMatches(
  client: ImapFlow,
  words: string[],
  below: number | undefined,
  count: number,
): Promise<FetchMessageObject[]> {
  const lacks = (word: string): SearchObject => ({
    not: {
      or: writtenFormsOf(word).flatMap((form) => [
        { from: form },
        { to: form },
        { cc: form },
        { subject: form },
        { body: form },
      ]),
    },
  });
  // imapflow cannot repeat a key, so "has every word" is put as "lacks none".
  const query = { not: { or: words.map(lacks) }, deleted: false, ...(below && { uid: `1:${below - 1}` }) };
  const uids = await client.search(query, { uid: true });
  if (!uids) throw new Error('search failed');
  const newest = uids.sort((a, b) => a - b).slice(-count);
  const rows = newest.length > 0 ? await client.fetchAll(newest, FLAGS, { uid: true }) : [];
  return rows.filter(({ uid }) => newest.includes(uid));
}

// Only its flags can change under a message's id, so a connection reads each message's headers once.
const knownSummaries = new WeakMap<ImapFlow, LRUCache<string, MailSummary>>();

function summariesKnownTo(client: ImapFlow): LRUCache<string, MailSummary> {
  const known =
    knownSummaries.get(client) ??
    new LRUCache<string, MailSummary>({
      maxSize: KEPT_SUMMARY_CHARACTERS,
      sizeCalculation: (summary) => JSON.stringify(summary).length,
    });
  knownSummaries.set(client, known);
  return known;
}

async function describe(
  client: ImapFlow,
  folder: Omit<MessagePlace, 'uid'>,
  rows: FetchMessageObject[],
): Promise<MailSummary[]> {
  const known = summariesKnownTo(client);
  const summaries = new Map(rows.map(({ uid }) => [uid, known.get(idOf({ ...folder, uid }))]));
  const unknown = rows.map(({ uid }) => uid).filter((uid) => !summaries.get(uid));
  const query = { uid: true, internalDate: true, headers: SUMMARY_HEADERS };
  for (const row of unknown.length > 0 ? await client.fetchAll(unknown, query, { uid: true }) : []) {
    if (!row.headers) continue;
    const summary = summarise({ ...folder, uid: row.uid }, headingOf(await parseHeaders(row.headers)), row);
    known.set(summary.id, summary);
    summaries.set(row.uid, summary);
  }
  return rows.flatMap(({ uid, flags }) => {
    const summary = summaries.get(uid);
    return summary && !flags?.has('\\Deleted') ? [{ ...summary, seen: flags?.has('\\Seen') ?? false }] : [];
  });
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
    // A server may slip in notices of changed flags, so rows are filtered above and made distinct here.
    const distinct = new Map(fetched.filter(({ uid }) => uid).map((row) => [row.uid, row]));
    const rows = [...distinct.values()].sort((a, b) => b.uid - a.uid);
    const page = toPage(
      rows,
      limit,
      ({ uid }) => [validity, uid],
      (row) => row,
    );
    return { ...page, items: await describe(client, { folder, validity }, page.items) };
  });
}
