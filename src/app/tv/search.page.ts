import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  resource,
  signal,
  viewChild,
} from '@angular/core';
import cloudOff from 'lucide-static/icons/cloud-off.svg';
import search from 'lucide-static/icons/search.svg';
import searchX from 'lucide-static/icons/search-x.svg';
import { BRAND } from '../../shared/brand';
import type { Source } from '../../shared/source';
import { afterTyping } from '../../shared/after-typing';
import { Banner } from '../../shared/ui/banner';
import { EmptyState } from '../../shared/ui/empty-state';
import { Page } from '../../shared/ui/page';
import { TextPipe } from '../../shared/ui/pipes';
import { SearchField } from '../../shared/ui/search-field';
import { EmptySearches } from '../../store/help/empty-searches';
import { FavouritesStore } from '../../store/tv/favourites.store';
import { GuideStore } from '../../store/tv/guide.store';
import { Search, searchText } from '../../utils/search';
import { MAX_SEARCH_RESULTS } from '../../utils/tv-search';
import { ChannelRow } from './channel-row';
import { MovieList } from './movie-list';
import { ProgrammeList } from './programme-list';

const TYPING_PAUSE_MS = 200;
const MAX_CHANNELS = 5;

@Component({
  selector: 'app-tv-search-page',
  imports: [Banner, ChannelRow, EmptyState, MovieList, Page, ProgrammeList, SearchField, TextPipe],
  templateUrl: './search.page.html',
  styles: 'app-banner { margin: 4px var(--margin) 8px; } .section-label { padding-top: 16px; }',
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class SearchPage {
  private readonly guide = inject(GuideStore);
  private readonly field = viewChild.required(SearchField);
  private readonly favourites = inject(FavouritesStore);

  protected readonly icons = { cloudOff, search, searchX };
  protected readonly maxResults = MAX_SEARCH_RESULTS;
  protected readonly typed = signal('');

  protected readonly query = afterTyping(this.typed, TYPING_PAUSE_MS);
  private readonly synonyms = inject(BRAND).search.synonyms;
  private readonly search = computed(() => new Search(this.query(), this.synonyms));
  protected readonly answer = computed(() => (this.query() ? this.guide.search(this.query()) : undefined));
  protected readonly sources = computed<Source[]>(() => {
    const answer = this.answer();
    if (!answer) return [this.guide.channels, this.guide.movies];
    return this.channels().length > 0 ? [answer, ...this.guide.nearDays()] : [answer];
  });
  /** What the device keeps answers first, and the server's answer then takes its place. */
  protected readonly kept = resource({
    params: () => (this.query() && !this.answer()?.value() ? this.search() : undefined),
    loader: async ({ params, abortSignal }) =>
      this.guide.searchKept(params, await this.favourites.channelIds(), abortSignal),
  });
  protected readonly programmes = computed(() => this.answer()?.value() ?? this.kept.value() ?? []);
  protected readonly movies = computed(() => this.named(this.guide.movies.value(), ({ title }) => title));
  protected readonly channels = computed(() =>
    this.named(this.guide.channels.value(), ({ name }) => name).slice(0, MAX_CHANNELS),
  );
  protected readonly count = computed(
    () => this.programmes().length + this.movies().length + this.channels().length,
  );

  constructor() {
    inject(EmptySearches).watch(
      'tv',
      () => this.answer()?.value() !== undefined && this.count() === 0 && this.query(),
    );
    afterNextRender(() => void this.field().focus());
  }

  private named<T>(all: readonly T[] | undefined, nameOf: (each: T) => string): T[] {
    return this.search().filter(all ?? [], (each) => searchText(nameOf(each)));
  }
}
