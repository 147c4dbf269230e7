import { computed, inject, Injectable, signal } from '@angular/core';
import type { FoundCustomer } from '../../src/shared/contract/customers';
import { CustomersApi } from '../services/api/customers.api';
import { Query } from '../shared/query';

const SHORTEST = 2;
const MOST_RECENT = 10;

export type RecentCustomer = Pick<FoundCustomer, 'username' | 'name'>;

@Injectable({ providedIn: 'root' })
export class SearchStore {
  private readonly api = inject(CustomersApi);

  readonly typed = signal('');
  readonly isSearching = computed(() => this.typed().trim().length >= SHORTEST);
  /** Asked at every keystroke: a search costs the server less than a pause would cost the agent. */
  readonly answer = new Query(() => {
    const search = this.typed();
    if (search.trim().length < SHORTEST) return undefined;
    return this.api.search(search).then(({ items }) => ({ search, items }));
  });
  /** Undefined until the answer to what stands in the box has come, so that Enter never opens an earlier hit. */
  readonly found = computed(() => {
    const answer = this.answer.value();
    return answer?.search === this.typed() ? answer.items : undefined;
  });

  /** In memory only, so it ends with the session. */
  readonly recent = signal<RecentCustomer[]>([]);

  remember({ username, name }: RecentCustomer): void {
    this.forget(username);
    this.recent.update((others) => [{ username, name }, ...others].slice(0, MOST_RECENT));
  }

  forget(username: string): void {
    this.recent.update((all) => all.filter((each) => each.username !== username));
  }
}
