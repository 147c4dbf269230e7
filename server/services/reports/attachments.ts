import type { Attachment, NewAttachment } from '../../../src/shared/contract/reports';
import { MAX_MESSAGE_FILE_BYTES, MEGABYTE } from '../../../src/shared/limits';
import type { Db } from '../../storage/database';
import {
  insertAttachment,
  selectAttachments,
  type AttachmentRow,
  type StoredFile,
} from '../../storage/reports/attachments.queries';
import { MINUTE, SECOND } from '../../utils/durations';
import { busy, Refusal } from '../../utils/refusal';
import { REPORT_TEXTS } from '../../utils/texts/report.texts';
import type { Context } from '../plumbing/context';
import { threadsOf } from '../plumbing/threads';

const MAX_FILES_PER_REPORT = 30;
const TIMEOUT_MS = 30 * SECOND;
const ENDINGS: Record<Attachment['type'], string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'application/pdf': 'pdf',
};

/** For a route's `bodyLimit`: the files as Base64, and the rest. */
export const MESSAGE_BODY_BYTES: number = Math.ceil((MAX_MESSAGE_FILE_BYTES * 4) / 3) + MEGABYTE;

const cleanersOf = threadsOf('attachments', 2, { idleTimeout: MINUTE });

/** A name that is safe to save under, and that ends as its content demands. */
function nameFor(given: string, type: Attachment['type']): string {
  const stem = given
    .replace(/\.\w{1,5}$/, '')
    .replace(/[\p{Cc}\p{Cf}/\\:*?"<>|]+/gu, ' ')
    .trim();
  return `${Array.from(stem).slice(0, 100).join('') || 'file'}.${ENDINGS[type]}`;
}

/** Checks the files and takes their location data out. It is slow, so it comes before the transaction. */
export async function cleanAttachments(
  context: Context,
  given: readonly NewAttachment[] = [],
): Promise<StoredFile[]> {
  const field = 'attachments';
  if (given.reduce((sum, { data }) => sum + Buffer.byteLength(data, 'base64'), 0) > MAX_MESSAGE_FILE_BYTES) {
    throw new Refusal(
      'too-large',
      'files-too-large',
      REPORT_TEXTS.filesTooLarge(MAX_MESSAGE_FILE_BYTES / MEGABYTE),
      { field },
    );
  }
  const files: StoredFile[] = [];
  for (const { name, data } of given) {
    const isFirstInLine = cleanersOf(context).queueSize === 0;
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    try {
      const file = (await cleanersOf(context).run(Buffer.from(data, 'base64'), { signal })) as Omit<
        StoredFile,
        'name'
      >;
      files.push({ ...file, name: nameFor(name, file.type) });
    } catch (cause) {
      // Time that ran out in the queue is no fault of the file's, and the app tries again.
      if (signal.aborted && !isFirstInLine) throw busy(cause);
      throw new Refusal('invalid', 'unreadable-file', REPORT_TEXTS.unreadableFile(name), { field, cause });
    }
  }
  return files;
}

export function toAttachment({ id, name, type, size }: AttachmentRow): Attachment {
  return { id: String(id), name, type, size };
}

export async function attach(
  trx: Db,
  owner: Pick<AttachmentRow, 'reportId' | 'messageId'>,
  files: readonly StoredFile[],
): Promise<Attachment[]> {
  if (files.length === 0) return [];
  for (const file of files) await insertAttachment(trx, owner, file);
  const all = await selectAttachments(trx, owner.reportId);
  if (all.length > MAX_FILES_PER_REPORT) {
    throw new Refusal('conflict', 'too-many-files', REPORT_TEXTS.tooManyFiles(MAX_FILES_PER_REPORT), {
      field: 'attachments',
    });
  }
  return all.filter(({ messageId }) => messageId === owner.messageId).map(toAttachment);
}
