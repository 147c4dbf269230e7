import { ChangeDetectionStrategy, Component, computed, effect, inject, input, signal } from '@angular/core';
import pin from 'lucide-static/icons/map-pin.svg';
import type { PlaceKind } from '../../../src/shared/contract/places';
import type { Point } from '../../../src/utils/distance';
import type { PlaceRecord } from '../../shared/records';
import { ADD, CONTENT, FIELDS } from '../../shared/texts/content.texts';
import { Empty } from '../../shared/ui/empty';
import { Loaded } from '../../shared/ui/loaded';
import { PlaceMap } from '../../shared/ui/place-map';
import { Column, Table } from '../../shared/ui/table';
import { RecordsStore } from '../../store/records.store';
import { ListBar } from './list-bar';
import { RecordEditor } from './record-editor';

const MAX_LISTED = 100;

@Component({
  selector: 'staff-places',
  imports: [Column, Empty, ListBar, Loaded, PlaceMap, Table],
  providers: [RecordEditor, RecordsStore],
  template: `
    @let all = store.records.items();
    @let rows = listed();
    <staff-list-bar
      [addLabel]="add[kind()]"
      (searched)="store.search.set($event)"
      (added)="editor.add(kind(), { around: inView() })"
    >
      @if (all.length > 0) {
        <span class="quiet small" role="status">{{ t.inView(rows.length, all.length) }}</span>
      }
    </staff-list-bar>
    <staff-loaded [query]="store.records">
      @if (all.length > 0) {
        <div class="columns">
          <staff-table [label]="t[kind()]" [rows]="rows">
            <div *column="fields.name of rows; let place">
              <button class="opens" type="button" (click)="edit(place)">{{ place.name }}</button>
              <span class="brief">{{ place['hours'] ?? place['ssid'] }}</span>
            </div>
            <span *column="fields.address of rows; let place">{{ place.address }}</span>
            <span *column="fields.city of rows; let place">{{ place.city }}</span>
          </staff-table>
          <staff-place-map
            [places]="all"
            [around]="all"
            (chosen)="edit($event)"
            (moved)="isInView.set($event)"
          />
        </div>
      } @else {
        <staff-empty [icon]="icon" [text]="store.search() ? t.nothingFound : t.nothingYet" />
      }
    </staff-loaded>
  `,
  styleUrl: './lists.css',
  styles: `
    staff-table,
    staff-place-map {
      height: max(20rem, 100dvh - 15.75rem);
    }
    staff-table {
      overflow-y: auto;
    }
  `,
  host: { class: 'stack' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Places {
  readonly kind = input.required<PlaceKind>();

  protected readonly store = inject<RecordsStore<PlaceRecord>>(RecordsStore);
  protected readonly editor = inject(RecordEditor);
  protected readonly t = CONTENT;
  protected readonly add = ADD;
  protected readonly fields = FIELDS;
  protected readonly icon = pin;
  protected readonly isInView = signal<(point: Point) => boolean>(() => true);
  protected readonly inView = computed(() => this.store.records.items().filter(this.isInView()));
  protected readonly listed = computed(() =>
    [...this.inView()]
      .sort((one, other) => `${one.city} ${one.name}`.localeCompare(`${other.city} ${other.name}`))
      .slice(0, MAX_LISTED),
  );

  constructor() {
    effect(() => this.store.kind.set(this.kind()));
  }

  protected edit({ key, name }: PlaceRecord): Promise<void> {
    return this.editor.edit(this.kind(), key, name);
  }
}
