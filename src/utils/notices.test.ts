import { expect, test } from 'vitest';
import type { Notice } from '../shared/contract/status';
import { coversPlace, matchingNotices, noticeText, phaseOf } from './notices';

const now = Date.parse('2027-01-05T12:00:00Z');
const [earlier, later] = ['2027-01-05T11:00:00Z', '2027-01-05T13:00:00Z'];
const notice = (fields: Partial<Notice>): Notice => ({
  ...{ id: 'n', kind: 'outage', title: 'Down', services: ['internet'], areas: [] },
  ...{ startsAt: earlier, updatedAt: earlier, ...fields },
});

test('planned work follows the clock, and an outage lasts until it is resolved', () => {
  expect(phaseOf(notice({ kind: 'planned', startsAt: later }), now)).toBe('upcoming');
  expect(phaseOf(notice({ kind: 'planned', endsAt: later }), now)).toBe('ongoing');
  expect(phaseOf(notice({ kind: 'planned', endsAt: earlier }), now)).toBe('over');
  expect(phaseOf(notice({ endsAt: earlier }), now)).toBe('ongoing');
  expect(phaseOf(notice({ resolvedAt: earlier }), now)).toBe('over');
});

test.each([
  ['Köln', ' KOLN ', true],
  ['Berlin-Mitte', 'berlin', true],
  ['Berlin', '10115 Berlin', true],
  ['Berlin-Mitte', '10115 Berlin', true],
  ['101', '10115', true],
  ['Berlin', '', true],
  ['Berlin-Mitte', 'Berlin-Spandau', false],
  ['Essen', 'Hessen', false],
  ['10115', '10117', false],
])('a notice for %s covers "%s": %s', (area, place, covers) => {
  expect(coversPlace(notice({ areas: [area] }), place)).toBe(covers);
});

test('a match is going on now, for that kind of connection, in that place', () => {
  const everywhere = notice({});
  const others = [{ areas: ['Hamburg'] }, { services: ['tv' as const] }, { resolvedAt: earlier }].map(notice);
  expect(matchingNotices([...others, everywhere], 'internet', 'Berlin', now)).toEqual([everywhere]);
});

test('a text that lacks the language falls back to another', () => {
  expect(noticeText({ en: 'Down', de: 'Gestört' }, 'de')).toBe('Gestört');
  expect(noticeText({ en: 'Down' }, 'de')).toBe('Down');
});
