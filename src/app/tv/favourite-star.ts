import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { TextPipe } from '../../shared/ui/pipes';
import { Star } from '../../shared/ui/star';
import { FavouritesStore } from '../../store/tv/favourites.store';
import { OfflineGuide } from '../../store/tv/offline-guide';
import type { Starred } from '../../utils/favourites';

@Component({
  selector: 'app-favourite-star',
  imports: [Star, TextPipe],
  template: `<app-star
    [lit]="lit()"
    [label]="'tv.favourites.star' | t: { name: item().name }"
    (pressed)="toggle()"
  />`,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class FavouriteStar {
  readonly item = input.required<Starred>();

  private readonly favourites = inject(FavouritesStore);
  private readonly offline = inject(OfflineGuide);

  protected readonly lit = computed(() => this.favourites.has(this.item()));

  protected async toggle(): Promise<void> {
    const item = this.item();
    await this.favourites.toggle(item);
    if (item.kind === 'channel' && this.favourites.has(item)) await this.offline.keepChannel(item.id);
  }
}
