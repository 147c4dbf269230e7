import { fileURLToPath } from 'node:url';
import manifest from '../../package.json' with { type: 'json' };

export const VERSION: string = manifest.version;

export const IS_BUILT = !import.meta.url.endsWith('.ts');

/** This file is two folders deep both as source (`server/utils`) and when bundled (`dist/server`). */
export function packagePath(relative: string): string {
  return fileURLToPath(new URL(`../../${relative}`, import.meta.url));
}
