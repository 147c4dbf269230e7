import type { Catalogue, Text } from './text';

export const CONTEST_TEXTS = {
  disclaimer: (operator: string): Text => ({
    en: `${operator} alone sponsors and runs this contest. Apple and Google are not sponsors of it and are not involved in it in any way.`,
    de: `Veranstalter und Sponsor dieses Gewinnspiels ist allein ${operator}. Apple und Google sind keine Sponsoren und in keiner Weise daran beteiligt.`,
  }),
  ended: { en: 'This contest has ended.', de: 'Dieses Gewinnspiel ist beendet.' },
  wonTitle: { en: 'You have won a contest', de: 'Sie haben bei einem Gewinnspiel gewonnen' },
  wonBody: (title: string, prize: string): Text => ({
    en: `Your ticket was drawn in “${title}”. The prize: ${prize}`,
    de: `Ihr Los wurde bei „${title}“ gezogen. Der Gewinn: ${prize}`,
  }),
} satisfies Catalogue;
