import { readdir, readFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { packagePath } from '../../utils/package';
import { perServer, type Context } from '../plumbing/context';
import { encodeBody, type EncodedBody } from '../plumbing/public-content';
import { PNG_ICONS, pngIcon } from './app-icon';
import { brandedFiles } from './branded-files';

const APP_DIR = packagePath('dist/app');
/** The build's own brotli copies, which are smaller than any that a request could wait for. */
const BROTLI_DIR = packagePath('dist/app-brotli');

type Files = Map<string, () => Promise<EncodedBody>>;

function once(load: () => Promise<EncodedBody>): () => Promise<EncodedBody> {
  let body: Promise<EncodedBody> | undefined;
  return async () => {
    try {
      return await (body ??= load());
    } catch (error) {
      body = undefined;
      throw error;
    }
  };
}

async function builtFile(name: string): Promise<EncodedBody> {
  const body = await encodeBody(await readFile(join(APP_DIR, name)));
  return { ...body, br: await readFile(join(BROTLI_DIR, name)).catch(() => body.br) };
}

async function listFiles({ operator }: Context): Promise<Files> {
  const files: Files = new Map();
  for (const entry of await readdir(APP_DIR, { recursive: true, withFileTypes: true })) {
    const name = relative(APP_DIR, join(entry.parentPath, entry.name)).replaceAll(sep, '/');
    if (entry.isFile())
      files.set(
        name,
        once(() => builtFile(name)),
      );
  }
  for (const [name, content] of await brandedFiles(APP_DIR, operator, { apiUrl: '' })) {
    files.set(
      name,
      once(() => encodeBody(content)),
    );
  }
  for (const [name, size] of Object.entries(PNG_ICONS)) {
    files.set(
      name,
      once(async () => encodeBody(await pngIcon(operator, size))),
    );
  }
  return files;
}

const stateOf = perServer<{ files?: Files }>(() => ({}));

/** One file of the operator's web app. Only listed names are served, so no path can lead elsewhere. */
export async function webAppFile(context: Context, name: string): Promise<EncodedBody | undefined> {
  const files = (stateOf(context).files ??= await listFiles(context));
  return files.get(name)?.();
}
