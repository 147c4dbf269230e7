import type { Catalogue, Text } from './text';

export const CONTRACT_TEXTS = {
  receivedTitle: { en: 'We have received your request', de: 'Ihr Auftrag ist eingegangen' },
  received: (reference: string, at: string): Text => ({
    en: `We received request ${reference} on ${at}. Please keep this confirmation.`,
    de: `Auftrag ${reference} ist am ${at} bei uns eingegangen. Bitte bewahren Sie diese Bestätigung auf.`,
  }),
  move: (number: string, address: string): Text => ({
    en: `You asked us to move ${number} to ${address}.`,
    de: `Sie haben den Umzug von ${number} nach ${address} beauftragt.`,
  }),
  cancel: (number: string): Text => ({
    en: `You gave notice on the contract for ${number}.`,
    de: `Sie haben den Vertrag für ${number} gekündigt.`,
  }),
  wantedOn: (day: string): Text => ({
    en: `The day you asked for is ${day}.`,
    de: `Ihr Wunschtermin ist der ${day}.`,
  }),
  earliest: {
    en: 'You asked for the earliest possible day.',
    de: 'Sie wünschen den nächstmöglichen Termin.',
  },
  effectiveOn: (day: string): Text => ({
    en: `It takes effect on ${day}.`,
    de: `Der bestätigte Termin ist der ${day}.`,
  }),
  badDay: {
    en: 'Choose a day from today on, within three years.',
    de: 'Wählen Sie einen Tag ab heute, innerhalb von drei Jahren.',
  },
} satisfies Catalogue;
