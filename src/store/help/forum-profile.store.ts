import { inject, Injectable } from '@angular/core';
import { ForumApi } from '../../services/api/forum.api';
import type { ForumProfileChange } from '../../shared/contract/forum';
import { Cache } from '../cache/cache';

@Injectable({ providedIn: 'root' })
export class ForumProfileStore {
  private readonly api = inject(ForumApi);
  private readonly cache = inject(Cache);

  readonly terms = this.cache.resource('memory', this.api.terms);
  readonly profile = this.cache.resource('memory', this.api.profile);
  readonly blocked = this.cache.resource('memory', this.api.blocked);

  async save(change: ForumProfileChange): Promise<void> {
    await this.profile.set(await this.api.saveProfile(change));
  }

  async unblock(memberId: string): Promise<void> {
    await this.api.unblock(memberId);
    await this.blocked.update(({ items }) => ({ items: items.filter(({ id }) => id !== memberId) }));
  }
}
