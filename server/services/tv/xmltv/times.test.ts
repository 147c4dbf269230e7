import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Invalid } from '../../imports/problems';
import { createTimeReader } from './times';

it.each([
  ['20270115210000 +0100', '2027-01-15T20:00Z'],
  ['20270115210000+0530', '2027-01-15T15:30Z'],
  ['20270115210000 -03:30', '2027-01-16T00:30Z'],
  ['20270115210000 GMT+2', '2027-01-15T19:00Z'],
  ['20270715000500 BST', '2027-07-14T23:05Z'],
  ['20270715120000 America/New_York', '2027-07-15T16:00Z'],
  ['2027-01-15T21:00:00+01:00', '2027-01-15T20:00Z'],
  ['202701152100', '2027-01-15T21:00Z'],
  ['202701', '2027-01-01T00:00Z'],
  ['20270115240000 utc', '2027-01-16T00:00Z'],
])('reads %s', (written, instant) => {
  expect(createTimeReader()(written)).toBe(Date.parse(instant));
});

it.each([
  '',
  'soon',
  '20270230120000',
  '20270115256000',
  '202701152',
  '20270115210000 +9900',
  '20270115210000 IST',
])('refuses "%s"', (written) => expect(createTimeReader()(written)).toBeInstanceOf(Invalid));

it('uses the given zone only where the file names none that is known', () => {
  const read = createTimeReader('Asia/Kolkata');
  expect(read('20270115210000')).toBe(Date.parse('2027-01-15T15:30Z'));
  expect(read('20270115210000 IST')).toBe(Date.parse('2027-01-15T15:30Z'));
  expect(read('20270115210000 +0000')).toBe(Date.parse('2027-01-15T21:00Z'));
});

it('reads the hour that a clock change repeats in the order of the file', () => {
  const read = createTimeReader('Europe/Berlin');
  let previous: number | undefined;
  const starts = ['0130', '0200', '0230', '0200', '0230', '0300'].map(
    (time) => (previous = read(`20271031${time}`, previous) as number),
  );
  expect(starts).toEqual(starts.map((_, index) => Date.parse('2027-10-30T23:30Z') + index * 1_800_000));
});

it('reads back any instant at any offset', () => {
  const read = createTimeReader();
  fc.assert(
    fc.property(fc.nat(4e9), fc.integer({ min: -48, max: 56 }), (seconds, quarters) => {
      const wall = new Date((seconds + quarters * 900) * 1000).toISOString().replace(/\D/g, '').slice(0, 14);
      const offset = new Date(Math.abs(quarters) * 900_000).toISOString().slice(11, 16).replace(':', '');
      expect(read(`${wall} ${quarters < 0 ? '-' : '+'}${offset}`)).toBe(seconds * 1000);
    }),
    { seed: 1 },
  );
});
