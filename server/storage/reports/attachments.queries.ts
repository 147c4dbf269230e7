import type { Selectable } from 'kysely';
import type { Db } from '../database';
import type { Schema } from '../schema';

export type AttachmentRow = Selectable<Schema['attachments']>;

export interface StoredFile extends Pick<AttachmentRow, 'name' | 'type'> {
  bytes: Uint8Array;
}

const PART_BYTES = 32 * 1024;

export async function insertAttachment(
  trx: Db,
  owner: Pick<AttachmentRow, 'reportId' | 'messageId'>,
  { name, type, bytes }: StoredFile,
): Promise<void> {
  const { id: attachmentId } = await trx
    .insertInto('attachments')
    .values({ ...owner, name, type, size: bytes.length })
    .returning('id')
    .executeTakeFirstOrThrow();
  const parts = Array.from({ length: Math.ceil(bytes.length / PART_BYTES) }, (_, position) => ({
    attachmentId,
    position,
    bytes: Buffer.from(bytes.subarray(position * PART_BYTES, (position + 1) * PART_BYTES)),
  }));
  await trx.insertInto('attachmentParts').values(parts).execute();
}

export function selectAttachments(db: Db, reportId: number): Promise<AttachmentRow[]> {
  return db.selectFrom('attachments').selectAll().where('reportId', '=', reportId).orderBy('id').execute();
}

export async function readAttachment(db: Db, reportId: number, id: number): Promise<StoredFile | undefined> {
  const file = (await selectAttachments(db, reportId)).find((each) => each.id === id);
  if (!file) return undefined;
  const parts = await db
    .selectFrom('attachmentParts')
    .select('bytes')
    .where('attachmentId', '=', id)
    .orderBy('position')
    .execute();
  return { name: file.name, type: file.type, bytes: Buffer.concat(parts.map(({ bytes }) => bytes)) };
}
