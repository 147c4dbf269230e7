import { download } from './downloads';

/** Without this mark, Excel reads a file in the system's old encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Takes lines from `csvLine`, which keeps text from being run as a formula. */
export function downloadCsv(name: string, lines: string[]): void {
  download(`${name}.csv`, new Blob([BYTE_ORDER_MARK, ...lines], { type: 'text/csv' }));
}
