import type { ImapFlow, MailboxObject } from 'imapflow';
import type { MailFolder } from '../../../src/shared/contract/mail';
import type { Settings } from '../plumbing/settings';
import type { MessagePlace } from './message-id';
import { messageGone } from './refusals';

const SPECIAL_FOLDERS = {
  sent: { flag: '\\Sent', setting: 'MAILBOX_SENT_FOLDER', name: 'Sent' },
  trash: { flag: '\\Trash', setting: 'MAILBOX_TRASH_FOLDER', name: 'Trash' },
} as const;
type SpecialFolder = keyof typeof SPECIAL_FOLDERS;

/** The configured folder, else the one that the server flags, else one with a usual name in any language. */
async function findFolder(
  client: ImapFlow,
  settings: Settings,
  kind: SpecialFolder,
): Promise<string | undefined> {
  const specialUseHints = { sent: settings.MAILBOX_SENT_FOLDER, trash: settings.MAILBOX_TRASH_FOLDER };
  const folders = await client.list({ specialUseHints });
  const { flag, setting } = SPECIAL_FOLDERS[kind];
  const folder = folders.find(({ specialUse }) => specialUse === flag);
  return settings[setting] && folder?.specialUseSource !== 'user' ? undefined : folder?.path;
}

export async function ensureFolder(
  client: ImapFlow,
  settings: Settings,
  kind: SpecialFolder,
): Promise<string> {
  const { setting, name } = SPECIAL_FOLDERS[kind];
  return (
    (await findFolder(client, settings, kind)) ?? (await client.mailboxCreate(settings[setting] ?? name)).path
  );
}

const selectedFolders = new WeakMap<MailboxObject, MailFolder>();

/** Selects the folder anew, so that what it says is current. Undefined when there is no Sent folder yet. */
async function selectFolder(
  client: ImapFlow,
  settings: Settings,
  folder: MailFolder,
): Promise<MailboxObject | undefined> {
  const path = folder === 'inbox' ? 'INBOX' : await findFolder(client, settings, folder);
  if (path === undefined) return undefined;
  const selected = await client.mailboxOpen(path);
  selectedFolders.set(selected, folder);
  return selected;
}

/** For reading: a folder that is still selected only needs its news, which costs less in a large one. */
export async function refreshFolder(
  client: ImapFlow,
  settings: Settings,
  folder: MailFolder,
): Promise<MailboxObject | undefined> {
  const selected = client.mailbox;
  if (!selected || selectedFolders.get(selected) !== folder) return selectFolder(client, settings, folder);
  await client.noop();
  // imapflow's NOOP does not throw.
  if (!client.usable) throw new Error('connection lost');
  return selected;
}

/** Selects a message's folder, and refuses an id from before the folder was rebuilt. */
export async function selectMessage(
  client: ImapFlow,
  settings: Settings,
  place: MessagePlace,
): Promise<void> {
  const selected = await selectFolder(client, settings, place.folder);
  if (String(selected?.uidValidity) !== place.validity) throw messageGone();
}
