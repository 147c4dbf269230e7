import type { Backend } from './backend';

// Phones read a path as a URL, so a name may hold neither a slash nor a percent sign.
function toStem(name: string): string {
  return encodeURIComponent(name).replaceAll('~', '%7E').replaceAll('%', '~');
}

function fromFile(file: string): string {
  return decodeURIComponent(file.replace(/\.[ab]\.json$/, '').replaceAll('~', '%'));
}

function isWholeJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/**
 * A file write is not atomic, and Android's rename deletes its target first. So each name has two
 * files: the new text goes into the spare one, and the old is deleted only when that has succeeded.
 * Both exist only after an interrupted write, and then either whole one will do.
 */
export function alternatingFiles(files: Backend): Backend {
  let listing: Promise<Set<string>> | undefined;
  // The folder does not exist before the first write.
  const list = (): Promise<Set<string>> =>
    (listing ??= files.names().then(
      (names) => new Set(names),
      () => new Set(),
    ));
  const pair = (name: string): [string, string] => [`${toStem(name)}.a.json`, `${toStem(name)}.b.json`];
  const read = (file: string): Promise<string | null> => files.get(file).catch(() => null);

  async function current(name: string): Promise<string | undefined> {
    const existing = await list();
    const [first, second] = pair(name).filter((file) => existing.has(file));
    return first && second && !isWholeJson((await read(first)) ?? '') ? second : first;
  }

  async function discard(file: string): Promise<void> {
    if ((await list()).delete(file)) await files.remove(file).catch(() => undefined);
  }

  return {
    async get(name) {
      const file = await current(name);
      return file ? read(file) : null;
    },
    async set(name, text) {
      const [a, b] = pair(name);
      const [spare, old] = (await current(name)) === a ? [b, a] : [a, b];
      (await list()).add(spare);
      try {
        await files.set(spare, text);
      } catch (error) {
        await discard(spare);
        throw error;
      }
      await discard(old);
    },
    async remove(name) {
      await Promise.all(pair(name).map(discard));
    },
    names: async () => [...new Set([...(await list())].map(fromFile))],
  };
}
