import type { Faq } from './faq-texts';

const billing: Faq[] = [
  {
    link: '/account/bills',
    en: [
      'Why is my bill higher than usual?',
      'Open the bill. It lists what changed since the one before, such as calls abroad, a new service or a discount that ended.',
      'See my bills',
    ],
    de: [
      'Warum ist meine Rechnung höher als sonst?',
      'Öffnen Sie die Rechnung. Dort steht, was sich seit der letzten geändert hat, etwa Auslandsgespräche, ein neuer Dienst oder ein ausgelaufener Rabatt.',
      'Zu meinen Rechnungen',
    ],
  },
  {
    link: '/account',
    en: [
      'Can I pay by direct debit?',
      'Yes. If you have given us a mandate, we collect each bill on its due date and there is nothing to do. You can also pay any open bill in the app.',
      'Open my account',
    ],
    de: [
      'Kann ich per Lastschrift zahlen?',
      'Ja. Wenn Sie uns ein Mandat erteilt haben, buchen wir jede Rechnung am Fälligkeitstag ab. Offene Rechnungen können Sie auch in der App bezahlen.',
      'Zu meinem Konto',
    ],
  },
  {
    link: '/account/payments',
    en: [
      'Has my payment arrived?',
      'A card payment shows within a minute, and a bank transfer after up to three working days. Each payment has a receipt.',
      'See my payments',
    ],
    de: [
      'Ist meine Zahlung angekommen?',
      'Eine Kartenzahlung erscheint innerhalb einer Minute, eine Überweisung nach bis zu drei Werktagen. Zu jeder Zahlung gibt es einen Beleg.',
      'Zu meinen Zahlungen',
    ],
  },
];

const account: Faq[] = [
  {
    link: '/more/settings/two-step',
    en: [
      'How do I protect my sign-in?',
      'Turn on two-step sign-in. A stranger then needs a code from your authenticator app as well. Keep the recovery codes somewhere safe.',
      'Set up two-step sign-in',
    ],
    de: [
      'Wie schütze ich meine Anmeldung?',
      'Schalten Sie die Anmeldung in zwei Schritten ein. Fremde brauchen dann zusätzlich einen Code aus Ihrer Authenticator-App. Bewahren Sie die Wiederherstellungscodes sicher auf.',
      'Zwei Schritte einrichten',
    ],
  },
  {
    link: '/more/settings/devices',
    en: [
      'How do I sign out a device that I no longer have?',
      'Open the list of your devices and sign that one out. It loses access at once.',
      'See my devices',
    ],
    de: [
      'Wie melde ich ein Gerät ab, das ich nicht mehr habe?',
      'Öffnen Sie die Liste Ihrer Geräte und melden Sie es dort ab. Es verliert sofort den Zugang.',
      'Zu meinen Geräten',
    ],
  },
];

/** Made up for a made-up operator. The German is model-translated. */
export const ACCOUNT_FAQS: Record<string, Faq[]> = { billing, account };
