import { texts, type Text } from '../language';

export const ARRANGEMENTS = texts({
  title: { en: 'Autopay and more time', de: 'Automatische Zahlung und Zahlungsaufschub' },
  autopay: { en: 'Autopay', de: 'Automatische Zahlung' },
  limit: (amount: string): Text => ({ en: `Asks above ${amount}`, de: `Fragt ab ${amount}` }),
  mandate: (reference: string, day: string): Text => ({
    en: `Mandate ${reference}, accepted on ${day}`,
    de: `Mandat ${reference}, erteilt am ${day}`,
  }),
  noAgreement: { en: 'No agreement on more time is running.', de: 'Es läuft kein Zahlungsaufschub.' },
  agreed: { en: 'Agreed', de: 'Vereinbart' },
  late: { en: 'Missed', de: 'Ausgeblieben' },
  paid: { en: 'Paid', de: 'Bezahlt' },
  grant: { en: 'Grant more time', de: 'Aufschub gewähren' },
  kind: { en: 'Agreement', de: 'Vereinbarung' },
  laterDate: { en: 'A later due date', de: 'Spätere Fälligkeit' },
  instalments: (count: number): Text => ({ en: `${count} monthly instalments`, de: `${count} Monatsraten` }),
  newDate: { en: 'New due date', de: 'Neue Fälligkeit' },
  moves: {
    en: 'Open bills that are due before that day move to it.',
    de: 'Offene Rechnungen, die vorher fällig sind, werden auf diesen Tag verschoben.',
  },
  follows: {
    en: 'Reminders and autopay follow. It replaces any running agreement, and the customer is told.',
    de: 'Erinnerungen und Einzüge folgen. Eine laufende Vereinbarung wird ersetzt, und der Kunde wird benachrichtigt.',
  },
});

/** Autopay's states and its collections', and their reasons. */
export const AUTOPAY_WORDS = texts({
  off: { en: 'Off', de: 'Aus' },
  pending: { en: 'Being set up', de: 'Wird eingerichtet' },
  on: { en: 'On', de: 'An' },
  failed: { en: 'Failed', de: 'Fehlgeschlagen' },
  held: { en: 'Waits for approval', de: 'Wartet auf Freigabe' },
  announced: { en: 'Announced', de: 'Angekündigt' },
  'on-its-way': { en: 'On its way', de: 'Unterwegs' },
  collected: { en: 'Collected', de: 'Eingezogen' },
  skipped: { en: 'Skipped', de: 'Ausgesetzt' },
  'over-limit': { en: 'Over their limit', de: 'Über dem Limit' },
  unusual: { en: 'Far above their usual', de: 'Deutlich höher als sonst' },
  questioned: { en: 'A line is in question', de: 'Frage zu einem Posten offen' },
  'no-funds': { en: 'Not enough money', de: 'Keine Deckung' },
  'taken-back': { en: 'Taken back at the bank', de: 'Bei der Bank zurückgeholt' },
  refused: { en: 'Refused', de: 'Abgelehnt' },
  'account-unusable': { en: 'Account closed or blocked', de: 'Konto aufgelöst oder gesperrt' },
  'card-unusable': { en: 'Card no longer valid', de: 'Karte nicht mehr gültig' },
  'no-mandate': { en: 'Mandate no longer valid', de: 'Mandat nicht mehr gültig' },
});
