import { inject, Injectable } from '@angular/core';
import { isYoungerThan } from '../../shared/source';
import { DeviceStorage } from '../../storage/device-storage';
import { CHANNEL_WEEKS, GUIDE_DAYS, GUIDE_KEPT_AT } from '../../storage/keys/tv.keys';
import { HOUR_MS } from '../../utils/dates';
import { FavouritesStore } from './favourites.store';
import { GuideStore } from './guide.store';

const REFILL_MS = 3 * HOUR_MS;

/** Keeps today, tomorrow, sport, films and the favourite channels' week on the device, and nothing else. */
@Injectable({ providedIn: 'root' })
export class OfflineGuide {
  private readonly storage = inject(DeviceStorage);
  private readonly guide = inject(GuideStore);
  private readonly favourites = inject(FavouritesStore);

  /** For the background. A customer who never opened the TV tab spends no data on it. */
  async refillIfUsed(): Promise<void> {
    const fetchedAt = await this.storage.read(GUIDE_KEPT_AT);
    if (fetchedAt && !isYoungerThan(REFILL_MS, { fetchedAt })) await this.fill();
  }

  async fill(): Promise<void> {
    const { guide, storage } = this;
    const channelIds = await this.favourites.channelIds();
    await storage.prune(GUIDE_DAYS, (day) => guide.nearDayNames().includes(day));
    await storage.prune(CHANNEL_WEEKS, (id) => channelIds.includes(id) || guide.week(id).isWatched);

    // One at a time, so that the screen's own requests go first on a slow line.
    for (const resource of [
      guide.channels,
      ...guide.nearDays(),
      guide.sports,
      guide.movies,
      ...channelIds.map(guide.week),
    ]) {
      await resource.restore();
      if (isYoungerThan(REFILL_MS, resource.state().snapshot)) continue;
      await resource.refresh();
      // One channel may have been withdrawn. Any other failure would meet the rest too.
      const { failure } = resource.state();
      if (failure && failure.kind !== 'refused') return;
    }
    await storage.write(GUIDE_KEPT_AT, Date.now());
  }

  /** For a channel that has just been starred, whose file may have been pruned since it was last opened. */
  keepChannel(channelId: string): Promise<void> {
    return this.guide.week(channelId).refresh();
  }
}
