import { MEGABYTE } from '../../../src/shared/limits';

export const IMPORT_LIMITS = {
  uploadBytes: 2048 * MEGABYTE,
  inflatedBytes: 4096 * MEGABYTE,
  /** Workbooks and JSON are read whole. This bounds them once unpacked. */
  inMemoryBytes: 64 * MEGABYTE,
  workbookParts: 10_000,
  workbookCells: 10_000_000,
  json: { depth: 32, values: 5_000_000, records: 1_000_000 },
  rowBytes: MEGABYTE,
  rows: 30_000_000,
  columns: 2000,
  /** Places are compared with each other in memory. */
  placeRows: 250_000,
  invoices: { files: 200_000, fileBytes: 32 * MEGABYTE, depth: 32, elements: 500_000 },
  titleRows: 50,
  listedRows: 1000,
  /** `--replace` needs `--force` to remove more than this share. */
  removedPercent: 30,
  presets: 100,
  historyDays: 90,
  /** In one server process. Further imports wait their turn. */
  atOnce: 3,
} as const;

export function formatBytes(bytes: number): string {
  return bytes >= 1024 * MEGABYTE ? `${bytes / 1024 / MEGABYTE} GB` : `${bytes / MEGABYTE} MB`;
}
