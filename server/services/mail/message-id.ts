import type { MailFolder } from '../../../src/shared/contract/mail';
import { messageGone } from './refusals';

/** A UID means something only together with its folder's UIDVALIDITY, so an id holds all three. */
export interface MessagePlace {
  readonly folder: MailFolder;
  readonly validity: string;
  readonly uid: number;
}

export const MAX_UID = 2 ** 32 - 1;

export function idOf({ folder, validity, uid }: MessagePlace): string {
  return `${folder}-${validity}-${uid}`;
}

export function placeOf(id: string): MessagePlace {
  const [, folder, validity, uid] = /^(inbox|sent)-(\d{1,20})-([1-9]\d{0,9})$/.exec(id) ?? [];
  if (!validity || Number(uid) > MAX_UID) throw messageGone();
  return { folder: folder as MailFolder, validity, uid: Number(uid) };
}
