import type { Catalogue } from './text';

export const PAYMENT_TEXTS = {
  nothingOwed: {
    en: 'There is nothing left to pay on this bill.',
    de: 'Auf dieser Rechnung ist nichts mehr offen.',
  },
  amountChanged: {
    en: 'The amount has changed. Please check it before you pay.',
    de: 'Der Betrag hat sich geändert. Bitte prüfen Sie ihn vor dem Bezahlen.',
  },
  checkoutOutdated: {
    en: 'The amount changed after a payment was started. You can pay once that one has expired.',
    de: 'Der Betrag hat sich nach Beginn einer Zahlung geändert. Sie können bezahlen, sobald diese abgelaufen ist.',
  },
  nothingDue: { en: 'There is nothing to pay.', de: 'Es ist nichts zu zahlen.' },
  otherCheckout: {
    en: 'Another payment was started that includes this bill. Finish that one, or pay once it has expired.',
    de: 'Es wurde eine andere Zahlung begonnen, die diese Rechnung enthält. Schließen Sie diese ab, oder bezahlen Sie, sobald sie abgelaufen ist.',
  },
  tooManyAttempts: {
    en: 'Too many payments were started for this bill. Please try again in an hour.',
    de: 'Für diese Rechnung wurden zu viele Zahlungen begonnen. Bitte versuchen Sie es in einer Stunde erneut.',
  },
  providerUnreachable: {
    en: 'We could not reach the payment service. Nothing was charged. Please try again.',
    de: 'Der Zahlungsdienst ist nicht erreichbar. Es wurde nichts abgebucht. Bitte versuchen Sie es erneut.',
  },
  providerRefused: {
    en: 'This bill cannot be paid in the app. Nothing was charged. Please contact us.',
    de: 'Diese Rechnung lässt sich nicht in der App bezahlen. Es wurde nichts abgebucht. Bitte kontaktieren Sie uns.',
  },
} satisfies Catalogue;
