import { sql } from 'kysely';
import type { Db } from '../database';
import type { Schema } from '../schema';

type FaqRow = Omit<Schema['faqs'], 'position' | 'arrival'>;
type Votes = Pick<Schema['faqVotes'], 'helped' | 'notHelped'>;

export function selectFaqs(db: Db): Promise<FaqRow[]> {
  return db
    .selectFrom('faqs')
    .select(['id', 'language', 'category', 'question', 'answer', 'link', 'linkLabel'])
    .orderBy('position')
    .orderBy('arrival')
    .execute();
}

/** False when there is no such FAQ. */
export async function addVotes(db: Db, votes: Schema['faqVotes']): Promise<boolean> {
  const { day, faqId, language, helped, notHelped } = votes;
  const { rows } = await sql`
    insert into faq_votes as v (day, faq_id, language, helped, not_helped)
    select ${day}::date, id, language, ${helped}::integer, ${notHelped}::integer
    from faqs where id = ${faqId} and language = ${language}
    on conflict (day, faq_id, language)
      do update set helped = v.helped + excluded.helped, not_helped = v.not_helped + excluded.not_helped
    returning 1`.execute(db);
  return rows.length > 0;
}

/** Those that failed the most readers come first. */
export async function selectFaqScores(
  db: Db,
  since: string,
  limit: number,
): Promise<(Pick<FaqRow, 'id' | 'language' | 'category' | 'question'> & Votes)[]> {
  return db
    .selectFrom('faqs as f')
    .innerJoin('faqVotes as v', (join) =>
      join.onRef('v.faqId', '=', 'f.id').onRef('v.language', '=', 'f.language'),
    )
    .select(['f.id', 'f.language', 'f.category', 'f.question'])
    .select(({ fn }) => [
      fn.sum<number>('v.helped').as('helped'),
      fn.sum<number>('v.notHelped').as('notHelped'),
    ])
    .where('v.day', '>=', since)
    .groupBy(['f.id', 'f.language'])
    .orderBy('notHelped', 'desc')
    .orderBy('helped')
    .orderBy('f.id')
    .limit(limit)
    .execute();
}

export async function deleteVotesBefore(db: Db, day: string): Promise<void> {
  await db.deleteFrom('faqVotes').where('day', '<', day).execute();
}
