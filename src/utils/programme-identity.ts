import { wordsOf } from './words';

const LABELS = 'new|brand new|all new|live|premiere|repeat|neu|wh|hd';
/** Marks of a repeat, in English and Greek feeds. */
const LETTERS = 'r|e|ε|Ε';

/** A label that feeds add to a title and take off again: "New: Quiz", "Quiz (Live)". PostgreSQL reads it too. */
export const TITLE_LABEL = `^((${LABELS})(:| -| –) *|live )+| *\\((${LABELS}|${LETTERS})\\.?\\)$`;

const LABEL = new RegExp(TITLE_LABEL, 'gi');
const SAYS_NOTHING = new Set(['v', 'vs', 'gegen', 'tba', 'tbc', 'tbd']);

interface Named {
  title: string;
  subtitle?: string | null;
}

export function titleKey({ title }: Named): string {
  return title.replace(LABEL, '').toLowerCase();
}

/** Empty while the episode or match is not yet named. */
export function subtitleKey({ subtitle }: Named): string {
  return wordsOf(subtitle ?? '')
    .filter((word) => !SAYS_NOTHING.has(word))
    .join(' ');
}

/** Another subtitle is another match or episode, but one may be filled in or left out. */
export function mayBeSameProgramme(a: Named, b: Named): boolean {
  const [one, other] = [subtitleKey(a), subtitleKey(b)];
  return titleKey(a) === titleKey(b) && (one === other || one === '' || other === '');
}

export function fullTitle({ title, subtitle }: Named): string {
  return subtitle ? `${title}: ${subtitle}` : title;
}
