import type { List } from '../../../src/shared/contract/common';
import type { FaqItem } from '../../../src/shared/contract/faqs';
import { selectFaqs } from '../../storage/faqs/faqs.queries';
import type { Context } from '../plumbing/context';

/** Every language at once, so that the app can change its language offline. */
export async function listFaqs(context: Context): Promise<List<FaqItem>> {
  const rows = await selectFaqs(context.db);
  return { items: rows.map(({ language, ...item }) => (language === 'all' ? item : { ...item, language })) };
}
