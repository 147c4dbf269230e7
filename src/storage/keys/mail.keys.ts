import type { Draft } from '../../utils/mail-draft';
import { keptFileKey, crossAccountKey } from '../storage-key';

export interface SavedMailbox {
  username: string;
  address: string;
  /** Gone once the server has turned it down. The rest stays, to fill in the sign-in form. */
  accessToken?: string;
}

export const MAILBOX = crossAccountKey<SavedMailbox | undefined>('mail.session');
export const MAIL_DRAFTS = crossAccountKey<Draft[]>('mail.drafts');
/** A family. Each is encrypted with a secret that only its draft holds. */
export const MAIL_DRAFT_FILE = keptFileKey<string>('mail-draft-file');
