import type { List } from '../../../src/shared/contract/common';
import type { EmptySearch, EmptySearchCount, TallyQuery } from '../../../src/shared/contract/searches';
import { countableQuery } from '../../../src/utils/countable-query';
import { countEmptySearch, selectEmptySearches } from '../../storage/searches/searches.queries';
import type { Context } from '../plumbing/context';
import { firstOfLast, isCounted } from './tallies';

const MAX_QUERIES_A_DAY = 2000;

export async function noteEmptySearch(context: Context, search: EmptySearch, address: string): Promise<void> {
  const query = countableQuery(search.query);
  if (query === undefined || !(await isCounted(context, address))) return;
  await countEmptySearch(context.db, firstOfLast(context, 1), { ...search, query }, MAX_QUERIES_A_DAY);
}

export async function listEmptySearches(
  context: Context,
  { days, limit }: TallyQuery,
): Promise<List<EmptySearchCount>> {
  return { items: await selectEmptySearches(context.db, firstOfLast(context, days), limit) };
}
