import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { IonRouterLink } from '@ionic/angular/ion-router-link';
import clapperboard from 'lucide-static/icons/clapperboard.svg';
import play from 'lucide-static/icons/play.svg';
import { EmptyState } from '../../shared/ui/empty-state';
import { Icon } from '../../shared/ui/icon';
import { Page } from '../../shared/ui/page';
import { MoneyPipe, TextPipe } from '../../shared/ui/pipes';
import { ResourceView } from '../../shared/ui/resource-view';
import { GuideStore } from '../../store/tv/guide.store';
import { Availability } from './availability';
import { FavouriteStar } from './favourite-star';
import { Picture } from './picture';

@Component({
  selector: 'app-movie-page',
  imports: [
    Availability,
    EmptyState,
    FavouriteStar,
    Icon,
    IonButton,
    MoneyPipe,
    IonRouterLink,
    Page,
    Picture,
    ResourceView,
    RouterLink,
    TextPipe,
  ],
  template: `
    <app-page back="/tv" [heading]="'tv.views.movies' | t" [sources]="sources">
      @if (movie(); as movie) {
        <app-favourite-star pageActions [item]="{ kind: 'movie', id: movie.id, name: movie.title }" />
      }
      <app-resource skeleton="console" [of]="sources" [empty]="!movie()">
        <app-empty [icon]="clapperboard" [heading]="'tv.withdrawn' | t">
          <ion-button fill="outline" routerLink="/tv">{{ 'tv.browse' | t }}</ion-button>
        </app-empty>
        @if (movie(); as movie) {
          <section class="console">
            <app-picture class="poster" [src]="movie.posterUrl" [name]="movie.title" />
            <h2 class="console-title">{{ movie.title }}</h2>
            <app-availability [from]="movie.availableFrom" />
            @if (movie.price && movie.currency) {
              <p class="figure price">{{ movie.price | money: movie.currency }}</p>
            }
            @if (movie.watchUrl && movie.availableFrom <= today()) {
              <ion-button target="_blank" rel="noopener" [href]="movie.watchUrl">
                <app-icon [svg]="play" />{{ 'tv.movies.watch' | t }}
              </ion-button>
            }
          </section>
          <p class="pad prose">{{ movie.synopsis }}</p>
        }
      </app-resource>
    </app-page>
  `,
  styles: `
    .console {
      align-items: center;
      text-align: center;
    }
    .price {
      font-size: 1.375rem;
    }
    ion-button {
      align-self: stretch;
    }
    app-picture {
      margin-block: 4px 12px;
      outline: 1px solid var(--hairline);
      --width: 184px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class MoviePage {
  readonly id = input.required<string>();

  private readonly movies = inject(GuideStore).movies;

  protected readonly clapperboard = clapperboard;
  protected readonly play = play;
  protected readonly today = inject(GuideStore).today;
  protected readonly sources = [this.movies];
  protected readonly movie = computed(() => this.movies.value()?.find(({ id }) => id === this.id()));
}
