import { computed, inject, Injectable } from '@angular/core';
import { StatusApi } from '../../services/api/status.api';
import { NotificationPermission } from '../../services/device/notification-permission';
import { Clock } from '../../shared/clock';
import type { Source } from '../../shared/source';
import { MY_STATUS, NOTICES, STATUS_PLACE } from '../../storage/keys/status.keys';
import { outlookOf, type Outlook } from '../../utils/status-outlook';
import { Cache } from '../cache/cache';
import { Persistence } from '../cache/persistence';
import { SessionStore } from '../shell/session.store';

@Injectable({ providedIn: 'root' })
export class StatusStore {
  private readonly api = inject(StatusApi);
  private readonly now = inject(Clock).now;
  private readonly permission = inject(NotificationPermission);
  private readonly signedIn = inject(SessionStore).signedIn;

  readonly notices = inject(Cache).resource(NOTICES, () => this.api.notices());
  readonly mine = inject(Cache).resource(MY_STATUS, () => this.api.mine());
  readonly sources = computed<Source[]>(() => (this.signedIn() ? [this.notices, this.mine] : [this.notices]));
  /** Stands in for an address that the operator does not know. Only the customer's own word changes it. */
  readonly place = inject(Persistence).value(STATUS_PLACE, '');
  readonly all = computed(() => this.notices.value()?.items ?? []);
  readonly connections = computed(() => this.mine.value()?.connections ?? []);
  /** False while a customer's connections are on their way, and another's outage would flash up as theirs. */
  readonly isKnown = computed(() => {
    const { snapshot, failure } = this.mine.state();
    return this.notices.value() !== undefined && (!this.signedIn() || (snapshot ?? failure) !== undefined);
  });
  readonly outlook = computed(() =>
    outlookOf(this.all(), this.connections(), this.place.value(), this.now()),
  );

  outlookAt(place: string): Outlook {
    return outlookOf(this.all(), [], place, this.now());
  }

  isFollowing(id: string): boolean {
    return this.mine.value()?.following.includes(id) ?? false;
  }

  /** Without leave to push, the word still comes to the inbox and by e-mail. */
  async follow(id: string, isWanted: boolean): Promise<void> {
    await this.api.follow(id, isWanted);
    await this.mine.reload();
    if (isWanted && (await this.permission.check()) === 'prompt') await this.permission.request();
  }
}
