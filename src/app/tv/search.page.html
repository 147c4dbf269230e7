<app-page back="/tv" [heading]="'tv.search.title' | t" [sources]="sources()">
  <app-search pageToolbar [label]="'tv.search.label' | t" [(value)]="typed" />

  @let state = answer()?.state();
  @let isSearching = kept.isLoading() || (state && !state.snapshot && !state.failure);
  <p class="sr-only" role="status">
    {{ state && !isSearching ? ('tv.search.found' | t: { count: count() }) : '' }}
  </p>
  @if (state?.failure && !state?.snapshot) {
    <app-banner tone="waiting" [icon]="icons.cloudOff">{{ 'tv.search.kept' | t }}</app-banner>
  }
  @if (!state) {
    <app-empty [icon]="icons.search" [heading]="'tv.search.invite' | t" [text]="'tv.search.examples' | t" />
  } @else if (count() > 0) {
    @if (channels().length > 0) {
      <h2 class="section-label">{{ 'tv.views.channels' | t }}</h2>
      <div class="rows">
        @for (channel of channels(); track channel.id) {
          <app-channel-row [channel]="channel" />
        }
      </div>
    }
    @if (movies().length > 0) {
      <h2 class="section-label">{{ 'tv.views.movies' | t }}</h2>
      <app-movie-list [movies]="movies()" />
    }
    <app-programme-list [programmes]="programmes()" [label]="'tv.search.programmes' | t" />
    @if (programmes().length >= maxResults) {
      <p class="footnote">{{ 'tv.search.more' | t: { count: maxResults } }}</p>
    }
  } @else if (isSearching) {
    <p class="footnote">{{ 'tv.search.searching' | t }}</p>
  } @else {
    <app-empty
      [icon]="icons.searchX"
      [heading]="'tv.search.none' | t: { query: query() }"
      [text]="'tv.search.tryFewer' | t"
    />
  }
</app-page>
