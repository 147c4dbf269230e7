import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../database';

/** The person who asked, unless they wrote the reply themselves or have blocked its author. */
export async function findAskerToTell(
  db: Db,
  discussionId: number,
  replierId: number | null,
): Promise<{ personId: number; title: string } | undefined> {
  const { rows } = await sql<{ personId: number; title: string }>`
    select m.person_id, d.title from discussions d join forum_members m on m.id = d.author_id
    where d.id = ${discussionId} and m.id is distinct from ${replierId}
      and not exists (select from forum_blocks b where b.person_id = m.person_id and b.member_id = ${replierId})`.execute(
    db,
  );
  return rows[0];
}

/** For a notification `n` about a post. */
export function postIs(state: 'shown' | 'hidden'): RawBuilder<boolean> {
  return sql`exists (select from posts where id = (n.data ->> 'postId')::bigint and hidden = ${state === 'hidden'})`;
}
