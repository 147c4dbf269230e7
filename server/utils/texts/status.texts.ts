import type { Notice } from '../../../src/shared/contract/status';
import { noticeText } from '../../../src/utils/notices';
import type { Catalogue, Text } from './text';

export const STATUS_TEXTS = {
  alreadyOver: { en: 'This is already over.', de: 'Das ist bereits vorbei.' },
  underTitle: (title: Notice['title'], { en, de }: Text) => ({
    en: `${noticeText(title, 'en')}: ${en}`,
    de: `${noticeText(title, 'de')}: ${de}`,
  }),
  outageTitle: { en: 'An outage affects your connection', de: 'Eine Störung betrifft Ihren Anschluss' },
  outageBody: (end: string | undefined) => ({
    en: `We are working on it${end ? `, and expect it to be fixed by ${end}` : ''}. You need not report it.`,
    de: `Wir arbeiten daran${end ? ` und rechnen mit der Behebung bis ${end}` : ''}. Sie müssen die Störung nicht melden.`,
  }),
  estimateTitle: { en: 'A new estimate for the outage', de: 'Neue Prognose zur Störung' },
  estimateBody: (end: string | undefined) => ({
    en: end ? `We now expect it to be over by ${end}.` : 'We cannot say at present when it will be over.',
    de: end
      ? `Wir rechnen jetzt mit dem Ende bis ${end}.`
      : 'Wir können derzeit nicht sagen, wann sie behoben ist.',
  }),
  overTitle: { en: 'The outage is over', de: 'Die Störung ist behoben' },
  workOverTitle: { en: 'The work is finished', de: 'Die Arbeiten sind beendet' },
  overBody: {
    en: 'Everything should work again. If it does not, restart your device, and then report a fault.',
    de: 'Alles sollte wieder funktionieren. Falls nicht, starten Sie Ihr Gerät neu, und melden Sie dann eine Störung.',
  },
  calledOffTitle: { en: 'Planned work is called off', de: 'Geplante Arbeiten entfallen' },
  calledOffBody: {
    en: 'Your connection will not be interrupted.',
    de: 'Ihr Anschluss wird nicht unterbrochen.',
  },
  plannedTitle: {
    en: 'Planned work affects your connection',
    de: 'Geplante Arbeiten betreffen Ihren Anschluss',
  },
  plannedBody: (start: string, end: string | undefined) => ({
    en: `Your connection may be interrupted from ${start}${end ? ` until ${end}` : ''}.`,
    de: `Ihr Anschluss kann ab ${start}${end ? ` bis ${end}` : ''} unterbrochen sein.`,
  }),
} satisfies Catalogue;
