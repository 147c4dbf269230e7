import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Operator } from '../../src/shared/contract/operator';

/** What one run turns into native projects. */
export interface AppBuild {
  /** With the logo as SVG markup. */
  operator: Operator;
  version: string;
  /** The contents of `google-services.json` and `GoogleService-Info.plist`. */
  firebase: { android?: string; ios?: string };
}

export async function put(file: string, contents: string | Uint8Array): Promise<void> {
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, contents);
}
