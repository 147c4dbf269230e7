import type { Language, List } from '../../../src/shared/contract/common';
import {
  ServiceCategory,
  type FaqItem,
  type FaqList,
  type FaqScore,
  type FaqVote,
} from '../../../src/shared/contract/faqs';
import type { TallyQuery } from '../../../src/shared/contract/searches';
import { addVotes, selectFaqs, selectFaqScores } from '../../storage/faqs/faqs.queries';
import { notFound } from '../../utils/refusal';
import type { Context } from '../plumbing/context';
import { firstOfLast, isCounted } from '../searches/tallies';

const languageOf = (stored: Language | 'all'): Language | undefined =>
  stored === 'all' ? undefined : stored;
const isAboutService = ({ category }: FaqItem): boolean => ServiceCategory.safeParse(category).success;

/** Every language at once, so that the app can change its language offline. */
export async function listFaqs(context: Context): Promise<FaqList> {
  const all = (await selectFaqs(context.db)).map((row) => ({
    ...row,
    language: languageOf(row.language),
    link: row.link ?? undefined,
    linkLabel: row.linkLabel ?? undefined,
  }));
  return {
    items: all.filter(isAboutService),
    accountItems: all.filter((item) => !isAboutService(item)),
  } as FaqList;
}

export async function voteOnFaq(
  context: Context,
  faqId: string,
  { language, helped }: FaqVote,
  address: string,
): Promise<void> {
  if (!(await isCounted(context, address))) return;
  const votes = { helped: Number(helped), notHelped: Number(!helped) };
  const day = firstOfLast(context, 1);
  if (!(await addVotes(context.db, { day, faqId, language: language ?? 'all', ...votes }))) throw notFound();
}

export async function listFaqScores(context: Context, { days, limit }: TallyQuery): Promise<List<FaqScore>> {
  const rows = await selectFaqScores(context.db, firstOfLast(context, days), limit);
  return { items: rows.map((row) => ({ ...row, language: languageOf(row.language) })) };
}
