import { inject, Injectable } from '@angular/core';
import { ContestsApi } from '../../services/api/contests.api';
import { problemCode } from '../../shared/failure';
import { Cache } from '../cache/cache';

@Injectable({ providedIn: 'root' })
export class ContestsStore {
  private readonly api = inject(ContestsApi);
  private readonly cache = inject(Cache);

  readonly list = this.cache.resource('memory', this.api.list);
  readonly contest = this.cache.family('memory', this.api.detail);
  readonly recordUrl = this.api.recordUrl;

  async enter(id: string): Promise<void> {
    try {
      await this.contest(id).set(await this.api.enter(id));
    } catch (error) {
      if (problemCode(error) === 'contest-closed') await this.contest(id).reload();
      throw error;
    }
  }
}
