import { randomUUID } from 'node:crypto';
import { open, unlink, writeFile, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline, Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { TextDecoder } from 'node:util';
import { createGunzip } from 'node:zlib';
import { MEGABYTE } from '../../../../src/shared/limits';
import { formatBytes, IMPORT_LIMITS } from '../limits';
import { ImportRefused } from '../problems';

export type Upload = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** An uploaded file. It can be read more than once, and gzip is already undone. */
export interface Source {
  bytes(): AsyncGenerator<Uint8Array>;
  /** Decoded by `--encoding`, else by `encoding`, else as UTF-8. */
  text(encoding?: string): AsyncGenerator<string>;
  /** The upload as it came, for a format that is read out of order. */
  readonly descriptor: number;
  /** Such a reader says how far it is, from 0 to 1. This throws once the import is abandoned. */
  reach(share: number): void;
  /** How much the furthest reader has read, from 0 to 1. */
  progress(): number;
}

export async function* limited<T extends { length: number }>(
  chunks: AsyncIterable<T> | Iterable<T>,
  limit: number,
  subject: string,
): AsyncGenerator<T> {
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    if (size > limit) throw tooLarge(subject, limit);
    yield chunk;
  }
}

/** An upload whose connection breaks is the sender's failure, and not the server's. */
async function* received(upload: Upload): AsyncGenerator<Uint8Array> {
  try {
    yield* upload;
  } catch (error) {
    throw errorCode(error) === 'ECONNRESET'
      ? new ImportRefused('The upload broke off. Send it again.')
      : error;
  }
}

export function tooLarge(subject: string, limit: number): ImportRefused {
  return new ImportRefused(
    `${subject} is larger than ${formatBytes(limit)}. Split it into several files.`,
    'too-large',
  );
}

function errorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

async function* decode(chunks: Upload, encoding: string): AsyncGenerator<string> {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
    yield decoder.decode();
  } catch (error) {
    if (!errorCode(error).startsWith('ERR_ENCODING')) throw error;
    throw new ImportRefused(
      `The file is not ${encoding} text. Save it as UTF-8, or name its encoding, such as --encoding windows-1252 or --encoding utf-16.`,
    );
  }
}

/** Reads and writes are large, since each waits for another thread. Chunks are small, so that other requests get their turn. */
const IO_BYTES = MEGABYTE;
const CHUNK_BYTES = 65_536;

/** A file that has no name, so that customers' data does not outlive the process, however that ends. */
async function openNameless(): Promise<FileHandle> {
  const path = join(tmpdir(), `telecare-upload-${randomUUID()}`);
  const file = await open(path, 'wx+', 0o600);
  await unlink(path);
  return file;
}

/**
 * Keeps the whole upload in a temporary file while `use` runs, so that a dropped connection never
 * looks like the end of a file, and a reader can look ahead to settle an ambiguous value.
 */
export async function withSource<T>(
  upload: Upload,
  { encoding, signal }: { encoding?: string; signal?: AbortSignal },
  use: (source: Source) => Promise<T>,
): Promise<T> {
  const file = await openNameless();
  try {
    const arriving = limited(received(upload), IMPORT_LIMITS.uploadBytes, 'The file');
    await writeFile(file, Readable.from(arriving, { objectMode: false, highWaterMark: IO_BYTES }));
    const { size } = await file.stat();
    if (size === 0) throw new ImportRefused('The file is empty. Export it again.');
    const isGzip = (await file.read(Buffer.alloc(2), 0, 2, 0)).buffer.readUInt16BE() === 0x1f8b;
    let furthest = 0;

    async function* stored(): AsyncGenerator<Uint8Array> {
      for (let position = 0; position < size;) {
        const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(IO_BYTES), 0, IO_BYTES, position);
        position += bytesRead;
        furthest = Math.max(furthest, position);
        for (let start = 0; start < bytesRead; start += CHUNK_BYTES) {
          yield buffer.subarray(start, Math.min(start + CHUNK_BYTES, bytesRead));
          await nextTurn();
        }
      }
    }

    async function* bytes(): AsyncGenerator<Uint8Array> {
      // A failure on either side of the pipeline ends the iteration below with that error.
      const plain = isGzip
        ? pipeline(stored(), createGunzip({ chunkSize: CHUNK_BYTES }), () => undefined)
        : stored();
      try {
        for await (const chunk of limited<Uint8Array>(
          plain,
          IMPORT_LIMITS.inflatedBytes,
          'The unpacked file',
        )) {
          signal?.throwIfAborted();
          yield chunk;
        }
      } catch (error) {
        if (!errorCode(error).startsWith('Z_')) throw error;
        throw new ImportRefused('The gzip file is damaged or cut off. Fetch it again.');
      }
    }

    return await use({
      bytes,
      text: (declared = 'UTF-8') => decode(bytes(), encoding ?? declared),
      descriptor: file.fd,
      reach(share) {
        signal?.throwIfAborted();
        furthest = share * size;
      },
      progress: () => furthest / size,
    });
  } finally {
    await file.close();
  }
}

/** The start of a stream: at least `length` bytes or characters, if it has them. */
export async function startOf<T extends { length: number }>(
  chunks: AsyncIterable<T>,
  length: number,
): Promise<T[]> {
  const start: T[] = [];
  let size = 0;
  for await (const chunk of chunks) {
    start.push(chunk);
    if ((size += chunk.length) >= length) break;
  }
  return start;
}
