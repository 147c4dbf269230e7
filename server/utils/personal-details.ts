import type { Language } from '../../src/shared/contract/common';
import { fold } from '../../src/utils/fold';

const LANGUAGE_NAMES: Record<Language, readonly string[]> = {
  en: ['en', 'eng', 'english', 'englisch'],
  de: ['de', 'deu', 'ger', 'german', 'deutsch'],
};

/** From a name or a tag such as `de_AT`. */
export function languageNamed(written: string): Language | null {
  const [word = ''] = fold(written).split(/[^a-z]/);
  return (
    (Object.keys(LANGUAGE_NAMES) as Language[]).find((code) => LANGUAGE_NAMES[code].includes(word)) ?? null
  );
}

/** Beside a first name and no last name, `name` may be the last name, as in German exports. */
export function joinedName({
  name,
  firstName,
  lastName,
}: Record<'name' | 'firstName' | 'lastName', string | null>): string | null {
  if (name === null) return [firstName, lastName].filter(Boolean).join(' ') || null;
  const isWhole =
    firstName === null || lastName !== null || name.split(/[\s,]+/).includes(firstName.split(' ')[0] ?? '');
  return isWhole ? name : `${firstName} ${name}`;
}

/** Without what a spreadsheet adds to a postcode that it takes for a number: `10115.0`, `10,115`. */
export function plainPostcode(written: string): string {
  return written
    .normalize('NFKC')
    .replace(/^(\d+)[.,]0{1,2}$/, '$1')
    .replace(/^(\d{1,3})[.,'](\d{3})$/, '$1$2');
}
