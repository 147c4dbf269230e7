import type { Catalogue, Text } from './text';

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
  receivedTitle: { en: 'We have received your payment', de: 'Ihre Zahlung ist eingegangen' },
  received: (amount: string): Text => ({
    en: `Thank you. We have received ${amount}.`,
    de: `Vielen Dank. Wir haben ${amount} erhalten.`,
  }),
  failedTitle: { en: 'Your payment did not go through', de: 'Ihre Zahlung ist fehlgeschlagen' },
  failed: (amount: string): Text => ({
    en: `Your payment of ${amount} failed, and nothing was charged. You can try again in the app.`,
    de: `Ihre Zahlung über ${amount} ist fehlgeschlagen; es wurde nichts abgebucht. Sie können es in der App erneut versuchen.`,
  }),
  returnedTitle: { en: 'A payment has come back', de: 'Eine Zahlung wurde zurückgebucht' },
  returned: (amount: string): Text => ({
    en: `Your bank has taken back a payment of ${amount}. The app shows what is now due.`,
    de: `Ihre Bank hat eine Zahlung über ${amount} zurückgebucht. In der App sehen Sie, was nun fällig ist.`,
  }),
  notCollected: (month: string): Text => ({
    en: `The direct debit for your ${month} bill did not go through. You can pay it in the app.`,
    de: `Die Lastschrift für Ihre Rechnung für ${month} ist nicht eingegangen. Sie können sie in der App bezahlen.`,
  }),
  refundedTitle: { en: 'A refund is on its way', de: 'Eine Erstattung ist unterwegs' },
  refunded: (amount: string): Text => ({
    en: `We are refunding ${amount} to the method that you paid with. It can take a few days to arrive.`,
    de: `Wir erstatten Ihnen ${amount} auf das verwendete Zahlungsmittel. Das kann einige Tage dauern.`,
  }),
} satisfies Catalogue;
