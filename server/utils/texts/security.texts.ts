import type { Catalogue, Text } from './text';

/** What people are told when the way into their account changes. */
export const SECURITY_TEXTS = {
  newDeviceTitle: { en: 'New sign-in to your account', de: 'Neue Anmeldung bei Ihrem Konto' },
  newDevice: (device: string | undefined, when: string): Text => ({
    en: `Someone signed in on a new device${device ? ` (${device})` : ''} on ${when}. If that was not you, change your password now: that signs the device out.`,
    de: `Jemand hat sich am ${when} auf einem neuen Gerät${device ? ` (${device})` : ''} angemeldet. Wenn Sie das nicht waren, ändern Sie jetzt Ihr Passwort: Das meldet das Gerät ab.`,
  }),
  passwordTitle: { en: 'Your password was changed', de: 'Ihr Passwort wurde geändert' },
  password: { en: 'Your password was changed.', de: 'Ihr Passwort wurde geändert.' },
  passwordByStaff: {
    en: 'Our staff have set a new password for you.',
    de: 'Unser Kundenservice hat ein neues Passwort für Sie festgelegt.',
  },
  emailTitle: { en: 'Your e-mail address was changed', de: 'Ihre E-Mail-Adresse wurde geändert' },
  email: {
    en: 'The e-mail address of your account was changed. Codes and messages no longer go to the earlier one.',
    de: 'Die E-Mail-Adresse Ihres Kontos wurde geändert. Codes und Nachrichten gehen nicht mehr an die bisherige.',
  },
  secondStepTitle: {
    en: 'Two-step sign-in was changed',
    de: 'Die Anmeldung in zwei Schritten wurde geändert',
  },
  secondStepOn: {
    en: 'Two-step sign-in was turned on.',
    de: 'Die Anmeldung in zwei Schritten wurde eingeschaltet.',
  },
  secondStepOff: {
    en: 'Two-step sign-in was turned off.',
    de: 'Die Anmeldung in zwei Schritten wurde ausgeschaltet.',
  },
  secondStepCleared: {
    en: 'Our staff have turned off your two-step sign-in.',
    de: 'Unser Kundenservice hat Ihre Anmeldung in zwei Schritten ausgeschaltet.',
  },
  unlessYou: ({ en, de }: Text): Text => ({
    en: `${en} If you did not do or ask for this, contact us at once.`,
    de: `${de} Wenn das nicht von Ihnen ausging, kontaktieren Sie uns bitte sofort.`,
  }),
} satisfies Catalogue;
