import type { DebitFailure } from '../../../src/shared/contract/autopay';
import type { Catalogue, Text } from './text';

const COLLECTOR = 'Stichting Mollie Payments';
const CREDITOR_ID = 'NL08ZZZ502057730000';

export const FAILURE_TEXTS: Record<DebitFailure, Text> = {
  'no-funds': {
    en: 'There was not enough money in the account.',
    de: 'Das Konto war nicht ausreichend gedeckt.',
  },
  'taken-back': {
    en: 'The payment was taken back at your bank.',
    de: 'Die Zahlung wurde bei Ihrer Bank zurückgeholt.',
  },
  refused: { en: 'The payment was refused.', de: 'Die Zahlung wurde abgelehnt.' },
  'account-unusable': {
    en: 'The bank account is closed, blocked or unknown.',
    de: 'Das Bankkonto ist aufgelöst, gesperrt oder unbekannt.',
  },
  'card-unusable': {
    en: 'The card has expired or is no longer valid.',
    de: 'Die Karte ist abgelaufen oder nicht mehr gültig.',
  },
  'no-mandate': { en: 'The mandate is no longer valid.', de: 'Das Mandat ist nicht mehr gültig.' },
};

export const AUTOPAY_TEXTS = {
  terms: (operator: string, days: number) => ({
    en: `I authorise ${operator}, through ${COLLECTOR} (creditor ID ${CREDITOR_ID}), to collect my open and future bills from the card or bank account that I use at the checkout, and I instruct my bank to honour these payments. Each collection is announced at least ${days} ${days === 1 ? 'day' : 'days'} ahead. I can ask my bank to refund a direct debit within eight weeks, on the terms agreed with it. I can turn autopay off at any time.`,
    de: `Ich ermächtige ${operator}, über ${COLLECTOR} (Gläubiger-ID ${CREDITOR_ID}) meine offenen und künftigen Rechnungen von der Karte oder dem Bankkonto einzuziehen, das ich beim Bezahlen verwende, und weise meine Bank an, diese Zahlungen einzulösen. Jeder Einzug wird mindestens ${days} ${days === 1 ? 'Tag' : 'Tage'} vorher angekündigt. Ich kann innerhalb von acht Wochen die Erstattung einer Lastschrift verlangen; es gelten die mit meiner Bank vereinbarten Bedingungen. Ich kann die automatische Zahlung jederzeit ausschalten.`,
  }),
  setUp: { en: 'Autopay set-up', de: 'Einrichtung der automatischen Zahlung' },
  noMethod: {
    en: 'Autopay cannot be set up with that method.',
    de: 'Mit dieser Zahlungsart lässt sich die automatische Zahlung nicht einrichten.',
  },
  badLimit: {
    en: 'The limit must be an amount above zero.',
    de: 'Das Limit muss ein Betrag über null sein.',
  },
  tooLate: {
    en: 'This collection can no longer be changed.',
    de: 'Dieser Einzug lässt sich nicht mehr ändern.',
  },
  onItsWay: {
    en: 'Autopay is already collecting this bill, so it cannot be paid a second time.',
    de: 'Diese Rechnung wird bereits automatisch eingezogen und kann nicht ein zweites Mal bezahlt werden.',
  },
  noticeTitle: { en: 'Autopay will collect your bill', de: 'Ihre Rechnung wird automatisch eingezogen' },
  retryTitle: { en: 'Autopay will try once more', de: 'Der Einzug wird einmal wiederholt' },
  notice: (month: string, amount: string, day: string, reference: string) => ({
    en: `We will collect ${amount} for your ${month} bill on ${day}. Mandate reference ${reference}, collected by ${COLLECTOR} (creditor ID ${CREDITOR_ID}).`,
    de: `Wir ziehen am ${day} ${amount} für Ihre Rechnung für ${month} ein. Mandatsreferenz ${reference}, Einzug durch ${COLLECTOR} (Gläubiger-ID ${CREDITOR_ID}).`,
  }),
  heldTitle: { en: 'Autopay is waiting for your approval', de: 'Ein Einzug wartet auf Ihre Freigabe' },
  overLimit: (month: string, limit: string) => ({
    en: `Your ${month} bill is over your limit of ${limit}.`,
    de: `Ihre Rechnung für ${month} liegt über Ihrem Limit von ${limit}.`,
  }),
  unusual: (month: string) => ({
    en: `Your ${month} bill is far above your usual.`,
    de: `Ihre Rechnung für ${month} ist deutlich höher als sonst.`,
  }),
  questioned: (month: string) => ({
    en: `You have asked about a line of your ${month} bill.`,
    de: `Sie haben eine Frage zu einem Posten Ihrer Rechnung für ${month} gestellt.`,
  }),
  mainRise: (description: string, amount: string) => ({
    en: `The largest rise is ${amount}, from “${description}”.`,
    de: `Der größte Anstieg beträgt ${amount} und kommt von „${description}“.`,
  }),
  ifApproved: (amount: string, day: string, reference: string) => ({
    en: `If you approve, we will collect ${amount} on ${day}, under mandate ${reference}. Until then, nothing is collected.`,
    de: `Wenn Sie zustimmen, ziehen wir am ${day} ${amount} unter dem Mandat ${reference} ein. Bis dahin wird nichts eingezogen.`,
  }),
  failedTitle: {
    en: 'Autopay could not collect your bill',
    de: 'Ihre Rechnung konnte nicht eingezogen werden',
  },
  failed: (month: string, amount: string) => ({
    en: `${amount} for your ${month} bill is open again.`,
    de: `${amount} Ihrer Rechnung für ${month} sind wieder offen.`,
  }),
  willRetry: {
    en: 'We will try once more, and tell you when. You can also pay it now.',
    de: 'Wir versuchen es noch einmal und kündigen das an. Sie können auch jetzt bezahlen.',
  },
  payByHand: { en: 'Please pay it in the app.', de: 'Bitte bezahlen Sie in der App.' },
  offTitle: { en: 'Autopay is off', de: 'Die automatische Zahlung ist aus' },
  off: {
    en: 'Nothing more will be collected. Please pay your bills in the app, or set autopay up again.',
    de: 'Es wird nichts mehr eingezogen. Bitte bezahlen Sie Ihre Rechnungen in der App, oder richten Sie die automatische Zahlung neu ein.',
  },
  expiringTitle: {
    en: 'Your card for autopay expires soon',
    de: 'Ihre Karte für die automatische Zahlung läuft bald ab',
  },
  expiring: (digits: string, day: string) => ({
    en: `The card ending in ${digits} expires on ${day}. Choose a new method to keep autopay on.`,
    de: `Die Karte mit den Endziffern ${digits} läuft am ${day} ab. Wählen Sie eine neue Zahlungsart, damit weiter automatisch bezahlt wird.`,
  }),
} satisfies Catalogue;

export function sentences(...texts: (Text | undefined)[]): Text {
  const given = texts.filter((text) => text !== undefined);
  return { en: given.map(({ en }) => en).join(' '), de: given.map(({ de }) => de).join(' ') };
}
