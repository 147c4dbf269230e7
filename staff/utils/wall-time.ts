import { dayOf, formatInstant, instantAt } from '../../src/utils/dates';

/** What a `datetime-local` field holds: the minute that a zone's clocks show. Empty without an instant. */
export function toWallTime(instant: string | undefined, timeZone: string): string {
  return instant ? `${dayOf(instant, timeZone)}T${formatInstant(instant, 'en-GB', 'time', timeZone)}` : '';
}

export function fromWallTime(wallTime: string, timeZone: string): string {
  const [day = '', time = ''] = wallTime.split('T');
  return new Date(instantAt(day, time, timeZone)).toISOString();
}
