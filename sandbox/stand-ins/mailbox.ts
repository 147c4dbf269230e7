import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import type { AddressInfo, Socket } from 'node:net';
import { join } from 'node:path';
import hoodiecrow from 'hoodiecrow-imap';
import { SetupError } from '../../server/utils/setup-error';
import { uidSearch } from './mailbox/imap-search';
import { madeUpMail, type StoredMail } from './mailbox/made-up-mail';
import { startSubmission, type Submitted } from './mailbox/submission';
import type { StandIn, StandInOptions } from './stand-in';

export const DEMO_MAILBOX = { username: 'demo@example.test', password: 'demo' };

export interface Mailbox extends StandIn {
  /** What the SMTP server has taken. */
  readonly submitted: Submitted[];
  deliver(mail: StoredMail): void;
  /** Starts afresh with this mail, and drops every connection as a restart would. */
  refill(mails: StoredMail[]): void;
}

async function readMailFolder(folder: string): Promise<StoredMail[]> {
  const mails: StoredMail[] = [];
  try {
    const names = (await readdir(folder)).filter((name) => /\.eml$/i.test(name)).sort();
    for (const name of names) mails.push({ raw: await readFile(join(folder, name)) });
  } catch (cause) {
    throw new SetupError(`Cannot read the mail in ${folder}. ${String(cause)}`, { cause });
  }
  if (mails.length === 0) throw new SetupError(`There are no .eml files in ${folder}.`);
  return mails;
}

/** One mailbox behind an IMAP and an SMTP server. It lives in memory, so each start fills it anew. */
export async function startMailbox({ mailDir, empty, now, print }: StandInOptions): Promise<Mailbox> {
  const { username, password } = DEMO_MAILBOX;
  const mails = mailDir ? await readMailFolder(mailDir) : empty ? [] : await madeUpMail(username, now());
  const uidvalidity = Math.floor(Date.now() / 1000);
  const imap = hoodiecrow({
    plugins: ['ID', 'NAMESPACE', 'SPECIAL-USE', 'UIDPLUS', 'MOVE', 'UNSELECT'],
    // It speaks no TLS here, and would otherwise read a key from its package.
    credentials: {},
    users: { [username]: { password } },
    storage: {
      INBOX: { uidvalidity },
      '': {
        separator: '/',
        folders: {
          Sent: { uidvalidity, 'special-use': '\\Sent' },
          Trash: { uidvalidity, 'special-use': '\\Trash' },
        },
      },
    },
  });
  imap.setMaxListeners(0);
  imap.setCommandHandler('UID SEARCH', uidSearch);
  const sockets = new Set<Socket>();
  imap.server.on('connection', (socket) => {
    sockets.add(socket.setNoDelay());
    socket.prependOnceListener('close', () => sockets.delete(socket));
  });
  await once(imap.server.listen(0, '127.0.0.1'), 'listening');

  function deliver({ raw, folder = 'INBOX', seen, date = now() }: StoredMail): void {
    imap.appendMessage(
      folder,
      seen ? ['\\Seen'] : [],
      date,
      // An editor may have saved the file with a byte order mark, which no mail server would pass on.
      raw
        .toString('latin1')
        .replace(/^\xef\xbb\xbf/, '')
        .replace(/\r?\n/g, '\r\n'),
    );
  }
  mails.forEach(deliver);

  const submitted: Submitted[] = [];
  const smtp = await startSubmission({
    passwordOf: (name) => (name === username ? password : undefined),
    accept(message) {
      submitted.push(message);
      print(`Mail from ${message.from} to ${message.to.join(', ')}`);
      if (message.to.some((address) => address.toLowerCase() === username)) deliver(message);
    },
  });

  return {
    submitted,
    deliver,
    refill(fresh) {
      for (const socket of sockets) socket.destroy();
      for (const folder of ['INBOX', 'Sent', 'Trash']) imap.getMailbox(folder).messages = [];
      submitted.length = 0;
      fresh.forEach(deliver);
    },
    settings: {
      MAILBOX_IMAP_URL: `imap://127.0.0.1:${(imap.server.address() as AddressInfo).port}`,
      MAILBOX_SMTP_URL: smtp.url,
    },
    async close() {
      for (const socket of sockets) socket.destroy();
      await Promise.all([smtp.close(), once(imap.server.close(), 'close')]);
    },
  };
}
