import { Unzip, UnzipInflate } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import type { Cell } from '../cells/cell-type';
import { IMPORT_LIMITS } from '../limits';
import { ImportRefused } from '../problems';
import { inBatches, type Grid } from './grid';
import { tooLarge } from './source';

const SLICE_BYTES = 8192;

/** A zip's own account of its sizes can lie, so they are measured by unpacking and discarding. */
function checkUnpackedSize(zip: Buffer): void {
  let size = 0;
  const unzip = new Unzip((member) => {
    member.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
    };
    member.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < zip.length; start += SLICE_BYTES) {
    unzip.push(zip.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= zip.length);
    if (size > IMPORT_LIMITS.inMemoryBytes)
      throw tooLarge('The unpacked workbook', IMPORT_LIMITS.inMemoryBytes);
  }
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
    checkUnpackedSize(zip);
    return (await readWorkbook(zip)).map(({ sheet, data }) => {
      const rows = data.map((row) => row.map(toCell));
      return { sheet, top: rows.slice(0, IMPORT_LIMITS.titleRows + 1), rows: () => inBatches(rows) };
    });
  } catch (error) {
    if (error instanceof ImportRefused) throw error;
    throw new ImportRefused('The file is not an XLSX workbook, or is damaged. Save it again as XLSX or CSV.');
  }
}
