import { expect, test } from 'vitest';
import { hasOwnHolidays } from './holiday-areas';
import { scheduleOf } from './shop-hours';

const now = new Date('2026-12-15T12:00:00Z');
const germany = { country: 'DE', region: null };
const week = (rules: string, area = germany) =>
  scheduleOf(rules, area, now)
    ?.hours?.map(({ weekday, open, close }) => `${weekday} ${open}-${close}`)
    .join(', ');

test.each([
  ['Mo 20:00-02:00', '1 20:00-02:00'],
  ['Mo 20:00-26:00', '1 20:00-02:00'],
  ['Sa 18:00-03:00; Su off', '6 18:00-03:00'],
  ['Mo 20:00-02:00; Tu 09:00-17:00', '1 20:00-02:00, 2 09:00-17:00'],
  ['Mo 09:00-13:00,15:00-19:00', '1 09:00-13:00, 1 15:00-19:00'],
  ['Mo 6:00-00:00, Tu 07:00-24:00', '1 06:00-24:00, 2 07:00-24:00'],
  ['Mon-Tue 9am – 5:30pm', '1 09:00-17:30, 2 09:00-17:30'],
  ['Montag 10-19 Uhr\nSamstag geschlossen', '1 10:00-19:00'],
  ['Mo 0900-1700', '1 09:00-17:00'],
  ['24/7', [0, 1, 2, 3, 4, 5, 6].map((weekday) => `${weekday} 00:00-24:00`).join(', ')],
  ['closed', ''],
  ['Mo-Sa off; Su off; PH off', ''],
  ['Mo 09:00-18:00; 2026-2030 off', ''],
  ['Mo 09:00-18:00; Dec-Jan Mo 10:00-12:00', '1 09:00-18:00'],
  ['Apr-Sep Mo 09:00-20:00; Oct-Mar Mo 09:00-17:00; Tu 10:00-14:00', '1 09:00-17:00, 2 10:00-14:00'],
  ['Mo-Tu 09:00-18:00; Tu,PH off', '1 09:00-18:00'],
  ['Mo 09:00-13:00\n15:00-19:00', '1 09:00-13:00, 1 15:00-19:00'],
  ['Mo 09:00-13:00 / 15:00-19:00', '1 09:00-13:00, 1 15:00-19:00'],
  ['Mo 09:00-13:00; Mo 15:00-19:00', '1 09:00-13:00, 1 15:00-19:00'],
  ['Mo 09:00-18:00; Mo 10:00-12:00', '1 10:00-12:00'],
  ['Mon 10-7pm|Tue noon-5pm', '1 10:00-19:00, 2 12:00-17:00'],
  ['Mon thru Tue 9am-5pm || "by appointment"', '1 09:00-17:00, 2 09:00-17:00'],
  ['Lun-Mar 9h-12h30; Di 10h-12h', '0 10:00-12:00, 1 09:00-12:30, 2 09:00-12:30'],
  [
    'Viernes a Domingo 10:00-14:00; Lunes 9-13h y 17-20h',
    '0 10:00-14:00, 1 09:00-13:00, 1 17:00-20:00, 5 10:00-14:00, 6 10:00-14:00',
  ],
  ['L-V 10:00-14:00', [1, 2, 3, 4, 5].map((weekday) => `${weekday} 10:00-14:00`).join(', ')],
  ['Sa 8-11 Uhr; Jul 1-5 off', '6 08:00-11:00'],
])('%j', (rules, rows) => expect(week(rules)).toBe(rows));

test.each([
  'Open until late',
  'Mo-Fr',
  'Mo-Fr; Su off',
  'Mo 9-5',
  'Mo 9:00-9:00',
  'Mo 8-10',
  'Su 1:00-5:00',
  'Mo 7-11pm',
  'M-S 10:00-18:00',
  'Jul-Aug off',
  'Su off',
  'PH off',
  'Mo 10:00+',
  'Mo sunrise-sunset',
  'Sa "by appointment"',
])('%j is unknown', (rules) => expect(week(rules)).toBeUndefined());

test('holidays and dated rules become exceptions, and leave the week alone', () => {
  const rules = 'Th-Fr 09:00-18:00; PH off; Dec 24 09:00-13:00; 2027-01-07 closed';
  expect(week(rules)).toBe('4 09:00-18:00, 5 09:00-18:00');
  expect(scheduleOf(rules, germany, now)?.exceptions).toEqual([
    { date: '2026-12-24', hours: [{ open: '09:00', close: '13:00' }] },
    { date: '2026-12-25', hours: [] },
    { date: '2027-01-01', hours: [] },
    { date: '2027-01-07', hours: [] },
  ]);
});

test.each([
  'Mo,PH 09:00-18:00',
  'PH, Mo 09:00-18:00',
  'PH off; Mo 09:00-18:00',
  'Mo 09:00-18:00; PH 10:00-12:00, 14:00-16:00',
])('%j keeps its week where holidays are not known', (rules) =>
  expect(week(rules, { country: 'AQ', region: null })).toBe('1 09:00-18:00'),
);

test('a long closure is not the usual week, and is listed up to the reopening', () => {
  const rules = 'Mo 09:00-18:00; 2026 Dec 20-2027 Apr 10 off';
  expect(week(rules)).toBe('1 09:00-18:00');
  const { exceptions } = scheduleOf(rules, germany, now);
  expect([exceptions.length, exceptions[0], exceptions.at(-1)]).toEqual([
    16,
    { date: '2026-12-21', hours: [] },
    { date: '2027-04-05', hours: [] },
  ]);
  expect(scheduleOf('May-Sep Sa 10:00-18:00', germany, now).exceptions[0].date).toBe('2027-05-01');
});

test.each(['Bayern', 'bayern', 'Bavaria', 'BY', 'DE-BY', 'Baden-Wuerttemberg'])(
  '%s keeps Epiphany',
  (region) => {
    const area = { country: 'DE', region };
    expect(scheduleOf('We 09:00-18:00; PH off', area, now).exceptions).toEqual([
      { date: '2027-01-06', hours: [] },
    ]);
    expect(hasOwnHolidays(area)).toBe(true);
  },
);

test('a misspelt region is noticed', () => {
  expect(hasOwnHolidays({ country: 'DE', region: 'Bavarai' })).toBe(false);
});
