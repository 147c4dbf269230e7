import type { ConnectionKind, Language } from '../../src/shared/contract/common';
import type { Notice, NoticeChange } from '../../src/shared/contract/status';
import { fromWallTime, toWallTime } from './wall-time';

export interface NoticeValues {
  kind: Notice['kind'];
  services: ConnectionKind[];
  areas: string;
  startsAt: string;
  endsAt: string;
  'title-en': string;
  'title-de': string;
  'body-en': string;
  'body-de': string;
}

export function splitAreas(typed: string): string[] {
  return [...new Set(typed.split(/[,;\n]/).map((area) => area.trim()))].filter(Boolean);
}

/** The languages that were filled in, or undefined if none was. */
export function inLanguages(typed: Record<Language, string>): Partial<Record<Language, string>> | undefined {
  const written = Object.entries(typed).filter(([, text]) => text.trim() !== '');
  return written.length > 0 ? Object.fromEntries(written) : undefined;
}

/** A text that names no language counts as written in the `usual` one. */
export function noticeValues(notice: Notice, usual: Language, timeZone: string): NoticeValues {
  const textIn = (text: Notice['body'], language: Language): string =>
    (typeof text === 'string' ? { [usual]: text } : text)?.[language] ?? '';
  return {
    kind: notice.kind,
    services: notice.services,
    areas: notice.areas.join(', '),
    startsAt: toWallTime(notice.startsAt, timeZone),
    endsAt: toWallTime(notice.endsAt, timeZone),
    'title-en': textIn(notice.title, 'en'),
    'title-de': textIn(notice.title, 'de'),
    'body-en': textIn(notice.body, 'en'),
    'body-de': textIn(notice.body, 'de'),
  };
}

/** Times and areas go only if they were edited, since the form holds them less exactly than the server. */
export function noticeChange(
  values: NoticeValues,
  { startsAt, endsAt, areas }: Partial<NoticeValues>,
  timeZone: string,
): NoticeChange {
  return {
    kind: values.kind,
    services: values.services,
    title: inLanguages({ en: values['title-en'], de: values['title-de'] }),
    body: inLanguages({ en: values['body-en'], de: values['body-de'] }) ?? null,
    ...(areas !== undefined && { areas: splitAreas(areas) }),
    ...(startsAt && { startsAt: fromWallTime(startsAt, timeZone) }),
    ...(endsAt !== undefined && { endsAt: endsAt ? fromWallTime(endsAt, timeZone) : null }),
  };
}
