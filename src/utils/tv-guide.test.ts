import { expect, it } from 'vitest';
import { HOUR_MS } from './dates';
import { daysCovering, mergeListings, nowAndNext, overlapping, progressOf, spanOfDays } from './tv-guide';

const BERLIN = 'Europe/Berlin';
const hour = (count: number) => Date.parse('2030-03-10') + count * HOUR_MS;
const show = (id: string, from: number, to: number) => ({
  id,
  channelId: 'one',
  title: id,
  start: new Date(hour(from)).toISOString(),
  end: new Date(hour(to)).toISOString(),
  isSport: false,
});

it('gives clock-change days 23 and 25 hours', () => {
  const hours = (day: string) => (spanOfDays(day, 1, BERLIN).to - spanOfDays(day, 1, BERLIN).from) / HOUR_MS;
  expect(['2030-03-31', '2030-10-27'].map(hours)).toEqual([23, 25]);
});

it('puts a programme across midnight on both days, and one that ends at midnight on one', () => {
  const shows = [show('before', 22, 23), show('across', 22.5, 24)];
  expect(overlapping(shows, spanOfDays('2030-03-10', 1, BERLIN))).toEqual(shows);
  expect(overlapping(shows, spanOfDays('2030-03-11', 1, BERLIN))).toEqual([shows[1]]);
});

it("needs one more of the operator's days abroad", () => {
  expect(daysCovering(spanOfDays('2030-03-10', 2, BERLIN), BERLIN)).toEqual(['2030-03-10', '2030-03-11']);
  expect(daysCovering(spanOfDays('2030-03-10', 2, 'Asia/Tokyo'), BERLIN)).toEqual([
    '2030-03-09',
    '2030-03-10',
    '2030-03-11',
  ]);
});

it('finds what is on and what follows, also in a gap', () => {
  const [bulletin, main, late] = [show('bulletin', 20, 21), show('main', 20, 21), show('late', 22, 23)];
  expect(nowAndNext([bulletin, main, late], hour(20))).toEqual({
    current: main,
    next: late,
    nextAt: late.start,
  });
  expect(nowAndNext([bulletin, main, late], hour(21))).toEqual({ next: late, nextAt: late.start });
  expect([19, 20.25, 21].map((time) => progressOf(main, hour(time)))).toEqual([undefined, 0.25, undefined]);
});

it('does not let a bulletin hide the programme that it is in', () => {
  const [film, headlines, flash] = [
    show('film', 20, 22),
    show('headlines', 20, 20.1),
    show('flash', 21, 21.1),
  ];
  const shows = [headlines, film, flash, show('late', 22, 23)];
  const next = (time: number) => nowAndNext(shows, hour(time)).next?.id;
  expect([19, 20.5, 21, 21.5].map(next)).toEqual(['film', 'late', 'film', 'late']);
  expect(nowAndNext(shows, hour(21))).toMatchObject({ current: flash, nextAt: flash.end });
});

it('lets the newer copy rule the time that it covers, and keeps descriptions', () => {
  const week = {
    span: { from: hour(0), to: hour(168) },
    fetchedAt: 1,
    programmes: [
      { ...show('moved', 30, 31), description: 'Kept' },
      show('dropped', 20, 21),
      show('later', 40, 41),
    ],
  };
  const day = { span: { from: hour(0), to: hour(24) }, fetchedAt: 2, programmes: [show('moved', 20, 21)] };
  expect(mergeListings([day, week])).toEqual([
    { ...show('moved', 20, 21), description: 'Kept' },
    show('later', 40, 41),
  ]);
});
