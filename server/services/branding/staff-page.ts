import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { escapeAttribute, escapeText } from 'entities';
import type { Operator } from '../../../src/shared/contract/operator';
import { packagePath } from '../../utils/package';
import { brandTags } from './branded-files';

export const STAFF_DIR = packagePath('dist/staff');

/** The staff app's one page, in the operator's colours, with the token of a session that is under way. */
export async function staffPage(operator: Operator, token: string | undefined): Promise<string> {
  const head = [
    `<title>${escapeText(operator.name)}</title>`,
    ...brandTags(operator, { apiUrl: '' }),
    ...(token ? [`<meta name="session" content="${escapeAttribute(token)}">`] : []),
  ];
  const page = await readFile(join(STAFF_DIR, 'index.html'), 'utf8');
  return page.replace(/<title>.*?<\/title>/, () => head.join('\n'));
}
