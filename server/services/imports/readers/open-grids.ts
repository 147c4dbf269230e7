import { buffer, text } from 'node:stream/consumers';
import { IMPORT_LIMITS } from '../limits';
import { ImportRefused } from '../problems';
import { isZip } from './archive';
import { delimitedGrids } from './delimited';
import type { Grid } from './grid';
import { jsonGrid } from './json';
import { limited, startOf, type Source } from './source';
import { workbookGrids } from './workbook';

const OLD_OFFICE = 'd0cf11e0';
const SAMPLE_LENGTH = 128 * 1024;

/** Tells the format from the content, since names and media types are often wrong. */
export async function openGrids(source: Source): Promise<Grid[]> {
  const signature = Buffer.concat(await startOf(source.bytes(), 4));
  if (isZip(signature))
    return workbookGrids(await buffer(limited(source.bytes(), IMPORT_LIMITS.inMemoryBytes, 'The workbook')));
  if (signature.toString('hex', 0, 4) === OLD_OFFICE) {
    throw new ImportRefused(
      'The file is an XLS or password-protected workbook. Save it as plain XLSX or CSV.',
    );
  }

  const start = (await startOf(source.text(), SAMPLE_LENGTH)).join('');
  if (start.trim() === '') throw new ImportRefused('The file is empty. Export it again.');
  if (/^\s*(?:\{|\[\s*[{\]])/.test(start)) {
    return [jsonGrid(await text(limited(source.text(), IMPORT_LIMITS.inMemoryBytes, 'The JSON file')))];
  }
  return delimitedGrids(source, start);
}
