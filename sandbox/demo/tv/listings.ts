import { addDays, dayOf, daysBetween, HOUR_MS, MINUTE_MS, startOfDay } from '../../../src/utils/dates';
import { DEMO_CHANNELS, type DemoChannel, type Show } from './line-up';

const DAYS_AHEAD = 7;

export interface Listing {
  channel: string;
  start: number;
  stop?: number;
  title: string;
  subtitle?: string;
  description?: string;
  category?: string;
}

function escapeXml(text: string): string {
  return text.replace(/[<>&"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function element(name: string, text: string | undefined): string {
  return text === undefined ? '' : `<${name}>${escapeXml(text)}</${name}>`;
}

function time(name: string, instant: number | undefined): string {
  if (instant === undefined) return '';
  return ` ${name}="${new Date(instant).toISOString().replace(/\D/g, '').slice(0, 14)} +0000"`;
}

export function toXmltv(
  channels: readonly { id: string; name: string }[],
  listings: readonly Listing[],
): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<tv>',
    ...channels.map(
      ({ id, name }) => `<channel id="${escapeXml(id)}">${element('display-name', name)}</channel>`,
    ),
    ...listings.map(
      ({ channel, start, stop, title, subtitle, description, category }) =>
        `<programme${time('start', start)}${time('stop', stop)} channel="${escapeXml(channel)}">` +
        `${element('title', title)}${element('sub-title', subtitle)}${element('desc', description)}` +
        `${element('category', category)}</programme>`,
    ),
    '</tv>',
  ].join('\n');
}

/** Plays shows in turn. The last one is stretched to the end of the block, so none is cut to a stub. */
function fillBlock(
  channel: DemoChannel,
  shows: readonly Show[],
  from: number,
  to: number,
  turn: number,
): Listing[] {
  const listings: Listing[] = [];
  for (let start = from, index = turn; start < to; index++) {
    const show = shows[index % shows.length];
    if (!show) break;
    const stop = Math.min(to, start + show.minutes * MINUTE_MS);
    const previous = listings.at(-1);
    if (previous && stop - start < (show.minutes * MINUTE_MS * 2) / 3) previous.stop = stop;
    else {
      listings.push({
        channel: channel.id,
        start,
        stop,
        title: show.title,
        subtitle: show.episodes?.[(turn + Math.floor((index - turn) / shows.length)) % show.episodes.length],
        description: `${show.description} (A made-up programme.)`,
        category: show.category,
      });
    }
    start = stop;
  }
  return listings;
}

/** A day's schedule depends only on its date, so a restart moves nothing that has a reminder. */
function broadcastDay(channel: DemoChannel, day: string, timeZone: string): Listing[] {
  const morning = startOfDay(day, timeZone) + 6 * HOUR_MS;
  const [evening, night] = [morning + 12 * HOUR_MS, morning + 18.5 * HOUR_MS];
  const nextMorning = startOfDay(addDays(day, 1), timeZone) + 6 * HOUR_MS;
  const turn = daysBetween('2000-01-01', day) + channel.number;
  return [
    ...fillBlock(channel, channel.daytime, morning, evening, turn),
    ...fillBlock(channel, channel.evening, evening, night, turn),
    ...fillBlock(channel, channel.daytime, night, nextMorning, turn + 2),
  ];
}

export function demoListings(now: Date, timeZone: string): string {
  const yesterday = addDays(dayOf(now.getTime(), timeZone), -1);
  const days = Array.from({ length: DAYS_AHEAD + 2 }, (_, index) => addDays(yesterday, index));
  const listings = DEMO_CHANNELS.flatMap((channel) =>
    days.flatMap((day) => broadcastDay(channel, day, timeZone)),
  );
  return toXmltv(DEMO_CHANNELS, listings);
}
