import type { Catalogue, Text } from './text';

export const SIGN_IN_TEXTS = {
  wrongPassword: { en: 'This is not your current password.', de: 'Das ist nicht Ihr aktuelles Passwort.' },
  wrongResetCode: {
    en: 'This code is wrong or has expired.',
    de: 'Dieser Code ist falsch oder abgelaufen.',
  },
  guessablePassword: {
    en: 'This password is too easy to guess. Try a few unrelated words.',
    de: 'Dieses Passwort ist zu leicht zu erraten. Nehmen Sie am besten mehrere beliebige Wörter.',
  },
  leakedPassword: {
    en: 'This password has appeared in a data leak. Please choose another.',
    de: 'Dieses Passwort ist aus einem Datenleck bekannt. Bitte wählen Sie ein anderes.',
  },
  codeNeeded: {
    en: 'Enter the code from your authenticator app.',
    de: 'Geben Sie den Code aus Ihrer Authenticator-App ein.',
  },
  wrongCode: {
    en: 'This code is wrong or has already been used.',
    de: 'Dieser Code ist falsch oder wurde schon verwendet.',
  },
  secondStepOn: {
    en: 'Two-step sign-in is already on.',
    de: 'Die Anmeldung in zwei Schritten ist bereits eingeschaltet.',
  },
  wrongCredentials: {
    en: 'Wrong username or password',
    de: 'Benutzername oder Passwort ist falsch',
  },
  fitsSeveral: {
    en: 'This fits more than one account. Sign in with the username of the one that you mean.',
    de: 'Das passt zu mehreren Konten. Melden Sie sich mit dem Benutzernamen des gewünschten Kontos an.',
  },
  samePassword: {
    en: 'This is your current password. Choose a new one.',
    de: 'Das ist Ihr aktuelles Passwort. Wählen Sie ein neues.',
  },
  relayDown: {
    en: 'We cannot send e-mail right now. Please try again later. A code that you already have still works.',
    de: 'Wir können gerade keine E-Mails senden. Bitte versuchen Sie es später noch einmal. Ein Code, den Sie schon haben, gilt weiter.',
  },
  addressRefused: {
    en: 'We cannot send to this address. Please check it.',
    de: 'An diese Adresse können wir nicht senden. Bitte prüfen Sie sie.',
  },
  codeSubject: (operator: string): Text => ({ en: `Your ${operator} code`, de: `Ihr Code für ${operator}` }),
  codeMail: (operator: string, code: string, minutes: number, signInName: string): Text => ({
    en: `Enter this code in the ${operator} app to choose a password:\n\n${code}\n\nIt is for the sign-in ${signInName}, and works once, for ${minutes} minutes. We will never ask you for it. If you did not ask for a code, you need do nothing.\n`,
    de: `Geben Sie diesen Code in der ${operator}-App ein, um ein Passwort zu wählen:\n\n${code}\n\nEr gehört zur Anmeldung ${signInName} und gilt einmal und ${minutes} Minuten lang. Wir werden Sie nie danach fragen. Falls Sie keinen Code angefordert haben, müssen Sie nichts tun.\n`,
  }),
} satisfies Catalogue;
