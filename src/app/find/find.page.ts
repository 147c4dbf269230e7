import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import { Router } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import arrowDownUp from 'lucide-static/icons/arrow-down-up.svg';
import clock from 'lucide-static/icons/clock.svg';
import list from 'lucide-static/icons/list.svg';
import map from 'lucide-static/icons/map.svg';
import mapPin from 'lucide-static/icons/map-pin.svg';
import navigation from 'lucide-static/icons/navigation.svg';
import searchX from 'lucide-static/icons/search-x.svg';
import type { PlaceKind } from '../../shared/contract/places';
import { action } from '../../shared/action';
import { Banner } from '../../shared/ui/banner';
import { EmptyState } from '../../shared/ui/empty-state';
import { Icon } from '../../shared/ui/icon';
import { Page } from '../../shared/ui/page';
import { TextPipe } from '../../shared/ui/pipes';
import { ResourceView } from '../../shared/ui/resource-view';
import { SearchField } from '../../shared/ui/search-field';
import { Segmented, type Segment } from '../../shared/ui/segmented';
import { Toasts } from '../../shared/ui/toasts';
import { Row, VirtualList } from '../../shared/ui/virtual-list';
import { PlacesStore, type PlaceSort } from '../../store/find/places.store';
import { EmptySearches } from '../../store/help/empty-searches';
import { MapView } from './map-view';
import { PlaceRow } from './place-row';

@Component({
  selector: 'app-find-page',
  imports: [
    Banner,
    EmptyState,
    Icon,
    IonButton,
    MapView,
    Page,
    PlaceRow,
    ResourceView,
    Row,
    SearchField,
    Segmented,
    TextPipe,
    VirtualList,
  ],
  templateUrl: './find.page.html',
  styles: `
    .controls {
      padding: 0 var(--margin) 8px;
      --gap: 4px;
      --icon-size: 18px;
    }
    [pageToolbar] > * {
      flex: 1 1 9.5rem;
    }
    .subtle {
      margin-inline-end: auto;
    }
    .view-switch {
      color: var(--accent);
    }
    app-banner {
      margin: 0 var(--margin) 8px;
    }
    .city {
      padding-top: 16px;
      border-bottom: 1px solid var(--hairline);
    }
    .nearest {
      --padding-start: 8px;
      --padding-end: 8px;
    }
    @container page (max-width: 16rem) {
      .controls > app-icon {
        display: none;
      }
      .nearest span {
        position: absolute;
        opacity: 0;
        font-size: 0;
      }
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class FindPage {
  private readonly router = inject(Router);
  private readonly toasts = inject(Toasts);
  private readonly page = viewChild.required(Page);

  protected readonly store = inject(PlacesStore);
  protected readonly icons = { arrowDownUp, clock, list, map, mapPin, navigation, searchX };
  protected readonly onMap = signal(false);
  protected readonly sources = computed(() => [this.store.list().source]);
  protected readonly kinds: Segment<PlaceKind>[] = [
    { value: 'shops', label: 'find.shops' },
    { value: 'hotspots', label: 'find.hotspots' },
  ];
  protected readonly sorts: Segment<PlaceSort>[] = [
    { value: 'city', label: 'find.city' },
    { value: 'distance', label: 'find.distance' },
  ];

  protected readonly nearest = action(async () => {
    const place = await this.store.findNearest();
    if (place) await this.router.navigate(['/find', this.store.kind(), place.id]);
    else if (this.store.position())
      this.toasts.show(this.store.list().source.state().failure ?? 'find.noNearest');
    else this.page().scrollToTop();
  });

  constructor() {
    void this.store.locateQuietly();
    inject(EmptySearches).watch(
      'places',
      () => this.store.list().items().length > 0 && this.store.found().length === 0 && this.store.query(),
    );
    for (const { source } of Object.values(this.store.lists)) void source.restore();
    effect(() => {
      this.store.kind();
      this.store.sort();
      const narrowed = this.store.query() !== '' || this.store.openOnly();
      untracked(() => {
        this.page().scrollToTop();
        if (narrowed) this.toasts.announce('find.results', { count: this.store.shown().length });
      });
    });
  }

  protected startsCity(index: number): boolean {
    const shown = this.store.shown();
    return (
      this.store.inCityOrder() && shown[index]?.city.toLowerCase() !== shown[index - 1]?.city.toLowerCase()
    );
  }
}
