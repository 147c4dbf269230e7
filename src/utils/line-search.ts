import { Search, searchText } from './search';

/** Finds a line by a name, or by its number as people dial it: "0171 392" finds +491713920001. */
export function matchesLine(query: string): (number: string, name: string) => boolean {
  const search = new Search(query);
  const digits = /^[\d\s+()/-]+$/.test(query) ? query.replace(/\D/g, '').replace(/^0+/, '') : '';
  return (number, name) =>
    search.isEmpty || (digits === '' ? search.matches(searchText(name, number)) : number.includes(digits));
}
