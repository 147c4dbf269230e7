import { computed, inject, Injectable } from '@angular/core';
import { FAVOURITES } from '../../storage/keys/tv.keys';
import { favouriteKey, withFavouriteAt, withoutFavourite, type Starred } from '../../utils/favourites';
import { Persistence } from '../cache/persistence';

@Injectable({ providedIn: 'root' })
export class FavouritesStore {
  private readonly saved = inject(Persistence).value(FAVOURITES, []);
  private readonly keys = computed(() => new Set(this.all().map(favouriteKey)));

  /** In the customer's order. */
  readonly all = this.saved.value;

  has(item: Starred): boolean {
    return this.keys().has(favouriteKey(item));
  }

  async channelIds(): Promise<string[]> {
    return (await this.saved.load()).filter(({ kind }) => kind === 'channel').map(({ id }) => id);
  }

  async toggle(item: Starred): Promise<void> {
    await this.saved.update((all) =>
      this.has(item) ? withoutFavourite(all, item) : withFavouriteAt(all, item),
    );
  }

  async place(item: Starred, position: number): Promise<void> {
    await this.saved.update((all) => withFavouriteAt(all, item, position));
  }

  async remove(item: Starred): Promise<void> {
    await this.saved.update((all) => withoutFavourite(all, item));
  }
}
