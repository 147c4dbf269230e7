import { sql } from 'kysely';
import type { Db } from '../database';
import { selectNotes } from '../imports/imports.queries';
import { lockAgainstImports } from '../imports/publish';
import { inBulk } from '../imports/sql';
import type { Staging } from '../imports/staging';
import { STATED } from './stated-bills.queries';

const PARTS = 'original_parts';
const PART_BYTES = 16_384;
const PARTS_IN_A_BATCH = 64;

interface StagedOriginal {
  row: number;
  name: string;
  hash: string;
  pdf: Buffer;
  /** It came as a file of its own, with no invoice in it. */
  isLoose: boolean;
}

export async function stageOriginals(
  staging: Staging,
): Promise<{ write(original: StagedOriginal): Promise<void>; close(): Promise<void> }> {
  const columns = { row: 'integer', loose_name: 'text', hash: 'text', part: 'integer', base64: 'text' };
  const writer = await staging.create(PARTS, columns, PARTS_IN_A_BATCH);
  function* partsOf({ row, name, hash, pdf, isLoose }: StagedOriginal): Generator<unknown[]> {
    for (let part = 0; part * PART_BYTES < pdf.length; part++) {
      const base64 = pdf.toString('base64', part * PART_BYTES, (part + 1) * PART_BYTES);
      yield [row, isLoose && part === 0 ? name : null, hash, part, base64];
    }
  }
  return { write: (original) => writer.write(partsOf(original)), close: () => writer.close() };
}

/** Gives each loose PDF to the XML file of the same name. Those without one are the result. */
export function pairOriginals(db: Db, staging: Staging, limit: number): ReturnType<typeof selectNotes> {
  const stem = (name: string): unknown => sql`regexp_replace(lower(${sql.ref(name)}), '[.][a-z]+$', '')`;
  const [stated, parts] = [staging.table(STATED), staging.table(PARTS)];
  const isPair = sql`${stem('p.loose_name')} = ${stem('b.file')}`;
  const unpaired = sql`(
    select p.row, format('"%s" is a PDF with no invoice attached, and no valid XML file has its name.', p.loose_name) as problem
    from ${parts} p where p.loose_name is not null and not exists (select from ${stated} b where ${isPair}))`;
  return inBulk(db, async (trx) => {
    await sql`update ${stated} b set original = p.hash from ${parts} p where ${isPair}`.execute(trx);
    return selectNotes(trx, unpaired, 'problem', limit);
  });
}

export async function storeOriginals(trx: Db, staging: Staging): Promise<void> {
  const parts = staging.table(PARTS);
  await sql`create index on ${parts} ("row")`.execute(trx);
  const { rows } = await sql<{ last: number | null }>`select max("row") as last from ${parts}`.execute(trx);
  const filesAtOnce = 50;
  for (let done = 0; done < (rows[0]?.last ?? 0); done += filesAtOnce) {
    await sql`
      insert into bill_originals (hash, part, bytes)
      select p.hash, p.part, decode(p.base64, 'base64') from ${parts} p
      where p.row > ${done} and p.row <= ${done + filesAtOnce} and exists (select from bills where original = p.hash)
      on conflict do nothing`.execute(trx);
  }
}

export async function readOriginal(db: Db, hash: string): Promise<Buffer | undefined> {
  const parts = await db
    .selectFrom('billOriginals')
    .select('bytes')
    .where('hash', '=', hash)
    .orderBy('part')
    .execute();
  return parts.length > 0 ? Buffer.concat(parts.map(({ bytes }) => bytes)) : undefined;
}

/** Those that no bill has, and that no undo could give back to one. */
export function deleteUnusedOriginals(db: Db): Promise<void> {
  return inBulk(db, async (trx) => {
    await lockAgainstImports(trx, ['bills']);
    await sql`
      delete from bill_originals where hash in (
        select o.hash from bill_originals o
        where o.part = 0 and not exists (select from bills where original = o.hash)
          and not exists (select from import_changes c where c.table_name = 'bills' and c.before ->> 'original' = o.hash))`.execute(
      trx,
    );
  });
}
