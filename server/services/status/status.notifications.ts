import type { Notice } from '../../../src/shared/contract/status';
import { isNoticeAsTold } from '../../storage/status/reach.queries';
import type { Formats } from '../../utils/formats';
import { STATUS_TEXTS } from '../../utils/texts/status.texts';
import type { Text } from '../../utils/texts/text';
import type { NotificationKind } from '../notifications/kind';

export interface OutageNews extends Pick<Notice, 'kind' | 'title' | 'startsAt' | 'endsAt' | 'resolvedAt'> {
  news: 'outage' | 'planned' | 'estimate' | 'over';
  noticeId: string;
  episode: string;
  /** The person tapped "Tell me when it is fixed". */
  isFollower?: boolean;
}

function wordsOf(data: OutageNews): { title: Text; body: (formats: Formats) => Text } {
  const { news, kind, startsAt, endsAt, resolvedAt } = data;
  const end = (formats: Formats): string | undefined => endsAt && formats.instant(endsAt);
  if (news === 'outage')
    return { title: STATUS_TEXTS.outageTitle, body: (formats) => STATUS_TEXTS.outageBody(end(formats)) };
  if (news === 'estimate')
    return { title: STATUS_TEXTS.estimateTitle, body: (formats) => STATUS_TEXTS.estimateBody(end(formats)) };
  if (news === 'planned') {
    return {
      title: STATUS_TEXTS.plannedTitle,
      body: (formats) => STATUS_TEXTS.plannedBody(formats.instant(startsAt), end(formats)),
    };
  }
  if (resolvedAt !== undefined && resolvedAt < startsAt)
    return { title: STATUS_TEXTS.calledOffTitle, body: () => STATUS_TEXTS.calledOffBody };
  return {
    title: kind === 'outage' ? STATUS_TEXTS.overTitle : STATUS_TEXTS.workOverTitle,
    body: () => STATUS_TEXTS.overBody,
  };
}

export const outage: NotificationKind<OutageNews> = {
  name: 'outage',
  subject: 'outages',
  audience: 'line',
  title: (data) => wordsOf(data).title,
  body: (data, formats) => STATUS_TEXTS.underTitle(data.title, wordsOf(data).body(formats)),
  path: () => '/help/status',
  stillTrue: isNoticeAsTold,
  wasAskedFor: ({ isFollower }) => isFollower === true,
};

export const statusNotifications: NotificationKind[] = [outage];
