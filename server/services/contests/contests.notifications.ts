import { CONTEST_TEXTS } from '../../utils/texts/contest.texts';
import type { NotificationKind } from '../notifications/kind';

export const contestWon: NotificationKind<{ contestId: string; title: string; prize: string }> = {
  name: 'contest-won',
  subject: 'forum',
  audience: 'person',
  title: () => CONTEST_TEXTS.wonTitle,
  body: ({ title, prize }) => CONTEST_TEXTS.wonBody(title, prize),
  path: ({ contestId }) => `/help/contests/${encodeURIComponent(contestId)}`,
};

export const contestsNotifications: NotificationKind[] = [contestWon];
