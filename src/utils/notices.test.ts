import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Notice } from '../shared/contract/status';
import { addressPlace, typedPlace } from './notice-areas';
import { matchingNotices, noticeText, phaseOf, reachOf } from './notices';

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
  expect(phaseOf(notice({ startsAt: later }), now)).toBe('upcoming');
  expect(phaseOf(notice({ endsAt: earlier }), now)).toBe('ongoing');
  expect(phaseOf(notice({ resolvedAt: earlier }), now)).toBe('over');
});

const ALTONA = 'Hamburg-Altona|22765|22767';
const judge = (areas: string, place) => reachOf(notice({ areas: areas.split('|') }))('internet', place);

test.each([
  ['Köln', ' KOLN ', 'yes'],
  ['München', 'Muenchen', 'yes'],
  ['Berlin', '10115 Berlin', 'yes'],
  ['Berlin', 'Torstr. 2, Berlin', 'yes'],
  ['101', '10115', 'yes'],
  [ALTONA, 'D-22765', 'yes'],
  ['Berlin-Mitte', 'berlin', 'perhaps'],
  ['Berlin-Mitte', '10115 Berlin', 'perhaps'],
  ['Berlin', '10115', 'perhaps'],
  ['Berlin', '', 'perhaps'],
  ['Hamburg', 'Hambrug', 'perhaps'],
  [ALTONA, 'Hambrug', 'perhaps'],
  [ALTONA, 'Hauptstraße 2, München', 'no'],
  [ALTONA, '20095 Hamburg', 'no'],
  ['Berlin-Mitte', 'Berlin-Spandau', 'no'],
  ['10115', '10117', 'no'],
  ['Essen', 'Hessen', 'perhaps'],
])('a notice for %s and the typed place "%s": %s', (areas, place, reach) => {
  expect(judge(areas, typedPlace(place))).toBe(reach);
});

test.each([
  [ALTONA, '22765', 'Hamburg', 'yes'],
  ['Hamburg|22765', '20095', 'Hamburg', 'yes'],
  ['Hamburg', null, 'Hamburg-Altona', 'yes'],
  ['Muenchen', '80331', 'München', 'yes'],
  ['22765 Hamburg', '22765', null, 'yes'],
  ['SW1', 'SW1A 1AA', 'London', 'yes'],
  ['1012 AB', '1012AB', 'Amsterdam', 'yes'],
  [ALTONA, null, 'Hamburg', 'perhaps'],
  ['22765 Hamburg', null, 'Hamburg', 'perhaps'],
  ['Neustadt', null, 'Bad Neustadt', 'perhaps'],
  ['Hamburg', null, null, 'perhaps'],
  [ALTONA, '20095', 'Hamburg', 'no'],
  [ALTONA, '80331', 'München', 'no'],
  ['Essen', null, 'Hessen', 'no'],
  ['Frankfurt (Oder)', null, 'Frankfurt am Main', 'no'],
  ['SW1', 'SW10 9AA', 'London', 'no'],
])('a notice for %s and a line at %s %s: %s', (areas, postcode, city, reach) => {
  expect(judge(areas, addressPlace(postcode, city))).toBe(reach);
});

test('a house number never passes for a postcode, and a further area never takes a line out', () => {
  const postcode = fc.integer({ min: 10_000, max: 99_999 }).map(String);
  const area = fc.oneof(postcode, fc.constantFrom('Hamburg', 'Hamburg-Altona', 'Bonn', '227'));
  fc.assert(
    fc.property(postcode, fc.integer({ min: 1, max: 999 }), area, area, (code, house, one, other) => {
      expect(judge(code, typedPlace(`Ring ${house}`))).not.toBe('yes');
      const place = addressPlace(code, 'Hamburg');
      if (judge(one, place) === 'yes') expect(judge(`${other}|${one}`, place)).toBe('yes');
    }),
    { seed: 18 },
  );
});

test('a match is going on now, for that kind of connection, in that place', () => {
  const everywhere = notice({});
  const others = [{ areas: ['Hamburg'] }, { services: ['tv' as const] }, { resolvedAt: earlier }].map(notice);
  expect(matchingNotices([...others, everywhere], 'internet', typedPlace('Berlin'), now)).toEqual([
    everywhere,
  ]);
});

test('a text that lacks the language falls back to another', () => {
  expect(noticeText({ en: 'Down', de: 'Gestört' }, 'de')).toBe('Gestört');
  expect(noticeText({ en: 'Down' }, 'de')).toBe('Down');
});
