<app-page #page [heading]="'shell.tabs.tv' | t" [sources]="sources()">
  <ion-button pageActions fill="clear" class="icon-btn" routerLink="/tv/search">
    <app-icon [svg]="icons.search" />
    <span class="sr-only">{{ 'tv.search.title' | t }}</span>
  </ion-button>
  <ion-button pageActions fill="clear" class="icon-btn" routerLink="/tv/reminders">
    <app-icon [svg]="icons.bell" />
    <span class="sr-only">{{ 'tv.reminders.title' | t }}</span>
    @if (reminders().length; as count) {
      <span class="badge">{{ count }}</span>
    }
  </ion-button>
  <app-segmented
    pageToolbar
    [label]="'tv.views.label' | t"
    [options]="views"
    [value]="view()"
    (valueChange)="view.set($event); page.scrollToTop()"
  />

  <app-reminder-notices />
  @if (listingsFailure(); as failure) {
    <app-banner tone="bad" role="alert">
      <strong>{{ 'tv.notLoaded' | t }}</strong>
      <div>{{ failure | failure }}</div>
      <ion-button fill="clear" size="small" (click)="retryListings()">{{ 'shell.retry' | t }}</ion-button>
    </app-banner>
  }
  @switch (view()) {
    @case ('channels') {
      @let channels = guide.channels.value() ?? [];
      <app-resource [of]="channelSources()" [empty]="channels.length === 0">
        <app-empty [icon]="icons.tv" [heading]="'tv.channels.empty' | t" [text]="'tv.checkLater' | t" />
        <app-virtual-list [rowHeight]="90" [label]="'tv.views.channels' | t">
          <app-channel-row *appRow="let channel of channels" [channel]="channel">
            <app-favourite-star [item]="{ kind: 'channel', id: channel.id, name: channel.name }" />
          </app-channel-row>
        </app-virtual-list>
      </app-resource>
    }
    @case ('sports') {
      <app-resource [of]="guide.sports" [empty]="sports().length === 0">
        <app-empty [icon]="icons.trophy" [heading]="'tv.sports.empty' | t" [text]="'tv.checkLater' | t" />
        <app-programme-list [programmes]="sports()" [label]="'tv.views.sports' | t" />
      </app-resource>
    }
    @case ('movies') {
      @let movies = guide.movies.value() ?? [];
      <app-resource [of]="guide.movies" [empty]="movies.length === 0">
        <app-empty
          [icon]="icons.clapperboard"
          [heading]="'tv.movies.empty' | t"
          [text]="'tv.checkLater' | t"
        />
        <app-movie-list [movies]="movies" />
      </app-resource>
    }
    @case ('favourites') {
      @if (favourites().length === 0) {
        <app-empty [icon]="icons.star" [heading]="'tv.favourites.empty' | t">
          <ion-button fill="outline" (click)="view.set('channels')">{{ 'tv.browse' | t }}</ion-button>
        </app-empty>
      } @else {
        @if (guide.channels.value()) {
          <app-resource [of]="channelSources()" />
        }
        <!-- Ionic's dragging and swiping are most of this tab's code. -->
        @defer (on immediate) {
          <app-favourite-list />
        }
      }
    }
  }
</app-page>
