import { computed, inject, Injectable } from '@angular/core';
import { TvApi } from '../../services/api/tv.api';
import { BRAND } from '../../shared/brand';
import type { Channel, Programme } from '../../shared/contract/tv';
import { inSlices } from '../../shared/in-slices';
import { isYoungerThan } from '../../shared/source';
import { Clock } from '../../shared/clock';
import {
  CHANNEL_WEEKS,
  CHANNELS,
  GUIDE_DAYS,
  MOVIES,
  SPORTS,
  type GuideDay,
} from '../../storage/keys/tv.keys';
import { dayOf, MINUTE_MS } from '../../utils/dates';
import { groupBy } from '../../utils/group-by';
import {
  daysCovering,
  mergeListings,
  spanOfDays,
  weekSpan,
  type Listings,
  type Span,
} from '../../utils/tv-guide';
import { searchText, type Search } from '../../utils/search';
import { EarliestMatches, waysToMatch } from '../../utils/tv-search';
import { Cache } from '../cache/cache';
import { RemindersStore } from './reminders.store';
import type { Resource } from '../cache/resource';

/** A day of every channel is megabytes, too much to fetch and save each time a screen opens. */
const DAY_FRESH_MS = 5 * MINUTE_MS;

function byChannel(programmes: readonly Programme[]): GuideDay {
  return [...groupBy(programmes, ({ channelId }) => channelId)];
}

@Injectable({ providedIn: 'root' })
export class GuideStore {
  private readonly api = inject(TvApi);
  private readonly cache = inject(Cache);
  private readonly clock = inject(Clock);
  private readonly reminders = inject(RemindersStore);
  private readonly timeZone = inject(BRAND).timeZone;

  readonly channels = this.cache.resource(CHANNELS, () => this.api.channels());
  readonly movies = this.cache.resource(MOVIES, () => this.api.movies());
  readonly sports = this.cache.resource(SPORTS, () => this.synced(this.api.sports()));
  readonly week = this.cache.family(CHANNEL_WEEKS, async (channelId) => {
    const span = weekSpan(Date.now(), this.timeZone);
    return { span, programmes: await this.synced(this.api.schedule(channelId, span)) };
  });
  /** Null for a programme that is no longer in the schedule. */
  readonly programme = this.cache.family('memory', async (id) =>
    /^\d{1,15}$/.test(id) ? ((await this.synced(this.api.programmes([id])))[0] ?? null) : null,
  );
  readonly search = this.cache.family('memory', (query) => this.api.search(query));

  private readonly day = this.cache.family(
    GUIDE_DAYS,
    async (day) => byChannel(await this.synced(this.api.guide(day))),
    {
      isFresh: (snapshot) => isYoungerThan(DAY_FRESH_MS, snapshot),
    },
  );
  private readonly channelsById = computed(
    () => new Map(this.channels.value()?.map((each) => [each.id, each])),
  );
  private readonly nearSpans = computed(() =>
    this.nearDayNames().map((name) => ({ day: this.day(name), span: spanOfDays(name, 1, this.timeZone) })),
  );

  /** On the phone's clock. */
  readonly today = computed(() => dayOf(this.clock.now()));
  /** The operator's days that hold the phone's today and tomorrow. */
  readonly nearDayNames = computed(
    () => daysCovering(spanOfDays(dayOf(this.clock.now()), 2), this.timeZone),
    {
      equal: (a, b) => a.join() === b.join(),
    },
  );
  readonly nearDays = computed(() => this.nearSpans().map(({ day }) => day));

  /** Of a day that could not be fetched and that the device does not have either. */
  readonly nearFailure = computed(
    () =>
      this.nearDays()
        .map((day) => day.state())
        .find(({ snapshot, failure }) => failure && !snapshot)?.failure,
  );

  channel(id: string): Channel | undefined {
    return this.channelsById().get(id);
  }

  /** The all-channel days that a span needs, if it lies within today and tomorrow. */
  nearDaysFor(span: Span): Resource<GuideDay>[] | undefined {
    const names = daysCovering(span, this.timeZone);
    return names.every((name) => this.nearDayNames().includes(name)) ? names.map(this.day) : undefined;
  }

  /** Today and tomorrow on one channel, in order. */
  nearListings(channelId: string): Programme[] {
    return mergeListings(this.nearCopies(channelId));
  }

  /** All that the device has of one channel, in order. */
  listings(channelId: string): Programme[] {
    const { snapshot } = this.week(channelId).state();
    const week = snapshot ? [{ ...snapshot.value, fetchedAt: snapshot.fetchedAt }] : [];
    return mergeListings([...this.nearCopies(channelId), ...week]);
  }

  /** Stands in for the server's search, over today, tomorrow, sport and these channels' weeks. */
  async searchKept(search: Search, channelIds: readonly string[], signal: AbortSignal): Promise<Programme[]> {
    await this.restore(channelIds);
    const lists = [
      ...this.nearDays().flatMap((day) => day.value()?.map(([, programmes]) => programmes) ?? []),
      this.sports.value() ?? [],
      ...channelIds.map((id) => this.listings(id)),
    ];
    const channelTexts = new Map(this.channels.value()?.map(({ id, name }) => [id, searchText(name)]));
    for (const test of waysToMatch(search)) {
      const matches = new EarliestMatches(test, channelTexts, Date.now());
      await inSlices(lists, (list) => matches.add(list), signal);
      if (matches.found.length > 0) return matches.found;
    }
    return [];
  }

  /** Reads what the device has kept, without asking the server. */
  async restore(channelIds: readonly string[]): Promise<void> {
    const kept = [this.channels, ...channelIds.map(this.week), this.sports, ...this.nearDays()];
    await Promise.all(kept.map((resource) => resource.restore()));
  }

  private nearCopies(channelId: string): Listings[] {
    return this.nearSpans().flatMap(({ day, span }) => {
      const { snapshot } = day.state();
      const programmes = snapshot?.value.find(([id]) => id === channelId)?.[1] ?? [];
      return snapshot ? [{ span, programmes, fetchedAt: snapshot.fetchedAt }] : [];
    });
  }

  /** Whenever a screen learns new times, so do the reminders. */
  private async synced<T>(fetching: Promise<T>): Promise<T> {
    const fetched = await fetching;
    void this.reminders.follow();
    return fetched;
  }
}
