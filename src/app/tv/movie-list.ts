import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { RouterLink } from '@angular/router';
import type { Movie } from '../../shared/contract/tv';
import { MoneyPipe, TextPipe } from '../../shared/ui/pipes';
import { Row, VirtualList } from '../../shared/ui/virtual-list';
import { Availability } from './availability';
import { FavouriteStar } from './favourite-star';
import { Picture } from './picture';
import { movieLink } from './tv-links';

@Component({
  selector: 'app-movie-list',
  imports: [Availability, FavouriteStar, MoneyPipe, Picture, RouterLink, Row, TextPipe, VirtualList],
  template: `
    <app-virtual-list [rowHeight]="140" [label]="'tv.views.movies' | t">
      <div *appRow="let movie of movies()" class="row">
        <app-picture class="poster" [src]="movie.posterUrl" [name]="movie.title" />
        <a class="row-main" [routerLink]="link(movie.id)">
          <span class="row-title">{{ movie.title }}</span>
          @if (movie.price && movie.currency) {
            <span class="figure small">{{ movie.price | money: movie.currency }}</span>
          }
          <span class="row-sub" data-truncates>{{ movie.synopsis }}</span>
          <app-availability [from]="movie.availableFrom" />
        </a>
        <app-favourite-star [item]="{ kind: 'movie', id: movie.id, name: movie.title }" />
      </div>
    </app-virtual-list>
  `,
  styleUrl: './rows.css',
  styles: `
    .row {
      column-gap: 14px;
      padding-block: 12px;
      --width: 80px;
    }
    .row-main {
      gap: 4px;
    }
    .row-title {
      font-weight: 600;
    }
    .row-sub[data-truncates] {
      display: -webkit-box;
      white-space: normal;
      -webkit-box-orient: vertical;
      -webkit-line-clamp: 2;
    }
    app-favourite-star {
      margin-inline-start: -14px;
    }
  `,
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class MovieList {
  readonly movies = input.required<readonly Movie[]>();

  protected readonly link = movieLink;
}
