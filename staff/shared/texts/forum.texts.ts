import { texts, type Text } from '../language';

export const FORUM = texts({
  forum: { en: 'Forum', de: 'Forum' },
  reported: { en: 'Reported', de: 'Gemeldet' },
  latest: { en: 'Latest posts', de: 'Neueste Beiträge' },
  hidden: { en: 'Hidden', de: 'Ausgeblendet' },
  nothingReported: { en: 'No report is waiting.', de: 'Es wartet keine Meldung.' },
  noPosts: { en: 'There is no such post.', de: 'Es gibt keine solchen Beiträge.' },
  readLatest: { en: 'Read the latest posts', de: 'Neueste Beiträge lesen' },
  staff: { en: 'Staff', de: 'Team' },
  opening: { en: 'Question', de: 'Frage' },
  deleted: { en: 'Deleted by its author', de: 'Vom Verfasser gelöscht' },
  asReported: { en: 'When it was reported, it read:', de: 'Zum Zeitpunkt der Meldung lautete er:' },
  hide: { en: 'Hide', de: 'Ausblenden' },
  keep: { en: 'Keep', de: 'Behalten' },
  restore: { en: 'Restore', de: 'Wieder einblenden' },
  closeReports: { en: 'Close the reports', de: 'Meldungen schließen' },
  hideHeading: (name: string): Text => ({
    en: `Hide the post by ${name}?`,
    de: `Beitrag von ${name} ausblenden?`,
  }),
  hidesPost: {
    en: 'Customers no longer see it, and its author is told. You can restore it under Hidden.',
    de: 'Kunden sehen ihn nicht mehr, und der Verfasser erfährt es. Unter „Ausgeblendet“ können Sie ihn zurückholen.',
  },
  hidesDiscussion: {
    en: 'It is the question, so the whole discussion is hidden with it.',
    de: 'Er ist die Frage, deshalb wird die ganze Diskussion ausgeblendet.',
  },
  closesReports: { en: 'The reports about it are closed.', de: 'Die Meldungen dazu werden geschlossen.' },
  overtaken: {
    en: 'This post was judged or edited meanwhile. Nothing was changed: look at it again.',
    de: 'Dieser Beitrag wurde inzwischen beurteilt oder bearbeitet. Nichts wurde geändert: Sehen Sie ihn erneut an.',
  },
  redact: { en: 'Remove a detail', de: 'Angabe entfernen' },
  detail: { en: 'The detail', de: 'Die Angabe' },
  detailHint: {
    en: 'Type it exactly, or select it below. It goes from the post and the title for good.',
    de: 'Tippen Sie sie genau ab, oder markieren Sie sie unten. Sie verschwindet endgültig aus Beitrag und Titel.',
  },
  ban: { en: 'Ban', de: 'Sperren' },
  banHeading: (name: string): Text => ({ en: `Ban ${name}`, de: `${name} sperren` }),
  banReasonHint: { en: 'The member sees it.', de: 'Das Mitglied sieht ihn.' },
  length: { en: 'Length', de: 'Dauer' },
  days: (days: number): Text => ({
    en: days === 1 ? '1 day' : `${days} days`,
    de: days === 1 ? '1 Tag' : `${days} Tage`,
  }),
  forGood: { en: 'Without end', de: 'Unbefristet' },
  hidePosts: { en: 'Also hide all their posts', de: 'Auch alle Beiträge ausblenden' },
  banEffect: {
    en: 'They can still read the forum, but not write in it. Their account is not touched.',
    de: 'Das Mitglied kann im Forum weiter lesen, aber nicht schreiben. Sein Konto bleibt unberührt.',
  },
  alreadyBanned: {
    en: 'Already banned. A new ban replaces this one:',
    de: 'Bereits gesperrt. Eine neue Sperre ersetzt diese:',
  },
  liftBan: { en: 'Lift the ban', de: 'Sperre aufheben' },
  banLifted: { en: 'The ban is lifted.', de: 'Die Sperre ist aufgehoben.' },
  banned: { en: 'The ban is in force.', de: 'Die Sperre gilt.' },
  reply: { en: 'Reply as staff', de: 'Als Team antworten' },
  yourReply: { en: 'Your reply', de: 'Ihre Antwort' },
  replyHint: { en: 'Everyone in the forum can read it.', de: 'Alle im Forum können sie lesen.' },
  post: { en: 'Post', de: 'Senden' },
});

export const COMPLAINT_REASONS = texts({
  spam: { en: 'Spam', de: 'Spam' },
  abuse: { en: 'Abuse', de: 'Beleidigung' },
  'personal-data': { en: 'Personal data', de: 'Persönliche Daten' },
  other: { en: 'Something else', de: 'Anderes' },
});
