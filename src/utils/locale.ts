/**
 * The locale for dates and numbers. The operator's country shapes its own language only: English in
 * Germany would otherwise write "0,4 km", which readers of English take for a mistake.
 */
export function localeFor(language: string, country: string): string {
  if (new Intl.Locale(`und-${country}`).maximize().language === language) return `${language}-${country}`;
  return language === 'en' ? 'en-GB' : language;
}
