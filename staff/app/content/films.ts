import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import film from 'lucide-static/icons/clapperboard.svg';
import type { FilmRecord } from '../../shared/records';
import { ADD, CONTENT, FIELDS } from '../../shared/texts/content.texts';
import { Empty } from '../../shared/ui/empty';
import { Loaded } from '../../shared/ui/loaded';
import { MoneyPipe, WhenPipe } from '../../shared/ui/pipes';
import { Column, Table } from '../../shared/ui/table';
import { RecordsStore } from '../../store/records.store';
import { ListBar } from './list-bar';
import { RecordEditor } from './record-editor';

@Component({
  selector: 'staff-films',
  imports: [Column, Empty, ListBar, Loaded, MoneyPipe, Table, WhenPipe],
  providers: [RecordEditor, RecordsStore],
  template: `
    <staff-list-bar
      [addLabel]="add.movies"
      (searched)="store.search.set($event)"
      (added)="editor.add('movies')"
    />
    <staff-loaded [query]="store.records">
      @let rows = films();
      <staff-table [label]="t.movies" [rows]="rows">
        <div *column="fields.title of rows; sort: 'title'; let film" class="film">
          <span class="poster">
            @if (film.posterUrl) {
              <img alt="" loading="lazy" referrerpolicy="no-referrer" [src]="film.posterUrl" />
            }
          </span>
          <div>
            <button class="opens" type="button" (click)="editor.edit('movies', film.key, film.title)">
              {{ film.title }}
            </button>
            <span class="brief">{{ film.synopsis }}</span>
          </div>
        </div>
        <span *column="fields.availableFrom of rows; sort: 'availableFrom'; let film" class="figure">{{
          film.availableFrom | when
        }}</span>
        <span *column="fields.price of rows; align: 'end'; let film" class="figure">{{
          film.price ? (film.price | money) : ''
        }}</span>
        <staff-empty [icon]="icon" [text]="store.search() ? t.nothingFound : t.nothingYet" />
      </staff-table>
    </staff-loaded>
  `,
  styleUrl: './lists.css',
  styles: `
    .film {
      display: grid;
      grid-template-columns: 30px 1fr;
      align-items: center;
      gap: 12px;
    }
    .poster,
    img {
      display: block;
      width: 30px;
      height: 45px;
      border-radius: 3px;
      background: var(--raised);
      object-fit: cover;
    }
  `,
  host: { class: 'stack' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Films {
  protected readonly store = inject<RecordsStore<FilmRecord>>(RecordsStore);
  protected readonly editor = inject(RecordEditor);
  protected readonly t = CONTENT;
  protected readonly add = ADD;
  protected readonly fields = FIELDS;
  protected readonly icon = film;
  protected readonly films = computed(() =>
    [...this.store.records.items()].sort((one, other) =>
      other.availableFrom.localeCompare(one.availableFrom),
    ),
  );

  constructor() {
    this.store.kind.set('movies');
  }
}
