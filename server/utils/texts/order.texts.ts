import type { Catalogue, Text } from './text';

export const ORDER_TEXTS = {
  finishedTitle: { en: 'Your order is done', de: 'Ihr Auftrag ist erledigt' },
  failedTitle: { en: 'We could not carry out your order', de: 'Wir konnten Ihren Auftrag nicht ausführen' },
  activated: (name: string, number: string): Text => ({
    en: `${name} is now active on ${number}.`,
    de: `${name} ist jetzt für ${number} aktiv.`,
  }),
  deactivated: (name: string, number: string): Text => ({
    en: `${name} has ended on ${number}.`,
    de: `${name} wurde für ${number} beendet.`,
  }),
  notActivated: (name: string, number: string, reason: string): Text => ({
    en: `We could not switch on ${name} for ${number}, and charge nothing for it. ${reason}`.trim(),
    de: `Wir konnten ${name} für ${number} nicht aktivieren und berechnen dafür nichts. ${reason}`.trim(),
  }),
  notDeactivated: (name: string, number: string, reason: string): Text => ({
    en: `We could not switch off ${name} for ${number}, so it is still active. ${reason}`.trim(),
    de: `Wir konnten ${name} für ${number} nicht beenden; der Dienst ist weiter aktiv. ${reason}`.trim(),
  }),
} satisfies Catalogue;
