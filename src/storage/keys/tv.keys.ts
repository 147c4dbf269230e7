import type { Channel, Movie, Programme } from '../../shared/contract/tv';
import type { Favourite } from '../../utils/favourites';
import type { Reminder, ScheduleChange } from '../../utils/reminders';
import type { Span } from '../../utils/tv-guide';
import { cacheKey, deviceKey } from '../storage-key';

export type GuideDay = [channelId: string, programmes: Programme[]][];

export interface ChannelWeek {
  span: Span;
  programmes: Programme[];
}

// What the customer made has keys of its own, so that no refresh can erase it.
export const FAVOURITES = deviceKey<Favourite[]>('favourites');
export const REMINDERS = deviceKey<Reminder[]>('reminders');
export const SCHEDULE_CHANGES = deviceKey<ScheduleChange[]>('schedule-changes');
/** When the offline guide was last filled. Missing until the TV tab has been opened. */
export const GUIDE_KEPT_AT = deviceKey<number>('guide-kept-at');

export const CHANNELS = cacheKey<Channel[]>('tv-channels');
export const MOVIES = cacheKey<Movie[]>('tv-movies');
export const SPORTS = cacheKey<Programme[]>('tv-sports');
/** By day in the operator's time zone. */
export const GUIDE_DAYS = cacheKey<GuideDay>('tv-day');
/** By channel. */
export const CHANNEL_WEEKS = cacheKey<ChannelWeek>('tv-week');
