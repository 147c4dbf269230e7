import { agreementRuns } from '../../storage/agreements/agreements.queries';
import { AGREEMENT_TEXTS as TEXTS } from '../../utils/texts/agreement.texts';
import type { NotificationKind } from '../notifications/kind';

interface About {
  agreementId: number;
  amount: number;
  currency: string;
}

const common = { subject: 'payments', audience: 'billing', path: () => '/account/more-time' } as const;

export const agreementMade: NotificationKind<About & { count: number; dueDate: string }> = {
  ...common,
  name: 'agreement-made',
  title: () => TEXTS.madeTitle,
  body({ amount, currency, count, dueDate }, formats) {
    const [money, day] = [formats.money(amount, currency), formats.day(dueDate)];
    return count > 1 ? TEXTS.split(money, count, day) : TEXTS.moved(money, day);
  },
  stillTrue: () => agreementRuns,
};

export const instalmentMissed: NotificationKind<About & { dueDate: string; endsAfter: string }> = {
  ...common,
  name: 'instalment-missed',
  title: () => TEXTS.missedTitle,
  body: ({ amount, currency, dueDate, endsAfter }, formats) =>
    TEXTS.missed(formats.money(amount, currency), formats.day(dueDate), formats.day(endsAfter)),
  stillTrue: () => agreementRuns,
};

export const agreementEnded: NotificationKind<About> = {
  ...common,
  name: 'agreement-ended',
  title: () => TEXTS.endedTitle,
  body: ({ amount, currency }, formats) => TEXTS.ended(formats.money(amount, currency)),
};

export const agreementsNotifications: NotificationKind[] = [agreementMade, instalmentMissed, agreementEnded];
