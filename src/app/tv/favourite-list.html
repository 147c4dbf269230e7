<div class="cluster spread hint">
  <p class="quiet small">{{ 'tv.favourites.hint' | t }}</p>
  <ion-button #editButton fill="clear" size="small" (click)="editing.set(!editing())">
    {{ (editing() ? 'tv.done' : 'tv.edit') | t }}
  </ion-button>
</div>
<ion-reorder-group
  class="rows"
  role="list"
  [attr.aria-label]="'tv.views.favourites' | t"
  [disabled]="false"
  (ionReorderEnd)="drop($event.detail)"
>
  @for (item of items(); track item.key) {
    @let favourite = item.favourite;
    @let named = { name: favourite.name };
    <ion-item-sliding role="listitem" [disabled]="editing()">
      <ion-item lines="none">
        @if (editing()) {
          <div class="row editing">
            <span class="row-main row-title">{{ favourite.name }}</span>
            <div class="buttons">
              <button
                #up
                type="button"
                class="icon-btn"
                [attr.aria-label]="'tv.favourites.up' | t: named"
                [attr.aria-disabled]="$first"
                (click)="step(favourite, -1, up)"
              >
                <app-icon [svg]="icons.arrowUp" />
              </button>
              <button
                #down
                type="button"
                class="icon-btn"
                [attr.aria-label]="'tv.favourites.down' | t: named"
                [attr.aria-disabled]="$last"
                (click)="step(favourite, 1, down)"
              >
                <app-icon [svg]="icons.arrowDown" />
              </button>
              <button
                type="button"
                class="icon-btn remove"
                [attr.aria-label]="'tv.favourites.removeNamed' | t: named"
                (click)="removeOnce(favourite, $event)"
              >
                <app-icon [svg]="icons.trash" />
              </button>
            </div>
          </div>
        } @else if (item.channel; as channel) {
          <app-channel-row [channel]="channel">
            <ion-reorder aria-hidden="true"><app-icon [svg]="icons.grip" /></ion-reorder>
          </app-channel-row>
        } @else {
          <div class="row">
            <app-picture
              [class.poster]="favourite.kind === 'movie'"
              [src]="item.movie?.posterUrl"
              [name]="favourite.name"
            />
            <a class="row-main" draggable="false" [routerLink]="item.link">
              <span class="row-title">{{ favourite.name }}</span>
              @if (item.movie; as movie) {
                <app-availability [from]="movie.availableFrom" />
              } @else if (item.isWithdrawn) {
                <span class="row-sub">{{ 'tv.withdrawn' | t }}</span>
              }
            </a>
            <ion-reorder aria-hidden="true"><app-icon [svg]="icons.grip" /></ion-reorder>
          </div>
        }
      </ion-item>
      <ion-item-options side="end" (ionSwipe)="remove(favourite)">
        <ion-item-option [expandable]="true" (click)="remove(favourite)">{{
          'tv.favourites.remove' | t
        }}</ion-item-option>
      </ion-item-options>
    </ion-item-sliding>
  }
</ion-reorder-group>
