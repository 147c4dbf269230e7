import type { Language } from '../../../src/shared/contract/common';
import type { Operator } from '../../../src/shared/contract/operator';
import { FORUM_TEXTS } from '../../utils/texts/forum.texts';

const BUILT_IN: Record<Language, string> = FORUM_TEXTS.terms;

/** The operator's own terms bind in any language, so they go before a built-in translation. */
export function forumTerms({ forum: { terms } }: Operator, language: Language): string {
  return terms[language] ?? Object.values(terms)[0] ?? BUILT_IN[language];
}
