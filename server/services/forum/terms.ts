import type { Language } from '../../../src/shared/contract/common';
import type { Operator } from '../../../src/shared/contract/operator';

const BUILT_IN: Record<Language, string> = {
  en: `Everyone can read the forum. Your posts appear under your nickname.

- Be civil. Insults, threats, hate, sexual content and anything unlawful are not tolerated.
- Post no personal data, neither yours nor anyone else's: no phone, customer or bank numbers, and no passwords.
- Post no advertising, and only what you have the right to share.
- Answers come from other customers, unless they carry the staff badge.

We hide posts that break these terms and may bar their authors from posting. You can report any post, block any member, and edit or delete what you wrote.`,
  de: `Das Forum ist für alle lesbar. Ihre Beiträge erscheinen unter Ihrem Spitznamen.

- Bleiben Sie höflich. Beleidigungen, Drohungen, Hass, sexuelle und rechtswidrige Inhalte werden nicht geduldet.
- Veröffentlichen Sie keine persönlichen Daten, weder eigene noch fremde: keine Ruf-, Kunden- oder Kontonummern und keine Passwörter.
- Veröffentlichen Sie keine Werbung und nur Inhalte, die Sie teilen dürfen.
- Antworten stammen von anderen Kunden, sofern sie nicht das Team-Abzeichen tragen.

Beiträge, die dagegen verstoßen, blenden wir aus; wer sie verfasst hat, kann gesperrt werden. Sie können jeden Beitrag melden, jedes Mitglied blockieren und eigene Beiträge ändern oder löschen.`,
};

/** The operator's own terms bind in any language, so they go before a built-in translation. */
export function forumTerms({ forum: { terms } }: Operator, language: Language): string {
  return terms[language] ?? Object.values(terms)[0] ?? BUILT_IN[language];
}
