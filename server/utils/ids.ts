import { notFound } from './refusal';

/** Row ids are integers inside and strings on the wire. Any other string names no row. */
export function rowId(id: string): number {
  if (!/^[1-9]\d{0,14}$/.test(id)) throw notFound();
  return Number(id);
}
