import type { Catalogue, Text } from './text';

export const FORUM_TEXTS = {
  banned: (reason: string): Text => ({
    en: `You cannot post in the forum at the moment. Reason: ${reason}`,
    de: `Sie können im Forum zurzeit nicht schreiben. Grund: ${reason}`,
  }),
  profileRequired: {
    en: 'Choose a nickname and accept the forum terms first.',
    de: 'Wählen Sie zuerst einen Spitznamen und akzeptieren Sie die Forenregeln.',
  },
  nicknameLetters: {
    en: 'Use letters or digits, on one line.',
    de: 'Verwenden Sie Buchstaben oder Ziffern, in einer Zeile.',
  },
  nicknameIsUsername: {
    en: 'Everyone sees your nickname, so it must differ from your username.',
    de: 'Alle sehen Ihren Spitznamen. Er muss sich daher von Ihrem Benutzernamen unterscheiden.',
  },
  nicknameLikeStaff: {
    en: 'This nickname could be mistaken for our staff.',
    de: 'Dieser Spitzname könnte mit unserem Team verwechselt werden.',
  },
  acceptTerms: {
    en: 'Accept the forum terms to take part.',
    de: 'Akzeptieren Sie die Forenregeln, um mitzumachen.',
  },
  nicknameTaken: { en: 'This nickname is taken.', de: 'Dieser Spitzname ist schon vergeben.' },
  ownProfile: {
    en: 'You cannot block yourself.',
    de: 'Sie können sich nicht selbst blockieren.',
  },
  tooManyBlocks: (limit: number): Text => ({
    en: `You can block up to ${limit} members. Unblock one first.`,
    de: `Sie können bis zu ${limit} Mitglieder blockieren. Heben Sie zuerst eine Blockierung auf.`,
  }),
  blockedWord: (word: string): Text => ({
    en: `Please put this another way: “${word}” is not allowed in the forum.`,
    de: `Bitte formulieren Sie das anders: „${word}“ ist im Forum nicht erlaubt.`,
  }),
  locked: {
    en: 'This discussion is closed.',
    de: 'Diese Diskussion ist geschlossen.',
  },
  notTheAuthor: {
    en: 'Only the author can do this.',
    de: 'Das kann nur tun, wer den Beitrag verfasst hat.',
  },
  withdrawnTitle: { en: 'Deleted question', de: 'Gelöschte Frage' },
  redacted: { en: '[removed]', de: '[entfernt]' },
  repliedTitle: { en: 'A new reply in the forum', de: 'Eine neue Antwort im Forum' },
  repliedBody: (title: string): Text => ({
    en: `Someone replied to your discussion “${title}”.`,
    de: `Auf Ihre Diskussion „${title}“ hat jemand geantwortet.`,
  }),
  hiddenTitle: { en: 'About what you wrote in the forum', de: 'Zu Ihrem Beitrag im Forum' },
  hiddenBody: (excerpt: string): Text => ({
    en: `A moderator has hidden your post “${excerpt}”, because it goes against the forum terms.`,
    de: `Die Moderation hat Ihren Beitrag „${excerpt}“ ausgeblendet, weil er gegen die Forenregeln verstößt.`,
  }),
  manyHiddenBody: (count: number): Text => ({
    en: `A moderator has hidden ${count} of your posts, because they go against the forum terms.`,
    de: `Die Moderation hat ${count} Ihrer Beiträge ausgeblendet, weil sie gegen die Forenregeln verstoßen.`,
  }),
  terms: {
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
  },
  postedTooMuch: (minutes: number): Text => ({
    en: `You have posted a lot in the last hour. You can post again in ${minutes} min.`,
    de: `Sie haben in der letzten Stunde viel geschrieben. In ${minutes} Min. können Sie wieder schreiben.`,
  }),
} satisfies Catalogue;
