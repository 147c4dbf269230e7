import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { packagePath } from '../../server/utils/package';
import { BUILT_SERVER } from './serve';

/** Runs `use` on a copy of the server bundle in which each text, which must occur once, is replaced. */
export async function withMutant<T>(
  edits: [from: string, to: string][],
  use: (bundle: string) => Promise<T>,
) {
  const files = new Map(
    readdirSync(BUILT_SERVER).map((name) => [name, readFileSync(join(BUILT_SERVER, name), 'utf8')]),
  );
  for (const [from, to] of edits) {
    const places = [...files].flatMap(([name, code]) => Array(code.split(from).length - 1).fill(name));
    if (places.length !== 1)
      throw new Error(`The bundle holds this ${places.length} times, not once: ${from}`);
    files.set(places[0], files.get(places[0]).split(from).join(to));
  }
  // Two folders deep, like the real one, which finds the package and its dependencies from there.
  mkdirSync(packagePath('.cache'), { recursive: true });
  const bundle = mkdtempSync(packagePath('.cache/mutant-'));
  try {
    for (const [name, code] of files) writeFileSync(join(bundle, name), code);
    return await use(bundle);
  } finally {
    rmSync(bundle, { recursive: true });
  }
}
