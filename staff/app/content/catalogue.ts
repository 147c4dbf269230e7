import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import box from 'lucide-static/icons/package.svg';
import type { ServiceRecord } from '../../shared/records';
import { ADD, CONTENT, FIELDS } from '../../shared/texts/content.texts';
import { LINE_KINDS } from '../../shared/texts/customer.texts';
import { Empty } from '../../shared/ui/empty';
import { Loaded } from '../../shared/ui/loaded';
import { MoneyPipe } from '../../shared/ui/pipes';
import { Column, Table } from '../../shared/ui/table';
import { RecordsStore } from '../../store/records.store';
import { ListBar } from './list-bar';
import { RecordEditor } from './record-editor';

@Component({
  selector: 'staff-catalogue',
  imports: [Column, Empty, ListBar, Loaded, MoneyPipe, Table],
  providers: [RecordEditor, RecordsStore],
  template: `
    <staff-list-bar
      [addLabel]="add.services"
      (searched)="store.search.set($event)"
      (added)="editor.add('services')"
    />
    <staff-loaded [query]="store.records">
      @let rows = services();
      <staff-table [label]="t.services" [rows]="rows">
        <div *column="fields.name of rows; sort: 'name'; let service">
          <button class="opens" type="button" (click)="editor.edit('services', service.key, service.name)">
            {{ service.name }}
          </button>
          <span class="brief">{{ service.description }}</span>
        </div>
        <span *column="fields.code of rows; sort: 'code'; let service" class="figure">{{
          service.code
        }}</span>
        <span *column="fields.kind of rows; sort: 'kind'; let service">{{ kinds[service.kind] }}</span>
        <span
          *column="t.state of rows; sort: 'onSale'; let service"
          class="lamp"
          [attr.data-tone]="service.onSale ? 'good' : 'quiet'"
        >
          {{ service.onSale ? t.yes : t.no }}
        </span>
        <span *column="fields.monthlyPrice of rows; sort: 'amount'; align: 'end'; let service" class="figure">
          {{ service.monthlyPrice | money }}
        </span>
        <staff-empty [icon]="icon" [text]="store.search() ? t.nothingFound : t.nothingYet" />
      </staff-table>
    </staff-loaded>
  `,
  styleUrl: './lists.css',
  host: { class: 'stack' },
  changeDetection: ChangeDetectionStrategy.OnPush,
})
export class Catalogue {
  protected readonly store = inject<RecordsStore<ServiceRecord>>(RecordsStore);
  protected readonly editor = inject(RecordEditor);
  protected readonly t = CONTENT;
  protected readonly add = ADD;
  protected readonly fields = FIELDS;
  protected readonly kinds = LINE_KINDS;
  protected readonly icon = box;
  protected readonly services = computed(() =>
    this.store.records
      .items()
      .map((service) => ({ ...service, id: service.key, amount: Number(service.monthlyPrice) })),
  );

  constructor() {
    this.store.kind.set('services');
  }
}
