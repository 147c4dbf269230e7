import { inject, Injectable } from '@angular/core';
import { ContentApi } from '../services/api/content.api';
import { download } from '../services/downloads';
import { PagedQuery } from '../shared/query';

@Injectable()
export class ContestsStore {
  private readonly api = inject(ContentApi);

  readonly contests = new PagedQuery(() => this.api.contests(), { everyMs: 60_000 });
  readonly draw = this.contests.after(this.api.draw);

  async downloadEntries(id: string): Promise<void> {
    download(`entries-${id}.csv`, await this.api.entries(id));
  }

  async downloadDraw(id: string): Promise<void> {
    download(`draw-${id}.json`, await this.api.drawRecord(id));
  }
}
