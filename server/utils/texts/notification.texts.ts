import type { NotificationSubject } from '../../../src/shared/contract/notifications';
import type { Catalogue, Text } from './text';

const SUBJECTS: Record<NotificationSubject, Text> = {
  bills: { en: 'bills', de: 'Rechnungen' },
  payments: { en: 'payments', de: 'Zahlungen' },
  data: { en: 'your data allowance', de: 'Ihrem Datenvolumen' },
  requests: { en: 'orders and reports', de: 'Aufträgen und Meldungen' },
  outages: { en: 'outages', de: 'Störungen' },
  forum: { en: 'the forum', de: 'Neuigkeiten im Forum' },
  security: { en: 'security', de: 'Sicherheitsfragen' },
};

export const NOTIFICATION_TEXTS = {
  tapForDetails: { en: 'Tap to see the details.', de: 'Tippen Sie, um mehr zu sehen.' },
  greeting: (name: string) => ({ en: `Hello ${name},`, de: `Guten Tag ${name},` }),
  openInApp: (link: string) => ({ en: `See the details:\n${link}`, de: `Mehr dazu:\n${link}` }),
  unsubscribeAt: (link: string) => ({
    en: `Stop e-mail on this subject:\n${link}`,
    de: `E-Mails zu diesem Thema abbestellen:\n${link}`,
  }),
  unsubscribeQuestion: (subject: NotificationSubject) => ({
    en: `Stop e-mail about ${SUBJECTS[subject].en}?`,
    de: `E-Mails zu ${SUBJECTS[subject].de} abbestellen?`,
  }),
  unsubscribeButton: { en: 'Unsubscribe', de: 'Abbestellen' },
  unsubscribed: (subject: NotificationSubject) => ({
    en: `You will get no more e-mail about ${SUBJECTS[subject].en}.`,
    de: `Sie erhalten keine E-Mails mehr zu ${SUBJECTS[subject].de}.`,
  }),
  changeInSettings: {
    en: 'You can change this at any time in the app, under Settings and Notifications.',
    de: 'Sie können das jederzeit in der App ändern, unter Einstellungen und Mitteilungen.',
  },
  unknownPushService: {
    en: "This browser's push service is not supported. Notifications still arrive in your inbox.",
    de: 'Der Push-Dienst dieses Browsers wird nicht unterstützt. Mitteilungen erscheinen weiterhin in der App.',
  },
} satisfies Catalogue;
