import { inject, Injectable, signal } from '@angular/core';
import type { List } from '../../src/shared/contract/common';
import { ContentApi } from '../services/api/content.api';
import { PagedQuery } from '../shared/query';
import type { ContentKind, ContentRecord } from '../shared/records';

/** Enough that a map, or a question with its translations, is whole for nearly every operator. */
const RECORDS_AT_ONCE = 2000;

/** The records of one kind of content. */
@Injectable()
export class RecordsStore<Row extends ContentRecord = ContentRecord> {
  private readonly api = inject(ContentApi);

  /** Nothing is listed until it is set. */
  readonly kind = signal<ContentKind | undefined>(undefined);
  readonly search = signal('');
  readonly records = new PagedQuery((cursor) => {
    const kind = this.kind();
    return kind && this.load(kind, this.search() || undefined, cursor);
  });

  readonly read = this.api.record;
  readonly add = this.records.after(this.api.add);
  readonly change = this.records.after(this.api.change);
  readonly remove = this.records.after(this.api.remove);

  private async load(kind: ContentKind, search?: string, cursor?: string): Promise<List<Row>> {
    let list = await this.api.records<Row>(kind, search, cursor);
    while (list.next && list.items.length < RECORDS_AT_ONCE) {
      const page = await this.api.records<Row>(kind, search, list.next);
      list = { ...page, items: [...list.items, ...page.items] };
    }
    return list;
  }
}
