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
import type { Source } from '../../shared/source';
import { afterTyping } from '../../shared/after-typing';
import { Banner } from '../../shared/ui/banner';
import { EmptyState } from '../../shared/ui/empty-state';
import { Page } from '../../shared/ui/page';
import { TextPipe } from '../../shared/ui/pipes';
import { SearchField } from '../../shared/ui/search-field';
import { FavouritesStore } from '../../store/tv/favourites.store';
import { GuideStore } from '../../store/tv/guide.store';
import { fold } from '../../utils/fold';
import { matcherOf, MAX_SEARCH_RESULTS } from '../../utils/tv-search';
import { MovieList } from './movie-list';
import { ProgrammeList } from './programme-list';

const TYPING_PAUSE_MS = 200;

@Component({
  selector: 'app-tv-search-page',
  imports: [Banner, EmptyState, MovieList, Page, ProgrammeList, SearchField, TextPipe],
  templateUrl: './search.page.html',
  styles: 'app-banner { margin: 4px var(--margin) 8px; } .films { padding-top: 16px; }',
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
  protected readonly answer = computed(() => (this.query() ? this.guide.search(this.query()) : undefined));
  protected readonly sources = computed<Source[]>(() => {
    const answer = this.answer();
    return answer ? [answer] : [this.guide.channels, this.guide.movies];
  });
  /** What the device keeps answers first, and the server's answer then takes its place. */
  protected readonly kept = resource({
    params: () => (this.query() && !this.answer()?.value() ? this.query() : undefined),
    loader: async ({ params, abortSignal }) =>
      this.guide.searchKept(params, await this.favourites.channelIds(), abortSignal),
  });
  protected readonly programmes = computed(() => this.answer()?.value() ?? this.kept.value() ?? []);
  protected readonly movies = computed(() => {
    const matches = matcherOf(this.query());
    return this.guide.movies.value()?.filter(({ title }) => matches(fold(title))) ?? [];
  });

  constructor() {
    afterNextRender(() => void this.field().focus());
  }
}
