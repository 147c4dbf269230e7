import type { Catalogue, Text } from './text';

/** What the staff app shows of a refusal. */
export const STAFF_TEXTS = {
  wrongCredentials: {
    en: 'Wrong e-mail address or password',
    de: 'E-Mail-Adresse oder Passwort ist falsch',
  },
  roleForbids: { en: 'Your role does not allow this.', de: 'Ihre Rolle erlaubt das nicht.' },
  memberExists: {
    en: 'A member of staff already has this name or e-mail address.',
    de: 'Im Team gibt es diesen Namen oder diese E-Mail-Adresse schon.',
  },
  notYourself: {
    en: 'Another admin must do this for you.',
    de: 'Das muss ein anderer Admin für Sie tun.',
  },
  invitationEnded: {
    en: 'This invitation has been used or has expired. Ask an admin for a new one.',
    de: 'Diese Einladung wurde schon verwendet oder ist abgelaufen. Bitten Sie einen Admin um eine neue.',
  },
  reasonNeeded: { en: 'Give a reason.', de: 'Geben Sie einen Grund an.' },
  editedMeanwhile: {
    en: 'Someone else changed this after you opened it. Nothing was saved.',
    de: 'Jemand anderes hat das geändert, nachdem Sie es geöffnet haben. Es wurde nichts gespeichert.',
  },
  referenceTaken: {
    en: 'A payment with this reference is already recorded.',
    de: 'Eine Zahlung mit dieser Referenz ist schon gebucht.',
  },
  tooManyReplies: (most: number): Text => ({
    en: `At most ${most} replies can be saved. Remove one first.`,
    de: `Es lassen sich höchstens ${most} Textbausteine speichern. Entfernen Sie zuerst einen.`,
  }),
  overCeiling: (ceilingIn: (locale: string) => string): Text => ({
    en: `Your role may refund up to ${ceilingIn('en')} of one payment. Ask a colleague with a higher ceiling.`,
    de: `Ihre Rolle darf je Zahlung bis zu ${ceilingIn('de')} erstatten. Bitten Sie jemanden mit höherer Grenze.`,
  }),
} satisfies Catalogue;
