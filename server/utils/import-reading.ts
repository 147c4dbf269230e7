import type { ImportReading } from '../../src/shared/contract/imports';

/** Saved flags with given ones over them. Of two pairs for one name, the later counts. */
export function layOver(saved: Partial<ImportReading>, given: Partial<ImportReading>): ImportReading {
  const both = (name: 'map' | 'set' | 'ignore' | 'means'): string[] => [
    ...(saved[name] ?? []),
    ...(given[name] ?? []),
  ];
  return {
    map: both('map'),
    set: both('set'),
    ignore: both('ignore'),
    means: both('means'),
    timeZone: given.timeZone ?? saved.timeZone,
    dateOrder: given.dateOrder ?? saved.dateOrder,
    decimalMark: given.decimalMark ?? saved.decimalMark,
    encoding: given.encoding ?? saved.encoding,
    sheet: given.sheet ?? saved.sheet,
  };
}
