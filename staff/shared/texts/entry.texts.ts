import { texts, type Text } from '../language';

export const ENTRY = texts({
  signIn: { en: 'Sign in', de: 'Anmelden' },
  tagline: { en: 'Customer care desk', de: 'Arbeitsplatz Kundenservice' },
  email: { en: 'E-mail address', de: 'E-Mail-Adresse' },
  password: { en: 'Password', de: 'Passwort' },
  code: { en: 'Code', de: 'Code' },
  codeHint: {
    en: 'From your authenticator app, or a recovery code.',
    de: 'Aus Ihrer Authenticator-App, oder ein Wiederherstellungscode.',
  },
  lockedOut: {
    en: 'Lost your password or your phone? An admin can invite you again.',
    de: 'Passwort oder Handy verloren? Ein Admin kann Sie neu einladen.',
  },
  ended: {
    en: 'Your session has ended. Sign in to go on where you were.',
    de: 'Ihre Sitzung ist beendet. Melden Sie sich an, um weiterzumachen.',
  },
  join: { en: 'Join the team', de: 'Dem Team beitreten' },
  welcome: (name: string, role: string): Text => ({
    en: `Welcome, ${name}. Your role is ${role}.`,
    de: `Willkommen, ${name}. Ihre Rolle ist ${role}.`,
  }),
  scan: {
    en: '1. Scan this with an authenticator app, or type in the key',
    de: '1. Mit einer Authenticator-App scannen oder den Schlüssel eintippen',
  },
  qrCode: { en: 'QR code of the key', de: 'QR-Code des Schlüssels' },
  keepCodes: {
    en: '2. Keep these recovery codes. Each signs you in once without the app',
    de: '2. Wiederherstellungscodes aufbewahren. Jeder ersetzt die App einmal',
  },
  finish: { en: '3. Choose a password, and enter the code', de: '3. Passwort wählen und Code eingeben' },
  newPassword: { en: 'New password', de: 'Neues Passwort' },
  newPasswordHint: {
    en: 'At least 10 characters. A few unrelated words work well.',
    de: 'Mindestens 10 Zeichen. Mehrere beliebige Wörter eignen sich gut.',
  },
  firstCodeHint: {
    en: 'The six digits that the app shows now.',
    de: 'Die sechs Ziffern, die die App jetzt zeigt.',
  },
});
