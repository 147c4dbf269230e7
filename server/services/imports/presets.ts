import type { ImportPreset, ImportReading } from '../../../src/shared/contract/imports';
import type { PresetRow } from '../../storage/imports/imports.tables';
import { deletePreset, selectPresets, upsertPreset } from '../../storage/imports/presets.queries';
import { layOver } from '../../utils/import-reading';
import { Refusal } from '../../utils/refusal';
import type { Context } from '../plumbing/context';
import { byField } from './columns';
import type { ImportKind } from './kind';
import { IMPORT_LIMITS } from './limits';
import type { ImportOptions } from './options';
import { quote } from './problems';

function toPreset({ reading, updatedAt, ...row }: PresetRow): ImportPreset {
  return { ...row, ...reading, updatedAt: updatedAt.toISOString() };
}

export async function listPresets({ db }: Context, kinds: readonly ImportKind[]): Promise<ImportPreset[]> {
  return (
    await selectPresets(
      db,
      kinds.map(({ name }) => name),
    )
  ).map(toPreset);
}

export async function readPreset(context: Context, kind: ImportKind, name: string): Promise<ImportPreset> {
  const presets = await listPresets(context, [kind]);
  const preset = presets.find((candidate) => candidate.name === name);
  if (preset) return preset;
  const known = presets.map((other) => quote(other.name)).join(', ') || 'none';
  throw new Refusal(
    'not-found',
    'unknown-preset',
    `There is no preset ${quote(name)} for ${kind.name}. Saved: ${known}.`,
  );
}

export async function savePreset(
  context: Context,
  kind: ImportKind,
  name: string,
  reading: ImportReading,
  actor: string,
): Promise<ImportPreset> {
  if (kind.fields) {
    byField(reading.map, kind.fields, 'map');
    const secret = [...byField(reading.set, kind.fields, 'set').keys()].find(
      (field) => kind.fields?.[field]?.secret,
    );
    if (secret) throw new Refusal('invalid', 'secret-in-preset', `A preset cannot set ${secret}.`);
  }
  const others = (await listPresets(context, [kind])).filter((preset) => preset.name !== name);
  if (others.length >= IMPORT_LIMITS.presets) {
    throw new Refusal(
      'conflict',
      'too-many-presets',
      `A kind may have ${IMPORT_LIMITS.presets} presets. Delete one.`,
    );
  }
  const row = { kind: kind.name, name, reading, updatedAt: context.now(), updatedBy: actor };
  await upsertPreset(context.db, row);
  return toPreset(row);
}

export async function removePreset(context: Context, kind: ImportKind, name: string): Promise<void> {
  await readPreset(context, kind, name);
  await deletePreset(context.db, kind.name, name);
}

export async function withPreset(
  context: Context,
  kind: ImportKind,
  given: ImportOptions,
): Promise<ImportOptions> {
  if (given.preset === undefined) return given;
  return { ...given, ...layOver(await readPreset(context, kind, given.preset), given) };
}
