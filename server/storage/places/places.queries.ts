import { sql } from 'kysely';
import type { Db } from '../database';
import type { Staging } from '../imports/staging';
import type { HotspotRow, ShopRow } from './places.tables';

/** About 50 km. */
const FAR_DEGREES = 0.5;

export function selectShops(db: Db): Promise<ShopRow[]> {
  return db.selectFrom('shops').selectAll().orderBy('id').execute();
}

export function selectHotspots(db: Db): Promise<HotspotRow[]> {
  return db.selectFrom('hotspots').selectAll().orderBy('id').execute();
}

/** Two publishers may both count from 1. A place with another name, far away, is another place. */
export async function rejectTakenIds(db: Db, staging: Staging, table: string): Promise<void> {
  await sql`
    update ${staging.table(table)} s
    set problem = format('The id "%s" already belongs to "%s" in %s. Use another id, or pass --map id= to have ids made.', t.id, t.name, t.city)
    from ${sql.id(table)} t
    where t.id = s.id and s.problem is null and t.name <> s.name
      and greatest(abs(t.lat - s.lat), abs(t.lng - s.lng)) > ${FAR_DEGREES}`.execute(db);
}
