import { readFile } from 'node:fs/promises';
import type { Operator } from '../../src/shared/contract/operator';
import type { AppBuild } from './app-build';

/** Reads the files that `app.firebase` names. One made for another app would fail only on the phone. */
export async function readFirebaseFiles({ app }: Operator): Promise<AppBuild['firebase']> {
  const read = async (platform: 'android' | 'ios', mention: string): Promise<string | undefined> => {
    const file = app.firebase[platform];
    if (file === undefined) return undefined;
    const contents = await readFile(file, 'utf8').catch((cause: unknown) => {
      throw new Error(`app.firebase.${platform}: ${file} cannot be read.`, { cause });
    });
    if (contents.includes(mention)) return contents;
    throw new Error(`app.firebase.${platform}: ${file} is not Firebase's ${platform} file for ${app.id}.`);
  };
  return {
    android: await read('android', `"${app.id}"`),
    ios: await read('ios', `<string>${app.id}</string>`),
  };
}
