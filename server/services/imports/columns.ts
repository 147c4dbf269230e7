import type { Operator } from '../../../src/shared/contract/operator';
import { keyword } from './cells/text';
import { isRequired, type Fields } from './fields';
import type { ImportOptions } from './options';
import { ImportRefused, quote } from './problems';
import type { Grid, GridRow } from './readers/grid';

export interface Reading {
  readonly options: ImportOptions;
  readonly operator: Operator;
}

/** Where a file keeps each field. */
export interface Layout {
  grid: Grid;
  headerIndex: number;
  header: string[];
  /** By field, the positions of its columns, best first. A field without a column has none. */
  positions: Map<string, number[]>;
  /** The columns that staff have turned away, with `--ignore` or an empty `--map`. */
  declined: Set<number>;
}

/** The `field=value` pairs of `--map` or `--set`, by the fields' proper names. */
export function byField(pairs: readonly string[], fields: Fields, flag: string): Map<string, string> {
  const names = Object.keys(fields);
  return new Map(
    pairs.map((pair) => {
      const written = pair.slice(0, pair.indexOf('='));
      const field = names.find((name) => keyword(name) === keyword(written));
      if (!field)
        throw new ImportRefused(
          `${flag} names the unknown field ${quote(written)}. Use one of: ${names.join(', ')}.`,
        );
      return [field, pair.slice(written.length + 1).trim()];
    }),
  );
}

function positionsOf(names: readonly string[], wanted: string): number[] {
  return names.flatMap((name, position) => (name === wanted && name !== '' ? [position] : []));
}

interface Choices {
  mapped: Map<string, string>;
  /** As keywords. */
  ignored: Set<string>;
  /** The operator's, at the end of a header such as "Betrag (EUR)". */
  currency: RegExp;
}

function match(
  row: GridRow,
  fields: Fields,
  { mapped, ignored, currency }: Choices,
): Pick<Layout, 'header' | 'positions' | 'declined'> {
  const header = row.map((cell) => String(cell ?? '').trim());
  const keywords = header.map((name) => keyword(name.slice(0, 200)));
  const withoutCurrency = header.map((name) => keyword(name.slice(0, 200).replace(currency, '')));
  const declined = new Set(keywords.flatMap((name, position) => (ignored.has(name) ? [position] : [])));
  const positions = new Map<string, number[]>();
  for (const [field, column] of mapped) {
    const exact = positionsOf(header, column);
    positions.set(field, exact.length > 0 ? exact : positionsOf(keywords, keyword(column)));
  }

  // A column that has one field's own name is never another's alias.
  const taken = new Set([...declined, ...[...positions.values()].flat()]);
  const ownNames = new Set(Object.keys(fields).map(keyword));
  for (const [name, { aliases = [], anyColumn }] of Object.entries(fields)) {
    if (mapped.get(name)) continue;
    const others = aliases.map(keyword).filter((alias) => !ownNames.has(alias));
    const candidates = [keyword(name), ...others]
      .map((wanted) => positionsOf(withoutCurrency, wanted).filter((position) => !taken.has(position)))
      .filter((found) => found.length > 0);
    const best = candidates[0] ?? [];
    if (mapped.has(name)) {
      for (const position of best) declined.add(position);
      continue;
    }
    const exact = best.filter((position) => header[position] === name);
    const chosen = exact.length > 0 ? exact : best;
    positions.set(name, anyColumn ? [...new Set([...chosen, ...candidates.flat()])] : chosen);
  }
  yieldToRequired(fields, positions, (wanted) =>
    positionsOf(keywords, wanted).filter((at) => !taken.has(at)),
  );
  return { header, positions, declined };
}

/** An optional field gives up its own name to a required one that has no other column: "type" may be a service's kind. */
function yieldToRequired(
  fields: Fields,
  positions: Map<string, number[]>,
  find: (keyword: string) => number[],
): void {
  for (const [name, field] of Object.entries(fields)) {
    if (field.optional || field.default !== undefined || positions.get(name)?.length !== 0) continue;
    const owner = field.aliases?.find((alias) => fields[alias]?.optional && find(keyword(alias)).length > 0);
    if (!owner) continue;
    positions.set(name, find(keyword(owner)));
    positions.set(owner, []);
  }
}

function score({ positions }: Layout): number {
  return [...positions.values()].filter((found) => found.length > 0).length;
}

function filled({ header }: Layout): number {
  return header.filter(Boolean).length;
}

function chooseSheets(grids: Grid[], wanted: string | undefined): Grid[] {
  if (wanted === undefined) return grids;
  const chosen = grids.filter(({ sheet }) => sheet?.toLowerCase() === wanted.toLowerCase());
  if (chosen.length > 0) return chosen;
  const sheets = grids.flatMap(({ sheet }) => (sheet === undefined ? [] : quote(sheet)));
  throw new ImportRefused(
    `The file has no sheet ${quote(wanted)}. Its sheets: ${sheets.join(', ') || 'none'}.`,
  );
}

export function listColumns(names: readonly string[]): string {
  const named = names.filter(Boolean);
  return (
    named.slice(0, 40).map(quote).join(', ') + (named.length > 40 ? ` and ${named.length - 40} more` : '')
  );
}

/** Each separator or sheet with each row that could be its header, those that name the most fields first. */
export function rankLayouts(
  grids: Grid[],
  fields: Fields,
  { options, operator }: Reading,
): [Layout, ...Layout[]] {
  const choices = {
    mapped: byField(options.map, fields, '--map'),
    ignored: new Set(options.ignore.map(keyword)),
    currency: new RegExp(`(?<=\\S)[ _(\\[]+(in )?${operator.currency}[)\\]]?$| in €$`, 'i'),
  };
  const ranked = chooseSheets(grids, options.sheet)
    .flatMap((grid) =>
      grid.top.map((row, headerIndex) => ({ grid, headerIndex, ...match(row, fields, choices) })),
    )
    .sort((a, b) => score(b) - score(a) || (score(a) === 0 ? filled(b) - filled(a) : 0));
  const [layout, ...others] = ranked;
  if (!layout || filled(layout) === 0) throw new ImportRefused('The file is empty. Export it again.');
  return [layout, ...others];
}

/** The best layout, if it has what the kind needs and no sheet rivals it. */
export function chooseLayout(ranked: [Layout, ...Layout[]], fields: Fields, options: ImportOptions): Layout {
  const mapped = byField(options.map, fields, '--map');
  const given = byField(options.set, fields, '--set');
  const [layout] = ranked;
  const { header, positions, grid } = layout;
  const has = `The file has: ${listColumns(header)}.`;
  const missing: string[] = [];
  for (const [name, field] of Object.entries(fields)) {
    const [first, second] = positions.get(name) ?? [];
    const column = mapped.get(name);
    if (first === undefined && column) {
      throw new ImportRefused(`--map names the column ${quote(column)}, which is not there. ${has}`);
    }
    if (first !== undefined && second !== undefined && !field.anyColumn) {
      throw new ImportRefused(
        `Columns ${first + 1} and ${second + 1} both stand for ${name}. Rename or remove one.`,
      );
    }
    const isNeeded = field.neededWithout ? !positions.get(field.neededWithout)?.length : isRequired(field);
    if (first === undefined && isNeeded && !given.has(name)) missing.push(name);
  }
  if (missing[0] !== undefined) {
    throw new ImportRefused(
      `No column holds ${missing.join(', ')}. ${has} Name one with --map ${missing[0]}=COLUMN, or give every row a value with --set ${missing[0]}=VALUE.`,
    );
  }

  const rival = ranked.find((other) => other.grid.sheet !== grid.sheet && score(other) === score(layout));
  if (rival) {
    throw new ImportRefused(
      `The sheets ${quote(grid.sheet ?? '')} and ${quote(rival.grid.sheet ?? '')} both fit. Choose one with --sheet NAME.`,
    );
  }
  return layout;
}

/** The named columns that no field reads, and that staff have not turned away. */
export function unusedColumns({ header, positions, declined }: Layout): { name: string; position: number }[] {
  const known = new Set([...declined, ...[...positions.values()].flat()]);
  return header.flatMap((name, position) => (name === '' || known.has(position) ? [] : [{ name, position }]));
}
