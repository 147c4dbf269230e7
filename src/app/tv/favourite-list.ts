import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  CUSTOM_ELEMENTS_SCHEMA,
  computed,
  inject,
  Injector,
  signal,
  viewChild,
  ElementRef,
} from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { defineCustomElement as defineItem } from '@ionic/core/components/ion-item.js';
import { defineCustomElement as defineItemOption } from '@ionic/core/components/ion-item-option.js';
import { defineCustomElement as defineItemOptions } from '@ionic/core/components/ion-item-options.js';
import { defineCustomElement as defineItemSliding } from '@ionic/core/components/ion-item-sliding.js';
import { defineCustomElement as defineReorder } from '@ionic/core/components/ion-reorder.js';
import { defineCustomElement as defineReorderGroup } from '@ionic/core/components/ion-reorder-group.js';
import arrowDown from 'lucide-static/icons/arrow-down.svg';
import arrowUp from 'lucide-static/icons/arrow-up.svg';
import grip from 'lucide-static/icons/grip-vertical.svg';
import trash from 'lucide-static/icons/trash-2.svg';
import { focusButton } from '../../shared/focus';
import { Icon } from '../../shared/ui/icon';
import { TextPipe } from '../../shared/ui/pipes';
import { Toasts } from '../../shared/ui/toasts';
import { FavouritesStore } from '../../store/tv/favourites.store';
import { GuideStore } from '../../store/tv/guide.store';
import { favouriteKey, type Favourite } from '../../utils/favourites';
import { Availability } from './availability';
import { ChannelRow } from './channel-row';
import { Picture } from './picture';
import { movieLink, scheduleLink } from './tv-links';

defineItem();
defineItemOption();
defineItemOptions();
defineItemSliding();
defineReorder();
defineReorderGroup();

const DOUBLE_TAP = { ms: 600, px: 24 };

interface Drop {
  from: number;
  to: number;
  complete(reorder: boolean): unknown;
}

/** Dragging needs every row in the page, so this list is not virtual. */
@Component({
  selector: 'app-favourite-list',
  imports: [Availability, ChannelRow, Icon, IonButton, Picture, RouterLink, TextPipe],
  schemas: [CUSTOM_ELEMENTS_SCHEMA],
  templateUrl: './favourite-list.html',
  styleUrls: ['./rows.css', './favourite-list.css'],
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class FavouriteList {
  private readonly favourites = inject(FavouritesStore);
  private readonly guide = inject(GuideStore);
  private readonly toasts = inject(Toasts);
  private readonly injector = inject(Injector);
  private readonly editButton = viewChild.required<unknown, ElementRef<HTMLElement>>('editButton', {
    read: ElementRef,
  });
  private lastRemoval: MouseEvent | undefined;

  protected readonly icons = { arrowDown, arrowUp, grip, trash };
  protected readonly editing = signal(false);
  protected readonly items = computed(() =>
    this.favourites.all().map((favourite) => {
      const { kind, id } = favourite;
      const channel = kind === 'channel' ? this.guide.channel(id) : undefined;
      const movie = kind === 'movie' ? this.guide.movies.value()?.find((each) => each.id === id) : undefined;
      const list = kind === 'channel' ? this.guide.channels : this.guide.movies;
      return {
        key: favouriteKey(favourite),
        favourite: { ...favourite, name: channel?.name ?? movie?.title ?? favourite.name },
        link: kind === 'channel' ? scheduleLink(id) : movieLink(id),
        channel,
        movie,
        isWithdrawn: list.value() !== undefined && !channel && !movie,
      };
    }),
  );

  protected async drop(drop: Drop): Promise<void> {
    const item = this.items()[drop.from];
    // Angular moves the rows, so Ionic must not.
    drop.complete(false);
    if (item && drop.from !== drop.to) await this.move(item.favourite, drop.to);
  }

  protected async step(favourite: Favourite, by: number, button: HTMLElement): Promise<void> {
    const position = favourite.favOrder + by;
    if (position < 0 || position >= this.items().length) return;
    await this.move(favourite, position);
    // A row that is moved in the page loses the focus.
    afterNextRender(() => button.focus(), { injector: this.injector });
  }

  /** The next row's bin moves under the finger, where the second half of a double tap would land. */
  protected async removeOnce(favourite: Favourite, tap: MouseEvent): Promise<void> {
    const last = this.lastRemoval;
    const isSoon = last && tap.timeStamp - last.timeStamp < DOUBLE_TAP.ms;
    if (isSoon && tap.detail > 0 && Math.abs(tap.clientY - last.clientY) < DOUBLE_TAP.px) return;
    this.lastRemoval = tap;
    await this.remove(favourite);
  }

  protected async remove(favourite: Favourite): Promise<void> {
    focusButton(this.editButton().nativeElement);
    const undo = { label: 'tv.undo', run: () => void this.favourites.place(favourite, favourite.favOrder) };
    this.toasts.show('tv.favourites.removed', { name: favourite.name }, undo);
    await this.favourites.remove(favourite);
  }

  private async move(favourite: Favourite, position: number): Promise<void> {
    await this.favourites.place(favourite, position);
    const params = { name: favourite.name, position: position + 1, count: this.items().length };
    this.toasts.announce('tv.favourites.moved', params);
  }
}
