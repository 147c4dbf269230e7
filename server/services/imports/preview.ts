import type { ImportKindInfo, ImportPreview } from '../../../src/shared/contract/imports';
import { Refusal } from '../../utils/refusal';
import type { Context } from '../plumbing/context';
import { chooseLayout, rankLayouts, unusedColumns, type Layout } from './columns';
import { isRequired, type Fields } from './fields';
import type { ImportKind } from './kind';
import type { ImportOptions } from './options';
import { ImportRefused } from './problems';
import { openGrids } from './readers/open-grids';
import { withSource, type Upload } from './readers/source';

const ROWS_SHOWN = 10;
const CELL_LENGTH = 200;

export function describeKind({ name, scope, fields = {} }: ImportKind): ImportKindInfo {
  return {
    name,
    scope,
    fields: Object.entries(fields).map(([field, spec]) => ({ name: field, isRequired: isRequired(spec) })),
  };
}

async function firstRows(
  { grid, header, headerIndex, positions }: Layout,
  fields: Fields,
): Promise<string[][]> {
  const secret = [...positions].flatMap(([name, found]) => (fields[name]?.secret ? found : []));
  const rows: string[][] = [];
  let index = -1;
  for await (const batch of grid.rows()) {
    for (const cells of batch) {
      const texts = header.map((_, position) => String(cells[position] ?? '').slice(0, CELL_LENGTH));
      if (++index <= headerIndex || texts.every((text) => text.trim() === '')) continue;
      if (
        rows.push(texts.map((text, position) => (text && secret.includes(position) ? '•••' : text))) ===
        ROWS_SHOWN
      )
        return rows;
    }
  }
  return rows;
}

/** How a file's columns would be matched, with enough of its rows to check that by sight. Nothing is stored. */
export function previewFile(
  { operator }: Context,
  kind: ImportKind,
  upload: Upload,
  options: ImportOptions,
): Promise<ImportPreview> {
  const { fields } = kind;
  if (!fields)
    throw new Refusal(
      'invalid',
      'no-columns',
      `Files of ${kind.name} have no columns to match. Try a dry run.`,
    );
  return withSource(upload, options, async (source) => {
    const grids = await openGrids(source);
    const ranked = rankLayouts(grids, fields, { options, operator });
    const [layout] = ranked;
    let problem: string | undefined;
    try {
      chooseLayout(ranked, fields, options);
    } catch (error) {
      if (!(error instanceof ImportRefused)) throw error;
      problem = error.message;
    }
    return {
      sheets: grids.flatMap(({ sheet }) => sheet ?? []),
      sheet: layout.grid.sheet,
      header: layout.header,
      rows: await firstRows(layout, fields),
      fields: describeKind(kind).fields.map((field) => ({
        ...field,
        column: layout.header[layout.positions.get(field.name)?.[0] ?? -1] ?? null,
      })),
      unused: unusedColumns(layout).map(({ name }) => name),
      problem,
    };
  });
}
