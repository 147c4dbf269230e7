import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import { fromFdPromise, type Entry, type ZipFile } from 'yauzl';
import { formatCount } from '../../../utils/wording';
import { formatBytes, IMPORT_LIMITS } from '../limits';
import { ImportRefused, Invalid } from '../problems';
import { limited, startOf, tooLarge, type Source } from './source';

export interface ArchivedFile {
  /** Only ever shown and compared. Nothing is written under it. */
  name: string;
  content: Buffer | Invalid;
}

/** Folders, and what operating systems leave in them. */
const CLUTTER = /\/$|(^|\/)(\.[^/]*|thumbs\.db|desktop\.ini)$|(^|\/)__MACOSX\//i;
const { files: MAX_FILES, fileBytes: MAX_BYTES } = IMPORT_LIMITS.invoices;

export function isZip(start: Buffer): boolean {
  return /^504b(0304|0506)/.test(start.toString('hex', 0, 4));
}

async function unpack(zip: ZipFile, entry: Entry): Promise<Buffer | Invalid> {
  if (entry.isEncrypted()) return new Invalid('is protected by a password. Pack it without one');
  // The library stops an entry that outgrows the size it claims.
  if (entry.uncompressedSize > MAX_BYTES) return new Invalid(`is larger than ${formatBytes(MAX_BYTES)}`);
  const content = await buffer(await zip.openReadStreamPromise(entry));
  if (crc32(content) !== entry.crc32) throw new Error(`${entry.fileName} fails its checksum`);
  return content;
}

function damaged(error: unknown): never {
  const cause = error instanceof Error ? error.message.slice(0, 200) : '';
  throw new ImportRefused(`The ZIP file is damaged or cut off (${cause}). Pack it again.`);
}

async function* unzip(source: Source): AsyncGenerator<ArchivedFile> {
  const zip = await fromFdPromise(source.descriptor, { autoClose: false }).catch(damaged);
  if (zip.entryCount > MAX_FILES) {
    throw new ImportRefused(
      `The ZIP file has over ${formatCount(MAX_FILES)} entries. Split it.`,
      'too-large',
    );
  }
  const entries = zip.eachEntry();
  for (let unpacked = 0; ;) {
    const next = await entries.next().catch(damaged);
    if (next.done) return;
    source.reach(zip.entriesRead / zip.entryCount);
    const entry = next.value;
    if (CLUTTER.test(entry.fileName)) continue;
    const content = await unpack(zip, entry).catch(damaged);
    if (content instanceof Buffer && (unpacked += content.length) > IMPORT_LIMITS.inflatedBytes) {
      throw tooLarge('The unpacked ZIP file', IMPORT_LIMITS.inflatedBytes);
    }
    yield { name: entry.fileName, content };
  }
}

/** The files of a ZIP, one at a time, or else the upload itself. */
export async function* filesOf(source: Source, name: string): AsyncGenerator<ArchivedFile> {
  if (isZip(Buffer.concat(await startOf(source.bytes(), 4)))) yield* unzip(source);
  else yield { name, content: await buffer(limited(source.bytes(), MAX_BYTES, 'The file')) };
}
