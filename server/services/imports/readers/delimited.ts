import { finished } from 'node:stream/promises';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import { formatBytes, IMPORT_LIMITS } from '../limits';
import { ImportRefused } from '../problems';
import type { Grid, GridRow } from './grid';
import type { Source } from './source';

const SEPARATORS = [',', ';', '\t', '|'];

function dialect(delimiter: string): Options {
  return {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: IMPORT_LIMITS.rowBytes,
    // The parser's size limit does not count separators, so a row of nothing else needs its own.
    ignore_last_delimiters: IMPORT_LIMITS.columns,
  };
}

async function* readRows(source: Source, separator: string): AsyncGenerator<GridRow[]> {
  const parser = parse(dialect(separator));
  const rows: GridRow[] = [];
  const failure = finished(parser.on('data', (row: string[]) => rows.push(row))).then(
    () => undefined,
    (error: unknown) => error,
  );
  for await (const text of source.text()) {
    await new Promise((written) => parser.write(text, written));
    if (parser.errored) break;
    yield rows.splice(0);
  }
  if (!parser.errored) parser.end();

  const error = await failure;
  if (error instanceof CsvError) {
    throw new ImportRefused(
      `Row ${parser.info.records + 1} opens a quotation mark that is not closed, or is longer than ${formatBytes(IMPORT_LIMITS.rowBytes)}. Mend the row, or export the file again if it was cut off.`,
    );
  }
  if (error instanceof Error) throw error;
  yield rows;
}

/** The file under each usual separator. The one that yields a header is the right one. */
export function delimitedGrids(source: Source, start: string): Grid[] {
  return SEPARATORS.map((separator) => ({
    separator,
    top: parseAll(start, {
      ...dialect(separator),
      to: IMPORT_LIMITS.titleRows + 1,
      skip_records_with_error: true,
    }),
    rows: () => readRows(source, separator),
  }));
}
