import type { OrderAction } from '../../../src/shared/contract/orders';
import type { Catalogue, Text } from './text';

type Wording = (name: string, number: string) => Text;

export const ORDER_TEXTS = {
  finishedTitle: { en: 'Your order is done', de: 'Ihr Auftrag ist erledigt' },
  failedTitle: { en: 'We could not carry out your order', de: 'Wir konnten Ihren Auftrag nicht ausführen' },
  badCap: { en: 'Enter an amount from 0 to 10,000.', de: 'Geben Sie einen Betrag von 0 bis 10.000 ein.' },
  contractTitle: { en: 'Your contract ends soon', de: 'Ihre Vertragslaufzeit endet bald' },
  contractBody: (number: string, day: string): Text => ({
    en: `The contract for ${number} runs until ${day}. See whether your plan still suits you.`,
    de: `Der Vertrag für ${number} läuft bis zum ${day}. Prüfen Sie, ob Ihr Tarif noch passt.`,
  }),
  discountTitle: { en: 'A discount ends soon', de: 'Ein Rabatt endet bald' },
  discountBody: (number: string, day: string): Text => ({
    en: `Your discount on ${number} ends on ${day}, so your bill will go up.`,
    de: `Ihr Rabatt für ${number} endet am ${day}. Ihre Rechnung wird dann höher.`,
  }),
} satisfies Catalogue;

export const ORDER_DONE_TEXTS: Record<OrderAction, Wording> = {
  'line-test': (_, number) => ({
    en: `The test of ${number} has a result.`,
    de: `Der Test von ${number} hat ein Ergebnis.`,
  }),
  'restart-router': (_, number) => ({
    en: `The router of ${number} has been restarted.`,
    de: `Der Router von ${number} wurde neu gestartet.`,
  }),
  move: (_, number) => ({
    en: `The move of ${number} is confirmed.`,
    de: `Der Umzug von ${number} ist bestätigt.`,
  }),
  cancel: (_, number) => ({
    en: `The cancellation of ${number} is confirmed.`,
    de: `Die Kündigung von ${number} ist bestätigt.`,
  }),
  activate: (name, number) => ({
    en: `${name} is now active on ${number}.`,
    de: `${name} ist jetzt für ${number} aktiv.`,
  }),
  deactivate: (name, number) => ({
    en: `${name} has ended on ${number}.`,
    de: `${name} wurde für ${number} beendet.`,
  }),
  block: (_, number) => ({
    en: `The SIM of ${number} is blocked.`,
    de: `Die SIM-Karte von ${number} ist gesperrt.`,
  }),
  unblock: (_, number) => ({
    en: `The SIM of ${number} works again.`,
    de: `Die SIM-Karte von ${number} funktioniert wieder.`,
  }),
  'buy-pack': (name, number) => ({
    en: `${name} was added to ${number}. It will be on your next bill.`,
    de: `${name} wurde für ${number} gebucht und steht auf Ihrer nächsten Rechnung.`,
  }),
  'change-plan': (name, number) => ({
    en: `${number} is now on ${name}.`,
    de: `${number} hat jetzt den Tarif ${name}.`,
  }),
  'set-cap': (_, number) => ({
    en: `The spending cap of ${number} has been changed.`,
    de: `Das Kostenlimit von ${number} wurde geändert.`,
  }),
  'roaming-on': (_, number) => ({
    en: `Roaming is on for ${number}.`,
    de: `Roaming ist für ${number} eingeschaltet.`,
  }),
  'roaming-off': (_, number) => ({
    en: `Roaming is off for ${number}.`,
    de: `Roaming ist für ${number} ausgeschaltet.`,
  }),
};

export const ORDER_FAILED_TEXTS: Record<OrderAction, Wording> = {
  'line-test': (_, number) => ({
    en: `We could not test ${number}.`,
    de: `Wir konnten ${number} nicht prüfen.`,
  }),
  'restart-router': (_, number) => ({
    en: `We could not restart the router of ${number}.`,
    de: `Wir konnten den Router von ${number} nicht neu starten.`,
  }),
  move: (_, number) => ({
    en: `We could not arrange the move of ${number}.`,
    de: `Wir konnten den Umzug von ${number} nicht einrichten.`,
  }),
  cancel: (_, number) => ({
    en: `We could not carry out the cancellation of ${number}. Please contact us.`,
    de: `Wir konnten die Kündigung von ${number} nicht ausführen. Bitte kontaktieren Sie uns.`,
  }),
  activate: (name, number) => ({
    en: `We could not switch on ${name} for ${number}, and charge nothing for it.`,
    de: `Wir konnten ${name} für ${number} nicht aktivieren und berechnen dafür nichts.`,
  }),
  deactivate: (name, number) => ({
    en: `We could not switch off ${name} for ${number}, so it is still active.`,
    de: `Wir konnten ${name} für ${number} nicht beenden; der Dienst ist weiter aktiv.`,
  }),
  block: (_, number) => ({
    en: `The SIM of ${number} is not blocked. Please call us at once.`,
    de: `Die SIM-Karte von ${number} ist nicht gesperrt. Bitte rufen Sie uns sofort an.`,
  }),
  unblock: (_, number) => ({
    en: `The SIM of ${number} is still blocked.`,
    de: `Die SIM-Karte von ${number} ist weiter gesperrt.`,
  }),
  'buy-pack': (name, number) => ({
    en: `We could not add ${name} to ${number}, and charge nothing for it.`,
    de: `Wir konnten ${name} für ${number} nicht buchen und berechnen dafür nichts.`,
  }),
  'change-plan': (name, number) => ({
    en: `We could not move ${number} to ${name}, so its plan stays.`,
    de: `Wir konnten ${number} nicht auf ${name} umstellen; der Tarif bleibt.`,
  }),
  'set-cap': (_, number) => ({
    en: `The spending cap of ${number} is unchanged.`,
    de: `Das Kostenlimit von ${number} ist unverändert.`,
  }),
  'roaming-on': (_, number) => ({
    en: `Roaming is still off for ${number}.`,
    de: `Roaming ist für ${number} weiter ausgeschaltet.`,
  }),
  'roaming-off': (_, number) => ({
    en: `Roaming is still on for ${number}.`,
    de: `Roaming ist für ${number} weiter eingeschaltet.`,
  }),
};
