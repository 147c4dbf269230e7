import type { Language } from '../contract/common';
import accountDe from './texts/account.de.json';
import accountEn from './texts/account.en.json';
import shellDe from './texts/shell.de.json';
import shellEn from './texts/shell.en.json';

export interface Translation {
  [name: string]: string | Translation;
}

/** The first screen's texts ship with it, which saves it a round trip. */
export const FIRST_TEXTS: Partial<Record<string, Record<Language, Translation>>> = {
  shell: { en: shellEn, de: shellDe },
  account: { en: accountEn, de: accountDe },
};

export async function readTexts(feature: string, language: Language): Promise<Translation> {
  const shipped = FIRST_TEXTS[feature]?.[language];
  return (
    shipped ?? ((await import(`./texts/${feature}.${language}.json`)) as { default: Translation }).default
  );
}
