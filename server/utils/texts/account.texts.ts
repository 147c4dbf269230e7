import type { Catalogue, Text } from './text';

export const ACCOUNT_TEXTS = {
  notAMember: {
    en: 'You no longer have access to this account.',
    de: 'Sie haben keinen Zugang mehr zu diesem Konto.',
  },
  roleForbids: {
    en: 'Your role in this account does not allow this. Ask the account’s owner.',
    de: 'Ihre Rolle in diesem Konto erlaubt das nicht. Fragen Sie den Kontoinhaber.',
  },
  suspended: {
    en: 'This account is suspended. You can still see and pay its bills. Contact us to use it again.',
    de: 'Dieses Konto ist gesperrt. Rechnungen können Sie weiter ansehen und bezahlen. Kontaktieren Sie uns, um es wieder zu nutzen.',
  },
  closed: {
    en: 'This account is closed. You can still see and pay its bills.',
    de: 'Dieses Konto ist geschlossen. Rechnungen können Sie weiter ansehen und bezahlen.',
  },
  sameEmail: { en: 'This is your address already.', de: 'Das ist bereits Ihre Adresse.' },
  lineNeeded: { en: 'Choose one of this account’s lines.', de: 'Wählen Sie einen Anschluss dieses Kontos.' },
  addressInAccount: {
    en: 'Someone in this account has this address. Each person needs their own.',
    de: 'Diese Adresse gehört schon jemandem in diesem Konto. Jede Person braucht eine eigene.',
  },
  householdFull: (most: number): Text => ({
    en: `An account can have ${most} people, with those who are invited. Remove someone first.`,
    de: `Ein Konto kann mit den Eingeladenen ${most} Personen haben. Entfernen Sie zuerst jemanden.`,
  }),
  wrongInvitation: {
    en: 'This code is wrong, has expired or was withdrawn. Ask for a new invitation.',
    de: 'Dieser Code ist falsch, abgelaufen oder zurückgezogen. Bitten Sie um eine neue Einladung.',
  },
  invitationUsed: {
    en: 'This invitation has been accepted. If that was you, sign in with your e-mail address.',
    de: 'Diese Einladung wurde schon angenommen. Wenn Sie das waren, melden Sie sich mit Ihrer E-Mail-Adresse an.',
  },
  alreadyInAccount: {
    en: 'You are in this account already. The invited person must accept with their own sign-in.',
    de: 'Sie gehören bereits zu diesem Konto. Die eingeladene Person muss mit ihrer eigenen Anmeldung annehmen.',
  },
  signInFirst: {
    en: 'There is a sign-in with this address already. Sign in with it to accept.',
    de: 'Mit dieser Adresse gibt es schon eine Anmeldung. Melden Sie sich damit an, um anzunehmen.',
  },
  emailCodeMail: (operator: string, code: string, minutes: number): Text => ({
    en: `Enter this code in the ${operator} app to make this your e-mail address:\n\n${code}\n\nIt works once, for ${minutes} minutes. We will never ask you for it. If you did not ask for a code, you need do nothing.\n`,
    de: `Geben Sie diesen Code in der ${operator}-App ein, um diese E-Mail-Adresse zu übernehmen:\n\n${code}\n\nEr gilt einmal und ${minutes} Minuten lang. Wir werden Sie nie danach fragen. Falls Sie keinen Code angefordert haben, müssen Sie nichts tun.\n`,
  }),
  invitationSubject: (operator: string, owner: string): Text => ({
    en: `${owner} invites you to their ${operator} account`,
    de: `${owner} lädt Sie in ein Konto bei ${operator} ein`,
  }),
  invitationMail: (
    invitation: Record<'operator' | 'owner' | 'link' | 'code', string> & { days: number },
  ): Text => {
    const { operator, owner, link, code, days } = invitation;
    return {
      en: `${owner} invites you to their ${operator} account, with a sign-in of your own. Open this link to accept:\n\n${link}\n\nOr choose “I have an invitation” on the app’s sign-in screen, and enter this code:\n\n${code}\n\nIt works once, for ${days} days. If you do not know the sender, you need do nothing.\n`,
      de: `${owner} lädt Sie mit einer eigenen Anmeldung in ein Konto bei ${operator} ein. Öffnen Sie diesen Link, um anzunehmen:\n\n${link}\n\nOder wählen Sie bei der Anmeldung in der App „Ich habe eine Einladung“, und geben Sie diesen Code ein:\n\n${code}\n\nEr gilt einmal und ${days} Tage lang. Falls Sie den Absender nicht kennen, müssen Sie nichts tun.\n`,
    };
  },
  welcomeSubject: (operator: string): Text => ({
    en: `Your ${operator} account is ready`,
    de: `Ihr Konto bei ${operator} ist bereit`,
  }),
  welcomeMail: (operator: string, username: string, link: string): Text => ({
    en: `You can now see and pay your bills, and look after your lines, in the ${operator} app. Your username is:\n\n${username}\n\nChoose a password here, or in the app when you sign in for the first time:\n\n${link}\n\nWe will mail you a code to show that it is you.\n`,
    de: `In der ${operator}-App können Sie jetzt Ihre Rechnungen ansehen und bezahlen und Ihre Anschlüsse verwalten. Ihr Benutzername ist:\n\n${username}\n\nWählen Sie hier ein Passwort, oder in der App bei der ersten Anmeldung:\n\n${link}\n\nZur Bestätigung schicken wir Ihnen dann einen Code.\n`,
  }),
} satisfies Catalogue;
