import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import bell from 'lucide-static/icons/bell.svg';
import clapperboard from 'lucide-static/icons/clapperboard.svg';
import search from 'lucide-static/icons/search.svg';
import star from 'lucide-static/icons/star.svg';
import trophy from 'lucide-static/icons/trophy.svg';
import tv from 'lucide-static/icons/tv.svg';
import type { Source } from '../../shared/source';
import { Clock } from '../../shared/clock';
import { Banner } from '../../shared/ui/banner';
import { EmptyState } from '../../shared/ui/empty-state';
import { Icon } from '../../shared/ui/icon';
import { Page } from '../../shared/ui/page';
import { FailurePipe, TextPipe } from '../../shared/ui/pipes';
import { ResourceView } from '../../shared/ui/resource-view';
import { Segmented } from '../../shared/ui/segmented';
import { Row, VirtualList } from '../../shared/ui/virtual-list';
import { FavouritesStore } from '../../store/tv/favourites.store';
import { GuideStore } from '../../store/tv/guide.store';
import { OfflineGuide } from '../../store/tv/offline-guide';
import { RemindersStore } from '../../store/tv/reminders.store';
import { ChannelRow } from './channel-row';
import { FavouriteList } from './favourite-list';
import { FavouriteStar } from './favourite-star';
import { MovieList } from './movie-list';
import { ProgrammeList } from './programme-list';
import { ReminderNotices } from './reminder-notices';

const VIEWS = ['channels', 'sports', 'movies', 'favourites'] as const;
type View = (typeof VIEWS)[number];

@Component({
  selector: 'app-tv-page',
  imports: [
    Banner,
    ChannelRow,
    EmptyState,
    FailurePipe,
    FavouriteList,
    FavouriteStar,
    Icon,
    IonButton,
    IonRouterLink,
    MovieList,
    Page,
    ProgrammeList,
    ReminderNotices,
    ResourceView,
    RouterLink,
    Row,
    Segmented,
    TextPipe,
    VirtualList,
  ],
  templateUrl: './tv.page.html',
  styles: `
    app-banner {
      margin: 4px var(--margin) 8px;
    }
    .icon-btn {
      --icon-size: 22px;
      --overflow: visible;
    }
    .badge {
      position: absolute;
      top: -7px;
      right: -9px;
      font-size: 11px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class TvPage {
  private readonly clock = inject(Clock);

  protected readonly guide = inject(GuideStore);
  protected readonly favourites = inject(FavouritesStore).all;
  protected readonly reminders = inject(RemindersStore).pending;
  protected readonly icons = { bell, clapperboard, search, star, trophy, tv };
  protected readonly views = VIEWS.map((value) => ({ value, label: `tv.views.${value}` }));
  protected readonly view = signal<View>('channels');

  protected readonly sources = computed<Source[]>(() => {
    const { channels, sports, movies, nearDays } = this.guide;
    const byView = {
      channels: [channels, ...nearDays()],
      sports: [channels, sports],
      movies: [movies],
      favourites: [channels, movies, ...nearDays()],
    };
    return byView[this.view()];
  });
  /** The channels are worth showing without their listings, but the stamp must be the listings' too. */
  protected readonly channelSources = computed(() => [
    this.guide.channels,
    ...this.guide.nearDays().filter((day) => day.value()),
  ]);
  /** When the channels failed too, their own banner says so. */
  protected readonly listingsFailure = computed(() => {
    const { snapshot, failure } = this.guide.channels.state();
    const showsListings = this.view() === 'channels' || this.view() === 'favourites';
    return showsListings && snapshot && !failure ? this.guide.nearFailure() : undefined;
  });
  protected readonly sports = computed(() => {
    const now = this.clock.now();
    return this.guide.sports.value()?.filter(({ end }) => Date.parse(end) > now) ?? [];
  });

  constructor() {
    void inject(OfflineGuide).fill();
  }

  protected retryListings(): void {
    for (const day of this.guide.nearDays()) void day.refresh();
  }
}
