import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HASHED_FILE } from '../../utils/hashed-file';
import { packagePath } from '../../utils/package';
import { perServer, type Context } from '../plumbing/context';
import { encodeBody, type EncodedBody } from '../plumbing/public-content';
import { PNG_ICONS, pngIcon } from './app-icon';
import { brandedFiles } from './branded-files';

export const APP_DIR = packagePath('dist/app');

async function loadFiles({ operator, settings }: Context): Promise<Map<string, EncodedBody>> {
  const files = new Map<string, Buffer>();
  for (const entry of await readdir(APP_DIR, { withFileTypes: true })) {
    if (entry.isFile() && !HASHED_FILE.test(entry.name))
      files.set(entry.name, await readFile(join(APP_DIR, entry.name)));
  }
  // A mailbox without a mail server would fail only once the customer had typed a password.
  const mail = operator.features.mail && settings.MAILBOX_IMAP_URL !== undefined;
  const offered = { ...operator, features: { ...operator.features, mail } };
  for (const [name, content] of await brandedFiles(APP_DIR, offered, { apiUrl: '' }))
    files.set(name, content);
  const bodies = new Map<string, EncodedBody>();
  for (const [name, content] of files) bodies.set(name, await encodeBody(content));
  return bodies;
}

const stateOf = perServer<{ files?: Map<string, EncodedBody> }>(() => ({}));

/**
 * One of the few files whose names never change: the operator's own, and the service worker. Their tags
 * come from their content, since npm gives the files of every release the same date.
 */
export async function webAppFile(context: Context, name: string): Promise<EncodedBody | undefined> {
  const files = (stateOf(context).files ??= await loadFiles(context));
  const size = new Map<string, number>(Object.entries(PNG_ICONS)).get(name);
  if (size && !files.has(name)) files.set(name, await encodeBody(await pngIcon(context.operator, size)));
  return files.get(name);
}
