import type { Catalogue, Text } from './text';

export const REQUEST_TEXTS = {
  signInAgain: {
    en: 'Please sign in again.',
    de: 'Bitte melden Sie sich erneut an.',
  },
  tooSlow: {
    en: 'Sending this took too long. Please check your connection and try again.',
    de: 'Das Senden hat zu lange gedauert. Bitte prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
  },
  required: { en: 'This is required.', de: 'Diese Angabe fehlt.' },
  tooShort: (count: number): Text => ({
    en: `Use at least ${count} characters.`,
    de: `Verwenden Sie mindestens ${count} Zeichen.`,
  }),
  tooLong: (count: number): Text => ({
    en: `Use at most ${count} characters.`,
    de: `Verwenden Sie höchstens ${count} Zeichen.`,
  }),
  checkInput: { en: 'Please check what you entered.', de: 'Bitte prüfen Sie Ihre Eingaben.' },
  unexpected: {
    en: 'Something went wrong on our side. Please try again.',
    de: 'Bei uns ist etwas schiefgelaufen. Bitte versuchen Sie es erneut.',
  },
  tooLarge: (limit: number): Text => ({
    en: `This is over the limit of ${limit} bytes.`,
    de: `Das überschreitet die Grenze von ${limit} Byte.`,
  }),
  keyReused: {
    en: 'An earlier version of this was already sent.',
    de: 'Eine frühere Fassung davon wurde bereits gesendet.',
  },
  stillRunning: {
    en: 'This is still being processed. Please try again in a moment.',
    de: 'Das wird noch bearbeitet. Bitte versuchen Sie es gleich noch einmal.',
  },
  tooManyAttempts: (hours: number, minutes: number): Text => ({
    en: `Too many attempts. Try again in ${hours ? `${hours} hours` : `${minutes} min`}.`,
    de: `Zu viele Versuche. Versuchen Sie es in ${hours ? `${hours} Stunden` : `${minutes} Min.`} erneut.`,
  }),
  notFound: {
    en: 'We could not find that.',
    de: 'Das konnten wir nicht finden.',
  },
  busy: {
    en: 'We are very busy right now. Please try again in a moment.',
    de: 'Wir sind gerade stark ausgelastet. Bitte versuchen Sie es gleich noch einmal.',
  },
  notConfigured: { en: 'This is not available at the moment.', de: 'Das ist zurzeit nicht verfügbar.' },
} satisfies Catalogue;
