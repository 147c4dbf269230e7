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
};
