import { fold } from './fold';

/** Finds a line by a name, or by its number as people dial it: "0171 392" finds +491713920001. */
export function matchesLine(query: string): (number: string, name: string) => boolean {
  const text = fold(query.trim());
  const digits = /^[\d\s+()/-]+$/.test(text) ? text.replace(/\D/g, '').replace(/^0+/, '') : '';
  return (number, name) =>
    (digits !== '' && number.includes(digits)) || fold(`${name} ${number}`).includes(text);
}
