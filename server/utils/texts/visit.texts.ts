import type { Catalogue, Text } from './text';

export const VISIT_TEXTS = {
  bookedTitle: { en: 'Your engineer is booked', de: 'Ihr Technikertermin steht' },
  calledOffTitle: { en: "Your engineer's visit is called off", de: 'Ihr Technikertermin ist abgesagt' },
  booked: (from: string, until: string): Text => ({
    en: `An engineer will come between ${from} and ${until}.`,
    de: `Ein Techniker kommt zwischen ${from} und ${until}.`,
  }),
  calledOff: { en: "The engineer's visit was called off.", de: 'Der Technikertermin wurde abgesagt.' },
  taken: {
    en: 'That time is no longer free. Please choose another.',
    de: 'Dieser Termin ist nicht mehr frei. Bitte wählen Sie einen anderen.',
  },
  notBookable: {
    en: 'An engineer can be booked only for an open report of a fault at your address.',
    de: 'Einen Techniker können Sie nur zu einer offenen Störung an Ihrer Adresse buchen.',
  },
  alreadyBooked: {
    en: 'An engineer is already booked for this line, under another report.',
    de: 'Für diesen Anschluss ist zu einer anderen Meldung schon ein Techniker gebucht.',
  },
} satisfies Catalogue;
