import type { Catalogue } from './text';

export const AGREEMENT_TEXTS = {
  badDate: (from: string, until: string) => ({
    en: `Choose a date from ${from} to ${until}.`,
    de: `Wählen Sie ein Datum vom ${from} bis zum ${until}.`,
  }),
  topic: { en: 'More time to pay', de: 'Mehr Zeit zum Bezahlen' },
  askDate: (amount: string, day: string) => ({
    en: `I would like to pay ${amount} by ${day}.`,
    de: `Ich möchte ${amount} bis zum ${day} bezahlen.`,
  }),
  askInstalments: (amount: string, count: number) => ({
    en: `I would like to pay ${amount} in ${count} monthly instalments.`,
    de: `Ich möchte ${amount} in ${count} Monatsraten bezahlen.`,
  }),
  madeTitle: { en: 'You have more time to pay', de: 'Sie haben mehr Zeit zum Bezahlen' },
  moved: (amount: string, day: string) => ({
    en: `${amount} is now due on ${day}.`,
    de: `${amount} sind jetzt am ${day} fällig.`,
  }),
  split: (amount: string, count: number, day: string) => ({
    en: `You pay ${amount} in ${count} monthly instalments, the first on ${day}.`,
    de: `Sie bezahlen ${amount} in ${count} Monatsraten, die erste am ${day}.`,
  }),
  missedTitle: { en: 'An instalment was missed', de: 'Eine Rate ist ausgeblieben' },
  missed: (amount: string, day: string, lastDay: string) => ({
    en: `${amount} was due on ${day}. Pay it by ${lastDay} to keep your instalments. After that, the whole rest is due.`,
    de: `${amount} waren am ${day} fällig. Bezahlen Sie bis zum ${lastDay}, damit Ihre Raten bestehen bleiben. Danach ist der ganze Rest fällig.`,
  }),
  endedTitle: { en: 'Your instalments have ended', de: 'Ihre Ratenzahlung ist beendet' },
  ended: (amount: string) => ({
    en: `An instalment stayed unpaid, so the remaining ${amount} is due now. If you cannot pay it, please write to us.`,
    de: `Eine Rate blieb unbezahlt, daher sind die restlichen ${amount} jetzt fällig. Wenn Sie nicht bezahlen können, schreiben Sie uns bitte.`,
  }),
} satisfies Catalogue;
