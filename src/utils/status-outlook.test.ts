import { expect, test } from 'vitest';
import { outlookOf } from './status-outlook';

const at = '2027-01-05T11:00:00Z';
const fibre = {
  id: 'a',
  kind: 'outage',
  title: 'Cut',
  services: ['internet'],
  areas: ['Hamburg', '22765'],
  startsAt: at,
  updatedAt: at,
};
const verdict = (lines, place = '', notices = [fibre]) =>
  outlookOf(notices, lines, place, Date.parse(at) + 1).verdict;

test.each([
  ['fibre in Hamburg', [{ kind: 'internet', postcode: '22765' }], '', 'my-outage'],
  ['a mobile in Hamburg', [{ kind: 'mobile', city: 'Hamburg' }], '', 'mine-fine'],
  ['fibre in Munich', [{ kind: 'internet', city: 'München' }], 'Hamburg', 'mine-fine'],
  ['fibre at an unknown address', [{ kind: 'internet' }], '', 'named'],
  ['the same, with a saved place', [{ kind: 'internet' }], 'Bremen', 'none-listed'],
  ['a guest', [], '', 'named'],
  ['a guest in Hamburg', [], 'Hamburg', 'named'],
  ['a slip of the finger', [], 'Hambrug', 'named'],
  ['a place that nobody knows', [], 'Hmbrg', 'none-listed'],
])('%s', (_who, lines, place, expected) => expect(verdict(lines, place)).toBe(expected));

test('all is well for any place only when it is well everywhere', () => {
  expect(verdict([], 'Hmbrg', [{ ...fibre, resolvedAt: at }])).toBe('all-fine');
  expect(verdict([{ kind: 'internet' }], '', [{ ...fibre, areas: [] }])).toBe('my-outage');
});
