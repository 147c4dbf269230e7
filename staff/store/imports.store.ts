import { inject, Injectable } from '@angular/core';
import { ImportsApi } from '../services/api/imports.api';
import { PagedQuery } from '../shared/query';

@Injectable()
export class ImportsStore {
  private readonly api = inject(ImportsApi);

  readonly kinds = new PagedQuery(() => this.api.kinds());
  readonly presets = new PagedQuery(() => this.api.presets());
  readonly history = new PagedQuery(this.api.history, { everyMs: 15_000 });
  readonly undo = this.history.after(this.api.undo);
}
