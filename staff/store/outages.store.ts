import { inject, Injectable } from '@angular/core';
import { OutagesApi } from '../services/api/outages.api';
import { PagedQuery } from '../shared/query';

const REFRESH = { everyMs: 20_000 };

@Injectable()
export class OutagesStore {
  private readonly api = inject(OutagesApi);

  readonly notices = new PagedQuery(() => this.api.notices(), REFRESH);
  readonly bunches = new PagedQuery(() => this.api.bunches(), REFRESH);

  readonly read = this.api.notice;
  readonly readReach = this.api.reach;
  readonly readLinkedReports = this.api.linkedReports;
  readonly publish = this.bunches.after(this.notices.after(this.api.publish));
  readonly change = this.notices.after(this.api.change);
  readonly resolve = this.notices.after(this.api.resolve);
  readonly withdraw = this.bunches.after(this.notices.after(this.api.withdraw));
  readonly link = this.bunches.after(this.api.link);
}
