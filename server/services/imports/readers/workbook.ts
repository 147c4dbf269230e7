import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { formatCount } from '../../../utils/wording';
import type { Cell } from '../cells/cell-type';
import { IMPORT_LIMITS } from '../limits';
import { ImportRefused } from '../problems';
import { inBatches, type Grid } from './grid';
import { tooLarge } from './source';

const SLICE_BYTES = 8192;
const MAX_SHEET_ROWS = 1_048_576;

/** A zip's own account of its sizes can lie, so they are counted as it is unpacked. */
function unpack(zip: Buffer): [name: string, content: Buffer][] {
  const members = new Map<string, Uint8Array[]>();
  let [size, parts] = [0, 0];
  const unzip = new Unzip((member) => {
    if (++parts > IMPORT_LIMITS.workbookParts) {
      const most = formatCount(IMPORT_LIMITS.workbookParts);
      throw new ImportRefused(`The workbook has over ${most} parts. Save its table as CSV.`, 'too-large');
    }
    if (!/\.(?:xml|rels)$/i.test(member.name)) return;
    const chunks: Uint8Array[] = [];
    members.set(member.name, chunks);
    member.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
    };
    member.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < zip.length; start += SLICE_BYTES) {
    unzip.push(zip.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= zip.length);
    if (size > IMPORT_LIMITS.inMemoryBytes)
      throw tooLarge('The unpacked workbook', IMPORT_LIMITS.inMemoryBytes);
  }
  return [...members].map(([name, chunks]) => [name, Buffer.concat(chunks)]);
}

/** The library fills the rectangle up to the furthest cell, however few cells there are. This is its size. */
function areaOf(sheet: string): number {
  let [rows, columns, lastRow] = [0, 1, 0];
  for (const [, letters = '', digits, isEmpty] of sheet.matchAll(
    /<(?:\w+:)?(?:c|row)\s[^<>]*?\br=["']([A-Z]*)(\d+)["'][^<>]*?(\/?)>/g,
  )) {
    lastRow = Math.max(lastRow, Number(digits));
    if (isEmpty || !letters) continue;
    rows = Math.max(rows, Number(digits));
    columns = Math.max(
      columns,
      Array.from(letters).reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0),
    );
  }
  return lastRow > MAX_SHEET_ROWS ? Infinity : Math.max(rows * columns, lastRow);
}

/**
 * The library reads a formula's error, or its missing result, as an empty cell, which would make a
 * broken allowance unlimited. Marked as text, such cells reach the parsers and are rejected there.
 */
function exposeErrors(sheet: string): string {
  return sheet
    .replace(/(<(?:\w+:)?c\s[^<>]*?\bt=)"e"/g, '$1"str"')
    .replace(
      /<c r="(\w+)"(?![^<>]*t="str")[^<>]*><f[^<>]*(?:\/>|>[^<]*<\/f>)(?:<v ?\/>|<v><\/v>)?<\/c>/g,
      '<c r="$1" t="str"><v>#UNCALCULATED!</v></c>',
    );
}

function prepare(zip: Buffer): Buffer {
  let area = 0;
  const members = unpack(zip).map(([name, content]) => {
    if (!content.includes('sheetData')) return [name, content] as const;
    const sheet = content.toString();
    if ((area += areaOf(sheet)) > IMPORT_LIMITS.workbookCells) {
      throw new ImportRefused(
        `The workbook spans over ${formatCount(IMPORT_LIMITS.workbookCells)} cells. Delete stray cells far from the table, or save it as CSV.`,
        'too-large',
      );
    }
    return [name, Buffer.from(exposeErrors(sheet))] as const;
  });
  return Buffer.from(zipSync(Object.fromEntries(members), { level: 0 }).buffer);
}

function toCell(value: unknown): Cell | undefined {
  if (typeof value === 'string' || typeof value === 'number') return value;
  if (typeof value === 'boolean') return String(value);
  if (!(value instanceof Date)) return undefined;
  // A workbook's times have no zone. The library hands them over as if they were UTC.
  const toSecond = new Date(Math.round(value.getTime() / 1000) * 1000);
  return toSecond.toISOString().slice(0, 19).replace('T00:00:00', '');
}

export async function workbookGrids(zip: Buffer): Promise<Grid[]> {
  try {
    return (await readWorkbook(prepare(zip))).map(({ sheet, data }) => {
      const rows = data.map((row) => row.map(toCell));
      return { sheet, top: rows.slice(0, IMPORT_LIMITS.titleRows + 1), rows: () => inBatches(rows) };
    });
  } catch (error) {
    if (error instanceof ImportRefused) throw error;
    throw new ImportRefused('The file is not an XLSX workbook, or is damaged. Save it again as XLSX or CSV.');
  }
}
