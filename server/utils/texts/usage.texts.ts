import type { Catalogue, Text } from './text';

export const USAGE_TEXTS = {
  highTitle: { en: 'Your data is running low', de: 'Ihr Datenvolumen wird knapp' },
  highBody: (number: string, left: string, reset: string): Text => ({
    en: `${number} has ${left} MB left until ${reset}.`,
    de: `${number} hat bis zum ${reset} noch ${left} MB übrig.`,
  }),
  fullTitle: { en: 'Your data is used up', de: 'Ihr Datenvolumen ist aufgebraucht' },
  fullBody: (number: string, reset: string): Text => ({
    en: `${number} has used all of its data. It is renewed on ${reset}.`,
    de: `${number} hat das gesamte Datenvolumen verbraucht. Am ${reset} wird es erneuert.`,
  }),
  paceTitle: { en: 'Your data may run out early', de: 'Ihr Datenvolumen könnte früher ausgehen' },
  paceBody: (number: string, runsOut: string, reset: string): Text => ({
    en: `At this pace, the data of ${number} runs out on ${runsOut}. It is renewed on ${reset}.`,
    de: `In diesem Tempo ist das Datenvolumen von ${number} am ${runsOut} aufgebraucht. Erneuert wird es am ${reset}.`,
  }),
} satisfies Catalogue;
