import type { Catalogue, Text } from './text';

export const HOUSEHOLD_TEXTS = {
  joinedTitle: { en: 'Someone joined your account', de: 'Jemand ist Ihrem Konto beigetreten' },
  joined: (name: string, email: string): Text => ({
    en: `${name} has accepted the invitation that you sent to ${email}.`,
    de: `${name} hat Ihre Einladung an ${email} angenommen.`,
  }),
  accessTitle: {
    en: 'Your access to an account has changed',
    de: 'Ihr Zugang zu einem Konto hat sich geändert',
  },
  nowManager: (account: string): Text => ({
    en: `You now manage the account of ${account}. You can see every line, pay bills and order.`,
    de: `Sie verwalten jetzt das Konto von ${account}. Sie können alle Anschlüsse sehen, Rechnungen bezahlen und bestellen.`,
  }),
  nowMember: (account: string): Text => ({
    en: `Your access to the account of ${account} has changed. You see the line that is yours.`,
    de: `Ihr Zugang zum Konto von ${account} wurde geändert. Sie sehen Ihren eigenen Anschluss.`,
  }),
  removed: (account: string): Text => ({
    en: `You no longer have access to the account of ${account}.`,
    de: `Sie haben keinen Zugang mehr zum Konto von ${account}.`,
  }),
  wishTitle: { en: 'Someone in your household has a request', de: 'Jemand in Ihrem Haushalt hat eine Bitte' },
  wish: (name: string, service: string, number: string): Text => ({
    en: `${name} asks you for “${service}” on ${number}. Nothing is ordered until you do so.`,
    de: `${name} bittet Sie um „${service}“ für ${number}. Bestellt wird erst, wenn Sie es tun.`,
  }),
} satisfies Catalogue;
