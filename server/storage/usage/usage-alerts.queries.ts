import { sql } from 'kysely';
import type { Db } from '../database';
import type { Sql } from '../imports/sql';
import type { Causes, Recheck } from '../notifications/writing.queries';
import type { UsageRow } from './usage.queries';

/** From this share of the allowance, and below that one. */
export type Band = readonly [from: number, below: number];

export interface UsageAlert {
  connectionId: number;
  number: string;
  leftMb: number;
  resetDate: string;
  runsOutOn?: string;
}

function within([from, below]: Band, today: string): Sql {
  return sql`u.allowance_mb > 0 and u.reset_date > ${today}::date
    and u.used_mb / nullif(u.allowance_mb, 0) >= ${from}::float8 and u.used_mb / nullif(u.allowance_mb, 0) < ${String(below)}::float8`;
}

const HELD_BY = sql`join connections c on c.number = u.number and c.account_id = u.account_id`;

function causesFrom(rows: Sql, extra: Sql): Causes {
  return sql`
    select c.account_id, c.id as connection_id, c.id || '/' || u.reset_date as key, u.measured_at as at,
      jsonb_build_object('connectionId', c.id, 'number', u.number, 'resetDate', u.reset_date,
        'leftMb', greatest(0, floor(u.allowance_mb - u.used_mb))) || ${extra} as data
    from ${rows}`;
}

/** The lines among an import's rows that are within the band. A line is told once in each period. */
export function linesWithin(band: Band, today: string, written: readonly Sql[]): Causes {
  const columns = sql`number, account_id, used_mb, allowance_mb, reset_date, measured_at`;
  const rows = sql.join(
    written.map((relation) => sql`select ${columns} from ${relation} w`),
    sql` union all `,
  );
  return causesFrom(sql`(${rows}) u ${HELD_BY} where ${within(band, today)}`, sql`'{}'::jsonb`);
}

export function linesRunningOut(lines: readonly { number: string; day: string }[]): Causes {
  return causesFrom(
    sql`jsonb_to_recordset(${JSON.stringify(lines)}::text::jsonb) w (number text, day date)
      join usage u using (number) ${HELD_BY}`,
    sql`jsonb_build_object('runsOutOn', w.day)`,
  );
}

export function isStillWithin(band: Band, today: string): Recheck {
  return sql`exists (
    select from usage u ${HELD_BY}
    where c.id = n.connection_id and c.account_id = n.account_id
      and u.reset_date = (n.data ->> 'resetDate')::date and ${within(band, today)})`;
}

export async function selectUsageWithin(
  db: Db,
  band: Band,
  today: string,
  { after, limit }: { after: string; limit: number },
): Promise<UsageRow[]> {
  const { rows } = await sql<UsageRow>`
    select * from usage u where u.number > ${after} and u.account_id is not null and ${within(band, today)}
    order by u.number limit ${limit}`.execute(db);
  return rows;
}
