import { Semaphore, withTimeout } from 'async-mutex';
import type { FetchMessageObject, FetchQueryObject, ImapFlow } from 'imapflow';
import type { MailMessage } from '../../../src/shared/contract/mail';
import { MAX_MAIL_MESSAGE_BYTES, MEGABYTE } from '../../../src/shared/limits';
import { SECOND } from '../../utils/durations';
import { busy, found } from '../../utils/refusal';
import { perServer, type Context } from '../plumbing/context';
import { ensureFolder, selectMessage } from './folders';
import { parseHeaders, summarise } from './headers';
import { withMailbox, type Mailbox } from './mail-sessions';
import { placeOf } from './message-id';
import type { MailFile } from './parse-message';
import { parseFiles, parseView } from './parser-pool';
import type { Download } from './parser.worker';
import { messageGone } from './refusals';

const BY_UID = { uid: true };
/** How much is read of a message over the limit. Its text comes first, so it is nearly always in there. */
const OPENING_BYTES = MEGABYTE;

// A message is parsed whole, so large ones take turns and memory stays bounded.
const largeReads = perServer(() => withTimeout(new Semaphore(3), 15 * SECOND, busy()));

async function fetchMessage(
  client: ImapFlow,
  uid: number,
  query: FetchQueryObject,
): Promise<FetchMessageObject> {
  const fetched = await client.fetchOne(uid, query, BY_UID);
  if (!fetched) throw messageGone();
  return fetched;
}

/** Selects the message's folder and confirms that the message is there. */
async function locate(context: Context, client: ImapFlow, id: string): Promise<FetchMessageObject> {
  const place = placeOf(id);
  await selectMessage(client, context.settings, place);
  const fetched = await fetchMessage(client, place.uid, {
    uid: true,
    flags: true,
    size: true,
    internalDate: true,
  });
  if (fetched.flags?.has('\\Deleted')) throw messageGone();
  return fetched;
}

function download<T>(
  context: Context,
  client: ImapFlow,
  { uid, size = 0 }: FetchMessageObject,
  parse: (context: Context, download: Download) => Promise<T>,
): Promise<T> {
  const cutShort = size > MAX_MAIL_MESSAGE_BYTES;
  async function read(): Promise<T> {
    const { source } = await fetchMessage(client, uid, {
      source: cutShort ? { maxLength: OPENING_BYTES } : true,
    });
    return parse(context, { source: source ?? Buffer.alloc(0), cutShort });
  }
  return size > OPENING_BYTES && !cutShort ? largeReads(context).runExclusive(read) : read();
}

/** Opening a message marks it as read. */
export function readMessage(context: Context, mailbox: Mailbox, id: string): Promise<MailMessage> {
  return withMailbox(context, mailbox, async (client) => {
    const fetched = await locate(context, client, id);
    const { heading, content } = await download(context, client, fetched, parseView);
    const summary = summarise(placeOf(id), heading, fetched);
    const seen = summary.seen || (await client.messageFlagsAdd(fetched.uid, ['\\Seen'], BY_UID));
    return { ...summary, ...content, seen };
  });
}

export async function readAttachments(
  context: Context,
  mailbox: Mailbox,
  id: string,
  attachmentIds: readonly string[],
): Promise<MailFile[]> {
  const files = await withMailbox(context, mailbox, async (client) =>
    download(context, client, await locate(context, client, id), parseFiles),
  );
  return attachmentIds.map((attachmentId) => found(files[Number(attachmentId) - 1]));
}

/** The Message-IDs that an answer refers to, the answered message's own last. */
export function readThread(context: Context, mailbox: Mailbox, id: string): Promise<string[]> {
  return withMailbox(context, mailbox, async (client) => {
    const { uid } = await locate(context, client, id);
    const { headers } = await fetchMessage(client, uid, { headers: ['message-id', 'references'] });
    const { references = '', messageId } = await parseHeaders(headers);
    return messageId ? (`${references} ${messageId}`.match(/<[!-;=?-~]{1,250}>/g) ?? []).slice(-20) : [];
  });
}

export function setFlag(
  context: Context,
  mailbox: Mailbox,
  id: string,
  flag: string,
  on: boolean,
): Promise<void> {
  return withMailbox(context, mailbox, async (client) => {
    const { uid } = await locate(context, client, id);
    const done = await client[on ? 'messageFlagsAdd' : 'messageFlagsRemove'](uid, [flag], BY_UID);
    if (!done) throw new Error('STORE refused');
  });
}

async function move(client: ImapFlow, uid: number, path: string): Promise<boolean> {
  const canMove = ['MOVE', 'UIDPLUS', 'IMAP4rev2'].some((name) => client.capabilities.has(name));
  if (canMove) return Boolean(await client.messageMove(uid, path, BY_UID));
  // Here imapflow would use a plain EXPUNGE, which also destroys whatever other programs have flagged.
  return (
    Boolean(await client.messageCopy(uid, path, BY_UID)) && client.messageFlagsAdd(uid, ['\\Deleted'], BY_UID)
  );
}

export function moveToTrash(context: Context, mailbox: Mailbox, id: string): Promise<void> {
  return withMailbox(context, mailbox, async (client) => {
    const { uid } = await locate(context, client, id);
    const trash = await ensureFolder(client, context.settings, 'trash');
    if (!(await move(client, uid, trash))) throw new Error('MOVE refused');
  });
}
