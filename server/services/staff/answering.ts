import type { NewSavedReply, Presence, SavedReply } from '../../../src/shared/contract/answering';
import { MAX_SAVED_REPLIES } from '../../../src/shared/limits';
import {
  deleteSavedReply,
  findSavedReply,
  insertSavedReply,
  savePresence,
  selectPresences,
  selectSavedReplies,
  updateSavedReply,
  type SavedReplyRow,
} from '../../storage/staff/answering.queries';
import { after, SECOND } from '../../utils/durations';
import { found, Refusal } from '../../utils/refusal';
import { STAFF_TEXTS } from '../../utils/texts/staff.texts';
import type { Context } from '../plumbing/context';
import type { Staff } from './staff';

/** A few of the staff app's three-second reports, so that one slow request does not hide a colleague. */
const PRESENCE_LIFE_MS = 12 * SECOND;

const toSavedReply = (row: SavedReplyRow): SavedReply => ({ ...row, id: String(row.id) });

export async function listSavedReplies(context: Context): Promise<SavedReply[]> {
  return (await selectSavedReplies(context.db)).map(toSavedReply);
}

export async function readSavedReply(context: Context, id: number): Promise<SavedReply> {
  return toSavedReply(found(await findSavedReply(context.db, id)));
}

export async function addSavedReply(context: Context, reply: NewSavedReply): Promise<SavedReply> {
  if ((await selectSavedReplies(context.db)).length >= MAX_SAVED_REPLIES)
    throw new Refusal('conflict', 'too-many-saved-replies', STAFF_TEXTS.tooManyReplies(MAX_SAVED_REPLIES));
  return toSavedReply(await insertSavedReply(context.db, reply));
}

export async function changeSavedReply(
  context: Context,
  id: number,
  reply: NewSavedReply,
): Promise<SavedReply> {
  return toSavedReply(found(await updateSavedReply(context.db, id, reply)));
}

export async function removeSavedReply(context: Context, id: number): Promise<void> {
  found(await deleteSavedReply(context.db, id));
}

/** Says that this person has a conversation open, and gives the others who have. */
export async function sharePresence(
  context: Context,
  { name }: Staff,
  reportId: number,
  isAnswering: boolean,
): Promise<Presence[]> {
  const now = context.now();
  await savePresence(context.db, reportId, { name, isAnswering }, after(now, PRESENCE_LIFE_MS));
  return (await selectPresences(context.db, reportId, now)).filter((presence) => presence.name !== name);
}
