import { readdir } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { PassThrough } from 'node:stream';
import { ZipFile } from 'yazl';
import { SetupError } from '../utils/setup-error';

/** A folder and those inside it, as a ZIP that is made while it is sent. Links are not followed. */
export async function zipFolder(folder: string): Promise<AsyncIterable<Uint8Array>> {
  const paths = (await readdir(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .sort();
  if (paths.length === 0) throw new SetupError(`The folder ${folder} has no files.`);
  const zip = new ZipFile();
  const bytes = zip.outputStream.pipe(new PassThrough());
  zip.on('error', (cause: Error) =>
    bytes.destroy(new SetupError(`Cannot read a file: ${cause.message}`, { cause })),
  );
  for (const path of paths) zip.addFile(path, relative(folder, path), { compressionLevel: 1 });
  zip.end();
  return bytes;
}
