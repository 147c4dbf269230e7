@let places = store.list();
<app-page [heading]="'shell.tabs.find' | t" [sources]="sources()" [fill]="onMap()">
  <ion-button
    pageActions
    fill="clear"
    size="small"
    class="nearest"
    [attr.aria-busy]="nearest.busy()"
    (click)="nearest.run()"
  >
    @if (!nearest.busy()) {
      <app-icon [svg]="icons.navigation" />
    }
    <span>{{ 'find.nearest' | t }}</span>
  </ion-button>
  <ion-button
    pageActions
    fill="clear"
    class="icon-btn view-switch"
    [title]="(onMap() ? 'find.list' : 'find.map') | t"
    (click)="onMap.set(!onMap())"
  >
    <app-icon [svg]="onMap() ? icons.list : icons.map" />
    <span class="sr-only">{{ (onMap() ? 'find.list' : 'find.map') | t }}</span>
  </ion-button>
  <div pageToolbar class="cluster">
    @if (store.kinds.length > 1) {
      <app-segmented
        [label]="'find.kind' | t"
        [options]="kinds"
        [value]="store.kind()"
        (valueChange)="store.kind.set($event)"
      />
    }
    <app-search [label]="'find.search' | t" [hint]="'find.searchHint' | t" [(value)]="store.query" />
  </div>

  @if (!onMap() || store.kind() === 'shops') {
    <div class="controls cluster">
      @if (!onMap()) {
        <app-icon class="quiet" [svg]="icons.arrowDownUp" />
        <app-segmented
          class="subtle"
          [label]="'find.sort' | t"
          [options]="sorts"
          [value]="store.sort()"
          (valueChange)="store.sortBy($event)"
        />
      }
      @if (store.kind() === 'shops') {
        <button
          type="button"
          class="chip"
          [attr.aria-pressed]="store.openOnly()"
          (click)="store.openOnly.set(!store.openOnly())"
        >
          <app-icon [svg]="icons.clock" />{{ 'find.openNow' | t }}
        </button>
      }
    </div>
  }

  @if (store.refusal(); as refusal) {
    <app-banner tone="waiting" [icon]="icons.mapPin">
      {{ 'find.location.' + refusal | t }}
      <ion-button fill="clear" size="small" [attr.aria-busy]="store.locating()" (click)="store.locate()">
        {{ (refusal === 'denied' ? 'find.location.allow' : 'shell.retry') | t }}
      </ion-button>
    </app-banner>
  } @else if (store.position()?.approximate) {
    <app-banner [icon]="icons.mapPin">{{ 'find.location.approximate' | t }}</app-banner>
  }

  <app-resource [of]="places.source" [empty]="store.shown().length === 0">
    @if (places.items().length === 0) {
      <app-empty
        [icon]="icons.mapPin"
        [heading]="'find.none.' + store.kind() | t"
        [text]="'find.none.hint' | t"
      />
    } @else if (store.found().length > 0) {
      <app-empty [icon]="icons.clock" [heading]="'find.noneOpen' | t" [text]="'find.noneOpenHint' | t">
        <ion-button fill="outline" (click)="store.openOnly.set(false)">{{
          'find.showClosed' | t
        }}</ion-button>
      </app-empty>
    } @else {
      <app-empty [icon]="icons.searchX" [heading]="'find.noMatch' | t" [text]="'find.noMatchHint' | t">
        <ion-button fill="outline" (click)="store.query.set(''); store.openOnly.set(false)">
          {{ 'find.showAll' | t }}
        </ion-button>
      </app-empty>
    }
    @if (onMap()) {
      @defer (on immediate) {
        <app-map-view />
      } @error {
        <p class="footnote" role="alert">{{ 'shell.noConnection' | t }}</p>
      }
    } @else {
      <app-virtual-list [label]="'find.' + store.kind() | t">
        <ng-container *appRow="let place of store.shown(); index as index">
          @if (startsCity(index)) {
            <h2 class="section-label city">{{ place.city || ('find.elsewhere' | t) }}</h2>
          }
          <app-place-row [place]="place" [withCity]="!store.inCityOrder()" />
        </ng-container>
      </app-virtual-list>
    }
  </app-resource>
</app-page>
