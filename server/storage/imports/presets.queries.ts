import { jsonb, type Db } from '../database';
import type { PresetRow } from './imports.tables';

export function selectPresets(db: Db, kinds: string[]): Promise<PresetRow[]> {
  return db
    .selectFrom('importPresets')
    .selectAll()
    .where('kind', 'in', kinds)
    .orderBy('kind')
    .orderBy('name')
    .execute();
}

export async function upsertPreset(db: Db, preset: PresetRow): Promise<void> {
  const values = { ...preset, reading: jsonb(preset.reading) };
  await db
    .insertInto('importPresets')
    .values(values)
    .onConflict((conflict) => conflict.columns(['kind', 'name']).doUpdateSet(values))
    .execute();
}

export async function deletePreset(db: Db, kind: string, name: string): Promise<void> {
  await db.deleteFrom('importPresets').where('kind', '=', kind).where('name', '=', name).execute();
}
